// A head start: learns from the tracks that a company's old trackers recorded.
import { createHash } from "node:crypto";
import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";
import { DAY_MS, EVENTS, Refusal, SECOND_MS } from "@towtruck/common";
import pLimit from "p-limit";
import { readGpx } from "../../gateways/gpx.js";
import { claimDrives, findKnownDrives } from "../../models/paceStatements.js";
import * as audit from "../operator/audit.js";
import { drivesIn } from "./drives.js";
import * as learning from "./learning.js";
import { lessonsOf } from "./lessons.js";

const DRIVES_AT_ONCE = 20;
/** Other processes look for new paces every second. */
const SPREADING_MS = 1.5 * SECOND_MS;

// However many files are being learnt, the road engine keeps a thread for matching.
const retracing = pLimit(2);

const refuse = (code, message) => new Refusal(code, message, { field: "file" });

/** The same drive has the same fingerprint in any file, however its times are written. */
const fingerprintOf = drive =>
	createHash("sha256")
		.update(
			String(
				[drive[0], drive.at(-1)].map(({ lat, lng, at }) => [
					lat.toFixed(4),
					lng.toFixed(4),
					Math.floor(at / SECOND_MS),
				]),
			),
		)
		.digest("base64url")
		.slice(0, 16);

/** Each drive in the tracks, once: its `id`, its `fixes` and the number of its `track`. */
const findDrives = async ({ region: { places }, clock }, tracks) => {
	const drives = new Map();
	const seen = { points: false, timed: false, past: false, inside: false };
	const keep = (name, points, test) => {
		const kept = points.filter(test);
		seen[name] ||= kept.length > 0;
		return kept;
	};
	// A drive dated in the future would never give way to a newer one.
	const latest = clock.now().getTime() + DAY_MS;
	for (const [track, segments] of tracks.entries()) {
		for (const points of segments) {
			seen.points ||= points.length > 0;
			const timed = keep("timed", points, point => point.at !== null);
			const past = keep("past", timed, point => point.at <= latest);
			for (const fixes of drivesIn(keep("inside", past, places.covers))) {
				const id = fingerprintOf(fixes);
				if (!drives.has(id)) drives.set(id, { id, fixes, track });
			}
			await nextTurn();
		}
	}
	if (drives.size > 0) return [...drives.values()];
	if (!seen.points)
		throw refuse(
			"no_tracks",
			"That file has no recorded tracks. Routes and waypoints say nothing about speed.",
		);
	if (!seen.timed)
		throw refuse(
			"no_times",
			"That file's tracks have no times. Export them again with timestamps.",
		);
	if (!seen.past)
		throw refuse(
			"future_times",
			"That file's times are in the future. Check the tracker's clock.",
		);
	if (!seen.inside)
		throw refuse(
			"outside_region",
			"That file's tracks are outside the region that we serve.",
		);
	throw refuse(
		"no_driving",
		"That file's tracks hold no driving: they stand still, go faster than a truck can, or have minutes between their points.",
	);
};

const learnFrom = async (world, drives) => {
	const known = await findKnownDrives(
		world.db,
		drives.map(({ id }) => id),
	);
	const sources = await retracing.map(
		drives.filter(({ id }) => !known.has(id)),
		async ({ id, fixes }) => ({ id, lessons: await lessonsOf(world, fixes) }),
	);
	const useful = sources.filter(({ lessons }) => lessons.length > 0);
	const used =
		useful.length > 0 ? await learning.learn(world, useful, claimDrives) : new Set();
	// Another upload may have learnt some of them meanwhile.
	for (const { id } of useful) if (!used.has(id)) known.add(id);
	return { used, known };
};

const learnFile = async (world, operator, bytes) => {
	const tracks = await readGpx(bytes);
	const drives = await findDrives(world, tracks);
	const [usedTracks, knownTracks] = [new Set(), new Set()];
	for (let done = 0; done < drives.length; done += DRIVES_AT_ONCE) {
		world.events.toUser(operator.id, EVENTS.tracksProgress, {
			done,
			total: drives.length,
		});
		const batch = drives.slice(done, done + DRIVES_AT_ONCE);
		const { used, known } = await learnFrom(world, batch);
		for (const { id, track } of batch) {
			if (used.has(id)) usedTracks.add(track);
			if (known.has(id)) knownTracks.add(track);
		}
	}
	const tracks_used = usedTracks.size;
	const tracks_known = [...knownTracks].filter(track => !usedTracks.has(track)).length;
	if (tracks_used + tracks_known === 0) {
		throw refuse(
			"no_road_nearby",
			"That file's tracks follow none of the region's roads.",
		);
	}
	return {
		tracks_used,
		tracks_known,
		tracks_skipped: tracks.length - tracks_used - tracks_known,
	};
};

/** Each batch is kept as it is learnt, so a file that is sent again goes on from where it stopped. */
export const upload = async (world, operator, bytes) => {
	const counts = await learnFile(world, operator, bytes);
	await audit.record(world, operator, "tracks", "tracks", counts);
	if (!world.events.isAlone()) await sleep(SPREADING_MS);
	return counts;
};
