// A phone whose app is not connected hears of the moments that matter by text or e-mail.
import {
	MINUTE_MS,
	NO_SHOW_WAIT_MS,
	SECOND_MS,
	formatEta,
	formatMoney,
} from "@towtruck/common";
import { Op } from "sequelize";
import { deliver } from "../accounts/messages.js";
import * as company from "../company/company.js";
import { orIfRefused } from "../support/refusals.js";
import { after } from "../support/time.js";
import * as sharing from "./sharing.js";

/** How long a moment is worth telling of. */
const NEWS_MS = 5 * MINUTE_MS;
const FIRST_RETRY_MS = 10 * SECOND_MS;
/** An app that only reloaded, or changed network, is back by then. */
const RECONNECT_MS = 5 * SECOND_MS;

const timeUntil = (moment, { clock }) => formatEta((moment - clock.now()) / SECOND_MS);

const feeOf = (amount, { currency }) =>
	amount > 0
		? ` The cancel fee is ${formatMoney(amount, currency, { locale: "en" })}.`
		: "";

const linkTo = async (world, job) => {
	if (!world.settings.publicUrl && !job.origin) return "";
	const customer = { role: "customer", id: job.customer_id };
	const link = await orIfRefused(
		sharing.share(world, customer, job.id, job.origin),
		null,
	);
	return link ? ` Follow it: ${link.url}` : "";
};

/** `since` gives the time at which a job reached the moment, if it is there now. */
const MOMENTS = [
	{
		subject: "A driver has your job",
		since: job => ["assigned", "en_route"].includes(job.status) && job.assigned_at,
		text: async (job, world) => {
			const wait = timeUntil(after(job.assigned_at, job.eta_s * SECOND_MS), world);
			return `Truck ${job.driver.truck_plate} will be there in about ${wait}.${await linkTo(world, job)}`;
		},
	},
	{
		subject: "Your driver cannot find you",
		since: job =>
			job.status === "arrived" && job.no_show_from && job.no_show_from - NO_SHOW_WAIT_MS,
		text: (job, world) =>
			`Call ${job.driver.phone}. They may leave in ${timeUntil(job.no_show_from, world)}.${feeOf(job.late_cancel_fee, job)}`,
	},
	{
		subject: "Your truck has arrived",
		since: job => job.status === "arrived" && job.timeline.at(-1).at,
		text: job => `Look for ${job.driver.truck_plate}.`,
	},
	{
		subject: "The drop-off is closed",
		since: job => job.status === "in_progress" && job.drop_closed_at,
		text: () => "Open the app to choose another.",
	},
	{
		subject: "No driver was found",
		since: job => job.status === "no_driver" && job.ended_at,
		text: () => "You pay nothing. Open the app to try again.",
	},
	{
		subject: "Your job was cancelled",
		// Customers need not be told what they did themselves.
		since: job =>
			job.status === "cancelled" &&
			(job.is_no_show || job.cancelled_by !== "customer") &&
			job.ended_at,
		text: job =>
			`${job.is_no_show ? "The driver found nobody there." : "The towing company ended it."}${feeOf(job.cancel_fee, job)}`,
	},
];

const momentOf = job => {
	const moment = MOMENTS.find(({ since }) => since(job));
	if (!moment) return null;
	const at = new Date(moment.since(job));
	return { ...moment, at, key: `${job.search_number} ${moment.subject} ${at.getTime()}` };
};

// Whichever process books a moment first is the only one that does.
const BOOK = `
	UPDATE jobs SET text_moment = $2, text_due_at = $3
	WHERE id = $1 AND text_moment IS DISTINCT FROM $2 RETURNING id`;

// The booking is taken before the gateway is called, so a crash never sends a text twice.
const TAKE = `
	UPDATE jobs j SET text_due_at = NULL WHERE id = $1 AND text_due_at <= $2
	RETURNING text_moment, (
		SELECT contact FROM accounts JOIN profiles USING (id)
		WHERE id = j.customer_id AND wants_notifications
	)`;

const sendIfDue = async (world, jobId) => {
	const { db, clock, events } = world;
	const taken = await db.queryOne(TAKE, [jobId, clock.now()]);
	if (!taken?.contact) return;
	const job = await db.Job.row(jobId);
	const moment = momentOf(job);
	const isNews = moment?.key === taken.text_moment && clock.now() - moment.at <= NEWS_MS;
	// An app that has connected since was told the present state.
	if (!isNews || (await events.isConnected(job.customer_id))) return;

	const { key, at, subject } = moment;
	const sender = (await company.readPublic(world)).name ?? "Tow Truck";
	const text = `${sender}: ${subject}. ${await moment.text(job, world)}`;
	if ((await deliver(world, taken.contact, { subject, text })) !== "failed") return;
	// Waiting as long as the moment is old doubles each wait.
	const text_due_at = after(clock.now(), Math.max(FIRST_RETRY_MS, clock.now() - at));
	await db.Job.patch({ id: jobId, text_moment: key }, { text_due_at });
};

// One customer's messages go in order.
const laneOf = customerId => `texts ${customerId}`;

export const followChange = async (world, { before, after: job }) => {
	const moment = momentOf(job);
	if (!moment || moment.key === momentOf(before)?.key) return;
	await world.background.inTurn(laneOf(job.customer_id), async () => {
		if (await world.events.isConnected(job.customer_id)) return;
		// The job may have moved on while this waited behind a slow gateway.
		if (momentOf(await world.db.Job.row(job.id))?.key !== moment.key) return;
		await world.db.query(BOOK, [job.id, moment.key, world.clock.now()]);
		await sendIfDue(world, job.id);
	});
};

/** A customer's socket has died, so what it was told since it last answered may have been lost. */
export const followLostSocket = (world, customerId, answeredAt) =>
	world.background.inTurn(laneOf(customerId), async () => {
		const where = { customer_id: customerId, confirmed_at: { [Op.ne]: null } };
		const job = await world.db.Job.row(where, { order: [["confirmed_at", "DESC"]] });
		const moment = job && momentOf(job);
		if (!moment || moment.at < answeredAt) return;
		const dueAt = after(world.clock.now(), RECONNECT_MS);
		await world.db.query(BOOK, [job.id, moment.key, dueAt]);
	});

/** Starts each text that is due, and waits for none of them. */
export const runDue = async world => {
	const due = await world.db.Job.rows(
		{ text_due_at: { [Op.lte]: world.clock.now() } },
		{ attributes: ["id", "customer_id"] },
	);
	for (const { id, customer_id } of due) {
		world.background.isolate(laneOf(customer_id), () => sendIfDue(world, id));
	}
};
