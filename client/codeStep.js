import { CODE_LENGTH } from "@towtruck/common";

const LATE = "Messages are slow just now, so the code may take a few minutes.";

const stepFor = (contact, { code_length = CODE_LENGTH, demo_code }, notice) => ({
	contact,
	code_length,
	notice: demo_code ? `The demo sends nothing. Your code is ${demo_code}.` : notice,
});

/**
 * What the code's form shows after `asking`, a call to POST /auth/code. A refusal to send
 * again leads there too, if the code that was sent before still works.
 */
export const codeStepAfter = (contact, asking) =>
	asking.then(
		reply => ({ ...stepFor(contact, reply, reply.is_late ? LATE : null), isSent: true }),
		refusal => {
			if (!refusal.details?.has_code) throw refusal;
			return stepFor(contact, refusal.details, refusal.message);
		},
	);

/** The same form for a request that seemed to fail, since its code may have arrived anyway. */
export const codeStepDespite = (contact, refusal) =>
	["code_not_sent", "timeout", "unreachable"].includes(refusal.code)
		? stepFor(contact, refusal.details, null)
		: null;
