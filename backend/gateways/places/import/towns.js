import { metresBetween } from "@towtruck/common";
import { LRUCache } from "lru-cache";
import {
	addTo,
	centreOf,
	groupBy,
	indexByPlace,
	leastBy,
	metresAcross,
	ringTester,
	spotOf,
	unpackLine,
} from "../shapes.js";
import { keyOf } from "../words.js";
import { DISTRICTS, namesOf, SETTLEMENTS } from "./tags.js";

const POSTAL_REACH_M = 1500;
const POSTAL_TOWN_M = 12_000;
const FEWEST_POSTAL_HOUSES = 3;
const TALLY_CELLS_PER_DEGREE = 100;
const PEOPLE_PER_HOUSE = 2;
const NEIGHBOUR_HOUSE_M = 200;
const NEAR = { reaches: 3, mostM: 16_000 };
/** Points in one block of about 50 m are given the same town. */
const BLOCKS_PER_DEGREE = 2000;
const OUTLINE_BYTES_KEPT = 4e6;

const cellKey = ({ lat, lng }, perDegree) =>
	`${Math.round(lat * perDegree)} ${Math.round(lng * perDegree)}`;

const postalKey = (city, point) =>
	`${cellKey(point, TALLY_CELLS_PER_DEGREE)} ${keyOf(city)}`;

/** Counts the addresses that name each town, square kilometre by square kilometre. */
export const createPostalTally = () => {
	const cells = new Map();
	const add = (name, spot) => {
		if (!keyOf(name)) return;
		const key = postalKey(name, spot);
		if (!cells.has(key)) cells.set(key, { ...spot, name, count: 0 });
		cells.get(key).count += 1;
	};
	return { cells, add };
};

const indexMunicipalities = municipalities => {
	const boxesAt = indexByPlace(municipalities, ({ box }) => box);
	const testers = new LRUCache({
		maxSize: OUTLINE_BYTES_KEPT,
		sizeCalculation: (_, { outline }) => outline.length,
		memoMethod: ({ outline }) => ringTester(unpackLine(outline)),
	});
	return point => boxesAt(point, { withinM: 0 }).find(each => testers.memo(each)(point));
};

const placeOf = ({ lat, lng, tags }, { reachM, population }) => ({
	lat,
	lng,
	name: namesOf(tags)[0] ?? tags.name,
	names: namesOf(tags),
	reachM,
	population: Number(tags.population) || population,
});

/**
 * The settlements on the map. Where it has none, as in a clipped city, these stand in: a
 * town that addresses name, an inhabited district, and last a municipality's boundary.
 */
