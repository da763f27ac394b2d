import { dropOffOf, pickupOf } from "@towtruck/common";
import { moneyView } from "../payments/moneyView.js";

// A field that is added to a Job stays hidden here until it is listed.
const KEPT = [
	...["id", "status", "version", "driver_id", "driver", "follows_job_id"],
	...["service", "roadside_kind", "needs_tow", "is_no_show", "truck_waits_until"],
	...["distance_km", "priced_km", "duration_s"],
	...["currency", "price_lines", "cash_collected", "cancelled_by"],
	...["late_cancel_fee", "cancel_fee_now"],
	...["pickup_photo_urls", "drop_photo_urls"],
	...["created_at", "expires_at", "confirmed_at", "assigned_at", "completed_at"],
];

/**
 * What is left of a `view` for the driver once the job has ended: the service, times, towns,
 * amounts and their own photos. The other fields are there, and empty.
 */
export const endedJobView = ({ region: { places } }, job, view) => {
	const kept = new Set([...KEPT, ...Object.keys(moneyView(job, "driver"))]);
	const townAt = point => (point?.lat == null ? null : places.townAt(point));
	const stamps = Object.entries(job.photo_stamps).filter(
		([url]) => !job.photo_urls.includes(url),
	);
	return {
		...Object.fromEntries(
			Object.entries(view).map(([field, value]) => [
				field,
				kept.has(field) ? value : null,
			]),
		),
		photo_urls: [],
		photo_stamps: Object.fromEntries(stamps),
		pickup_town: townAt(pickupOf(job)),
		drop_town: townAt(dropOffOf(job)),
	};
};
