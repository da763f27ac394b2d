// Safari says "prompt" even after the user has answered, so the answer is remembered here.
let answer = "undetermined";

// It starts once the user has answered. No position is wanted yet, but a refusal takes a moment.
const ANSWER_LIMIT_MS = 300;

export const readAccess = async () => {
	// A page without HTTPS may have no permissions to ask about.
	const status = await navigator.permissions?.query({ name: "geolocation" });
	const isOpen = !status || status.state === "prompt";
	return { state: isOpen ? answer : status.state, canAsk: isOpen };
};

export const askForAccess = async () => {
	answer = await new Promise(resolve =>
		navigator.geolocation.getCurrentPosition(
			() => resolve("granted"),
			error => resolve(error.code === error.PERMISSION_DENIED ? "denied" : "granted"),
			{ timeout: ANSWER_LIMIT_MS, maximumAge: Infinity },
		),
	);
};
