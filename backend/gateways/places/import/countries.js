import { countryAt } from "../../region/country.js";
import { LANGUAGE_CODES, phrasesUnder } from "../languages/index.js";

/** What people may call the country that a point is in. */
export const countryNamesAt = ({ lat, lng }) => {
	const code = countryAt(lat, lng);
	if (!code) return [];
	const namesIn = language =>
		["long", "short"].map(style =>
			new Intl.DisplayNames(language, { type: "region", style }).of(code),
		);
	return [code, ...phrasesUnder("countries", code), ...LANGUAGE_CODES.flatMap(namesIn)];
};
