import { metresBetween } from "@towtruck/common";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chips, IconButton, Stack, Text } from "../../../components";
import {
	CentrePin,
	DropOffMarker,
	MapCamera,
	PickupMarker,
	RegionMap,
} from "../../../components/map";
import { useConfig } from "../../../stores/config";
import { changeDraft, useDraft } from "../../../stores/draft";
import { RADIUS, SPACE } from "../../../theme";

const STREET_SPAN_M = 160;
const TOWN_SPAN_M = 4000;

// A zoom or a tap shifts the centre by less, and must not cost a searched address its name.
const LEAST_MOVE_M = 3;

const ENDS = [
	{ value: "pickup", label: "Pickup pin", icon: "location-outline" },
	{ value: "drop", label: "Drop-off pin", icon: "flag-outline" },
];

const keyOf = point => point && `${point.lat},${point.lng}`;

/** The map moves under the pin of one `end`. A tap only places a pin that is missing. */
const EndMap = ({ end, point, near, pins, children }) => {
	// `before` is what the draft held until the user began to move the map. The camera aims anew
	// at each point that comes from elsewhere, but stays put under the user's own finger.
	const [{ key, aims, isByHand, before }, setPin] = useState({
		key: keyOf(point),
		aims: 0,
	});
	if (key !== keyOf(point)) setPin({ key: keyOf(point), aims: aims + 1 });

	const place = ({ lat, lng }) => pins.change({ [end]: { lat, lng } });

	const handleMoved = centre => {
		if (point && metresBetween(point, centre) < LEAST_MOVE_M) return;
		const first = isByHand ? before : pins.read()[end];
		place(centre);
		setPin({ key: keyOf(centre), aims, isByHand: true, before: first });
	};

	// A thumb that meant to scroll the form may have landed on the map.
	const undo = isByHand && (
		<View style={styles.undo}>
			<IconButton
				isFloating
				icon="arrow-undo-outline"
				label="Put the pin back"
				onPress={() => pins.change({ [end]: before })}
			/>
		</View>
	);

	return (
		<RegionMap
			label="Map for placing the pins"
			height={200}
			onPress={point ? undefined : place}
			onMoved={handleMoved}
			overlay={
				<>
					<CentrePin end={end} isUnset={!point} />
					{undo}
				</>
			}
			style={styles.map}
		>
			<MapCamera
				key={aims}
				moveKey={aims}
				points={[point ?? near]}
				spanM={point ? STREET_SPAN_M : TOWN_SPAN_M}
			/>
			{children}
		</RegionMap>
	);
};

const DRAFT_PINS = { read: useDraft.getState, change: changeDraft };

/** `pins` is where a moved pin is kept. With `isPickupFixed` only the drop-off moves. */
export const PinMap = ({ pickup, drop, isTowing, isPickupFixed, pins = DRAFT_PINS }) => {
	const start = useConfig()?.region.start;
	const [chosen, setChosen] = useState("pickup");
	const hasChoice = isTowing && !isPickupFixed;
	const only = isTowing ? "drop" : "pickup";
	const end = hasChoice ? chosen : only;
	const isPickup = end === "pickup";

	return (
		<Stack gap="sm">
			<EndMap
				pins={pins}
				end={end}
				point={isPickup ? pickup : drop}
				near={pickup ?? start}
			>
				{isPickup && drop && <DropOffMarker point={drop} />}
				{!isPickup && pickup && <PickupMarker point={pickup} />}
			</EndMap>
			{hasChoice ? (
				<Chips
					label="Move the map to place"
					options={ENDS}
					value={end}
					onChange={setChosen}
				/>
			) : (
				<Text variant="caption">Move the map to place the pin.</Text>
			)}
		</Stack>
	);
};

const styles = StyleSheet.create({
	map: { borderRadius: RADIUS.card },
	undo: { position: "absolute", top: SPACE.sm, right: SPACE.sm, zIndex: 3 },
});
