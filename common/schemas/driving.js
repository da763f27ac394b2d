import {
	choice,
	flag,
	heading,
	id,
	latitude,
	longitude,
	number,
	record,
	text,
	timestamp,
} from "./fields.js";

/** Phones report a negative accuracy when they have none. */
const accuracy_m = number("Accuracy", -1, 1e8)
	.transform(metres => Math.max(0, metres))
	.nullish();

export const onlineSchema = record({
	online: flag("Online"),
	lat: latitude().nullish(),
	lng: longitude().nullish(),
	accuracy_m,
	heading,
}).refine(
	({ online, lat, lng }) =>
		!online || (lat != null && lng != null && (lat !== 0 || lng !== 0)),
	{
		path: ["lat"],
		error: "Going online needs your position.",
	},
);

export const pingSchema = record({
	lat: latitude(),
	lng: longitude(),
	heading,
	accuracy_m,
	is_simulated: flag("Simulated").optional(),
	at: timestamp("Time"),
});

export const offerResponseSchema = record({
	offer_id: id("Offer"),
	response: choice("Response", ["accepted", "declined"]),
});

export const earningsSchema = record({ time_zone: text("Time zone", 60).optional() });

export const nextJobsSchema = record({ takes_next_jobs: flag("Next jobs") });

export const anotherDriverSchema = record({ driver_id: id("Driver") });
