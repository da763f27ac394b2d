import { parseOrRefuse } from "@towtruck/common";
import express from "express";
import { requireAccess } from "../middleware/access.js";
import { spendLimit } from "../middleware/spendLimit.js";
import { accountRoutes } from "./accountRoutes.js";
import { companyRoutes } from "./companyRoutes.js";
import { customerRoutes } from "./customerRoutes.js";
import { driverRoutes } from "./driverRoutes.js";
import { geoRoutes } from "./geoRoutes.js";
import { jobRoutes } from "./jobRoutes.js";
import { moneyRoutes } from "./moneyRoutes.js";
import { operatorRoutes } from "./operatorRoutes.js";
import { systemRoutes } from "./systemRoutes.js";
import { travelRoutes } from "./travelRoutes.js";

export const ROUTES = [
	...jobRoutes,
	...driverRoutes,
	...customerRoutes,
	...geoRoutes,
	...accountRoutes,
	...operatorRoutes,
	...moneyRoutes,
	...companyRoutes,
	...travelRoutes,
	...systemRoutes,
];

const readJson = express.json({ limit: "64kb" });

/** A controller returns its reply, nothing for a 204, or sends bytes by itself. */
const callController = (route, world) => async (request, response) => {
	const given = route.method === "GET" ? request.query : (request.body ?? {});
	const reply = await route.handle({
		world,
		request,
		response,
		user: request.user,
		params: route.params && parseOrRefuse(route.params, request.params),
		input: route.input && parseOrRefuse(route.input, given),
	});
	if (response.headersSent) return;
	if (reply === undefined) response.status(204).end();
	else response.status(route.status).json(reply);
};

export const createRouter = world => {
	const router = express.Router();
	for (const route of ROUTES) {
		const steps = [
			route.access && requireAccess(world, route.access),
			route.method !== "GET" && !route.receive && readJson,
			spendLimit(world, route.limit),
			route.receive,
			callController(route, world),
		];
		router[route.method.toLowerCase()](route.path, steps.filter(Boolean));
	}
	let document;
	return router.get("/openapi.json", async (_request, response) => {
		document ??= (await import("./openApi.js")).describeRoutes(ROUTES);
		response.json(document);
	});
};
