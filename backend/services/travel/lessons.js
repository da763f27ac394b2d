// Turns a drive into lessons: one `[key, sample]` for each place and hour that it passed through.
import { SECOND_MS } from "@towtruck/common";
import { orIfRefused } from "../support/refusals.js";
import { metresDriven } from "./drives.js";
import { busynessAt, guessSeconds } from "./firstGuess.js";
import { LATENESS_KEY, areaKey, areaPeriodKey, cellKey, hourKey } from "./keys.js";
import { linksOf } from "./links.js";
import { sampleOf } from "./samples.js";
import * as travel from "./travel.js";
import { hourOfWeek, slotOf } from "./week.js";

/** Faster than this, it is the match to the roads that is wrong. */
const FASTEST_METRES_PER_SECOND = 55;
const LEAST_SAMPLE_S = 0.5;
/** A wait with no movement is put down to the link that the truck stands on. */
const LEAST_SHARE = 1e-4;

// Only a drive that went more or less our way says how far our times can be trusted.
const SHORTEST_TRIP_M = 1000;
const LONGEST_WAY_ROUND = 1.3;

/** Each link between two places on a course, with the share of it that lies between them. */
const linksBetween = (links, from, to) => {
	const first = Math.min(Math.floor(from), links.length - 1);
	return links.slice(first, Math.max(first + 1, Math.ceil(to))).map((link, offset) => {
		const index = first + offset;
		const share = Math.min(to, index + 1) - Math.max(from, index);
		return { link, share: Math.max(share, LEAST_SHARE) };
	});
};

/** Shares the time between each two marks among the links there, and calls `note` for each. */
const shareOut = ({ course, marks }, note) => {
	const links = linksOf(course);
	marks.slice(1).forEach((mark, index) => {
		const before = marks[index];
		const hour = hourOfWeek(course.pairs[0], before.at);
		const passed = linksBetween(links, before.place, mark.place).map(
			({ link, share }) => ({
				link,
				metres: link.metres * share,
				expected: guessSeconds(link, busynessAt(hour)) * share,
			}),
		);
		const totalOf = field => passed.reduce((sum, each) => sum + each[field], 0);
		const seconds = (mark.at - before.at) / SECOND_MS;
		const ratio = seconds / totalOf("expected");
		if (!isFinite(ratio) || totalOf("metres") > seconds * FASTEST_METRES_PER_SECOND)
			return;
		for (const { link, expected } of passed) note(link, hour, expected * ratio, expected);
	});
};

/** What a drive teaches about the roads that it took. */
export const roadLessons = async ({ region: { roads } }, drive) => {
	const totals = new Map();
	const note = (link, hour, actual, expected) => {
		const keys = [
			cellKey(link),
			areaKey(link),
			areaPeriodKey(link, hour),
			hourKey(link.isFast, slotOf(hour)),
		];
		for (const key of keys) {
			const [actualSoFar, expectedSoFar] = totals.get(key) ?? [0, 0];
			totals.set(key, [actualSoFar + actual, expectedSoFar + expected]);
		}
	};
	for (const part of await roads.retrace(drive)) shareOut(part, note);
	return [...totals]
		.filter(([, [, expected]]) => expected >= LEAST_SAMPLE_S)
		.map(([key, [actual, expected]]) => [
			key,
			sampleOf(drive[0].at, actual / expected, expected),
		]);
};

/** How late a drive was by the time that we would have promised, not having learnt from it. */
export const latenessLessons = async (world, drive) => {
	const [from, to] = [drive[0], drive.at(-1)];
	const trip = { from, to, truckType: "flatbed" };
	const route = await orIfRefused(world.region.roads.route(trip), null);
	const isOurWay =
		route?.distance_m >= SHORTEST_TRIP_M &&
		metresDriven(drive) <= route.distance_m * LONGEST_WAY_ROUND;
	if (!isOurWay) return [];
	const promised = travel.driveSeconds(world, route, from.at);
	const overrun = (to.at - from.at) / SECOND_MS - promised;
	return [
		[LATENESS_KEY, sampleOf(from.at, overrun / travel.usualOverrun(promised), promised)],
	];
};

export const lessonsOf = async (world, drive) => [
	...(await roadLessons(world, drive)),
	...(await latenessLessons(world, drive)),
];
