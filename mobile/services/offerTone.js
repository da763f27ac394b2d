// The sound of an offer, as numbers: the browser plays them, and a script saves them for phones.
export const SAMPLES_PER_SECOND = 8000;

const PHRASE_SECONDS = 2;
const NOTE_SECONDS = 0.2;
const LOUDNESS = 0.9;

// High enough for a phone's speaker to carry over an engine.
const NOTES_HZ = [1047, 1319, 1568, 1047, 1319, 1568];

const sampleAt = seconds => {
	const hertz = NOTES_HZ[Math.floor(seconds / NOTE_SECONDS)] ?? 0;
	const swell = Math.sqrt(Math.sin((Math.PI * (seconds % NOTE_SECONDS)) / NOTE_SECONDS));
	return LOUDNESS * swell * Math.sin(2 * Math.PI * hertz * seconds);
};

/** Two rising runs and a pause, over and over, as samples between -1 and 1. */
export const offerTone = (seconds = PHRASE_SECONDS) =>
	Float32Array.from({ length: seconds * SAMPLES_PER_SECOND }, (_, index) =>
		sampleAt((index / SAMPLES_PER_SECOND) % PHRASE_SECONDS),
	);
