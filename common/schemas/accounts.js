import { z } from "zod";
import { CODE_LENGTH, LONG_CODE_LENGTH } from "../limits.js";
import { MAX_PASSENGERS } from "../questions.js";
import { SERVICE_NAMES, SERVICES } from "../services.js";
import { servicesAllowedFor } from "../truckFit.js";
import { TRUCK_TYPES, TRUCKS, VEHICLE_TYPES } from "../trucks.js";
import {
	choice,
	flag,
	id,
	integer,
	photoUrl,
	plate,
	record,
	text,
	typed,
} from "./fields.js";

/** In the order of a DriverAccount's `doc_photo_urls`. */
export const DRIVER_DOCUMENTS = ["Licence", "Registration", "Insurance"];

const contact = text("Phone number or e-mail", 254);

export const codeRequestSchema = record({ contact });

export const codeCheckSchema = record({
	contact,
	code: text("Code", 20)
		.transform(code => code.normalize("NFKC").replace(/[\s-]/g, ""))
		.refine(
			code => [CODE_LENGTH, LONG_CODE_LENGTH].includes(code.length) && /^\d+$/.test(code),
			{
				error: "Enter all the digits of the code.",
			},
		),
	request_id: id("Request id").optional(),
	role: choice("Role", ["operator"]).optional(),
});

export const refreshSchema = record({ refresh_token: text("Refresh token", 500) });

export const profileSchema = record({
	name: text("Name", 80),
	phone: text("Phone number", 40),
	role: choice("Role", ["customer", "driver"]).optional(),
});

export const vehicleSchema = record({
	make: text("Make", 40),
	model: text("Model", 40),
	year: typed(
		integer("Year", 1900, 2100).refine(year => year <= new Date().getFullYear() + 1, {
			error: "That year is still to come.",
		}),
	),
	plate,
	type: choice("Type", Object.keys(VEHICLE_TYPES)),
	drivable: flag("Drivable"),
	needs_flatbed: flag("Needs a flatbed").default(false),
});

export const newVehicleSchema = vehicleSchema.extend({ id: id("Id").optional() });

export const driverAccountSchema = record({
	licence_number: text("Licence number", 40),
	truck_type: choice("Truck type", TRUCK_TYPES),
	truck_plate: plate,
	truck_model: text("Truck model", 60),
	payload_kg: typed(integer("Payload", 0, 40_000)).optional(),
	seats: typed(integer("Seats", 0, MAX_PASSENGERS)).optional(),
	has_winch: flag("Winch").optional(),
	services_offered: z
		.array(choice("Service", SERVICE_NAMES), { error: "Choose at least one service." })
		.min(1)
		.transform(services => SERVICE_NAMES.filter(name => services.includes(name))),
	portrait_url: photoUrl("Portrait"),
	doc_photo_urls: z
		.array(photoUrl("Document photo"), {
			error: "Add photos of the licence, the registration and the insurance.",
		})
		.length(DRIVER_DOCUMENTS.length),
}).superRefine(({ truck_type, services_offered }, context) => {
	const allowed = servicesAllowedFor(truck_type);
	for (const service of services_offered.filter(name => !allowed.includes(name))) {
		context.addIssue({
			code: "custom",
			path: ["services_offered"],
			message: `A ${TRUCKS[truck_type].label.toLowerCase()} cannot offer ${SERVICES[service].label}.`,
		});
	}
});
