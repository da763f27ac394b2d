import { metresBetween } from "@towtruck/common";
import { LRUCache } from "lru-cache";
import { costingFor, toLocation, UNCHECKED } from "./engine.js";

/** How far a heading may move a point: across a wide central reservation, no further. */
const HEADING_REACH_M = 40;

const NO_ROAD = "no road";
const SNAPS_KEPT = 20_000;

export const pointOf = edge => ({ lat: edge.correlated_lat, lng: edge.correlated_lon });

const nearestTo = (point, edges) =>
	edges
		.map(edge => ({ ...pointOf(edge), gap: metresBetween(point, pointOf(edge)) }))
		.sort((a, b) => a.gap - b.gap)[0];

const withHeading = ({ heading }) =>
	heading == null ? {} : { heading: Math.round(heading) % 360, radius: HEADING_REACH_M };

const spotFor = (point, { edges, filtered_edges }) => {
	const along = nearestTo(point, edges ?? []);
	const against = nearestTo(point, filtered_edges ?? []);
	if (!along && !against) return NO_ROAD;
	const isMoved = along?.gap <= HEADING_REACH_M && along.gap > against?.gap;
	const { lat, lng } = isMoved ? along : point;
	return { lat, lng, isMoved };
};

const snapPoints = async (ask, points) => {
	const answers = await ask("locate", {
		// Height and weight play no part in which road a point lies on.
		...costingFor("flatbed"),
		locations: points.map(point =>
			toLocation(point, { ...UNCHECKED, ...withHeading(point) }),
		),
	});
	return points.map((point, index) => spotFor(point, answers[index]));
};

/**
 * Gives `snap(points)`, which says where to route from for each point: the point itself, a
 * spot on the carriageway that its heading picks (`isMoved`), or null with no road nearby. The
 * heading goes no further than this, because the engine would forbid turning round on an
 * ordinary street. Answers are kept, since a waiting truck is asked about for many jobs.
 */
export const createSnap = ask => {
	const known = new LRUCache({ max: SNAPS_KEPT });
	const keyOf = ({ lat, lng, heading }) => `${lat} ${lng} ${heading ?? ""}`;
	return async points => {
		const keys = points.map(keyOf);
		const spots = keys.map(key => known.get(key));
		const unknown = [...spots.keys()].filter(index => !spots[index]);
		if (unknown.length > 0) {
			const found = await snapPoints(
				ask,
				unknown.map(index => points[index]),
			);
			for (const index of unknown) known.set(keys[index], (spots[index] = found.shift()));
		}
		return spots.map(spot => (spot === NO_ROAD ? null : spot));
	};
};
