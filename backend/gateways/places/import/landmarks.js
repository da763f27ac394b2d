import { addressLine, listed, whereabouts } from "../labels.js";
import { nearestRoad } from "../nearRoads.js";
import { spotOf } from "../shapes.js";
import { TRADES } from "../trades.js";
import { keyOf } from "../words.js";
import { entranceOf } from "./entrances.js";
import { streetBeside } from "./houses.js";

const MARKER_ROAD_M = 40;

/** A business is labelled with its address, or else with the street that it stands on. */
export const writeBusinesses = ({ found, book, catalogue, towns, townAt, onProgress }) =>
	found.businesses.forEach(place => {
		const { names, trades, number, opening_hours = null } = place;
		const spot = entranceOf(place, { gates: found.gates, roads: book.roads });
		const street = place.street ?? streetBeside(book.roads, spot);
		const title = names[0] ?? TRADES[trades[0]].label;
		const entry = {
			kind: place.isHouse ? "address" : "business",
			name: listed(title, street && number ? addressLine(street, number) : street),
			street,
			number,
			trades,
			...spot,
			...townAt(place),
		};
		if (names.length > 0) catalogue.add({ ...entry, names });
		const label = listed(entry.name, whereabouts(entry, towns[entry.town]));
		for (const trade of trades) book.trade(trade).add({ label, ...spot, opening_hours });
	}, onProgress);

/** Motorway exits, known by name, by number, or by either with the road. */
export const writeExits = ({ found, book, catalogue, townAt }) => {
	for (const { ref, roads, title, names, ...spot } of found.motorways.listExits()) {
		// A large junction may carry several numbers, as "16/17/18".
		const numbers = ref ? [ref, ...ref.split("/")].map(each => `exit ${each}`) : [];
		const alone = [
			...numbers,
			...names,
			...numbers.flatMap(each => names.map(name => `${each} ${name}`)),
		];
		const numbered = [roads[0], ref && `${roads[0] ? "junction" : "Junction"} ${ref}`]
			.filter(Boolean)
			.join(" ");
		catalogue.add({
			kind: "junction",
			name: names[0] && numbered ? `${names[0]} (${numbered})` : (names[0] ?? numbered),
			names: [...alone, ...roads.flatMap(road => alone.map(name => `${road} ${name}`))],
			...spot,
			...townAt(spot),
		});
		book.exits.add({ ...spot, title });
	}
};

/** Distance markers, filed under each name of the road that they stand by. */
export const writeMarkers = ({ found, book, townAt }) => {
	for (const { ref, distance, ...spot } of found.markers) {
		const where = stretch => stretch.ref ?? stretch.name;
		const road = nearestRoad(book.roads, spot, {
			withinM: MARKER_ROAD_M,
			where,
		})?.stretch;
		const marker = { ...spotOf(spot), distance, ...townAt(spot) };
		for (const name of new Set([ref, road?.ref, road?.name].filter(Boolean)))
			book.markers.add(keyOf(name), marker);
	}
};
