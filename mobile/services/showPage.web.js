import { Refusal } from "@towtruck/common";

const CLOSE_CHECK_MS = 500;

/** The window opens during the tap, before its url is known, or it would be blocked. */
export const showPage = async url => {
	const page = window.open("", "_blank");
	try {
		const address = await url;
		if (!page)
			throw new Refusal("pop_up_blocked", "Allow pop-ups for this site, and try again.");
		page.location = address;
	} catch (error) {
		page?.close();
		throw error;
	}
	while (!page.closed) await new Promise(resolve => setTimeout(resolve, CLOSE_CHECK_MS));
};
