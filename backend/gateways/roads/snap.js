import { metresBetween } from "@towtruck/common";
import { costingFor, toLocation } from "./engine.js";

/** How far a heading may move a point: across a wide central reservation, no further. */
export const HEADING_REACH_M = 40;

export const pointOf = edge => ({ lat: edge.correlated_lat, lng: edge.correlated_lon });

const nearestTo = (point, edges) =>
	edges
		.map(edge => ({ ...pointOf(edge), gap: metresBetween(point, pointOf(edge)) }))
		.sort((a, b) => a.gap - b.gap)[0];

const withHeading = ({ heading }) =>
	heading == null ? {} : { heading: Math.round(heading) % 360, radius: HEADING_REACH_M };

/**
 * Where to route from for each point: the point itself, a spot on the carriageway that
 * its heading picks, or null with no road nearby. The heading goes no further than this,
 * because the engine would forbid turning round on an ordinary street.
 */
export const snapPoints = async (ask, points, truckType) => {
	const answers = await ask("locate", {
		...costingFor(truckType),
		locations: points.map(point =>
			toLocation(point, { minimum_reachability: 0, ...withHeading(point) }),
		),
	});
	return points.map((point, index) => {
		const along = nearestTo(point, answers[index].edges ?? []);
		const against = nearestTo(point, answers[index].filtered_edges ?? []);
		if (!along && !against) return null;
		const isOnOtherSide = along?.gap <= HEADING_REACH_M && along.gap > against?.gap;
		return isOnOtherSide ? along : point;
	});
};
