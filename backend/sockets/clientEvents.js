import { EVENTS, messageSchema, offerResponseSchema, pingSchema } from "@towtruck/common";
import { ACCESS } from "../middleware/access.js";

/** The socket's counterpart of the route table. */
export const CLIENT_EVENTS = [
	{
		name: EVENTS.driverPing,
		access: ACCESS.driver,
		input: pingSchema,
		limit: "ping",
		handle: ({ services, user, input }) => services.positions.report(user, input),
	},
	{
		name: EVENTS.offerResponse,
		access: ACCESS.driver,
		input: offerResponseSchema,
		limit: "event",
		handle: ({ services, user, input }) => services.responses.respond(user, input),
	},
	{
		name: EVENTS.message,
		access: ACCESS.party,
		input: messageSchema,
		limit: "event",
		handle: ({ services, user, input }) => services.chat.send(user, input),
	},
];
