import { useState } from "react";
import {
	DropOffMarker,
	MapCamera,
	PickupMarker,
	RegionMap,
} from "../../../components/map";
import { useConfig } from "../../../stores/config";
import { changeDraft } from "../../../stores/draft";
import { RADIUS } from "../../../theme";

const STREET_SPAN_M = 160;
const TOWN_SPAN_M = 4000;

const keyOf = point => point && `${point.lat},${point.lng}`;

/** Pins are dragged. A tap only places one that is missing, so a stray touch moves nothing. */
export const PinMap = ({ pickup, drop, isTowing }) => {
	const start = useConfig()?.region.start;
	// The camera follows a searched place, but stays put under the user's own finger.
	const [byHand, setByHand] = useState({});
	const trip = [keyOf(pickup), keyOf(drop)].join();
	const moveKey = byHand.trip === trip ? byHand.moveKey : trip;

	const place =
		end =>
		({ lat, lng }) => {
			const placed = { pickup, drop, [end]: { lat, lng } };
			setByHand({ trip: [keyOf(placed.pickup), keyOf(placed.drop)].join(), moveKey });
			changeDraft({ [end]: { lat, lng } });
		};

	const missing = pickup ? isTowing && !drop && "drop" : "pickup";

	return (
		<RegionMap
			label="Map for placing the pins"
			height={200}
			onPress={missing ? place(missing) : undefined}
			style={{ borderRadius: RADIUS.card }}
		>
			<MapCamera
				points={[pickup ?? start, drop]}
				spanM={pickup ? STREET_SPAN_M : TOWN_SPAN_M}
				moveKey={moveKey}
			/>
			{pickup && <PickupMarker point={pickup} onDragEnd={place("pickup")} />}
			{drop && <DropOffMarker point={drop} onDragEnd={place("drop")} />}
		</RegionMap>
	);
};
