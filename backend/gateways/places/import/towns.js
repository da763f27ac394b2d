import { metresBetween } from "@towtruck/common";
import {
	addTo,
	boxOf,
	groupBy,
	indexByPlace,
	isInRing,
	leastBy,
	middleOf,
} from "../shapes.js";
import { keyOf } from "../words.js";
import { namesOf, SETTLEMENTS } from "./tags.js";

const POSTAL_REACH_M = 1500;
const FEWEST_POSTAL_HOUSES = 3;
const POSTAL_TOWN_M = 12_000;
const NEIGHBOUR_HOUSE_M = 200;
const NEAR_TOWN_M = 8000;
const PEOPLE_PER_HOUSE = 2;

/** The settlements on the map, plus any town that only its houses' addresses name. */
const listTowns = ({ settlements, houses }) => {
	const towns = [];
	const byName = new Map();
	const addTown = town => {
		towns.push(town);
		for (const name of town.names) addTo(byName, keyOf(name), town);
		return town;
	};
	const findTown = (name, point, withinM) =>
		leastBy(byName.get(keyOf(name)) ?? [], town => {
			const metres = metresBetween(town, point);
			return metres < withinM + town.reachM ? metres : Infinity;
		});

	for (const { lat, lng, tags } of settlements) {
		// A town is often mapped twice, as a point and as an outline.
		if (findTown(tags.name, { lat, lng }, 0)) continue;
		const { reachM, population } = SETTLEMENTS.get(tags.place);
		addTown({
			lat,
			lng,
			name: namesOf(tags)[0] ?? tags.name,
			names: namesOf(tags),
			reachM,
			population: Number(tags.population) || population,
		});
	}

	const housesByTown = new Map();
	for (const house of houses.filter(({ city }) => city && keyOf(city))) {
		const { lat, lng, city: name } = house;
		const town =
			findTown(name, house, POSTAL_TOWN_M) ??
			addTown({ lat, lng, name, names: [name], reachM: POSTAL_REACH_M, population: 0 });
		addTo(housesByTown, town, house);
	}
	for (const [town, own] of housesByTown) {
		if (town.population === 0) {
			// A town that only a house or two name is a slip of the mapper's.
			if (own.length < FEWEST_POSTAL_HOUSES) {
				towns.splice(towns.indexOf(town), 1);
				housesByTown.delete(town);
				continue;
			}
			const { lat, lng } = middleOf(own);
			Object.assign(town, { lat, lng });
		}
		town.population = Math.max(town.population, own.length * PEOPLE_PER_HOUSE);
		town.postcodes = postcodesOf(own);
	}
	return { towns: towns.sort((a, b) => b.population - a.population), housesByTown };
};

export const postcodesOf = houses =>
	[...groupBy(houses, ({ postcode }) => postcode).keys()].filter(Boolean).map(keyOf);

/**
 * Lists the towns, largest first, sets `town` (an index into them) on every house, and
 * gives `townAt(point)`. That trusts the neighbours' addresses first, then the municipal
 * boundary, then distance in proportion to each town's size.
 */
export const placeTowns = found => {
	const { towns, housesByTown } = listTowns(found);
	towns.forEach((town, index) => {
		for (const house of housesByTown.get(town) ?? []) house.town = index;
	});

	const nearestHouses = indexByPlace([...housesByTown.values()].flat());
	const boundariesAt = indexByPlace(found.municipalities, ({ ring }) => boxOf(ring));
	const municipalityAt = point =>
		boundariesAt(point, { withinM: 0 }).find(({ ring }) => isInRing(point, ring));
	const seats = towns.map((town, index) => ({
		...town,
		index,
		home: municipalityAt(town),
	}));
	const nearestSeats = indexByPlace(seats);

	// Towns that share a name are told apart by a larger neighbour.
	for (const twins of groupBy(seats, ({ name }) => name).values()) {
		for (const twin of twins.length > 1 ? twins : []) {
			const where = ({ name, population }) =>
				name !== twin.name && population > twin.population;
			const [larger] = nearestSeats(twin, { count: 1, where });
			Object.assign(towns[twin.index], { town: larger?.index, isOutOfTown: true });
		}
	}

	const townAt = point => {
		const [neighbour] = nearestHouses(point, { count: 1, withinM: NEIGHBOUR_HOUSE_M });
		if (neighbour) return { town: neighbour.town };

		const home = municipalityAt(point);
		const around = nearestSeats(point, { count: 24, withinM: 2 * NEAR_TOWN_M });
		const local = around.filter(seat => seat.home === home);
		const remoteness = seat => metresBetween(seat, point) / seat.reachM;
		const seat = leastBy(local.length > 0 ? local : around, remoteness);
		if (!seat) return {};
		if (seat.home === home && remoteness(seat) <= 1) return { town: seat.index };
		const isNear =
			metresBetween(seat, point) < Math.min(4 * seat.reachM, 2 * NEAR_TOWN_M);
		return isNear ? { town: seat.index, isOutOfTown: true } : {};
	};

	for (const house of found.houses) house.town ??= townAt(house).town;
	return { towns, townAt };
};
