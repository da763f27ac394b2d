import { randomUUID } from "node:crypto";
import {
	SECOND_MS,
	hasDriver,
	isActive,
	nextStepFor,
	requestSchema,
} from "@towtruck/common";
import { SAMPLE_PLACES } from "../../demo/sampleRegion/index.js";
import * as duty from "../../services/drivers/duty.js";
import * as positions from "../../services/drivers/positions.js";
import * as cancellation from "../../services/jobs/cancellation.js";
import * as progress from "../../services/jobs/progress.js";
import * as quotes from "../../services/jobs/quotes.js";
import * as dispatch from "../../services/matching/dispatch.js";
import * as rescue from "../../services/matching/rescue.js";
import * as responses from "../../services/matching/responses.js";
import * as holds from "../../services/payments/holds.js";
import * as paymentCalls from "../../services/payments/paymentCalls.js";
import { tripFields } from "../support/people.js";
import { listHitchActions } from "./hitchActions.js";
import { listMatchingActions } from "./matchingActions.js";
import { confirmAnyhow, listMoneyActions } from "./moneyActions.js";

const {
	pickup,
	threeKmAway,
	eightKmAway,
	fifteenKmAway,
	riverPickup,
	tenKmTo,
	farTown,
	atSea,
} = SAMPLE_PLACES;
const PICKUPS = [pickup, pickup, threeKmAway, riverPickup, eightKmAway];
const STANDS = [...PICKUPS, ...PICKUPS, fifteenKmAway, farTown, atSea];
const REQUESTS = [
	{ service: "roadside", roadside_kind: "tyre" },
	{ service: "breakdown" },
	{ service: "accident_tow", to: tenKmTo, wheels_roll: false },
	{ service: "transport", to: tenKmTo },
	{ service: "intercity", to: farTown },
];
const WAITS_S = [1, 5, 29, 30, 31, 61, 125];

/**
 * What people might do next, each with a weight and those who could do it. People act on
 * what they last heard (`job` and `offer`), which a simultaneous action may have outdated.
 */
export const listActions = (stage, { pick, isOpenForRequests }) => {
	const { customers, drivers, operator, world } = stage;
	const oneIn = count => pick(Array.from({ length: count }, (_, index) => index === 0));
	const isBusy = person => person.job && isActive(person.job);
	const working = drivers.filter(({ job }) => job?.driver_id && hasDriver(job));
	const confirm = (customer, job) => confirmAnyhow(stage, pick, customer, job);
	const ping = driver =>
		positions.report(world, driver, {
			...pick(STANDS),
			at: new Date(stage.now).toISOString(),
		});
	const respond = response => driver =>
		responses.respond(world, driver, { offer_id: driver.offer.id, response });
	const offered = drivers.filter(driver => driver.offer?.response === "pending");

	const request = async customer => {
		const { to, ...details } = pick(REQUESTS);
		const input = requestSchema.parse({
			...details,
			...tripFields(pick(PICKUPS), to),
			vehicle_id: customer.vehicle_id,
			unsafe_location: oneIn(8),
			follows_job_id: customer.job?.needs_tow ? customer.job.id : null,
		});
		await confirm(customer, await quotes.create(world, customer, input));
	};

	const pass = async seconds => {
		stage.now += seconds * SECOND_MS;
		for (const driver of drivers) if (!oneIn(6)) await ping(driver);
		await positions.flush(world);
		await paymentCalls.runDue(world);
		await stage.settled();
		await holds.releaseUnclaimed(world);
		await rescue.runDue(world);
		await dispatch.runDue(world);
	};

	const wait = () => pass(pick(WAITS_S));

	const tap = driver =>
		progress.tap(world, driver, driver.job.id, {
			status: nextStepFor(driver.job).status,
			tap_id: randomUUID(),
			cash_collected: !oneIn(10),
			needs_tow: oneIn(3),
		});

	const cancel = person =>
		cancellation.cancel(world, person, person.job.id, {
			expected_fee: pick([0, 1500]),
		});
	const verify = verification => driver =>
		duty.setVerification(world, operator, driver.id, { verification });
	const setOnline = online => driver =>
		duty.setOnline(world, driver, { online, ...pick(STANDS) });
	const offline = drivers.filter(({ account }) => !account?.online);
	const requesters = isOpenForRequests
		? customers.filter(customer => !isBusy(customer))
		: [];

	return [
		{ name: "request", weight: 20, people: requesters, act: request },
		{
			name: "retry",
			weight: 2,
			people: requesters.filter(({ job }) => job?.status === "no_driver"),
			act: customer => confirm(customer, customer.job),
		},
		{
			name: "confirm again",
			weight: 1,
			people: customers.filter(isBusy),
			act: customer => confirm(customer, customer.job),
		},
		{
			name: "customer cancels",
			weight: 5,
			people: customers.filter(isBusy),
			act: cancel,
		},
		{ name: "accept", weight: 20, people: offered, act: respond("accepted") },
		{ name: "decline", weight: 4, people: offered, act: respond("declined") },
		{
			name: "accept an old offer",
			weight: 1,
			people: drivers.filter(driver => driver.offer),
			act: respond("accepted"),
		},
		{ name: "tap", weight: 40, people: working, act: tap },
		{ name: "driver cancels", weight: 2, people: working, act: cancel },
		{ name: "ping", weight: 2, people: drivers, act: ping },
		{ name: "go online", weight: 8, people: offline, act: setOnline(true) },
		{ name: "go offline", weight: 1, people: drivers, act: setOnline(false) },
		{ name: "suspend", weight: 1, people: drivers, act: verify("suspended") },
		{
			name: "reinstate",
			weight: 8,
			people: offline.filter(({ account }) => account?.verification === "suspended"),
			act: verify("approved"),
		},
		...listMoneyActions(stage, pick),
		...listMatchingActions(stage, pick, pass),
		...listHitchActions(stage, pick, pass),
		{ name: "wait", weight: 6, people: [null], act: wait, isAlone: true },
		{ name: "restart", weight: 1, people: [null], act: stage.restart, isAlone: true },
	].filter(action => action.people.length > 0);
};
