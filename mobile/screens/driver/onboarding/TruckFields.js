import {
	SERVICE_NAMES,
	SERVICES,
	TRUCK_TYPES,
	TRUCKS,
	servicesAllowedFor,
} from "@towtruck/common";
import { Card, Chips, Input, Section } from "../../../components";

const TRUCK_OPTIONS = TRUCK_TYPES.map(value => ({ value, label: TRUCKS[value].label }));

const CODE_ENTRY = { autoCapitalize: "characters", autoCorrect: false };

export const TruckFields = ({ form }) => {
	const allowed = servicesAllowedFor(form.values.truck_type);
	const serviceOptions = SERVICE_NAMES.map(value => ({
		value,
		label: SERVICES[value].label,
		icon: SERVICES[value].icon,
		isDisabled: !allowed.includes(value),
	}));
	const handleTruckType = truck_type =>
		truck_type !== form.values.truck_type &&
		form.set({ truck_type, services_offered: servicesAllowedFor(truck_type) });

	return (
		<Section title="You and your truck">
			<Card>
				<Input label="Licence number" {...CODE_ENTRY} {...form.field("licence_number")} />
				<Input label="Truck model" autoCorrect={false} {...form.field("truck_model")} />
				<Input label="Plate" {...CODE_ENTRY} {...form.field("truck_plate")} />
				<Chips
					label="Truck type"
					options={TRUCK_OPTIONS}
					{...form.field("truck_type")}
					onChange={handleTruckType}
				/>
				<Chips
					isMultiple
					label="Services you offer"
					hint="The truck type decides which are open to you."
					options={serviceOptions}
					{...form.field("services_offered")}
				/>
			</Card>
		</Section>
	);
};
