import { expect, test } from "vitest";
import { MINUTE_MS, isOnLiveBoard, triage, withoutServed } from "../index.js";

const now = Date.parse("2027-01-12T12:00:00Z");
const ago = minutes => new Date(now - minutes * MINUTE_MS).toISOString();

test("jobs that need a person come first, and the rest by their wait", () => {
	const jobs = [
		{ id: "new", status: "searching", search_ends_at: ago(-4), confirmed_at: ago(1) },
		{ id: "old", status: "en_route", driver_id: "heard", confirmed_at: ago(20) },
		{ id: "delayed", status: "en_route", driver_id: "silent" },
		{ id: "long", status: "searching", search_ends_at: ago(-3) },
		{ id: "unserved", status: "no_driver" },
		{ id: "unsafe", status: "assigned", unsafe_location: true },
	];
	const trucks = new Map([
		["heard", { last_seen: ago(0.5) }],
		["silent", { last_seen: ago(1) }],
	]);
	expect(triage(jobs, trucks, now).map(({ job }) => job.id)).toEqual([
		"unsafe",
		"unserved",
		"long",
		"delayed",
		"old",
		"new",
	]);
});

test("a job that found no driver leaves the board after half an hour", () => {
	expect(
		[29, 30].map(minutes =>
			isOnLiveBoard({ status: "no_driver", ended_at: ago(minutes) }, now),
		),
	).toEqual([true, false]);
});

test("it leaves sooner once its customer has asked again", () => {
	const unserved = { status: "no_driver", confirmed_at: ago(10), ended_at: ago(5) };
	const jobs = [
		{ ...unserved, id: "served", customer_id: "a" },
		{ ...unserved, id: "stranded", customer_id: "b" },
		{ id: "again", customer_id: "a", status: "completed", confirmed_at: ago(4) },
	];
	expect(withoutServed(jobs).map(({ id }) => id)).toEqual(["stranded", "again"]);
});
