// Notices when the phone stops the app while its driver is on duty.
import { MINUTE_MS, SECOND_MS } from "@towtruck/common";
import { z } from "zod";
import { showAlert, withdrawAlert } from "../services/localAlerts";
import { createUserStore } from "./createStore";
import { usePreferences } from "./preferences";

const NOTE_EVERY_MS = 20 * SECOND_MS;
const SILENT_AFTER_MS = 2 * MINUTE_MS;

// The system holds it, and each sign of life puts it off, so it shows once the app cannot.
const WARNING = {
	id: "silence",
	title: "Your position is no longer shared",
	body: "Open the app to get offers again.",
	afterMs: SILENT_AFTER_MS,
};

/** `silentMs` is how long the last silence was, until the driver has seen that. */
export const useSilence = createUserStore(
	{ awakeAt: null, silentMs: 0 },
	{ saveAs: "silence", saved: { awakeAt: z.number().nullable() } },
);

export const noteAwake = () => {
	const { awakeAt } = useSilence.getState();
	const gapMs = Date.now() - awakeAt;
	if (Math.abs(gapMs) < NOTE_EVERY_MS) return;
	const wasSilent = awakeAt && gapMs >= SILENT_AFTER_MS;
	useSilence.setState({ awakeAt: Date.now(), ...(wasSilent && { silentMs: gapMs }) });
	withdrawAlert(WARNING.id)
		.then(() => isWarningWanted() && showAlert(WARNING))
		.catch(() => {});
};

const isWarningWanted = () =>
	useSilence.getState().awakeAt && usePreferences.getState().wantsNotifications;

/** Off duty, silence is expected. */
export const expectSilence = () => {
	useSilence.setState({ awakeAt: null });
	withdrawAlert(WARNING.id);
};

export const dismissSilence = () => useSilence.setState({ silentMs: 0 });
