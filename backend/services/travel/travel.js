// How long things take. Every ETA comes from here, and no price does.
import { dropOffOf } from "@towtruck/common";
import { ENDS_S, busynessAt, guessSeconds } from "./firstGuess.js";
import { LATENESS_KEY, taskKey } from "./keys.js";
import { linksOf } from "./links.js";
import { createPaces, lean, pacesAt } from "./paces.js";
import { hourOfWeek } from "./week.js";

/** A long drive runs into other hours. */
const SAME_TRAFFIC_S = 600;
/** A truck that has only to roll a few yards neither pulls out nor looks for a place. */
const SHORT_HOP_S = 120;

/** Until something is learnt. Times for the work itself are keyed by its last word. */
const TASK_SECONDS = {
	answer: 20,
	set_off: 60,
	roadside: 20 * 60,
	breakdown: 20 * 60,
	loading: 10 * 60,
	unloading: 6 * 60,
};
const HALF_AT_TASKS = 3;
const HALF_AT_DRIVES = 30;

/** The likeliest seconds from a course's start to each of its points, leaving `at` a moment. */
export const timeCourse = ({ memory: { paces } }, course, at) => {
	const links = linksOf(course);
	const leavingHour = hourOfWeek(course.pairs[0], at);
	const marks = [0];
	let [elapsed, nextLook] = [0, 0];
	let busyness, paceOf;
	for (const link of links) {
		if (elapsed >= nextLook) {
			const hour = leavingHour + elapsed / 3600;
			[busyness, paceOf] = [busynessAt(hour), pacesAt(paces, hour)];
			nextLook = elapsed + SAME_TRAFFIC_S;
		}
		marks.push((elapsed += guessSeconds(link, busyness) * paceOf(link)));
	}
	if (elapsed === 0) return marks;
	const town = (links[0].town + links.at(-1).town) / 2;
	const stretch = 1 + (ENDS_S * town) / Math.max(elapsed, SHORT_HOP_S);
	return marks.map(seconds => seconds * stretch);
};

/** The likeliest driving time of a route from `roads.route`, leaving now or at `departAt`. */
export const driveSeconds = (world, { course }, departAt = world.clock.now()) =>
	Math.round(timeCourse(world, course, Number(departAt)).at(-1));

const UNTAUGHT = { memory: { paces: createPaces() } };

/** The same by the town and the hour alone, as if nothing had been learnt. */
export const guessedSeconds = ({ clock }, route) =>
	driveSeconds(UNTAUGHT, route, clock.now());

/** What one drive in ten overruns by, before learning. Delays even out over a long one. */
export const usualOverrun = seconds => 2.5 * seconds ** 0.72;

/** The time that nine drives in ten beat, given the likeliest. */
export const latestOf = ({ memory: { paces } }, seconds) => {
	if (seconds == null) return null;
	const lateness = Math.max(0, lean(paces.byKey.get(LATENESS_KEY), HALF_AT_DRIVES, 1));
	return Math.round(seconds + usualOverrun(seconds) * lateness);
};

export const usualSecondsFor = task => TASK_SECONDS[task.split(" ").at(-1)];

const secondsFor = ({ memory: { paces } }, task) => {
	const usual = usualSecondsFor(task);
	return Math.round(
		usual * lean(paces.byKey.get(taskKey(task)), HALF_AT_TASKS * usual, 1),
	);
};

/** From accepting a job to moving. */
export const setOffSeconds = world => secondsFor(world, "set_off");

/** What a customer who confirms now will wait for a truck that is `drive_s` away, if any is. */
export const waitFor = (world, drive_s) => {
	if (drive_s == null) return { eta_s: null, eta_latest_s: null };
	const eta_s = secondsFor(world, "answer") + setOffSeconds(world) + drive_s;
	return { eta_s, eta_latest_s: latestOf(world, eta_s) };
};

export const tasksOf = job =>
	dropOffOf(job) ? [`${job.service} loading`, `${job.service} unloading`] : [job.service];

/** How long a job keeps its truck standing, at each end. */
export const workSeconds = (world, job) => {
	const [at_pickup_s, at_drop_s = 0] = tasksOf(job).map(task => secondsFor(world, task));
	return { at_pickup_s, at_drop_s };
};
