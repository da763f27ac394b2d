import {
	choice,
	flag,
	heading,
	id,
	latitude,
	longitude,
	record,
	text,
	timestamp,
} from "./fields.js";

export const onlineSchema = record({
	online: flag("Online"),
	lat: latitude().nullish(),
	lng: longitude().nullish(),
	heading,
}).refine(({ online, lat, lng }) => !online || (lat != null && lng != null), {
	path: ["lat"],
	error: "Going online needs your position.",
});

export const pingSchema = record({
	lat: latitude(),
	lng: longitude(),
	heading,
	at: timestamp("Time"),
});

export const offerResponseSchema = record({
	offer_id: id("Offer"),
	response: choice("Response", ["accepted", "declined"]),
});

export const earningsSchema = record({ time_zone: text("Time zone", 60).optional() });

export const nextJobsSchema = record({ takes_next_jobs: flag("Next jobs") });

export const anotherDriverSchema = record({ driver_id: id("Driver") });
