// A phone whose app is not connected hears of the moments that matter by text or e-mail.
import {
	MINUTE_MS,
	NO_SHOW_WAIT_MS,
	SECOND_MS,
	formatEta,
	formatMoney,
} from "@towtruck/common";
import { sendMessage } from "../accounts/messages.js";
import * as company from "../company/company.js";
import { orIfRefused } from "../geo/geo.js";
import * as sharing from "./sharing.js";

// A socket that dies in silence is noticed up to 25 s later.
const UNNOTICED_MS = 30 * SECOND_MS;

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
		text: async (job, world) =>
			`Truck ${job.driver.truck_plate} will be there in about ${formatEta(job.eta_s)}.${await linkTo(world, job)}`,
	},
	{
		subject: "Your driver cannot find you",
		since: job =>
			job.status === "arrived" && job.no_show_from && job.no_show_from - NO_SHOW_WAIT_MS,
		text: job =>
			`Call ${job.driver.phone}. They may leave in ${NO_SHOW_WAIT_MS / MINUTE_MS} minutes.${feeOf(job.late_cancel_fee, job)}`,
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

// Whichever process marks the moment first is the one that sends it.
const CLAIM = `
	UPDATE jobs j SET last_texted = $2 FROM profiles p JOIN accounts a ON a.id = p.id
	WHERE j.id = $1 AND j.last_texted IS DISTINCT FROM $2
		AND p.id = j.customer_id AND p.wants_notifications AND a.contact IS NOT NULL
	RETURNING a.contact`;

// One job's messages go in order.
const sendUnlessConnected = (world, job, { key, subject, text }) =>
	world.background.inTurn(`texts ${job.id}`, async () => {
		if (await world.events.isConnected(job.customer_id)) return;
		const claimed = await world.db.queryOne(CLAIM, [job.id, key]);
		if (!claimed) return;
		const sender = (await company.readPublic(world)).name ?? "Tow Truck";
		const message = { subject, text: `${sender}: ${subject}. ${await text(job, world)}` };
		await sendMessage(world, claimed.contact, message);
	});

export const followChange = async (world, { before, after }) => {
	const moment = momentOf(after);
	if (moment && moment.key !== momentOf(before)?.key) {
		await sendUnlessConnected(world, after, moment);
	}
};

/** A customer's socket has turned out to be dead, so what it was last told may have been lost. */
export const followSilence = async (world, customerId) => {
	const order = [["seq", "DESC"]];
	const job = await world.db.Job.row({ customer_id: customerId }, { order });
	const moment = job && momentOf(job);
	if (moment && world.clock.now() - moment.at <= UNNOTICED_MS) {
		await sendUnlessConnected(world, job, moment);
	}
};
