import { canMove, conflict } from "@towtruck/common";
import { violates } from "../../gateways/database/index.js";
import * as searches from "../matching/searches.js";
import * as cards from "../payments/cards.js";
import * as debts from "../payments/debts.js";
import * as holds from "../payments/holds.js";
import * as jobRecords from "./jobRecords.js";
import { jobActive } from "./quotes.js";

/** Runs `work` on the locked job if it still waits to be confirmed. Gives the job. */
const ifUnconfirmed = (world, customer, jobId, work) =>
	jobRecords.withLock(world, customer, jobId, (tx, job) => {
		if (job.status === "cancelled") throw jobRecords.wrongStatus(job);
		if (!canMove(job.status, "searching", "customer")) return job;
		if (tx.clock.now() >= job.expires_at) {
			throw conflict("quote_expired", "This quote has expired. Get a new price.");
		}
		return work(tx, job);
	});

const holdCard = async (world, customer, jobId, cardId) => {
	const card = await cards.choose(world, customer, cardId);
	let hold;
	await ifUnconfirmed(world, customer, jobId, async (tx, job) => {
		hold = await holds.open(tx, job, card);
	});
	if (hold) await holds.awaitAnswer(world, hold);
};

export const confirm = async (world, customer, jobId, { payment_method, card_id }) => {
	if (payment_method === "card") await holdCard(world, customer, jobId, card_id);
	try {
		const confirmed = await ifUnconfirmed(world, customer, jobId, async (tx, job) => {
			if (payment_method === "card") await holds.assertHeld(tx, job);
			return searches.start(tx, job, customer, {
				...(await debts.startCollecting(tx, job)),
				payment_method,
				confirmed_at: job.confirmed_at ?? tx.clock.now(),
			});
		});
		return jobRecords.view(world, confirmed, customer);
	} catch (error) {
		throw violates(error, "one_active_job_per_customer") ? jobActive() : error;
	}
};
