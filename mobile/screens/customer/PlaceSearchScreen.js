import { dropOffKindFor, metresBetween } from "@towtruck/common";
import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { useDebounce } from "use-debounce";
import {
	Chips,
	EmptyState,
	Input,
	Notice,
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

/** A label ends with what the search could not find, which must not pass for small print. */
const partsOf = ({ label }) => {
	const [, found = label, caution] =
		label.match(/^(.*) \((.+ not (?:found|understood))\)$/) ?? [];
	const [name, ...rest] = found.split(", ");
	const warning = caution && caution[0].toUpperCase() + caution.slice(1);
	return { name, rest, warning };
};

const PlaceRows = ({ places, near, onChoose }) => (
	<RowGroup>
		{places.map(place => {
			const { name, rest, warning } = partsOf(place);
			return (
				<Row
					key={`${place.label} ${place.lat} ${place.lng}`}
					icon={place.kind && (ICONS[place.kind] ?? "location-outline")}
					tone="blue"
					title={place.kind === "coordinates" ? place.label : name}
					warning={place.is_closed_on_arrival ? "Closed when you get there" : warning}
					detail={
						place.kind !== "coordinates" &&
						[rest.join(", "), place.opening_hours].filter(Boolean).join("\n")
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
	{ value: "tyres", label: "Tyre shops", icon: "disc-outline" },
	{ value: "charger", label: "Chargers", icon: "flash-outline" },
];

const Suggested = ({ kind, places, onChoose }) => {
	const { label } = SUGGESTIONS.find(({ value }) => value === kind);
	return (
		places.length > 0 && (
			<Section title={`${label}, nearest by road`}>
				<PlaceRows places={places} onChoose={onChoose} />
			</Section>
		)
	);
};

const ServiceCentres = ({ near, work, onChoose }) => {
	const [kind, setKind] = useState(dropOffKindFor(work));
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
				{places => {
					const garages = places.filter(place => place.is_stand_in);
					const rest = places.filter(place => !place.is_stand_in);
					return (
						<>
							{garages.length > 0 && (
								<Notice message="No tyre shop is mapped nearby. A service centre can usually mend a tyre." />
							)}
							<Suggested kind="repair" places={garages} onChoose={onChoose} />
							<Suggested kind={kind} places={rest} onChoose={onChoose} />
						</>
					);
				}}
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
