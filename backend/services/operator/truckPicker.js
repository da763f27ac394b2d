// Lets an operator see which trucks could take a job, and send its next offer to one of them.
import {
	Refusal,
	conflict,
	measureFrom,
	misfitFor,
	pickupOf,
	roundedKm,
} from "@towtruck/common";
import * as fleet from "../drivers/fleet.js";
import * as jobRecords from "../jobs/jobRecords.js";
import * as candidates from "../matching/candidates.js";
import * as eligibility from "../matching/eligibility.js";
import * as offers from "../matching/offers.js";
import * as searches from "../matching/searches.js";
import { wholeList } from "../support/pick.js";
import * as audit from "./audit.js";

const MOST_LISTED = 20;

const REFUSALS = {
	driver_offline: "That driver is not online.",
	truck_unfit: "That truck cannot do this job.",
	driver_busy: "That driver cannot take an offer just now.",
	search_ending: "This search is about to end, so an offer would not get its 30 seconds.",
};
const refuse = code => conflict(code, REFUSALS[code]);

const listOffers = ({ db }, { id, search_number }) =>
	db.Offer.rows({ job_id: id, search_number });

/** An operator may overrule the radius and what a driver said before, but not another job. */
const startOf = (world, job, truck) =>
	eligibility.isWaitingForAnother(world, truck, job)
		? null
		: eligibility.startOf(world, truck);

/** The nearest online trucks that fit, at any distance: those that can be asked, soonest first. */
export const list = async (world, operator, jobId) => {
	const job = await jobRecords.read(world, operator, jobId);
	if (!["searching", "no_driver"].includes(job.status) || job.pickup_lat === null) {
		return wholeList([]);
	}
	const [pastOffers] = await Promise.all([listOffers(world, job), fleet.refresh(world)]);
	const misfitOf = misfitFor(job);
	const metresTo = measureFrom(pickupOf(job));
	const objectionTo = eligibility.objectionsFor(world, { job, pastOffers });
	const pending = pastOffers.find(({ response }) => response === "pending");

	const fitting = fleet
		.list(world)
		.filter(truck => truck.online && !misfitOf(truck))
		.map(truck => ({ truck, start: startOf(world, job, truck), metres: metresTo(truck) }))
		.sort((a, b) => Boolean(b.start) - Boolean(a.start) || a.metres - b.metres)
		.slice(0, MOST_LISTED);
	const starts = fitting.map(({ start }) => start).filter(Boolean);
	const trips = await candidates.timeEach(world, job, starts);

	const items = fitting.map(({ truck, start, metres }) => {
		const trip = trips.find(each => each.truck === start);
		const remark = start && !trip ? "no_route" : objectionTo(truck, start);
		return {
			id: truck.id,
			name: truck.name,
			truck_type: truck.truck_type,
			truck_plate: truck.truck_plate,
			straight_km: roundedKm(metres),
			eta_s: trip?.eta_s ?? null,
			is_next: Boolean(start?.is_next),
			remark: truck.id === pending?.driver_id ? "being_asked" : remark,
		};
	});
	return wholeList(
		items.sort((a, b) => (a.eta_s ?? Infinity) - (b.eta_s ?? Infinity) || 0),
	);
};

const findTrip = async (world, job, driverId) => {
	await fleet.refresh(world);
	const truck = fleet.find(world, driverId);
	if (!truck?.online) throw refuse("driver_offline");
	if (misfitFor(job)(truck)) throw refuse("truck_unfit");
	const start = startOf(world, job, truck);
	if (!start) throw refuse("driver_busy");
	const [trip] = await candidates.timeEach(world, job, [start]);
	if (!trip)
		throw new Refusal("no_route", "No road leads from that truck to the pickup.");
	return trip;
};

/** An open offer to another driver is withdrawn. Asked again, this sends nothing new. */
export const offer = async (world, operator, jobId, { driver_id, reason }) => {
	const isAsked = async (at, job) =>
		job.driver_id === driver_id ||
		at.db.Offer.row({ job_id: jobId, driver_id, response: "pending" });

	const seen = await jobRecords.read(world, operator, jobId);
	if (await isAsked(world, seen)) return jobRecords.view(world, seen, operator);
	if (seen.status !== "searching") throw jobRecords.wrongStatus(seen);
	const trip = await findTrip(world, seen, driver_id);

	return jobRecords.withLock(world, operator, jobId, async (tx, job) => {
		if (await isAsked(tx, job)) return jobRecords.view(tx, job, operator);
		if (job.status !== "searching") throw jobRecords.wrongStatus(job);
		if (tx.clock.now() > searches.lastOfferAt(job)) throw refuse("search_ending");
		await offers.withdraw(tx, job);
		const offered = await searches.offer(tx, job, trip, { is_by_operator: true });
		if (!offered) throw refuse("driver_busy");
		await audit.record(tx, operator, "offer", jobId, { driver_id }, reason);
		return jobRecords.view(tx, offered, operator);
	});
};
