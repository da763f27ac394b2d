import { metresBetween } from "@towtruck/common";
import { LRUCache } from "lru-cache";
import { costingFor, toLocation } from "./engine.js";

/** How far a heading may move a point: across a wide central reservation, no further. */
export const HEADING_REACH_M = 40;

const AS_GIVEN = "as given";
const NO_ROAD = "no road";
const SNAPS_KEPT = 50_000;

export const pointOf = edge => ({ lat: edge.correlated_lat, lng: edge.correlated_lon });

const nearestTo = (point, edges) =>
	edges
		.map(edge => ({ ...pointOf(edge), gap: metresBetween(point, pointOf(edge)) }))
		.sort((a, b) => a.gap - b.gap)[0];

const withHeading = ({ heading }) =>
	heading == null ? {} : { heading: Math.round(heading) % 360, radius: HEADING_REACH_M };

const snapPoints = async (ask, points, truckType) => {
	const answers = await ask("locate", {
		...costingFor(truckType),
		locations: points.map(point =>
			toLocation(point, { minimum_reachability: 0, ...withHeading(point) }),
		),
	});
	return points.map((point, index) => {
		const along = nearestTo(point, answers[index].edges ?? []);
		const against = nearestTo(point, answers[index].filtered_edges ?? []);
		if (!along && !against) return NO_ROAD;
		const isOnOtherSide = along?.gap <= HEADING_REACH_M && along.gap > against?.gap;
		return isOnOtherSide ? along : AS_GIVEN;
	});
};

/**
 * Gives `snap(points, truckType)`, which says where to route from for each point: the point
 * itself, a spot on the carriageway that its heading picks, or null with no road nearby. The
 * heading goes no further than this, because the engine would forbid turning round on an
 * ordinary street. Answers are kept, since a waiting truck is asked about for many jobs.
 */
export const createSnap = ask => {
	const known = new LRUCache({ max: SNAPS_KEPT });
	return async (points, truckType) => {
		const keyOf = ({ lat, lng, heading }) =>
			`${lat} ${lng} ${heading ?? ""} ${truckType}`;
		const answers = new Map(points.map(point => [point, known.get(keyOf(point))]));
		const unknown = points.filter(point => !answers.get(point));
		const found = unknown.length > 0 ? await snapPoints(ask, unknown, truckType) : [];
		for (const [index, point] of unknown.entries()) {
			answers.set(point, found[index]);
			known.set(keyOf(point), found[index]);
		}
		return points.map(point => {
			const answer = answers.get(point);
			if (answer === NO_ROAD) return null;
			return answer === AS_GIVEN ? point : answer;
		});
	};
};
