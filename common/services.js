/**
 * The five services. `dropOff` is "required", "optional" or "none", `rate` names the
 * Tariff's per-km field, and `pricedAs` is the truck whose route sets the price.
 */
export const SERVICES = {
	breakdown: {
		label: "Breakdown",
		blurb: "A repair on the spot, or a tow",
		icon: "construct-outline",
		tone: "amber",
		dropOff: "optional",
		rate: "per_km",
		pricedAs: "flatbed",
		trucks: ["flatbed", "wheel_lift", "service_van"],
	},
	accident_tow: {
		label: "Accident tow",
		blurb: "Recovery after a collision",
		icon: "warning-outline",
		tone: "red",
		dropOff: "required",
		rate: "per_km",
		pricedAs: "flatbed",
		trucks: ["flatbed", "wheel_lift"],
	},
	transport: {
		label: "Transport",
		blurb: "To a service centre or any address",
		icon: "car-outline",
		tone: "blue",
		dropOff: "required",
		rate: "per_km",
		pricedAs: "flatbed",
		trucks: ["flatbed", "wheel_lift", "carrier"],
	},
	intercity: {
		label: "Intercity",
		blurb: "By car carrier, 50 km or more",
		icon: "trail-sign-outline",
		tone: "violet",
		dropOff: "required",
		rate: "intercity_per_km",
		pricedAs: "carrier",
		trucks: ["carrier"],
	},
	roadside: {
		label: "Roadside",
		blurb: "Fuel, a tyre change or a jump start",
		icon: "flash-outline",
		tone: "green",
		dropOff: "none",
		rate: "per_km",
		pricedAs: "flatbed",
		trucks: ["flatbed", "wheel_lift", "service_van"],
	},
};

export const SERVICE_NAMES = Object.keys(SERVICES);

/** Whether a request or Job moves the vehicle, as opposed to helping on the spot. */
export const isTow = request =>
	SERVICES[request.service].dropOff === "required" || request.drop_lat != null;

/** Whether the vehicle is moved by choice, and not because it has stopped. */
export const isPlannedTrip = request =>
	["transport", "intercity"].includes(request.service);

export const pickupOf = job => ({
	lat: job.pickup_lat,
	lng: job.pickup_lng,
	heading: job.pickup_heading ?? null,
});

export const dropOffOf = job =>
	job.drop_lat == null ? null : { lat: job.drop_lat, lng: job.drop_lng };

/** Where the truck is driving now, or null while it stands at the pickup. */
export const destinationOf = job => {
	if (job.status === "assigned" || job.status === "en_route") return pickupOf(job);
	return job.status === "in_progress" ? dropOffOf(job) : null;
};
