import { conflict } from "@towtruck/common";
import * as jobRecords from "./jobRecords.js";

export const disputeView = ({ seq, ...dispute }) => dispute;

export const open = (world, user, jobId, { reason }) =>
	jobRecords.withLock(world, user, jobId, async ({ db, clock }, job) => {
		if (!job.confirmed_at) throw jobRecords.wrongStatus(job);
		const theirs = { job_id: jobId, opened_by: user.id, status: "open" };
		const earlier = await db.Dispute.row(theirs);
		if (earlier && earlier.reason !== reason) {
			throw conflict("dispute_open", "Your earlier report is still being looked at.");
		}
		return disputeView(
			earlier ?? (await db.Dispute.insert({ ...theirs, reason, opened_at: clock.now() })),
		);
	});
