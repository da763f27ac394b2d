import {
	SERVICE_NAMES,
	SERVICES,
	TRUCK_TYPES,
	TRUCKS,
	servicesAllowedFor,
} from "@towtruck/common";
import { Card, Chips, Input, Section } from "../../../components";
import { equipmentOf } from "./application";

const TRUCK_OPTIONS = TRUCK_TYPES.map(value => ({ value, label: TRUCKS[value].label }));

const WINCH_OPTIONS = [
	{ value: true, label: "Winch" },
	{ value: false, label: "No winch" },
];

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
		form.set({
			truck_type,
			...equipmentOf({ truck_type }),
			services_offered: servicesAllowedFor(truck_type),
		});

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
				{TRUCKS[form.values.truck_type].canTow && (
					<Input
						label="Payload, in kg"
						hint="You are offered no heavier vehicle. A car counts as 2000, an SUV as 2700 and a van as 3500."
						inputMode="numeric"
						{...form.field("payload_kg")}
					/>
				)}
				<Input label="Passenger seats" inputMode="numeric" {...form.field("seats")} />
				<Chips
					label="For a vehicle off the road"
					options={WINCH_OPTIONS}
					{...form.field("has_winch")}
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
