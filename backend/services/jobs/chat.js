import { EVENTS, conflict, hasDriver } from "@towtruck/common";
import { mapPage, pick, wholeList } from "../support/pick.js";
import * as jobRecords from "./jobRecords.js";

const messageView = message =>
	pick(message, ["id", "job_id", "driver_id", "sender_id", "body", "at"]);

export const send = (world, sender, { id, job_id, body }) =>
	jobRecords.withLock(world, sender, job_id, async ({ db, clock, events }, job) => {
		const earlier = id && (await db.Message.row(id));
		if (earlier?.sender_id === sender.id) return messageView(earlier);
		if (earlier)
			throw conflict("id_taken", "Choose another message id.", { field: "id" });
		if (!hasDriver(job)) {
			throw conflict("chat_closed", "Messages can be sent while a driver has the job.");
		}
		const message = messageView(
			await db.Message.insert({
				id,
				job_id,
				driver_id: job.driver_id,
				sender_id: sender.id,
				body,
				at: clock.now(),
			}),
		);
		db.afterCommit(() => {
			events.toUser(job.customer_id, EVENTS.message, message);
			events.toUser(job.driver_id, EVENTS.message, message);
		});
		return message;
	});

/** A driver reads neither the chat with the one before, nor any once the job has ended. */
export const list = async (world, user, jobId, paging) => {
	const job = await jobRecords.read(world, user, jobId);
	if (user.role === "driver" && job.ended_at) return wholeList([]);
	const theirs = user.role === "driver" ? { driver_id: user.id } : {};
	return mapPage(
		await world.db.Message.page({ job_id: jobId, ...theirs }, paging),
		messageView,
	);
};
