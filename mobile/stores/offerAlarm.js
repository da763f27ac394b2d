// An offer sounds and vibrates for as long as it is open, and then leaves nothing behind.
import { serverNow } from "@towtruck/client";
import { OFFER_LIFE_MS } from "@towtruck/common";
import { AppState, Vibration } from "react-native";
import { buzzFor } from "../services/buzz";
import { withdrawAlert } from "../services/localAlerts";
import { canRing, playOfferSound } from "../services/offerSound";
import { usePendingOffer } from "./offer";

let openId = null;
let stopRinging = null;

const ring = msLeft => {
	const stopSound = playOfferSound();
	const timer = setTimeout(updateOfferAlarm, msLeft);
	Vibration.vibrate(buzzFor(Math.min(msLeft, OFFER_LIFE_MS)));
	stopRinging = () => {
		stopRinging = null;
		clearTimeout(timer);
		stopSound();
		Vibration.cancel();
	};
};

/** May be called at any rate. Where timers have stopped, a call is what notices an expiry. */
export const updateOfferAlarm = () => {
	const { offer } = usePendingOffer.getState();
	const msLeft = offer ? Date.parse(offer.expires_at) - serverNow() : 0;
	const id = msLeft > 0 ? offer.id : null;
	if (id !== openId || !canRing()) stopRinging?.();
	if (openId && id !== openId) withdrawAlert(openId);
	openId = id;
	if (id && canRing() && !stopRinging) ring(msLeft);
};

export const followOfferAlarm = () => {
	const subscription = AppState.addEventListener("change", state => {
		// The app takes over from the notification, whose own sound would run on.
		if (state === "active" && openId) withdrawAlert(openId);
		updateOfferAlarm();
	});
	return [usePendingOffer.subscribe(updateOfferAlarm), () => subscription.remove()];
};
