import * as limits from "../services/operations/limits.js";

export const spendLimit = (world, name) => async (request, _response, next) => {
	await limits.spend(world, name, { address: request.ip, user: request.user });
	next();
};
