import {
	QUESTIONS,
	SEARCH_LIFE_MS,
	cancelFeeAt,
	freeCancelUntil,
	payoutOf,
} from "@towtruck/common";
import { pick } from "../support/pick.js";
import { after } from "../support/time.js";

/** What the work is and where: all that a driver may know before accepting. */
export const WORK_FIELDS = [
	"service",
	...Object.keys(QUESTIONS),
	"unsafe_location",
	"pickup_lat",
	"pickup_lng",
	"pickup_heading",
	"pickup_address",
	"drop_lat",
	"drop_lng",
	"drop_address",
	"distance_km",
	"duration_s",
	"currency",
	"payment_method",
];

const JOB_FIELDS = [
	...["id", "status", "version", "customer_id", "driver_id", "vehicle_id"],
	...WORK_FIELDS,
	...["customer", "driver", "vehicle", "note", "polyline", "eta_s", "needs_tow"],
	...["photo_urls", "pickup_photo_urls", "drop_photo_urls"],
	...["price", "price_lines", "intercity_price", "amount_owed", "cash_collected"],
	...["amount_charged", "amount_unpaid", "is_debt_closed", "amount_refunded"],
	...["late_cancel_fee", "cancel_fee", "cancelled_by"],
	...[
		"created_at",
		"expires_at",
		"confirmed_at",
		"assigned_at",
		"completed_at",
		"ended_at",
	],
];

export const searchEndOf = job => after(job.search_started_at, SEARCH_LIFE_MS);

export const jobView = (job, role, now) => {
	const isSearching = job.status === "searching";
	return Object.assign(pick(job, JOB_FIELDS), {
		search_radius_km: isSearching ? job.search_radius_km : null,
		search_ends_at: isSearching ? searchEndOf(job) : null,
		has_lost_driver: isSearching && job.barred_driver_ids.length > 0,
		free_cancel_until: freeCancelUntil(job),
		cancel_fee_now: role === "driver" ? 0 : cancelFeeAt(job, now),
		payout: role === "customer" ? undefined : payoutOf(job.price, job.commission_pct),
	});
};

/** All that a driver learns about a job that is no longer theirs. */
export const lostJobView = job => ({
	...pick(job, ["id", "status", "version"]),
	driver_id: null,
});
