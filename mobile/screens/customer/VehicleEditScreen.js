import {
	Button,
	Card,
	Screen,
	VehicleFields,
	askToConfirm,
	useAction,
	useVehicleForm,
	vehicleName,
} from "../../components";
import { showError } from "../../stores/toast";
import { deleteVehicle } from "../../stores/vehicles";

const DISCARD = {
	title: "Discard your changes?",
	confirmLabel: "Discard",
	cancelLabel: "Keep editing",
	isDanger: true,
};

export const VehicleEditScreen = ({ navigation, route }) => {
	const vehicle = route.params?.vehicle;
	const form = useVehicleForm({ vehicle, onSaved: () => navigation.goBack() });

	const deleting = useAction(
		async () => {
			const isSure = await askToConfirm({
				title: `Delete ${vehicleName(vehicle)}?`,
				message: "Your past jobs keep it as it was.",
				confirmLabel: "Delete",
				isDanger: true,
			});
			if (!isSure) return;
			await deleteVehicle(vehicle.id);
			navigation.goBack();
		},
		{ onError: showError },
	);

	const handleBack = async () => {
		if (!form.isDirty || (await askToConfirm(DISCARD))) navigation.goBack();
	};

	return (
		<Screen
			title={vehicle ? "Edit vehicle" : "Add a vehicle"}
			onBack={handleBack}
			footer={<Button label="Save vehicle" isBusy={form.isBusy} onPress={form.submit} />}
		>
			<Card>
				<VehicleFields form={form} />
			</Card>
			{vehicle && (
				<Button
					kind="danger"
					label="Delete vehicle"
					isBusy={deleting.isBusy}
					onPress={deleting.run}
				/>
			)}
		</Screen>
	);
};
