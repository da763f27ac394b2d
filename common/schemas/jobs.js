import { z } from "zod";
import { DRIVER_CANCEL_REASONS } from "../atTheScene.js";
import { metresBetween } from "../geometry.js";
import {
	MAX_COMMENT_LENGTH,
	MAX_MESSAGE_LENGTH,
	MAX_NOTE_LENGTH,
	MAX_PHOTOS,
	SAME_PLACE_M,
} from "../limits.js";
import { QUESTIONS, questionsFor, whyTowIsNeeded } from "../questions.js";
import { SERVICE_NAMES, SERVICES, dropOffOf, pickupOf } from "../services.js";
import {
	choice,
	flag,
	heading,
	id,
	integer,
	latitude,
	longitude,
	money,
	optionalText,
	pageSchema,
	photoUrl,
	record,
	text,
	timestamp,
} from "./fields.js";
import { contactFields } from "./underway.js";

const answerFields = Object.fromEntries(
	Object.entries(QUESTIONS).map(([key, { summary, options }]) => {
		const values = options.map(option => option.value);
		const error = `${summary} must be one of: ${values.join(", ")}.`;
		return [key, z.literal(values, { error }).nullish()];
	}),
);

const checkRequest = (request, context) => {
	const refuse = (field, message) =>
		context.addIssue({ code: "custom", path: [field], message });
	const { label, dropOff } = SERVICES[request.service];
	const drop = dropOffOf(request);

	if ((request.drop_lat == null) !== (request.drop_lng == null)) {
		refuse(drop ? "drop_lng" : "drop_lat", "Drop-off needs a latitude and a longitude.");
	} else if (!drop && dropOff === "required") {
		refuse("drop_lat", "Drop-off required");
	} else if (!drop && whyTowIsNeeded(request)) {
		refuse("drop_lat", `${whyTowIsNeeded(request)} Choose a drop-off.`);
	} else if (drop && dropOff === "none") {
		refuse("drop_lat", `${label} help happens on the spot, so it has no drop-off.`);
	} else if (drop && metresBetween(pickupOf(request), drop) <= SAME_PLACE_M) {
		refuse("drop_lat", "The drop-off must differ from the pickup.");
	}

	for (const key of questionsFor(request)) {
		const { fallback, options } = QUESTIONS[key];
		if (fallback === undefined && request[key] == null) {
			refuse(key, `Choose one: ${options.map(option => option.label).join(", ")}.`);
		}
	}
};

export const requestSchema = record({
	// Chosen by the client, so that a repeated request gives the same quote.
	request_id: id("Request id").optional(),
	service: choice("Service", SERVICE_NAMES),
	vehicle_id: id("Vehicle"),
	pickup_lat: latitude("Pickup latitude"),
	pickup_lng: longitude("Pickup longitude"),
	pickup_heading: heading,
	pickup_address: optionalText("Pickup address", 200),
	drop_lat: latitude("Drop-off latitude").nullish(),
	drop_lng: longitude("Drop-off longitude").nullish(),
	drop_address: optionalText("Drop-off address", 200),
	unsafe_location: flag("Unsafe location").default(false),
	note: optionalText("Note", MAX_NOTE_LENGTH),
	photo_urls: z
		.array(photoUrl("Photo"), { error: `A job can have at most ${MAX_PHOTOS} photos.` })
		.max(MAX_PHOTOS)
		.default([]),
	follows_job_id: id("The job that it follows").nullish(),
	...contactFields,
	...answerFields,
}).superRefine(checkRequest);

export const jobListSchema = pageSchema.extend({
	status: choice("Status", ["active"]).optional(),
});

export const confirmSchema = record({
	payment_method: choice("Payment method", ["card", "cash"]),
	card_id: text("Card", 100).nullish(),
});

export const cancelSchema = record({
	expected_fee: money("Expected fee").default(0),
	driver_reason: choice("Reason", Object.keys(DRIVER_CANCEL_REASONS)).nullish(),
});

export const keysSchema = record({
	keys_taken_by: text("Who took the keys", 80),
	keys_left_at: text("Where the keys are", 200),
});

// Where the phone was at the time, since a tap or a photo may wait long for a signal.
const whereabouts = { lat: latitude().nullish(), lng: longitude().nullish() };

export const statusTapSchema = record({
	status: choice("Status", ["en_route", "arrived", "in_progress", "completed"]),
	tap_id: id("Tap id"),
	cash_collected: flag("Cash collected").nullish(),
	needs_tow: flag("Needs a tow").nullish(),
	keys_taken_by: keysSchema.shape.keys_taken_by.nullish(),
	keys_left_at: keysSchema.shape.keys_left_at.nullish(),
	...whereabouts,
});

export const jobPhotoSchema = record({
	url: photoUrl("Photo"),
	stage: choice("Stage", ["request", "pickup", "drop"]).default("request"),
	taken_at: timestamp("Time taken").nullish(),
	...whereabouts,
});

export const jobPhotoParamsSchema = record({ id: id("Id"), photo_id: id("Photo") });

export const ratingSchema = record({
	stars: integer("Stars", 1, 5),
	comment: optionalText("Comment", MAX_COMMENT_LENGTH),
});

export const messageSchema = record({
	// Chosen by the client, so that a repeated send stores one message.
	id: id("Message id").optional(),
	job_id: id("Job"),
	body: text("Message", MAX_MESSAGE_LENGTH),
});

export const disputeSchema = record({ reason: text("Description", 1000) });

export const cardParamsSchema = record({ id: text("Card", 100) });
