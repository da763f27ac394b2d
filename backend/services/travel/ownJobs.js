// Learns from finished jobs: their trails, and how long each step took.
import { SECOND_MS } from "@towtruck/common";
import { claimJobs, listUnlearntJobs, readTrail } from "../../models/paceStatements.js";
import { after } from "../support/time.js";
import { drivesIn } from "./drives.js";
import { taskKey } from "./keys.js";
import * as learning from "./learning.js";
import { lessonsOf } from "./lessons.js";
import { sampleOf } from "./samples.js";
import { tasksOf, usualSecondsFor } from "./travel.js";

const JOBS_AT_ONCE = 20;
/** By then every process has saved the job's last pings. */
const TRAIL_SAVED_MS = 5 * SECOND_MS;

/** When the job last entered each status, so that a driver who dropped it plays no part. */
const timesOf = ({ timeline }) =>
	Object.fromEntries(timeline.map(({ status, at }) => [status, Date.parse(at)]));

const spansOf = (job, at, drives) => {
	const [atPickup, atDropOff] = tasksOf(job);
	// Taps come late or all at once, so the trail says when the truck really moved.
	const out = drives.filter(drive => drive[0].at < at.arrived);
	const towing = drives.filter(drive => drive[0].at >= at.arrived);
	return [
		["answer", job.offered_at?.getTime(), at.assigned],
		["set_off", !job.was_next_job && at.assigned, out[0]?.[0].at],
		[atPickup, at.arrived, atDropOff ? towing[0]?.[0].at : at.completed],
		[atDropOff, towing.at(-1)?.at(-1).at, at.completed],
	];
};

const taskLessons = (job, at, drives) =>
	spansOf(job, at, drives)
		.filter(([task, from, to]) => task && from && to >= from)
		.map(([task, from, to]) => {
			const usual = usualSecondsFor(task);
			return [taskKey(task), sampleOf(to, (to - from) / SECOND_MS / usual, usual)];
		});

const lessonsOfJob = async (world, job) => {
	const trail = await readTrail(world.db, job);
	if (trail.length === 0 || trail.some(ping => ping.is_simulated)) return [];
	const at = timesOf(job);
	const fixes = trail.map(({ lat, lng, ...ping }) => ({
		lat,
		lng,
		at: ping.at.getTime(),
	}));
	// The stop at the pickup is no part of either drive, however short it was.
	const drives = [
		...drivesIn(fixes.filter(fix => fix.at <= at.arrived)),
		...drivesIn(fixes.filter(fix => fix.at > at.arrived)),
	];
	const lessons = taskLessons(job, at, drives);
	for (const drive of drives) lessons.push(...(await lessonsOf(world, drive)));
	return lessons;
};

export const learnFromEnded = async world => {
	const endedBy = after(world.clock.now(), -TRAIL_SAVED_MS);
	for (let isMore = true; isMore;) {
		const jobs = await listUnlearntJobs(world.db, endedBy, JOBS_AT_ONCE);
		const sources = [];
		for (const job of jobs) {
			// A trail that cannot be read must not hold up the jobs behind it.
			const lessons = await lessonsOfJob(world, job).catch(err => {
				world.log.warn({ err }, "nothing could be learnt from a job");
				return [];
			});
			sources.push({ id: job.id, lessons });
		}
		isMore =
			jobs.length > 0 &&
			(await learning.learn(world, sources, claimJobs)).size === JOBS_AT_ONCE;
	}
};
