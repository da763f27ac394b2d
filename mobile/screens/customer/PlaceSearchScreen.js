import { dropOffKindFor, metresBetween } from "@towtruck/common";
import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { useDebounce } from "use-debounce";
import {
	Chips,
	EmptyState,
	Input,
	QueryView,
	Row,
	RowGroup,
	Screen,
	Section,
	formatKm,
} from "../../components";
import { movePins } from "../../stores/correction";
import { useJob } from "../../stores/currentJob";
import { changeDraft, useDraft } from "../../stores/draft";
import { usePlaceSearch, useServiceCentres } from "../../stores/geo";
import { useTheme } from "../../theme";

const TYPING_PAUSE_MS = 250;

const ICONS = {
	address: "home-outline",
	street: "trail-sign-outline",
	town: "business-outline",
	junction: "git-branch-outline",
	business: "storefront-outline",
	coordinates: "locate-outline",
};

const PROMPT = {
	icon: "search-outline",
	title: "Type an address or a place",
	message: "A street, a junction or a business works. So do coordinates, or a map link.",
};

const NOTHING_FOUND = {
	icon: "search-outline",
	title: "Nothing found",
	message: "Check the spelling, or go back and place the pin on the map.",
};

// Streets often share a name, and then only the distance tells them apart.
const distanceOf = (place, near) => {
	if (place.distance_km != null) return formatKm(place.distance_km);
	return near && formatKm(metresBetween(near, place) / 1000);
};

const hoursOf = ({ is_closed_on_arrival, opening_hours }) => [
	is_closed_on_arrival && "Closed when you get there",
	opening_hours,
];

const toneOf = place => {
	if (place.kind) return "blue";
	return place.is_closed_on_arrival ? "amber" : "green";
};

const PlaceRows = ({ places, near, icon, onChoose }) => (
	<RowGroup>
		{places.map(place => {
			const [name, ...rest] = place.label.split(", ");
			return (
				<Row
					key={`${place.label} ${place.lat} ${place.lng}`}
					icon={icon ?? ICONS[place.kind] ?? "location-outline"}
					tone={toneOf(place)}
					title={place.kind === "coordinates" ? place.label : name}
					detail={
						place.kind !== "coordinates" &&
						[rest.join(", "), ...hoursOf(place)].filter(Boolean).join("\n")
					}
					value={distanceOf(place, near)}
					onPress={() => onChoose(place)}
				/>
			);
		})}
	</RowGroup>
);

const SUGGESTIONS = [
	{ value: "repair", label: "Service centres", icon: "construct-outline" },
	{ value: "tyres", label: "Tyre repairs", icon: "disc-outline" },
	{ value: "charger", label: "Chargers", icon: "flash-outline" },
];

const ServiceCentres = ({ near, work, onChoose }) => {
	const [kind, setKind] = useState(dropOffKindFor(work));
	const { label, icon } = SUGGESTIONS.find(({ value }) => value === kind);
	const is_loaded = work.status === "in_progress";
	return (
		<>
			<Chips
				label="Suggest"
				isLabelHidden
				options={SUGGESTIONS}
				value={kind}
				onChange={setKind}
			/>
			<QueryView query={useServiceCentres(near, { kind, is_loaded })} empty={PROMPT}>
				{places => (
					<Section title={`${label}, nearest by road`}>
						<PlaceRows places={places} icon={icon} onChoose={onChoose} />
					</Section>
				)}
			</QueryView>
		</>
	);
};

export const PlaceSearchScreen = ({ navigation, route }) => {
	const { end, near, isCorrection } = route.params;
	const [job, draft] = [useJob(), useDraft()];
	const work = isCorrection ? job : { ...draft.answers, service: draft.service };
	const [text, setText] = useState("");
	const [query] = useDebounce(text.trim(), TYPING_PAUSE_MS);
	const results = usePlaceSearch(query, near);

	const isBehind = query !== text.trim() || results.isPlaceholderData;
	const { colours } = useTheme();

	const handleChoose = ({ lat, lng, label, kind }) => {
		// A street keeps its label, or the driver would be sent to whichever house is by the pin.
		const namesNoStreet = ["town", "coordinates"].includes(kind);
		const keep = isCorrection ? movePins : changeDraft;
		keep({ [end]: { lat, lng, address: namesNoStreet ? undefined : label } });
		navigation.goBack();
	};

	const renderIdle = () =>
		end === "drop" && near && work?.service ? (
			<ServiceCentres work={work} near={near} onChoose={handleChoose} />
		) : (
			<EmptyState {...PROMPT} />
		);

	return (
		<Screen title={end === "drop" ? "Drop-off" : "Pickup"}>
			<Input
				label="Search for a place"
				isLabelHidden
				icon="search-outline"
				placeholder="Address, place or coordinates"
				autoFocus={end === "pickup"}
				autoCorrect={false}
				enterKeyHint="search"
				value={text}
				onChange={setText}
				trailing={
					Boolean(text.trim()) &&
					isBehind && <ActivityIndicator color={colours.action} aria-label="Searching" />
				}
			/>
			{query ? (
				<QueryView query={results} empty={NOTHING_FOUND}>
					{places => <PlaceRows places={places} near={near} onChoose={handleChoose} />}
				</QueryView>
			) : (
				renderIdle()
			)}
		</Screen>
	);
};
