import { Refusal } from "@towtruck/common";

/** Desktop browsers have no share sheet, and over plain HTTP no clipboard either. */
export const sendLink = async (text, url) => {
	if (navigator.share) {
		await navigator.share({ text, url }).catch(error => {
			if (error.name !== "AbortError") throw error;
		});
		return false;
	}
	try {
		await navigator.clipboard.writeText(url);
		return true;
	} catch {
		throw new Refusal("not_copied", "Select the link, and copy it.");
	}
};
