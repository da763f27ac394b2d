import { metresBetween } from "@towtruck/common";
import { listed, whereabouts } from "../labels.js";
import { nearestRoad } from "../nearRoads.js";
import { leastBy, spotOf } from "../shapes.js";
import { joinWords, keyOf } from "../words.js";
import { resultOf } from "./answers.js";

/** How far apart two markers may be, in their own unit, for the places between to be known. */
const WIDEST_GAP = 10;
const METRES_PER_MILE = 1610;
const SLACK_M = 200;
const ROAD_M = 2000;
const MARKER_GAIN = 1.1;
const WORST_LAG = 0.1;

/** Where a distance falls: at its marker, or in proportion between the two either side. */
const locate = (markers, distance, near) => {
	const nearest = (some, point) => leastBy(some, marker => metresBetween(marker, point));
	const exact = nearest(
		markers.filter(marker => marker.distance === distance),
		near,
	);
	if (exact) return exact;
	const closestOn = side =>
		leastBy(markers, marker => {
			const gap = (marker.distance - distance) * side;
			return gap > 0 ? gap : Infinity;
		});
	const [before, after] = [closestOn(-1), closestOn(1)];
	const gap = after?.distance - before?.distance;
	if (
		!(gap <= WIDEST_GAP) ||
		metresBetween(before, after) > gap * METRES_PER_MILE + SLACK_M
	)
		return null;
	const between = axis =>
		before[axis] + ((after[axis] - before[axis]) * (distance - before.distance)) / gap;
	return { ...before, lat: between("lat"), lng: between("lng") };
};

/** "A12 km 61,5": the spot on the best road among `answers`, if the map has its markers. */
export const rankByMarker = ({ book }, answers, near) => {
	const isMarker = ({ kind }) => kind === "marker";
	const road = answers.find(
		({ entry, unread }) => entry?.kind === "street" && unread.some(isMarker),
	);
	if (!road || road.score < answers[0].score - WORST_LAG) return [];
	const distance = Number(road.unread.find(isMarker).value.replace(",", "."));
	const keys = road.entry.spellings.map(spelling => joinWords(spelling.split(" ")));
	const marker = locate(keys.flatMap(book.markers.list), distance, near);
	if (!marker) return [];

	const where = ({ name, ref }) =>
		[name, ref].some(each => each && keys.includes(keyOf(each)));
	const spot =
		nearestRoad(book.roads, marker, { withinM: ROAD_M, where })?.spot ?? marker;
	const label = listed(
		`${road.entry.ref ?? road.entry.name} marker ${distance}`,
		whereabouts(marker, book.entries.get(marker.town)),
	);
	return [
		{
			score: road.score + MARKER_GAIN,
			metres: metresBetween(spot, near),
			unread: road.unread.filter(token => !isMarker(token)),
			results: [resultOf("street", label, spotOf(spot))],
		},
	];
};
