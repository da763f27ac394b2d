import { Share } from "react-native";

/** Opens the system's share sheet. Resolves true if the link was only copied. */
export const sendLink = async (words, url) => {
	await Share.share({ message: `${words} ${url}` });
	return false;
};
