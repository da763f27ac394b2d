import { VEHICLE_TYPES, vehicleSchema } from "@towtruck/common";
import { randomUUID } from "expo-crypto";
import { StyleSheet } from "react-native";
import { useSavedForm } from "../stores/formEdits";
import { addVehicle, changeVehicle } from "../stores/vehicles";
import { Button } from "./Button";
import { Chips } from "./Chips";
import { Input } from "./Input";
import { Inline, Stack } from "./Layout";
import { ErrorNotice } from "./Notice";
import { useNewScene } from "./rest";
import { ToggleRow } from "./Row";

const BLANK = {
	make: "",
	model: "",
	year: "",
	plate: "",
	type: "car",
	drivable: true,
	needs_flatbed: false,
};

const TYPE_OPTIONS = Object.entries(VEHICLE_TYPES).map(([value, label]) => ({
	value,
	label,
}));

/** Edits `vehicle`, or adds one. What is typed is kept until it is saved or discarded. */
export const useVehicleForm = ({ vehicle, onSaved }) => {
	const form = useSavedForm(`vehicle ${vehicle?.id ?? "new"}`, {
		schema: vehicleSchema,
		initial: { ...BLANK, ...vehicle },
		onSubmit: async values => {
			if (vehicle) return onSaved(await changeVehicle(vehicle.id, values));
			// Kept with what was typed, so that saving again after a lost reply stores one vehicle.
			const id = form.values.id ?? randomUUID();
			form.set({ id });
			return onSaved(await addVehicle({ ...values, id }));
		},
	});
	return form;
};

export const VehicleFields = ({ form }) => {
	const text = name => ({ ...form.field(name), autoCorrect: false, style: styles.half });
	return (
		<Stack>
			<Inline isWrapping style={styles.pair}>
				<Input label="Make" autoCapitalize="words" {...text("make")} />
				<Input label="Model" autoCapitalize="words" {...text("model")} />
			</Inline>
			<Inline isWrapping style={styles.pair}>
				<Input label="Year" inputMode="numeric" {...text("year")} />
				<Input label="Plate" autoCapitalize="characters" {...text("plate")} />
			</Inline>
			<Chips label="Type" options={TYPE_OPTIONS} {...form.field("type")} />
			<ToggleRow
				title="Drivable"
				detail="It starts and moves by itself"
				style={styles.toggle}
				{...form.field("drivable")}
			/>
			<ToggleRow
				title="Needs a flatbed"
				detail="Electric or all-wheel drive"
				style={styles.toggle}
				{...form.field("needs_flatbed")}
			/>
			<ErrorNotice error={form.error} />
		</Stack>
	);
};

/** The fields with their own Save button, to stand inside another screen. */
export const VehicleForm = ({ vehicle, onSaved, onCancel }) => {
	const form = useVehicleForm({ vehicle, onSaved });
	// When it folds away, the rest of the screen moves under the finger.
	useNewScene();
	return (
		<Stack>
			<VehicleFields form={form} />
			<Button label="Save vehicle" isBusy={form.isBusy} onPress={form.submit} />
			{onCancel && (
				<Button
					label="Cancel"
					kind="link"
					onPress={() => {
						form.discard();
						onCancel();
					}}
				/>
			)}
		</Stack>
	);
};

const styles = StyleSheet.create({
	pair: { alignItems: "flex-start" },
	half: { flexGrow: 1, flexBasis: 110 },
	toggle: { paddingHorizontal: 0, paddingVertical: 0 },
});
