import { createListeners } from "@towtruck/client";
import { EVENTS } from "@towtruck/common";
import { enableAlerts, showAlert, withdrawAllAlerts } from "./localAlerts";
import { PUSH_MESSAGES } from "./pushMessages";
import { onSocketEvent } from "./socket";

const messages = createListeners();
const delivered = new Set();
let recipient = null;

/** What an alert is about, which decides how it sounds and what a tap on it opens. */
const subjectOf = (event, payload) => ({
	jobId: event === EVENTS.jobStatus ? payload.id : payload.job_id,
	isOffer: event === EVENTS.offer,
	isMessage: event === EVENTS.message,
	canWait: event === EVENTS.rating,
});

/** Raises the notification for an event, once, however often and by whatever way it came. */
export const deliverPush = (event, payload) => {
	const message = recipient && PUSH_MESSAGES[event](payload, recipient);
	if (!message || delivered.has(message.id)) return;
	delivered.add(message.id);
	messages.call({ ...message, event, payload });
	// The screen shows the same news, so an alert that cannot be raised loses nothing.
	showAlert({ ...message, data: subjectOf(event, payload) }).catch(() => {});
};

/** For news that the user is about to cause, and needs no alert for. */
export const expectPush = (event, payload) =>
	delivered.add(PUSH_MESSAGES[event](payload, recipient).id);

export const followPushEvents = () =>
	Object.keys(PUSH_MESSAGES).map(event =>
		onSocketEvent(event, payload => deliverPush(event, payload)),
	);

/** The local gateway: no vendor, so the token that names the recipient is the Profile id. */
export const PushGateway = {
	/** Resolves to whether alerts are allowed, and never rejects. */
	register: token => {
		recipient = token;
		return enableAlerts().catch(() => false);
	},
	onMessage: messages.add,
	unregister: () => {
		recipient = null;
		delivered.clear();
		withdrawAllAlerts();
	},
};
