import { EVENTS, messageSchema, offerResponseSchema, pingSchema } from "@towtruck/common";
import { ACCESS } from "../middleware/access.js";
import * as positions from "../services/drivers/positions.js";
import * as chat from "../services/jobs/chat.js";
import * as responses from "../services/matching/responses.js";

/** The socket's counterpart of the route table. */
export const CLIENT_EVENTS = [
	{
		name: EVENTS.driverPing,
		access: ACCESS.driver,
		input: pingSchema,
		limit: "ping",
		handle: ({ world, user, input }) => positions.report(world, user, input),
	},
	{
		name: EVENTS.offerResponse,
		access: ACCESS.driver,
		input: offerResponseSchema,
		limit: "event",
		handle: ({ world, user, input }) => responses.respond(world, user, input),
	},
	{
		name: EVENTS.message,
		access: ACCESS.party,
		input: messageSchema,
		limit: "event",
		handle: ({ world, user, input }) => chat.send(world, user, input),
	},
];
