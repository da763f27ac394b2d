import { useNavigation } from "@react-navigation/native";
import {
	PICKUP_LEEWAY_M,
	canMovePickup,
	dropOffOf,
	formatKm,
	isTow,
} from "@towtruck/common";
import { Field, Row, RowGroup, Stack } from "../../../components";
import { chooseSide, movePins, useMovedPins } from "../../../stores/correction";
import { usePlace } from "../../../stores/geo";
import { addressOf } from "../../../stores/request";
import { PinMap } from "../request/PinMap";
import { Carriageways } from "../request/Places";

const MOVED_PINS = { read: useMovedPins.getState, change: movePins };

const PlaceRow = ({ pin, address, ...row }) => {
	const label = usePlace(pin?.address ? null : pin).data?.label;
	return (
		<Row
			detail={pin ? (pin.address ?? label ?? "The pin on the map") : address}
			{...row}
		/>
	);
};

/** The ends of the job that can still move. */
export const CorrectedPlaces = ({ job, pins, corrected: { pickup, sides, side } }) => {
	const navigation = useNavigation();
	const [isPickupFree, isTowing] = [canMovePickup(job), isTow(job)];
	if (!isPickupFree && !isTowing) return null;

	const near = job.drop_closed_at ? dropOffOf(job) : pickup;
	const search = end =>
		navigation.navigate("PlaceSearch", { end, near, isCorrection: true });
	const limits = [
		isPickupFree && `The pickup can move ${PICKUP_LEEWAY_M} m.`,
		isTowing &&
			`Your price covers a tow of ${formatKm(job.covered_km ?? job.distance_km)}.`,
	];

	return (
		<Stack gap="sm">
			<PinMap
				pins={MOVED_PINS}
				pickup={side ?? pickup}
				drop={pins.drop ?? dropOffOf(job)}
				isTowing={isTowing}
				isPickupFixed={!isPickupFree}
			/>
			{isPickupFree && sides.length > 0 && (
				<Carriageways
					sides={sides}
					side={side}
					onChange={({ heading }) => chooseSide(pickup, heading)}
				/>
			)}
			<Field hint={limits.filter(Boolean).join(" ")}>
				<RowGroup>
					{isPickupFree && (
						<PlaceRow
							icon="location-outline"
							tone="blue"
							title="Pickup"
							pin={
								pins.pickup && {
									...pins.pickup,
									address: addressOf(pins.pickup, side),
								}
							}
							address={job.pickup_address}
							onPress={() => search("pickup")}
						/>
					)}
					{isTowing && (
						<PlaceRow
							icon="flag-outline"
							tone="green"
							title="Drop-off"
							pin={pins.drop}
							address={job.drop_address}
							onPress={() => search("drop")}
						/>
					)}
				</RowGroup>
			</Field>
		</Stack>
	);
};
