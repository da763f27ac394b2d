import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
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
	const [isDone, setIsDone] = useState(false);
	const form = useVehicleForm({ vehicle, onSaved: () => setIsDone(true) });

	usePreventRemove(form.isDirty && !isDone, async ({ data: { action } }) => {
		if (!(await askToConfirm(DISCARD))) return;
		form.discard();
		navigation.dispatch(action);
	});
	useEffect(() => {
		if (isDone) navigation.goBack();
	}, [isDone, navigation]);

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
			setIsDone(true);
		},
		{ onError: showError },
	);

	return (
		<Screen
			title={vehicle ? "Edit vehicle" : "Add a vehicle"}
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
