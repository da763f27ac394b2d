import * as system from "../controllers/systemController.js";
import { ACCESS } from "../middleware/access.js";
import { route } from "./route.js";

const { anyone } = ACCESS;

export const systemRoutes = [
	route("GET /health", anyone, null, system.handleHealth),
	route("GET /config", anyone, null, system.handleReadConfig),
];
