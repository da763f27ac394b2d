// Calls the operator to the jobs that cannot wait. It follows the socket itself, since a tab in
// the background may run its timers only once a minute.
import { alarmOf } from "@towtruck/common";
import { create } from "zustand";

const CHIME = { hertz: [880, 660, 880], noteS: 0.18, gain: 0.25 };

const audio = new AudioContext();

/** A browser allows sound only after a click or a key, and until then it `isMuted`. */
export const useAlarms = create(() => ({ keys: [], isMuted: audio.state !== "running" }));

audio.onstatechange = () => useAlarms.setState({ isMuted: audio.state !== "running" });
for (const gesture of ["click", "keydown"])
	addEventListener(gesture, () => audio.resume());

export const chime = () =>
	CHIME.hertz.forEach((frequency, note) => {
		const start = audio.currentTime + note * CHIME.noteS;
		const tone = new OscillatorNode(audio, { frequency });
		const volume = new GainNode(audio, { gain: CHIME.gain });
		volume.gain.setTargetAtTime(0, start, CHIME.noteS / 2);
		tone.connect(volume).connect(audio.destination);
		tone.start(start);
		tone.stop(start + 2 * CHIME.noteS);
	});

/** Sounds once for each alarm that is new. */
export const reviewAlarms = jobs => {
	const { keys: known, isMuted } = useAlarms.getState();
	const keys = [...jobs].filter(alarmOf).map(job => `${job.id} ${alarmOf(job)}`);
	if (!isMuted && keys.some(key => !known.includes(key))) chime();
	useAlarms.setState({ keys });
};
