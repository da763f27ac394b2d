import { z } from "zod";
import { api } from "../services/api";
import { forgetTokens, readTokens } from "../services/tokens";
import { clearUserData, createUserStore } from "./createStore";

/** `contact` is where the code went. `profile` is null until Profile setup is done. */
export const useSession = createUserStore(
	{ isSignedIn: false, contact: null, profile: null },
	{
		saveAs: "session",
		saved: {
			isSignedIn: z.boolean(),
			contact: z.string(),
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

export const deleteAccount = async () => {
	await api.delete("/me");
	await forgetTokens();
	clearUserData();
};
