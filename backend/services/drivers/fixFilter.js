// Decides which of a phone's fixes to believe; see docs/arrival-times.md.
import { PING_IDLE_MS, PING_ON_JOB_MS, SECOND_MS, metresBetween } from "@towtruck/common";
import { LRUCache } from "lru-cache";

const PHONES_KEPT = 100_000;
const FASTEST_M_PER_MS = 200 / 3600;
const ROUGHEST_M = 200;
/** So many fixes in a row that agree with each other overrule what was known before. */
const AGREEING = 3;
/** A fix may take this long to arrive from a phone whose clock is right. */
const DELAY_MS = 15 * SECOND_MS;

export const createFixMemory = () => new LRUCache({ max: PHONES_KEPT });

const newPhone = (accuracy_m = 0) => ({
	accuracy_m,
	slowByMs: 0,
	clocked: [],
	doubted: [],
});

/** Going online forgets the phone's past. */
export const startAfresh = ({ memory }, driverId, { accuracy_m }) =>
	memory.fixes.set(driverId, newPhone(accuracy_m ?? 0));

export const isNowhere = ({ lat, lng }) => Math.abs(lat) < 1e-6 && Math.abs(lng) < 1e-6;

/** Whether a truck could have got from one fix to the next in the time between them. */
export const couldFollow = (from, to) => {
	const elapsed = Math.max(to.at - from.at, PING_ON_JOB_MS);
	const slack = (from.accuracy_m ?? 0) + Math.min(to.accuracy_m ?? 0, ROUGHEST_M);
	return metresBetween(from, to) <= elapsed * FASTEST_M_PER_MS + slack;
};

/** Fixes that arrive as they are taken, unlike a backlog, show how slow their clock is. */
const readClock = (phone, takenAt, now) => {
	const run = takenAt > phone.clocked.at(-1)?.takenAt ? phone.clocked : [];
	phone.clocked = [...run.slice(1 - AGREEING), { takenAt, now }];
	const [first] = phone.clocked;
	const isLive =
		phone.clocked.length === AGREEING &&
		now - first.now >= (takenAt - first.takenAt) / 2 - SECOND_MS;
	const behind = now - takenAt;
	if (isLive || behind < phone.slowByMs) phone.slowByMs = behind > DELAY_MS ? behind : 0;
	return Math.min(takenAt + phone.slowByMs, now);
};

/** The pipeline. The first rule that applies gives the verdict. */
const RULES = [
	{ verdict: "drop", applies: fix => isNowhere(fix) },
	{ verdict: "drop", applies: (fix, last) => fix.at < last.at },
	{ verdict: "believe", applies: fix => fix.is_simulated },
	{ verdict: "doubt", applies: fix => fix.accuracy_m > ROUGHEST_M },
	{ verdict: "doubt", applies: (fix, last) => !couldFollow(last, fix) },
];

const isBorneOut = (phone, fix) => {
	const previous = phone.doubted.at(-1);
	// The same fix sent twice is no second witness.
	if (previous?.at === fix.at && metresBetween(previous, fix) === 0) return false;
	const run = previous && couldFollow(previous, fix) ? phone.doubted : [];
	phone.doubted = [...run.slice(1 - AGREEING), fix];
	return phone.doubted.length === AGREEING;
};

/**
 * The position that a ping gives its truck, dated by the server's clock, or null if it is not to
 * be believed. Only the demo takes a phone's word that a sped-up position `is_simulated`.
 */
export const believe = ({ memory, clock, demo }, truck, ping) => {
	if (!memory.fixes.has(truck.id)) memory.fixes.set(truck.id, newPhone());
	const phone = memory.fixes.get(truck.id);
	const now = clock.now().getTime();
	const fix = {
		lat: ping.lat,
		lng: ping.lng,
		heading: ping.heading ?? null,
		accuracy_m: ping.accuracy_m ?? 0,
		is_simulated: Boolean(demo && ping.is_simulated),
		at: readClock(phone, Date.parse(ping.at), now),
	};
	// A position from the future means that the server's own clock has been put back.
	const at = truck.at > now ? now - PING_IDLE_MS : truck.at;
	const last = { lat: truck.lat, lng: truck.lng, accuracy_m: phone.accuracy_m, at };

	const verdict = RULES.find(rule => rule.applies(fix, last))?.verdict ?? "believe";
	if (verdict === "drop" || (verdict === "doubt" && !isBorneOut(phone, fix))) return null;
	if (verdict === "believe") phone.doubted = [];
	phone.accuracy_m = fix.accuracy_m;
	return fix;
};
