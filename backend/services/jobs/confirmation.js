import { canMove, conflict } from "@towtruck/common";
import { violates } from "../../gateways/database/index.js";
import { jobActive } from "./quotes.js";
import { wrongStatus } from "./jobRecords.js";

export const createConfirmation = (
	{ db, clock },
	{ jobRecords, searches, matching, cards, holds, debts },
) => {
	/** Runs `work` on the locked job if it still waits to be confirmed. Gives the job. */
	const ifUnconfirmed = (customer, jobId, work) =>
		db.transaction(async () => {
			const job = await jobRecords.lock(customer, jobId);
			if (job.status === "cancelled") throw wrongStatus(job);
			if (!canMove(job.status, "searching", "customer")) return job;
			if (clock.now() >= job.expires_at) {
				throw conflict("quote_expired", "This quote has expired. Get a new price.");
			}
			return work(job);
		});

	const holdCard = async (customer, jobId, cardId) => {
		const card = await cards.choose(customer, cardId);
		let hold;
		await ifUnconfirmed(customer, jobId, async job => {
			hold = await holds.open(job, card);
		});
		if (hold) await holds.awaitAnswer(hold);
	};

	return {
		async confirm(customer, jobId, { payment_method, card_id }) {
			if (payment_method === "card") await holdCard(customer, jobId, card_id);
			const takeFirstStep = await matching.planFirstStep(customer, jobId);
			try {
				const confirmed = await ifUnconfirmed(customer, jobId, async job => {
					if (payment_method === "card") await holds.assertHeld(job);
					const started = searches.start(job, customer, {
						...(await debts.startCollecting(job)),
						payment_method,
						confirmed_at: job.confirmed_at ?? clock.now(),
					});
					await (takeFirstStep ?? searches.wakeMatching)(started);
					return started;
				});
				return jobRecords.view(confirmed, customer);
			} catch (error) {
				throw violates(error, "one_active_job_per_customer") ? jobActive() : error;
			}
		},
	};
};
