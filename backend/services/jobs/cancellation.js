import { canMove, cancelFeeAt, conflict, formatMoney } from "@towtruck/common";
import * as offers from "../matching/offers.js";
import * as searches from "../matching/searches.js";
import * as billing from "../payments/billing.js";
import * as jobRecords from "./jobRecords.js";
import { lostJobView } from "./jobView.js";

/** Ends a locked job. The fee, if any, is the caller's decision. */
export const end = async (tx, job, actor, fee, outcome) => {
	if (!canMove(job.status, "cancelled", actor.role)) throw jobRecords.wrongStatus(job);
	await offers.withdraw(tx, job);
	return jobRecords.move(tx, job, "cancelled", actor, {
		...(await billing.billUnfinished(tx, job, fee)),
		cancelled_by: actor.role,
		cancel_fee: fee,
		...outcome,
	});
};

const cancelAsCustomer = (tx, job, customer, expectedFee) => {
	if (job.status === "cancelled") return job;
	const fee = cancelFeeAt(job, tx.clock.now());
	if (fee > expectedFee && canMove(job.status, "cancelled", "customer")) {
		const message = `Cancelling now costs ${formatMoney(fee, job.currency, { locale: "en" })}.`;
		throw conflict("fee_changed", message, { fee });
	}
	return end(tx, job, customer, fee);
};

export const cancel = (world, user, jobId, { expected_fee, driver_reason }) =>
	jobRecords.withLock(world, user, jobId, async (tx, job) =>
		user.role === "driver"
			? lostJobView(await searches.restart(tx, job, user, { driver_reason }))
			: jobRecords.view(tx, await cancelAsCustomer(tx, job, user, expected_fee), user),
	);
