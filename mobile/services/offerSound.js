import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { AppState } from "react-native";
import tone from "../assets/offer.wav";

/** Behind another app, a phone's notification does the ringing. */
export const canRing = () => AppState.currentState !== "background";

/** Plays until the function that it gives is called. */
export const playOfferSound = () => {
	const player = createAudioPlayer(tone);
	let isWanted = true;
	player.loop = true;
	// It must be heard with the ring switch off, and over the radio.
	setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" })
		.then(() => isWanted && player.play())
		// During a call the phone refuses, and the vibration has to do.
		.catch(() => {});
	return () => {
		isWanted = false;
		player.pause();
		player.release();
	};
};

/** A phone needs no tap before it may play. */
export const allowOfferSound = () => () => {};
