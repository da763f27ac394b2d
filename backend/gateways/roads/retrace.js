import { measurePath, projectOnPath } from "@towtruck/common";
import { AS_COURSE } from "./course.js";
import { costingFor } from "./engine.js";

/** The engine's codes for a track that fits no road. */
const UNMATCHED = [171, 442, 443, 444];
const ON_THE_LINE_M = 1.5;

/** Where a point lies on a line, no earlier than `from`: its link's index, plus a share of it. */
const placeOn = (pairs, point, from) => {
	for (let link = Math.floor(from); link < pairs.length - 1; link += 1) {
		const path = measurePath(pairs.slice(link, link + 2));
		const { along, gap } = projectOnPath(path, point);
		if (gap < ON_THE_LINE_M) return Math.max(from, link + (along / path.length || 0));
	}
	return null;
};

/**
 * The roads that a track of `{ lat, lng, at }` fixes followed. Each unbroken part has a `course`,
 * and `marks` that say `at` what time it passed each `place` on it.
 */
export const retrace = async ({ ask, courseOf }, fixes) => {
	const answer = await ask("traceRoute", {
		...costingFor("service_van"),
		...AS_COURSE,
		shape_match: "map_snap",
		trace_options: { search_radius: 30, gps_accuracy: 10, turn_penalty_factor: 200 },
		shape: fixes.map(({ lat, lng }) => ({ lat, lon: lng })),
	}).catch(error => {
		if (!UNMATCHED.includes(error.code)) throw error;
	});
	if (!answer) return [];

	const courses = await Promise.all(answer.matchings.map(courseOf));
	const parts = courses.map(course => ({ course, marks: [] }));
	answer.tracepoints.forEach((matched, index) => {
		if (!matched) return;
		const { course, marks } = parts[matched.matchings_index];
		const [lng, lat] = matched.location;
		const place = placeOn(course.pairs, { lat, lng }, marks.at(-1)?.place ?? 0);
		if (place !== null) marks.push({ place, at: fixes[index].at });
	});
	return parts.filter(({ marks }) => marks.length > 1);
};
