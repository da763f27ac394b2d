import { SECOND_MS } from "@towtruck/common";

export const SEND_WITHIN_MS = 30 * SECOND_MS;

/**
 * A message that a gateway did not take. `message` names the cause and is safe to log.
 * `reply` is the gateway's own words, which may quote the address or the text.
 */
export class DeliveryError extends Error {
	constructor(message, reply) {
		super(message);
		this.name = "DeliveryError";
		this.reply = reply;
	}
}