const listTowns = (found, municipalityAt) => {
	const towns = [];
	const byName = new Map();
	const addTown = town => {
		towns.push(Object.assign(town, { home: municipalityAt(town) }));
		for (const name of town.names) addTo(byName, keyOf(name), town);
		return town;
	};
	const findTown = (name, point, withinM) =>
		leastBy(byName.get(keyOf(name)) ?? [], town => {
			const metres = metresBetween(town, point);
			return metres < withinM + town.reachM ? metres : Infinity;
		});
	const isUnclaimed = (nearest, point) =>
		nearest(point, { withinM: NEAR.mostM }).every(
			town => metresBetween(town, point) > town.reachM,
		);

	for (const item of found.settlements) {
		// A town is often mapped twice, as a point and as an outline.
		if (!findTown(item.tags.name, item, 0))
			addTown(placeOf(item, SETTLEMENTS.get(item.tags.place)));
	}

	const nearestSettlements = indexByPlace([...towns]);
	const districts = [];
	for (const item of found.districts) {
		const district = placeOf(item, DISTRICTS.get(item.tags.place));
		if (findTown(district.name, district, 0)) continue;
		const isInhabited = DISTRICTS.get(item.tags.place).population;
		if (isInhabited && isUnclaimed(nearestSettlements, district)) addTown(district);
		else districts.push(district);
	}

	const cells = [...found.postalTally.cells.values()].sort((a, b) => b.count - a.count);
	for (const cell of cells) {
		const { name, count } = cell;
		cell.town = findTown(name, cell, POSTAL_TOWN_M);
		// A town that only a house or two name is a slip of the mapper's, if there is a better.
		const isCredible = () =>
			count >= FEWEST_POSTAL_HOUSES ||
			nearestSettlements(cell, { count: 1, withinM: POSTAL_TOWN_M / 2 }).length === 0;
		if (!cell.town && isCredible()) {
			const size = { reachM: POSTAL_REACH_M, population: 1 };
			cell.town = addTown({ ...spotOf(cell), name, names: [name], ...size });
		}
		if (cell.town) cell.town.houses = (cell.town.houses ?? 0) + count;
	}
	for (const town of towns)
		town.population = Math.max(town.population, (town.houses ?? 0) * PEOPLE_PER_HOUSE);

	const settled = new Set(towns.map(({ home }) => home));
	for (const municipality of found.municipalities) {
		const { name, names, box } = municipality;
		const centre = centreOf(box);
		if (settled.has(municipality) || findTown(name, centre, POSTAL_TOWN_M)) continue;
		const reachM = Math.round(metresAcross(box) / 2);
		const town = addTown({ ...centre, name, names, reachM, population: 1 });
		town.home = municipality;
	}
	return { towns: towns.sort((a, b) => b.population - a.population), districts };
};

/**
 * Lists the `towns`, largest first, and the `districts` within them. `townAt(point)` trusts
 * the point's own `city`, then the neighbours' addresses, then the municipal boundary, then
 * distance in proportion to each town's size. It gives `{ town, isOutOfTown }`.
 */
export const placeTowns = found => {
	const municipalityAt = indexMunicipalities(found.municipalities);
	const { towns, districts } = listTowns(found, municipalityAt);
	towns.forEach((town, id) => (town.id = id));
	const nearestTowns = indexByPlace(towns);

	// Towns that share a name are told apart by a larger neighbour.
	for (const twins of groupBy(towns, ({ name }) => name).values()) {
		for (const twin of twins.length > 1 ? twins : []) {
			const where = ({ name, population }) =>
				name !== twin.name && population > twin.population;
			const [larger] = nearestTowns(twin, { count: 1, withinM: 4 * NEAR.mostM, where });
			Object.assign(twin, { town: larger?.id, isOutOfTown: true });
		}
	}

	const postalTownOf = place =>
		place.city && found.postalTally.cells.get(postalKey(place.city, place))?.town;

	const guessTown = point => {
		const [neighbour] = found.houses.nearest(point, {
			withinM: NEIGHBOUR_HOUSE_M,
			where: ({ city }) => city,
		});
		const postal = neighbour && postalTownOf(neighbour);
		if (postal) return { town: postal.id };

		const home = municipalityAt(point);
		const around = nearestTowns(point, { count: 24, withinM: NEAR.mostM });
		const local = around.filter(town => town.home === home);
		const remoteness = town => metresBetween(town, point) / town.reachM;
		const town = leastBy(local.length > 0 ? local : around, remoteness);
		if (!town) return {};
		const isHome = town.home === home;
		if (isHome && remoteness(town) <= 1) return { town: town.id };
		const isNear = remoteness(town) < NEAR.reaches || (home && isHome);
		return isNear ? { town: town.id, isOutOfTown: true } : {};
	};

	const guesses = new LRUCache({
		max: 100_000,
		memoMethod: (_key, _stale, { context }) => guessTown(context),
	});
	const townAt = point => {
		const postal = postalTownOf(point);
		if (postal) return { town: postal.id };
		return guesses.memo(cellKey(point, BLOCKS_PER_DEGREE), { context: point });
	};
	return { towns: towns.map(({ home, houses, id, ...town }) => town), districts, townAt };
};
