import { SERVICE_NAMES } from "../services.js";
import { choice, integer, money, optionalText, record, text } from "./fields.js";

export const verificationSchema = record({
	verification: choice("Verification", ["pending", "approved", "rejected", "suspended"]),
	reason: optionalText("Reason", 500),
}).refine(({ verification, reason }) => verification !== "rejected" || reason, {
	path: ["reason"],
	error: "Tell the driver why the application was rejected.",
});

export const tariffSchema = record({
	base_fee: money("Base fee"),
	per_km: money("Price per km"),
	intercity_per_km: money("Intercity price per km"),
	night_surcharge_pct: integer("Night surcharge", 0, 500),
	cancel_fee: money("Cancel fee"),
	commission_pct: integer("Commission", 0, 100).default(20),
	currency: text("Currency", 3, 3).toUpperCase(),
	reason: optionalText("Reason", 500),
});

export const serviceParamsSchema = record({ service: choice("Service", SERVICE_NAMES) });
