import { useState } from "react";
import {
	Card,
	Icon,
	QueryView,
	Row,
	RowGroup,
	Section,
	VehicleForm,
	vehicleName,
} from "../../../components";
import { changeDraft } from "../../../stores/draft";

export const VehicleRow = ({ vehicle, ...props }) => (
	<Row
		icon={vehicle.type === "motorbike" ? "bicycle-outline" : "car-sport-outline"}
		tone="violet"
		title={vehicleName(vehicle)}
		detail={`${vehicle.plate} · ${vehicle.year}`}
		{...props}
	/>
);

export const VehicleChoice = ({
	request: { vehicles, vehicle },
	isAdding,
	onAddingChange,
}) => {
	const [isChoosing, setIsChoosing] = useState(false);

	const choose = ({ id }) => {
		changeDraft({ vehicle_id: id });
		setIsChoosing(false);
		onAddingChange(false);
	};

	const renderChoice = saved => {
		if (isAdding || !vehicle) {
			return (
				<Card>
					<VehicleForm
						onSaved={choose}
						onCancel={vehicle && (() => onAddingChange(false))}
					/>
				</Card>
			);
		}
		if (!isChoosing) {
			return (
				<RowGroup>
					<VehicleRow
						vehicle={vehicle}
						value="Change"
						onPress={() => setIsChoosing(true)}
					/>
				</RowGroup>
			);
		}
		return (
			<RowGroup>
				{saved.map(each => (
					<VehicleRow
						key={each.id}
						vehicle={each}
						trailing={each === vehicle && <Icon name="checkmark" colour="blue" />}
						onPress={() => choose(each)}
					/>
				))}
				<Row
					icon="add"
					tone="blue"
					title="Add a vehicle"
					onPress={() => onAddingChange(true)}
				/>
			</RowGroup>
		);
	};

	return (
		<Section title="Vehicle">
			<QueryView query={vehicles} skeleton={{ count: 1, height: 64 }}>
				{renderChoice}
			</QueryView>
		</Section>
	);
};
