import { isRetryable } from "@towtruck/client";
import { z } from "zod";
import { api } from "../services/api";
import { forgetTokens, readTokens } from "../services/tokens";
import { clearUserData, createUserStore } from "./createStore";
import { showToast } from "./toast";

/** `contact` is where the code went. `profile` is null until Profile setup is done. */
export const useSession = createUserStore(
	{ isSignedIn: false, contact: null, profile: null, isDeleting: false },
	{
		saveAs: "session",
		saved: {
			isSignedIn: z.boolean(),
			contact: z.string(),
			isDeleting: z.boolean(),
			profile: z.looseObject({ id: z.string(), role: z.string(), name: z.string() }),
		},
	},
);

export const useProfile = () => useSession(state => state.profile);

/** Trusts what was saved, so that the app opens offline, and checks it in the background. */
export const restoreSession = async () => {
	const tokens = await readTokens().catch(() => null);
	if (!tokens || !useSession.getState().isSignedIn) return clearUserData();
	api.get("/me").then(
		profile => useSession.getState().isSignedIn && useSession.setState({ profile }),
		() => {},
	);
};

export const saveProfile = async values =>
	useSession.setState({ profile: await api.put("/me", values) });

/** Works offline too: the server is told if it can be, and nobody waits for it. */
export const signOut = async () => {
	const tokens = await readTokens();
	await forgetTokens();
	clearUserData();
	if (!tokens) return;
	api.post("/auth/sign-out", { refresh_token: tokens.refresh_token }).catch(() => {});
};

/** The session is over. If a deletion was asked for, that is why, even with no reply to say so. */
export const closeSession = () => {
	const { isSignedIn, isDeleting } = useSession.getState();
	clearUserData();
	if (isDeleting) showToast("Your account is being deleted.");
	else if (isSignedIn) showToast("You were signed out. Sign in again.", "amber");
};

export const deleteAccount = async () => {
	useSession.setState({ isDeleting: true });
	try {
		await api.delete("/me");
	} catch (error) {
		if (!isRetryable(error)) useSession.setState({ isDeleting: false });
		throw error;
	}
	await forgetTokens();
	closeSession();
};
