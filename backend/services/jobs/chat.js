import { EVENTS, canOperatorWrite, conflict, hasDriver } from "@towtruck/common";
import { mapPage, pick, wholeList } from "../support/pick.js";
import * as jobRecords from "./jobRecords.js";

const roleOf = ({ sender_id, driver_id }, job) => {
	if (sender_id === job.customer_id) return "customer";
	return sender_id === driver_id ? "driver" : "operator";
};

const messageView = (message, job) => ({
	...pick(message, ["id", "job_id", "driver_id", "sender_id", "body", "at"]),
	sender_role: roleOf(message, job),
});

const isOpenTo = async (db, sender, job) => {
	if (hasDriver(job)) return true;
	if (!canOperatorWrite(job)) return false;
	if (sender.role === "operator") return true;
	const messages = await db.Message.rows({ job_id: job.id });
	return messages.some(message => roleOf(message, job) === "operator");
};

export const send = (world, sender, { id, job_id, body }) =>
	jobRecords.withLock(world, sender, job_id, async ({ db, clock, events }, job) => {
		const earlier = id && (await db.Message.row(id));
		if (earlier?.sender_id === sender.id) return messageView(earlier, job);
		if (earlier)
			throw conflict("id_taken", "Choose another message id.", { field: "id" });
		if (!(await isOpenTo(db, sender, job))) {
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
			job,
		);
		db.afterCommit(() => {
			events.toUser(job.customer_id, EVENTS.message, message);
			if (job.driver_id) events.toUser(job.driver_id, EVENTS.message, message);
			events.toOperators(EVENTS.message, message);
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
		message => messageView(message, job),
	);
};
