import { measurePath, metresBetween, projectOnPath } from "@towtruck/common";
import {
	addressLabel,
	coordinatesLabel,
	listed,
	roadTitle,
	whereabouts,
} from "./labels.js";
import { indexByPlace, leastBy, unpackLine } from "./shapes.js";

const HOUSE_M = 60;
const ON_ROAD_M = 25;
const BORROWED_NAME_M = 120;
const ROAD_M = 300;
const LANDMARK_TOWN_M = 20_000;
// A fix above a tunnel is more likely to be on the street than under it.
const TUNNEL_HANDICAP_M = 15;

/** Gives `describe(point)`: words that a driver can find the point by. */
export const createDescriber = ({ entries, towns, nearestRoads, nearestTowns }) => {
	const nearestHouses = indexByPlace(
		entries.flatMap(street =>
			(street.houses ?? []).map(([, number, lat, lng]) => ({ street, number, lat, lng })),
		),
	);

	const roadAt = (point, withinM, where) =>
		leastBy(
			nearestRoads(point, { count: 10, withinM, where }).map(road => ({
				...road,
				gap: projectOnPath(measurePath(unpackLine(road.line)), point).gap,
			})),
			({ gap, isTunnel }) =>
				gap > withinM ? Infinity : gap + (isTunnel ? TUNNEL_HANDICAP_M : 0),
		);

	const roadTitleAt = (point, road) => {
		if (roadTitle(road)) return roadTitle(road);
		const where = other => roadTitle(other) && other.isFast === road.isFast;
		const named = roadAt(point, road.isFast ? ROAD_M : BORROWED_NAME_M, where);
		if (!named) return `Unnamed road at ${coordinatesLabel(point)}`;
		if (road.isFast) return `Slip road of ${roadTitle(named)}`;
		return named.gap < ON_ROAD_M ? roadTitle(named) : `Off ${roadTitle(named)}`;
	};

	return point => {
		const road = roadAt(point, ROAD_M);
		const [house] = nearestHouses(point, { count: 1, withinM: HOUSE_M });
		const isOnFastRoad =
			road?.isFast &&
			!road.isTunnel &&
			road.gap < Math.min(ON_ROAD_M, house ? metresBetween(house, point) : ROAD_M);
		if (house && !isOnFastRoad) return addressLabel(house.street, house.number, towns);
		const [town] = nearestTowns(point, { count: 1, withinM: LANDMARK_TOWN_M });
		return listed(
			road ? roadTitleAt(point, road) : coordinatesLabel(point),
			(road && whereabouts(road, towns)) ||
				(town && `${Math.ceil(metresBetween(town, point) / 1000)} km from ${town.name}`),
		);
	};
};
