import { canMove, cancelFeeAt, conflict, formatMoney } from "@towtruck/common";
import { wrongStatus } from "./jobRecords.js";
import { lostJobView } from "./jobView.js";

export const createCancellation = (
	{ db, clock },
	{ jobRecords, offers, searches, billing },
) => {
	/** Ends a locked job. The fee, if any, is the caller's decision. */
	const end = async (job, actor, fee) => {
		if (!canMove(job.status, "cancelled", actor.role)) throw wrongStatus(job);
		await offers.withdraw(job);
		return jobRecords.move(job, "cancelled", actor, {
			...(await billing.settleUnfinished(job, fee)),
			cancelled_by: actor.role,
			cancel_fee: fee,
		});
	};

	const cancelAsCustomer = (job, customer, expectedFee) => {
		if (job.status === "cancelled") return job;
		const fee = cancelFeeAt(job, clock.now());
		if (fee > expectedFee && canMove(job.status, "cancelled", "customer")) {
			const message = `Cancelling now costs ${formatMoney(fee, job.currency, { locale: "en" })}.`;
			throw conflict("fee_changed", message, { fee });
		}
		return end(job, customer, fee);
	};

	return {
		end,

		cancel: (user, jobId, { expected_fee }) =>
			db.transaction(async () => {
				const job = await jobRecords.lock(user, jobId);
				return user.role === "driver"
					? lostJobView(searches.restart(job, user))
					: jobRecords.view(await cancelAsCustomer(job, user, expected_fee), user);
			}),
	};
};
