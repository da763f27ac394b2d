import { createListeners } from "@towtruck/client";

const shown = new Map();
const taps = createListeners();

// Safari on an iPhone has no notifications for a page.
const permission = () => window.Notification?.permission;

export const readAlertAccess = async () => ({
	isAllowed: permission() === "granted",
	canAsk: permission() === "default",
	isOfferMuted: false,
});

export const enableAlerts = async () =>
	(await window.Notification?.requestPermission()) === "granted";

/** A page that has been closed can show nothing later, so `afterMs` shows nothing. */
export const showAlert = async ({ id, title, body, data = {}, afterMs }) => {
	if (afterMs || !document.hidden) return;
	const alert = new Notification(title, {
		body,
		tag: id,
		requireInteraction: data.isOffer,
	});
	alert.onclick = () => {
		window.focus();
		withdrawAlert(id);
		taps.call(data);
	};
	shown.set(id, alert);
};

export const withdrawAlert = async id => {
	shown.get(id)?.close();
	shown.delete(id);
};

export const withdrawAllAlerts = async () => [...shown.keys()].forEach(withdrawAlert);

export const onAlertTap = taps.add;
