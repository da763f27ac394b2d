import { DEFAULT_COMMISSION_PCT } from "../price.js";
import { typedAmount } from "../amounts.js";
import { SERVICE_NAMES } from "../services.js";
import { JOB_STATUSES } from "../statuses.js";
import {
	choice,
	flag,
	id,
	integer,
	money,
	optionalText,
	pageSchema,
	record,
	text,
	typed,
} from "./fields.js";

const VERIFICATIONS = ["pending", "approved", "rejected", "suspended"];
const why = text("Reason", 500);
const search = optionalText("Search", 100);

export const CONFIRMED_STATUSES = JOB_STATUSES.filter(status => status !== "quoted");

export const verificationSchema = record({
	verification: choice("Verification", VERIFICATIONS),
	version: integer("Version", 1, 2 ** 31).optional(),
	reason: optionalText("Reason", 500),
}).refine(({ verification, reason }) => verification !== "rejected" || reason, {
	path: ["reason"],
	error: "Tell the driver why the application was rejected.",
});

export const TARIFF_AMOUNTS = {
	base_fee: "Base fee",
	per_km: "Price per km",
	intercity_per_km: "Intercity price per km",
	cancel_fee: "Cancel fee",
};

export const tariffSchema = record({
	base_fee: money(TARIFF_AMOUNTS.base_fee),
	per_km: money(TARIFF_AMOUNTS.per_km),
	intercity_per_km: money(TARIFF_AMOUNTS.intercity_per_km),
	night_surcharge_pct: integer("Night surcharge", 0, 500),
	cancel_fee: money(TARIFF_AMOUNTS.cancel_fee),
	commission_pct: integer("Commission", 0, 100).default(DEFAULT_COMMISSION_PCT),
	currency: text("Currency", 3, 3).toUpperCase(),
	version: integer("Version", 0, 2 ** 31).optional(),
	reason: optionalText("Reason", 500),
});

export const serviceParamsSchema = record({ service: choice("Service", SERVICE_NAMES) });

export const jobSearchSchema = pageSchema.extend({
	q: search,
	status: choice("Status", CONFIRMED_STATUSES).optional(),
	service: choice("Service", SERVICE_NAMES).optional(),
	driver_id: id("Driver").optional(),
});

export const driverSearchSchema = pageSchema.extend({
	q: search,
	verification: choice("Verification", VERIFICATIONS).optional(),
});

export const disputeListSchema = pageSchema.extend({
	status: choice("Status", ["open", "resolved"]).optional(),
});

export const debtListSchema = pageSchema.extend({
	status: choice("Status", ["open", "collecting", "paid", "written_off"]).optional(),
});

export const actionListSchema = pageSchema.extend({
	subject_id: text("Subject", 40).optional(),
});

export const reasonSchema = record({ reason: why });
export const operatorCancelSchema = reasonSchema.extend({
	charge_fee: flag("Charge the fee").default(false),
});
export const reassignSchema = reasonSchema.extend({ driver_id: id("Driver") });
export const debtClosureSchema = reasonSchema.extend({
	status: choice("Status", ["paid", "written_off"]),
});

export const resolutionSchema = record({
	resolution: text("Note", 500),
	refund: money("Refund").default(0),
});

/** The same rules for a form, whose `amounts` (field to label) are typed in whole currency. */
export const withTypedAmounts = (schema, amounts, currency) =>
	schema.extend(
		Object.fromEntries(
			Object.entries(amounts).map(([field, label]) => [
				field,
				typedAmount(label, currency).pipe(schema.shape[field]),
			]),
		),
	);

export const typedPercent = schema =>
	text("Percentage", 10)
		.transform(value => value.replace(/\s*%$/, "").replace(",", "."))
		.pipe(typed(schema));

export const tariffFormSchema = currency =>
	withTypedAmounts(tariffSchema, TARIFF_AMOUNTS, currency).extend({
		night_surcharge_pct: typedPercent(tariffSchema.shape.night_surcharge_pct),
		commission_pct: typedPercent(tariffSchema.shape.commission_pct),
		reason: why,
	});
