import { z } from "zod";
import { MAX_PAGE_SIZE } from "../limits.js";
import { MAX_AMOUNT } from "../money.js";

const complaint = (label, rule) => ({
	error: ({ input }) =>
		input == null || input === "" ? `${label} is required.` : `${label} ${rule}.`,
});

// PostgreSQL stores neither NUL nor half a surrogate pair.
const isStorable = value => !value.includes("\0") && !/\p{Surrogate}/u.test(value);

// Zero-width and filler characters, which pass for a name and show nothing.
const INVISIBLE = /^[\s\p{Default_Ignorable_Code_Point}\p{Cf}\p{M}\u2800]*$/u;

export const text = (label, max, min = 1) =>
	z
		.string(complaint(label, "must be text"))
		.trim()
		.overwrite(value => (INVISIBLE.test(value) ? "" : value))
		.min(min, complaint(label, `must have at least ${min} characters`))
		.refine(value => [...value].length <= max, {
			error: `${label} can have at most ${max} characters.`,
		})
		.refine(isStorable, { error: `${label} has a character that cannot be saved.` });

export const optionalText = (label, max) => text(label, max, 0).nullish();

export const number = (label, min, max) =>
	z
		.number(complaint(label, `must be a number from ${min} to ${max}`))
		.min(min)
		.max(max);

export const integer = (label, min, max) =>
	z
		.int(complaint(label, `must be a whole number from ${min} to ${max}`))
		.min(min)
		.max(max);

/** Lets a number arrive as text, as it does from a query string or a form field. */
export const typed = schema =>
	z.preprocess(
		value => (typeof value === "string" && value.trim() !== "" ? Number(value) : value),
		schema,
	);

export const choice = (label, values) =>
	z.enum(values, complaint(label, `must be one of: ${values.join(", ")}`));

export const flag = label => z.boolean(complaint(label, "must be true or false"));
export const id = label => z.guid(complaint(label, "must be a UUID")).toLowerCase();
export const latitude = (label = "Latitude") => number(label, -90, 90);
export const longitude = (label = "Longitude") => number(label, -180, 180);
export const money = label => integer(label, 0, MAX_AMOUNT);

export const timestamp = label =>
	z.iso.datetime({ offset: true, ...complaint(label, "must be an ISO 8601 time") });

/** Phones report a negative heading when they have none. */
export const heading = number("Heading", -1, 360)
	.transform(degrees => (degrees < 0 ? null : Math.round(degrees) % 360))
	.nullish();

export const plate = text("Plate", 40)
	.transform(value => value.normalize("NFKC").toUpperCase().replace(/\s+/g, " "))
	.refine(value => /^[\p{L}\p{M}\p{N}\p{Pd} .·・]*$/u.test(value), {
		error: "Plate can have only letters, digits, spaces and dashes.",
	})
	.refine(
		value => [...value].length <= 12 && value.match(/[\p{L}\p{N}]/gu)?.length >= 2,
		{ error: "Plate must be 2–12 characters." },
	);

export const photoUrl = label =>
	z
		.string(complaint(label, "must be the url of an uploaded photo"))
		.regex(/^\/photos\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const record = shape => z.object(shape, { error: "Expected a JSON object." });

export const pageSchema = record({
	cursor: typed(integer("Cursor", 1, Number.MAX_SAFE_INTEGER)).optional(),
	limit: typed(integer("Limit", 1, MAX_PAGE_SIZE)).default(20),
});

export const idParamsSchema = record({ id: id("Id") });
