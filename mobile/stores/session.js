import { Refusal } from "@towtruck/common";
import { z } from "zod";
import { api } from "../services/api";
import { forgetTokens, readTokens, saveTokens } from "../services/tokens";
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

/** Gives `{ demo_code }` in the demo. */
export const requestCode = contact => api.post("/auth/code", { contact });

export const verifyCode = async (contact, code) => {
	const { profile, ...tokens } = await api.post("/auth/verify", { contact, code });
	if (profile?.role === "operator") {
		throw new Refusal(
			"operator_account",
			"Operators sign in to the console, not the app.",
		);
	}
	await saveTokens(tokens);
	useSession.setState({ isSignedIn: true, contact, profile });
};

export const signInToDemo = async contact =>
	verifyCode(contact, (await requestCode(contact)).demo_code);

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
