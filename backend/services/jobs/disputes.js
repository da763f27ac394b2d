import { conflict } from "@towtruck/common";
import { wrongStatus } from "./jobRecords.js";

export const disputeView = ({ seq, ...dispute }) => dispute;

export const createDisputes = ({ db, clock }, { jobRecords }) => ({
	open: (user, jobId, { reason }) =>
		db.transaction(async () => {
			const job = await jobRecords.lock(user, jobId);
			if (!job.confirmed_at) throw wrongStatus(job);
			const theirs = { job_id: jobId, opened_by: user.id, status: "open" };
			const earlier = await db.Dispute.row(theirs);
			if (earlier && earlier.reason !== reason) {
				throw conflict("dispute_open", "Your earlier report is still being looked at.");
			}
			return disputeView(
				earlier ??
					(await db.Dispute.insert({ ...theirs, reason, opened_at: clock.now() })),
			);
		}),
});
