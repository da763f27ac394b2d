import { EVENTS, conflict, hasDriver } from "@towtruck/common";
import { mapPage, pick } from "../support/pick.js";

const messageView = message => pick(message, ["id", "job_id", "sender_id", "body", "at"]);

export const createChat = ({ db, clock, events }, { jobRecords }) => ({
	send: (sender, { id, job_id, body }) =>
		db.transaction(async () => {
			const job = await jobRecords.lock(sender, job_id);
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
		}),

	/** A driver who takes over a job does not read the chat with the one before. */
	async list(user, jobId, paging) {
		await jobRecords.read(user, jobId);
		const theirs = user.role === "driver" ? { driver_id: user.id } : {};
		return mapPage(
			await db.Message.page({ job_id: jobId, ...theirs }, paging),
			messageView,
		);
	},
});
