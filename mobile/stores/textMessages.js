import { api } from "../services/api";
import { onCatchUp } from "./live";
import { usePreferences } from "./preferences";
import { useSession } from "./session";

const tellServer = async () => {
	const { profile } = useSession.getState();
	const wants_notifications = usePreferences.getState().wantsNotifications;
	const isNews = (profile?.wants_notifications ?? true) !== wants_notifications;
	if (profile?.role !== "customer" || !isNews) return;
	// A failure is made good at the next catch-up.
	const saved = await api
		.put("/me/notifications", { wants_notifications })
		.catch(() => null);
	if (!saved || saved.id !== useSession.getState().profile?.id) return;
	useSession.setState({ profile: saved });
	// The switch may have been flipped again meanwhile.
	await tellServer();
};

/** The server texts a customer whose app is not connected, so it must know when that is unwanted. */
export const followTextPreference = () => [
	usePreferences.subscribe(tellServer),
	onCatchUp(tellServer),
];
