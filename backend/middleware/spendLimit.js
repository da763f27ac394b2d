import * as limits from "../services/operations/limits.js";

export const spendLimit = (world, name) => async (request, _response, next) => {
	const caller = {
		address: request.ip,
		user: request.user,
		contact: request.body?.contact,
	};
	await limits.spend(world, name, caller);
	next();
};
