import { measurePath, pointAlong, projectOnPath } from "@towtruck/common";
import { leastBy, unpackLine } from "./shapes.js";

/** No stored stretch of road is longer than this. */
export const LONGEST_STRETCH_M = 400;
const FIRST_LOOK_M = 40;
const WIDENING = 4;

const paths = new WeakMap();

export const pathOf = stretch => {
	if (!paths.has(stretch)) paths.set(stretch, measurePath(unpackLine(stretch.line)));
	return paths.get(stretch);
};

/**
 * The stretch in a grid of `roads` that is nearest to a point, as `{ stretch, gap, along,
 * spot }`. `handicap(stretch)` gives metres that count against one.
 */
export const nearestRoad = (roads, point, { withinM, where, handicap = () => 0 }) => {
	for (let reach = FIRST_LOOK_M; ; reach *= WIDENING) {
		const limit = Math.min(reach, withinM);
		const mayReach = (stretch, metres) =>
			metres <= limit + stretch.length / 2 && (!where || where(stretch));
		const found = leastBy(
			roads
				.around(point, limit + LONGEST_STRETCH_M / 2, mayReach)
				.map(stretch => ({ stretch, ...projectOnPath(pathOf(stretch), point) })),
			({ stretch, gap }) => (gap <= limit ? gap + handicap(stretch) : Infinity),
		);
		const isSure = found && found.gap + handicap(found.stretch) <= limit;
		if (isSure || limit === withinM) {
			return found && { ...found, spot: pointAlong(pathOf(found.stretch), found.along) };
		}
	}
};
