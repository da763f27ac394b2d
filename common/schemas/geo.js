import { TRUCK_TYPES } from "../trucks.js";
import {
	choice,
	heading,
	id,
	latitude,
	longitude,
	record,
	text,
	typed,
} from "./fields.js";

const point = record({ lat: latitude(), lng: longitude(), heading });

export const pointQuerySchema = record({
	lat: typed(latitude()),
	lng: typed(longitude()),
});

export const searchSchema = pointQuerySchema
	.partial()
	.extend({ q: text("Search text", 1000) });

export const serviceListSchema = pointQuerySchema
	.partial()
	.extend({ vehicle_id: id("Vehicle").optional() });

export const routeSchema = record({
	from: point,
	to: point,
	truck_type: choice("Truck type", TRUCK_TYPES).default("flatbed"),
});
