// Safari says "prompt" even after the user has answered, so the answer is remembered here.
let answer = "undetermined";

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
			// The limit starts once the user has answered, and no position is wanted yet.
			{ timeout: 1, maximumAge: Infinity },
		),
	);
};
