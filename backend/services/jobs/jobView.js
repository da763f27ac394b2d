import {
	SEARCH_LIFE_MS,
	STALL_ANSWER_MS,
	answersIn,
	cancelFeeAt,
	freeCancelUntil,
	hasDriver,
} from "@towtruck/common";
import { moneyView } from "../payments/moneyView.js";
import { pick } from "../support/pick.js";
import { after } from "../support/time.js";

const WORK_FIELDS = [
	"service",
	"note",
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
	...["customer", "vehicle", "polyline", "eta_s", "eta_latest_s", "needs_tow"],
	...["photo_urls", "pickup_photo_urls", "drop_photo_urls"],
	...["contact_name", "contact_phone", "drop_opening_hours", "is_closed_on_arrival"],
	...["covered_km", "correction", "is_no_show", "drop_closed_at", "onward"],
	...["keys_taken_by", "keys_left_at", "photo_stamps"],
	...["has_nobody_to_ask", "driver_is_finishing", "expected_at", "stalled_at"],
	...["follows_job_id", "truck_waits_until"],
	...[
		"price_lines",
		"intercity_price",
		"cash_collected",
		"late_cancel_fee",
		"cancelled_by",
	],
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

/** What the work is and where: all that a driver may know before accepting. */
export const workOf = job =>
	Object.assign(pick(job, WORK_FIELDS), answersIn(job.answers));

export const jobView = (job, role, now) => {
	const isSearching = job.status === "searching";
	return Object.assign(
		pick(job, JOB_FIELDS),
		answersIn(job.answers),
		moneyView(job, role),
		{
			driver:
				job.driver && (hasDriver(job) ? job.driver : { ...job.driver, phone: null }),
			priced_km: job.priced_km ?? job.distance_km,
			no_show_from: job.status === "arrived" ? job.no_show_from : null,
			search_radius_km: isSearching ? job.search_radius_km : null,
			search_ends_at: isSearching ? searchEndOf(job) : null,
			has_lost_driver: isSearching && hasDriver(job.timeline.at(-2)),
			stall_answer_by: job.stall_asked_at && after(job.stall_asked_at, STALL_ANSWER_MS),
			free_cancel_until: freeCancelUntil(job),
			cancel_fee_now: role === "driver" ? 0 : cancelFeeAt(job, now),
			is_dismissed:
				role === "operator" ? job.dismissed_search === job.search_number : undefined,
		},
	);
};

/** All that a driver learns about a job that is no longer theirs. */
export const lostJobView = job => ({
	...pick(job, ["id", "status", "version"]),
	driver_id: null,
});
