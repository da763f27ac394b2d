import * as travel from "../controllers/travelController.js";
import { ACCESS } from "../middleware/access.js";
import { tracksUpload } from "../middleware/uploads.js";
import { route } from "./route.js";

const { operator } = ACCESS;

export const travelRoutes = [
	route("POST /operator/tracks", operator, null, travel.handleUploadTracks, {
		receive: tracksUpload,
	}),
	route("GET /operator/arrivals", operator, null, travel.handleListArrivals),
];
