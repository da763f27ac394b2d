import assert from "node:assert/strict";
import {
	NO_SHOW_WAIT_MS,
	Refusal,
	SECOND_MS,
	isActive,
	pickupOf,
} from "@towtruck/common";
import { SAMPLE_PLACES } from "../../demo/sampleRegion/index.js";
import * as duty from "../../services/drivers/duty.js";
import * as cancellation from "../../services/jobs/cancellation.js";
import * as corrections from "../../services/jobs/corrections.js";
import * as followUps from "../../services/jobs/followUps.js";
import * as hitches from "../../services/jobs/hitches.js";
import * as responses from "../../services/matching/responses.js";

const { threeKmAway, tenKmTo, farTown } = SAMPLE_PLACES;

/** Starts the calls together, in either order. The one that loses may be refused. */
const race = (pick, calls) =>
	Promise.all(
		pick([calls, calls.toReversed()]).map(call =>
			call().catch(error => assert.ok(error instanceof Refusal, error)),
		),
	);

/** The moves off the ordinary path. `pass` lets some seconds go by for everybody. */
export const listHitchActions = (stage, pick, pass) => {
	const { customers, drivers, world } = stage;
	const customerOf = jobId => customers.find(({ job }) => job?.id === jobId);
	const inStatus = status =>
		drivers.filter(({ job }) => job?.driver_id && job.status === status);
	const dropAt = ({ lat, lng }) => ({ drop_lat: lat, drop_lng: lng });

	const movePickup = customer => {
		const { id, pickup_lat, pickup_lng } = customer.job;
		return corrections.correct(world, customer, id, {
			pickup_lat: pickup_lat + pick([-0.001, 0.001, 0.004]),
			pickup_lng,
		});
	};

	const correctWhileAccepting = async driver => {
		const { id, job_id } = driver.offer;
		await race(pick, [
			() => movePickup(customerOf(job_id)),
			() => responses.respond(world, driver, { offer_id: id, response: "accepted" }),
		]);
		await stage.settled();
		const job = await world.db.Job.row(job_id);
		if (driver.job?.id === job_id && job.driver_id === driver.id) {
			assert.deepEqual(
				pickupOf(driver.job),
				pickupOf(job),
				"The driver knows the pickup.",
			);
		}
	};

	const leaveWhileCancelling = async driver => {
		const { id, late_cancel_fee } = driver.job;
		const customer = customerOf(id);
		const standAtPickup = () =>
			duty.setOnline(world, driver, { online: true, ...pickupOf(customer.job) });
		await standAtPickup();
		await hitches.warnAbsentCustomer(world, driver, id);
		await pass(NO_SHOW_WAIT_MS / SECOND_MS);
		await standAtPickup();
		await race(pick, [
			() => hitches.endAsNoShow(world, driver, id),
			() => cancellation.cancel(world, customer, id, { expected_fee: late_cancel_fee }),
		]);
		const { status, cancelled_by, cancel_fee } = await world.db.Job.row(id);
		assert.deepEqual(
			[status, cancelled_by, cancel_fee],
			["cancelled", "customer", late_cancel_fee],
		);
	};

	const busy = customers.filter(({ job }) => job && isActive(job));
	return [
		{ name: "move the pickup", weight: 2, people: busy, act: movePickup },
		{
			name: "change the drop-off",
			weight: 1,
			people: busy,
			act: customer =>
				corrections.correct(
					world,
					customer,
					customer.job.id,
					dropAt(pick([threeKmAway, tenKmTo, farTown])),
				),
		},
		{
			name: "correction races accept",
			weight: 2,
			people: drivers.filter(
				({ offer }) => offer?.response === "pending" && customerOf(offer.job_id),
			),
			act: correctWhileAccepting,
			isAlone: true,
		},
		{
			name: "no-show races cancel",
			weight: 1,
			people: inStatus("arrived"),
			act: leaveWhileCancelling,
			isAlone: true,
		},
		{
			name: "find the drop-off closed",
			weight: 4,
			people: inStatus("in_progress"),
			act: driver => hitches.reportDropOffClosed(world, driver, driver.job.id),
		},
		{
			name: "go onward",
			weight: 10,
			people: busy.filter(({ job }) => job.drop_closed_at),
			act: customer =>
				followUps.askOnward(world, customer, customer.job.id, dropAt(threeKmAway)),
		},
		{
			name: "let the truck go",
			weight: 2,
			people: [...customers, ...drivers].filter(({ job }) => job?.truck_waits_until),
			act: person => followUps.letGo(world, person, person.job.id),
		},
	];
};
