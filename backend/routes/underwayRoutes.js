import { correctionSchema, onwardSchema, shareParamsSchema } from "@towtruck/common";
import * as underway from "../controllers/underwayController.js";
import { ACCESS } from "../middleware/access.js";
import { route } from "./route.js";

const { anyone, party, customer, driver } = ACCESS;
const COSTLY = { limit: "geo" };
const BY_LINK = { params: shareParamsSchema };

export const underwayRoutes = [
	route("PATCH /jobs/:id", customer, correctionSchema, underway.handleCorrect, COSTLY),
	route("POST /jobs/:id/nobody-there", driver, null, underway.handleNobodyThere),
	route("POST /jobs/:id/no-show", driver, null, underway.handleNoShow),
	route("POST /jobs/:id/drop-closed", driver, null, underway.handleDropOffClosed),
	route("POST /jobs/:id/onward", customer, onwardSchema, underway.handleOnward, COSTLY),
	route("POST /jobs/:id/let-go", party, null, underway.handleLetGo),
	route("POST /jobs/:id/share", customer, null, underway.handleShare),
	route("DELETE /jobs/:id/share", customer, null, underway.handleStopSharing),
	route("GET /track.js", anyone, null, underway.handleSharedScript),
	route("GET /track/:token", anyone, null, underway.handleSharedPage, BY_LINK),
	route("GET /track/:token/status", anyone, null, underway.handleSharedStatus, BY_LINK),
];
