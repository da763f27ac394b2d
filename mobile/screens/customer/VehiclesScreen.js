import { Button, QueryView, RowGroup, Screen } from "../../components";
import { useVehicles } from "../../stores/vehicles";
import { VehicleRow } from "./request/VehicleChoice";

const EMPTY = {
	icon: "car-sport-outline",
	tone: "violet",
	title: "No vehicles yet",
	message: "Save one now, and asking for help takes three taps.",
};

export const VehiclesScreen = ({ navigation }) => {
	const edit = vehicle => navigation.navigate("VehicleEdit", { vehicle });
	return (
		<Screen
			title="Vehicles"
			footer={<Button label="Add a vehicle" icon="add" onPress={edit} />}
		>
			<QueryView query={useVehicles()} empty={EMPTY}>
				{vehicles => (
					<RowGroup>
						{vehicles.map(vehicle => (
							<VehicleRow
								key={vehicle.id}
								vehicle={vehicle}
								onPress={() => edit(vehicle)}
							/>
						))}
					</RowGroup>
				)}
			</QueryView>
		</Screen>
	);
};
