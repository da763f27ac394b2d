import { setImmediate as nextTurn } from "node:timers/promises";
import {
	DAY_MS,
	QUESTIONS,
	QUOTE_LIFE_MS,
	answersFor,
	conflict,
	dropOffOf,
	pickupOf,
} from "@towtruck/common";
import { violates } from "../../gateways/database/index.js";
import { hasActiveJob, insertJob } from "../../models/jobStatements.js";
import { tidyContact } from "../accounts/contactPerson.js";
import * as photos from "../accounts/photos.js";
import * as vehicles from "../accounts/vehicles.js";
import * as fleet from "../drivers/fleet.js";
import { labelOf } from "../geo/geo.js";
import { assertReachable } from "../geo/reach.js";
import { hoursAtDropOff } from "../geo/serviceCentres.js";
import * as candidates from "../matching/candidates.js";
import * as debts from "../payments/debts.js";
import { omit, pick } from "../support/pick.js";
import { after } from "../support/time.js";
import * as travel from "../travel/travel.js";
import * as followUps from "./followUps.js";
import * as jobRecords from "./jobRecords.js";
import * as pricing from "./pricing.js";
import * as tariffs from "./tariffs.js";

export const jobActive = () =>
	conflict("job_active", "You already have a job under way. Finish or cancel it first.");

const findRepeat = ({ db }, customer, { request_id }) =>
	request_id && db.Job.row({ customer_id: customer.id, request_id });

const addressesOf = async (world, request) => ({
	pickup_address: request.pickup_address || (await labelOf(world, pickupOf(request))),
	drop_address:
		dropOffOf(request) &&
		(request.drop_address || (await labelOf(world, dropOffOf(request)))),
});

const prepare = async (world, customer, request) => {
	const [vehicle, tariff, owed, isBusy, earlier] = await Promise.all([
		vehicles.own(world, customer, request.vehicle_id),
		tariffs.of(world, request.service),
		debts.listOpen(world, customer.id),
		hasActiveJob(world.db, customer.id),
		followUps.readEarlier(world, customer, request),
		photos.assertOwned(world, customer, request.photo_urls, "photo_urls"),
		fleet.refresh(world),
		// After the queries have left.
		nextTurn().then(() => candidates.anticipate(world, request)),
	]);
	if (isBusy) throw jobActive();

	const job = {
		...omit(request, Object.keys(QUESTIONS)),
		...tidyContact(world, request),
		answers: answersFor({ ...earlier.answers, ...request }, vehicle),
		first_driver_id: earlier.driverId,
		customer_id: customer.id,
		customer: pick(customer, ["name", "phone"]),
		vehicle: pick(vehicle, vehicles.VEHICLE_DETAILS),
		note: request.note || null,
		debt_ids: owed.map(debt => debt.id),
		amount_owed: debts.totalOf(owed),
	};
	const [terms, [drive_s], addresses] = await Promise.all([
		pricing.termsFor(world, request, tariff),
		candidates.etasFor(world, [job]),
		addressesOf(world, request),
	]);
	if (drive_s === null) await assertReachable(world, request);
	const wait = travel.waitFor(world, drive_s);
	const promise = { promised_s: wait.eta_s, promised_latest_s: wait.eta_latest_s };
	const priced = {
		...job,
		...terms,
		...addresses,
		...wait,
		...promise,
	};
	return { ...priced, ...(await hoursAtDropOff(world, priced)) };
};

const store = async (world, customer, request) => {
	const job = await prepare(world, customer, request);
	const now = world.clock.now();
	try {
		return await insertJob(world.db, {
			...job,
			status: "quoted",
			timeline: [{ status: "quoted", at: now, by: "customer" }],
			created_at: now,
			expires_at: after(now, QUOTE_LIFE_MS),
		});
	} catch (error) {
		if (violates(error, "one_quote_per_request"))
			return findRepeat(world, customer, request);
		throw error;
	}
};

export const create = async (world, customer, request) => {
	const job =
		(await findRepeat(world, customer, request)) ||
		(await store(world, customer, request));
	return jobRecords.view(world, job, customer);
};

/** A quote whose card is still held stays until the hold is released. */
export const purgeUnconfirmed = ({ db, clock }) =>
	db.query(
		`DELETE FROM jobs j WHERE status = 'quoted' AND created_at <= $1 AND NOT EXISTS (
			SELECT FROM payments WHERE job_id = j.id AND status IN ('pending', 'authorised')
		)`,
		[after(clock.now(), -DAY_MS)],
	);
