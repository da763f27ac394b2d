import { metresBetween } from "@towtruck/common";
import {
	addressLine,
	coordinatesLabel,
	fitted,
	listed,
	roadTitle,
	whereabouts,
} from "./labels.js";
import { nearestRoad } from "./nearRoads.js";
import { spotOf } from "./shapes.js";
import { streetKeyOf } from "./words.js";

const AT_HOUSE_M = 20;
const HOUSE_M = 60;
const OWN_STREET_M = 200;
const ON_ROAD_M = 8;
const SAME_ROAD_M = 25;
const BORROWED_NAME_M = 120;
const ROAD_M = 300;
const SLIP_ROAD_EXIT_M = 1200;
const LANDMARK = { leastReachM: 3000, reaches: 6, mostM: 20_000 };
const NEAR_REACHES = 3;
/** A fix above a tunnel is more likely to be on the street than under it. */
const TUNNEL_HANDICAP_M = 15;
const COMPASS = ["northbound", "eastbound", "southbound", "westbound"];

const isOnStreet = ({ street }, { name, ref }) =>
	[name, ref].some(each => each && streetKeyOf(each) === streetKeyOf(street));

const distanceLabel = metres =>
	metres < 950
		? `${Math.max(50, Math.round(metres / 50) * 50)} m`
		: `${(metres / 1000).toFixed(1)} km`;

/** The nearest spot on the street of the house at a point, or null if no house is there. */
export const anchorAt = (book, point) => {
	const [house] = book.houses.around(point, AT_HOUSE_M);
	const where = stretch => !stretch.isTunnel && isOnStreet(house, stretch);
	const road = house && nearestRoad(book.roads, point, { withinM: OWN_STREET_M, where });
	return road
		? { street: road.stretch.name ?? road.stretch.ref, ...spotOf(road.spot) }
		: null;
};

/** The stretch that the road engine means, by its spot and, where two overlap, its name and level. */
const findChosen = (book, { names = [], isTunnel = false, ...spot }) =>
	nearestRoad(book.roads, spot, {
		withinM: ON_ROAD_M,
		handicap: ({ name, ref, isTunnel: isUnder = false }) =>
			Number(isUnder !== isTunnel) +
			Number(name ? !names.includes(name) : names.length > 0 && !ref),
	});

const guessRoad = (book, point) => {
	const handicap = ({ isTunnel }) => (isTunnel ? TUNNEL_HANDICAP_M : 0);
	const nearest = nearestRoad(book.roads, point, { withinM: ROAD_M, handicap });
	const anchor = nearest?.gap > ON_ROAD_M && anchorAt(book, point);
	return anchor ? findChosen(book, { ...anchor, names: [anchor.street] }) : nearest;
};

/** "M9 eastbound", "1.2 km after exit 14", "3.4 km before exit 15". */
const carriagewayParts = ({ stretch, along, spot }) => {
	const behind = stretch.exits.findLast(([at]) => at <= along);
	const ahead = stretch.exits.find(([at]) => at > along);
	return [
		`${roadTitle(stretch) ?? "Main road"} ${COMPASS[Math.round(spot.heading / 90) % 4]}`,
		behind && `${distanceLabel(along - behind[0])} after ${behind[1]}`,
		ahead && `${distanceLabel(ahead[0] - along)} before ${ahead[1]}`,
	];
};

/** A road with no name of its own is known by the one that it leaves. */
const unnamedRoadTitle = (book, point, { isFast }) => {
	const named = nearestRoad(book.roads, point, {
		withinM: isFast ? ROAD_M : BORROWED_NAME_M,
		where: other => roadTitle(other) && other.isFast === isFast,
	});
	if (!named) return `Unnamed road at ${coordinatesLabel(point)}`;
	const title = roadTitle(named.stretch);
	if (!isFast) return named.gap < SAME_ROAD_M ? title : `Off ${title}`;
	const [exit] = book.exits.around(point, SLIP_ROAD_EXIT_M);
	return `Slip road of ${title}${exit ? ` at ${exit.title}` : ""}`;
};

/** A village says nothing about a spot two valleys away, but a large town still does. */
const landmarkTownOf = (book, point) => {
	const isTelling = ({ reachM }, metres) =>
		metres < reachM * (reachM >= LANDMARK.leastReachM ? LANDMARK.reaches : NEAR_REACHES);
	const [town] = book.towns.around(point, LANDMARK.mostM, isTelling);
	return town && `${Math.ceil(metresBetween(town, point) / 1000)} km from ${town.name}`;
};

const partsFor = (book, point, road) => {
	const stretch = road?.stretch;
	const title = stretch && roadTitle(stretch);
	const houses = book.houses.around(point, HOUSE_M);
	const addressOf = ({ street, number }) => addressLine(street, number);
	const townOf = ({ town }) => book.entries.get(town);

	// Any house will do to find a drive or a yard by, but a named road is never left out.
	const own = title ? houses.find(house => isOnStreet(house, stretch)) : houses[0];
	if (own && !(stretch?.isFast && !title)) {
		const [side] = stretch?.exits ? carriagewayParts(road) : [];
		const street = stretch?.name ?? own.street;
		return [addressOf({ ...own, street }), side, townOf(own)?.name];
	}
	if (!stretch) return [coordinatesLabel(point), landmarkTownOf(book, point)];

	const town = whereabouts(stretch, townOf(stretch)) ?? landmarkTownOf(book, point);
	if (stretch.exits) return [...carriagewayParts(road), town];
	if (!title) return [unnamedRoadTitle(book, point, stretch), town];
	const houseM = houses[0] ? metresBetween(houses[0], point) : Infinity;
	const isAtHouse = houseM < Math.min(AT_HOUSE_M, metresBetween(road.spot, point));
	return isAtHouse ? [addressOf(houses[0]), `off ${title}`, town] : [title, town];
};

/**
 * Words that a driver can find a point by. They name `chosen`, the road that the point is
 * priced from; without one, the likeliest road nearby.
 */
export const describe = (book, point, chosen) => {
	const road = (chosen && findChosen(book, chosen)) ?? guessRoad(book, point);
	return fitted(listed(...partsFor(book, point, road)));
};

/** The name of the town that a point is in or near, or null. */
export const townAt = (book, point) =>
	book.entries.get(guessRoad(book, point)?.stretch.town)?.name ??
	book.towns.nearest(point, { withinM: LANDMARK.mostM })[0]?.name ??
	null;
