import { TRUCK_TYPES } from "../trucks.js";
import {
	choice,
	heading,
	id,
	integer,
	latitude,
	longitude,
	record,
	text,
	timestamp,
	typed,
} from "./fields.js";

const point = record({ lat: latitude(), lng: longitude(), heading });

export const pointQuerySchema = record({
	lat: typed(latitude()),
	lng: typed(longitude()),
});

export const pinQuerySchema = pointQuerySchema.extend({ heading: typed(heading) });

export const searchSchema = pointQuerySchema
	.partial()
	.extend({ q: text("Search text", 1000) });

export const serviceCentreSchema = pointQuerySchema.extend({
	kind: choice("Kind", ["repair", "tyres", "charger"]).default("repair"),
	is_loaded: choice("Loaded", ["true", "false"])
		.default("false")
		.transform(given => given === "true"),
});

export const serviceListSchema = pointQuerySchema
	.partial()
	.extend({ vehicle_id: id("Vehicle").optional() });

export const routeSchema = record({
	from: point,
	to: point,
	truck_type: choice("Truck type", TRUCK_TYPES).default("flatbed"),
	depart_at: timestamp("Departure time").nullish(),
});

export const mapStyleSchema = record({
	theme: choice("Theme", ["light", "dark"]).default("light"),
});

export const tileParamsSchema = record({
	z: typed(integer("Zoom", 0, 22)),
	x: typed(integer("Column", 0, 2 ** 22)),
	y: typed(integer("Row", 0, 2 ** 22)),
}).refine(({ z, x, y }) => Math.max(x, y) < 2 ** z, { error: "There is no such tile." });
