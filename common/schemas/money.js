import { z } from "zod";
import { DAY_MS } from "../limits.js";
import { choice, flag, id, money, pageSchema, record } from "./fields.js";
import { reasonSchema } from "./operator.js";

export const MAX_REPORT_DAYS = 366;

// The id is chosen by the client, so that a repeated request moves the money once.
export const refundSchema = reasonSchema.extend({
	id: id("Id"),
	amount: money("Amount").refine(amount => amount > 0, "Amount must be more than zero."),
});

export const transferSchema = refundSchema.extend({
	kind: choice("Kind", ["payout", "settlement"]),
	beyond_balance: flag("Beyond the balance").default(false),
});

export const refundListSchema = pageSchema.extend({
	status: choice("Status", ["pending", "made", "refused", "dropped"]).optional(),
});

export const refundClosureSchema = reasonSchema.extend({
	status: choice("Status", ["made", "dropped"]),
});

export const callAnswerSchema = reasonSchema.extend({
	is_approved: flag("It went through"),
});

const day = label =>
	z.iso
		.date({ error: `${label} must be a date such as 2026-01-31.` })
		.refine(date => date >= "2000", `${label} must be in 2000 or later.`);

const countDays = ({ from, to }) => (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

export const reportSchema = record({
	from: day("From"),
	to: day("To"),
	decimal_mark: choice("Decimal mark", ["point", "comma"]).default("point"),
})
	.refine(range => countDays(range) >= 1, {
		path: ["to"],
		error: "To cannot be before From.",
	})
	.refine(range => countDays(range) <= MAX_REPORT_DAYS, {
		path: ["to"],
		error: `A report covers at most ${MAX_REPORT_DAYS} days.`,
	});
