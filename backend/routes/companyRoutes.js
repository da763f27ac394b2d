import { companySchema } from "@towtruck/common";
import * as company from "../controllers/companyController.js";
import { ACCESS } from "../middleware/access.js";
import { route } from "./route.js";

const { anyone, operator } = ACCESS;

export const companyRoutes = [
	route("GET /privacy", anyone, null, company.handleShowPrivacy),
	route("GET /operator/company", operator, null, company.handleRead),
	route("PUT /operator/company", operator, companySchema, company.handleSave),
	route("GET /operator/setup", operator, null, company.handleListMissingSetup),
];
