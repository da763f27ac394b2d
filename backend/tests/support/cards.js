import { TEST_CARDS } from "../../gateways/cards/sandboxPage.js";

/** Fills in the sandbox's card page with the test card that behaves this way. */
export const submitTestCard = (url, behaviour) => {
	const { number } = TEST_CARDS.find(card => card.behaviour === behaviour);
	return fetch(url, { method: "POST", body: new URLSearchParams({ number }) });
};

/** Plays the customer on the page where the sandbox's bank asks. */
export const answerBank = (url, isApproved) =>
	fetch(url, {
		method: "POST",
		body: new URLSearchParams({ answer: isApproved ? "approve" : "refuse" }),
	});

/**
 * Wraps a processor so that calls can fail. `faultFor(kind)` gives "unsent" for a call that
 * never arrives, "unanswered" for one that takes effect and loses its reply, or nothing.
 */
export const withFaults = (processor, faultFor) => {
	const faulty = kind => async request => {
		const fault = faultFor(kind);
		const answer = fault === "unsent" ? null : await processor[kind](request);
		if (fault) throw new Error(`The ${kind} call timed out.`);
		return answer;
	};
	const kinds = ["authorise", "capture", "release", "refund", "check"];
	return { ...processor, ...Object.fromEntries(kinds.map(kind => [kind, faulty(kind)])) };
};
