import {
	mapStyleSchema,
	pointQuerySchema,
	routeSchema,
	searchSchema,
	tileParamsSchema,
} from "@towtruck/common";
import * as geo from "../controllers/geoController.js";
import { ACCESS } from "../middleware/access.js";
import { route } from "./route.js";

const { anyone, member } = ACCESS;

export const geoRoutes = [
	route("GET /geo/search", member, searchSchema, geo.handleSearch),
	route("GET /geo/reverse", member, pointQuerySchema, geo.handleReverse),
	route("POST /geo/route", member, routeSchema, geo.handleRoute),
	route(
		"GET /geo/service-centres",
		member,
		pointQuerySchema,
		geo.handleListServiceCentres,
	),
	route("GET /map/style.json", anyone, mapStyleSchema, geo.handleMapStyle),
	route("GET /map/tiles/:z/:x/:y.pbf", anyone, null, geo.handleMapTile, {
		params: tileParamsSchema,
	}),
];
