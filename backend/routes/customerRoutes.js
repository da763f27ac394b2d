import {
	cardParamsSchema,
	newVehicleSchema,
	serviceListSchema,
	vehicleSchema,
} from "@towtruck/common";
import * as customers from "../controllers/customerController.js";
import { ACCESS } from "../middleware/access.js";
import { CREATED, route } from "./route.js";

const { customer } = ACCESS;

export const customerRoutes = [
	route("GET /services", customer, serviceListSchema, customers.handleListServices, {
		limit: "geo",
	}),
	route("GET /me/spending", customer, null, customers.handleReadSpending),
	route("GET /vehicles", customer, null, customers.handleListVehicles),
	route(
		"POST /vehicles",
		customer,
		newVehicleSchema,
		customers.handleAddVehicle,
		CREATED,
	),
	route("PUT /vehicles/:id", customer, vehicleSchema, customers.handleChangeVehicle),
	route("DELETE /vehicles/:id", customer, null, customers.handleRemoveVehicle),
	route("GET /cards", customer, null, customers.handleListCards),
	route("POST /cards/setup", customer, null, customers.handleStartCardSetup),
	route("DELETE /cards/:id", customer, null, customers.handleRemoveCard, {
		params: cardParamsSchema,
	}),
];
