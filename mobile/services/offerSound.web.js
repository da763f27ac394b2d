import { SAMPLES_PER_SECOND, offerTone } from "./offerTone";

let context = null;

const wake = () => void (context ??= new AudioContext()).resume();

export const canRing = () => true;

export const playOfferSound = () => {
	wake();
	const samples = offerTone();
	const buffer = context.createBuffer(1, samples.length, SAMPLES_PER_SECOND);
	buffer.copyToChannel(samples, 0);
	const source = new AudioBufferSourceNode(context, { buffer, loop: true });
	source.connect(context.destination);
	source.start();
	return () => source.stop();
};

/** A browser plays sound only after a tap has woken it, so any tap does until this is undone. */
export const allowOfferSound = () => {
	document.addEventListener("click", wake, true);
	return () => document.removeEventListener("click", wake, true);
};
