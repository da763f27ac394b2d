import { MAX_NOTE_LENGTH } from "../limits.js";
import {
	flag,
	heading,
	latitude,
	longitude,
	optionalText,
	plate,
	record,
	text,
} from "./fields.js";

/** Whoever is with the vehicle, when that is not the customer. */
export const contactFields = {
	contact_name: optionalText("Their name", 80),
	contact_phone: optionalText("Their phone number", 40),
};

export const onwardSchema = record({
	drop_lat: latitude("Drop-off latitude"),
	drop_lng: longitude("Drop-off longitude"),
	drop_address: optionalText("Drop-off address", 200),
});

const isWhole = (lat, lng) => (lat === undefined) === (lng === undefined);

export const correctionSchema = record({
	pickup_lat: latitude("Pickup latitude"),
	pickup_lng: longitude("Pickup longitude"),
	pickup_heading: heading,
	pickup_address: optionalText("Pickup address", 200),
	...onwardSchema.shape,
	plate,
	note: optionalText("Note", MAX_NOTE_LENGTH),
	...contactFields,
})
	.partial()
	.refine(({ pickup_lat, pickup_lng }) => isWhole(pickup_lat, pickup_lng), {
		path: ["pickup_lat"],
		error: "Pickup needs a latitude and a longitude.",
	})
	.refine(({ drop_lat, drop_lng }) => isWhole(drop_lat, drop_lng), {
		path: ["drop_lat"],
		error: "Drop-off needs a latitude and a longitude.",
	});

export const shareParamsSchema = record({ token: text("Link", 100) });

export const notificationsSchema = record({
	wants_notifications: flag("Notifications"),
});
