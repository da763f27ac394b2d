import { Refusal } from "@towtruck/common";
import * as sessions from "../services/accounts/sessions.js";

/** Who may call a route or send an event. A null role is an account with no profile yet. */
export const ACCESS = {
	anyone: null,
	account: [null, "customer", "driver", "operator"],
	member: ["customer", "driver", "operator"],
	party: ["customer", "driver"],
	customer: ["customer"],
	driver: ["driver"],
	operator: ["operator"],
};

export const assertAccess = (user, roles) => {
	if (roles.includes(user.role)) return;
	throw user.role
		? new Refusal("forbidden", "Your kind of account cannot do that.", { status: 403 })
		: new Refusal("profile_required", "Set up your profile first.", { status: 403 });
};

export const requireAccess = (world, roles) => async (request, _response, next) => {
	const token = request.headers.authorization?.replace(/^Bearer +/i, "");
	request.user = await sessions.identify(world, token);
	assertAccess(request.user, roles);
	next();
};
