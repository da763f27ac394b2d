import {
	mapStyleSchema,
	pinQuerySchema,
	routeSchema,
	searchSchema,
	serviceCentreSchema,
	tileParamsSchema,
} from "@towtruck/common";
import * as geo from "../controllers/geoController.js";
import { ACCESS } from "../middleware/access.js";
import { route } from "./route.js";

const { anyone, member } = ACCESS;
const COSTLY = { limit: "geo" };

export const geoRoutes = [
	route("GET /geo/search", member, searchSchema, geo.handleSearch, COSTLY),
	route("GET /geo/reverse", member, pinQuerySchema, geo.handleReverse, COSTLY),
	route("POST /geo/route", member, routeSchema, geo.handleRoute, COSTLY),
	route(
		"GET /geo/service-centres",
		member,
		serviceCentreSchema,
		geo.handleListServiceCentres,
		COSTLY,
	),
	route("GET /map/style.json", anyone, mapStyleSchema, geo.handleMapStyle),
	route("GET /map/tiles/:z/:x/:y.pbf", anyone, null, geo.handleMapTile, {
		params: tileParamsSchema,
	}),
];
