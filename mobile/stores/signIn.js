import { codeStepAfter, codeStepDespite } from "@towtruck/client";
import { CODE_LIFE_MS, Refusal } from "@towtruck/common";
import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { api } from "../services/api";
import { saveTokens } from "../services/tokens";
import { createDeviceStore } from "./createStore";
import { useSession } from "./session";

export { codeStepDespite };

/**
 * The code that is awaited, or null. It is saved, because a phone may close the app while
 * its owner looks for the message.
 */
export const useCodeStep = createDeviceStore(
	{ step: null },
	{
		saveAs: "codeStep",
		saved: {
			step: z
				.object({
					contact: z.string(),
					code_length: z.int(),
					notice: z.string().nullable(),
					request_id: z.string(),
					until: z.number(),
				})
				.refine(({ until }) => until > Date.now())
				.nullable(),
		},
	},
);

export const awaitCode = step => {
	// With the same id, a code whose reply was lost can be sent to the server again.
	const request_id = useCodeStep.getState().step?.request_id ?? randomUUID();
	const until = Date.now() + CODE_LIFE_MS;
	useCodeStep.setState({ step: { ...step, request_id, until } });
};

export const leaveCodeStep = () => useCodeStep.setState({ step: null });

/** Resolves to whether a message was sent. */
export const requestCode = async contact => {
	const step = await codeStepAfter(contact, api.post("/auth/code", { contact }));
	awaitCode(step);
	return step.isSent;
};

const signIn = async attempt => {
	const { profile, ...tokens } = await api.post("/auth/verify", attempt);
	if (profile?.role === "operator") {
		throw new Refusal(
			"operator_account",
			"Operators sign in to the console, not the app.",
		);
	}
	await saveTokens(tokens);
	useSession.setState({ isSignedIn: true, contact: attempt.contact, profile });
	leaveCodeStep();
};

export const verifyCode = code => {
	const { contact, request_id } = useCodeStep.getState().step;
	return signIn({ contact, code, request_id });
};

export const signInToDemo = async contact =>
	signIn({ contact, code: (await api.post("/auth/code", { contact })).demo_code });
