import { useNavigation } from "@react-navigation/native";
import { Button, Chips, Field, Notice, Row, RowGroup, Stack } from "../../../components";
import { changeDraft } from "../../../stores/draft";
import { roadHeadingOf, usePlace } from "../../../stores/geo";
import { locateMe } from "../../../stores/here";
import { addressOf } from "../../../stores/request";
import { FarPickupNotice } from "../FarPickupNotice";
import { HereNotice } from "../HereNotice";
import { PinMap } from "./PinMap";

const labelOf = (point, place, side) =>
	point && (addressOf(point, side) ?? place.data?.label ?? "The pin on the map");

export const Carriageways = ({ sides, side, error, onChange }) => (
	<Chips
		label="Which way were you driving?"
		hint="This road is divided, so the truck must come on your side."
		options={[...sides]
			.sort((a, b) => a.heading - b.heading)
			.map(each => ({ value: each, label: each.label }))}
		value={side}
		error={error}
		onChange={onChange}
	/>
);

const Levels = ({ levels }) => (
	<Chips
		label="Which road are you on?"
		options={[...levels]
			.sort((a, b) => a.level.localeCompare(b.level))
			.map(each => ({ value: each, label: each.label }))}
		value={levels[0]}
		onChange={level => {
			const { lat, lng, heading } = level;
			if (level !== levels[0])
				changeDraft({ pickup: { lat, lng, road_heading: heading } });
		}}
	/>
);

export const Places = ({ request, errors }) => {
	const { draft, here, pickup, place, sides, side, isFixRough, isTowing, drop } = request;
	const navigation = useNavigation();
	const dropPlace = usePlace(drop?.address ? null : drop);
	const search = end => navigation.navigate("PlaceSearch", { end, near: pickup });

	const handleUseLocation = () => {
		changeDraft({ pickup: null });
		locateMe({ isTap: true });
	};

	return (
		<Stack gap="sm">
			<PinMap pickup={side ?? pickup} drop={drop} isTowing={isTowing} />
			{draft.pickup ? (
				<FarPickupNotice pickup={pickup} />
			) : (
				<HereNotice here={here} advice="Set the pickup on the map, or search for it." />
			)}
			{isFixRough && (
				<Notice
					tone="amber"
					title={`Your location may be ${Math.round(pickup.accuracy_m / 50) * 50} m out`}
					message="Move the map until the pin is where you are, or search for the place."
					action={{
						label: "The pin is right",
						onPress: () => changeDraft({ pickup: { ...pickup, accuracy_m: null } }),
					}}
				/>
			)}
			{request.levels.length > 0 && <Levels levels={request.levels} />}
			{sides.length > 0 && (
				<Carriageways
					sides={sides}
					onChange={({ heading }) =>
						changeDraft({
							pickup: { ...pickup, heading, road_heading: roadHeadingOf(pickup) },
						})
					}
					side={side}
					error={errors.pickup_heading}
				/>
			)}
			<Field error={errors.pickup_lat ?? errors.drop_lat}>
				<RowGroup>
					<Row
						icon="location-outline"
						tone="blue"
						title="Pickup"
						detail={
							labelOf(pickup, place, side) ??
							(here.isLocating ? "Finding your location…" : "Search for the place")
						}
						onPress={() => search("pickup")}
					/>
					{isTowing && (
						<Row
							icon="flag-outline"
							tone="green"
							title="Drop-off"
							detail={labelOf(drop, dropPlace) ?? "A service centre, or any address"}
							onPress={() => search("drop")}
						/>
					)}
				</RowGroup>
			</Field>
			{draft.pickup && !here.problem && (
				<Button
					kind="link"
					icon="locate-outline"
					label="Use my location"
					onPress={handleUseLocation}
				/>
			)}
		</Stack>
	);
};
