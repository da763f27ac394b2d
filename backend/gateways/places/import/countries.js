import { find as timeZonesAt } from "geo-tz/all";
import { LANGUAGE_CODES, phrasesUnder } from "../languages/index.js";

const LETTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];
const COUNTRIES = new Intl.DisplayNames("en", { type: "region", fallback: "none" });

/**
 * What people may call the country that a point is in. An extract seldom holds a whole
 * border, but every point has a time zone, and each zone belongs to one country.
 */
export const countryNamesAt = ({ lat, lng }) => {
	const zone = canonicalZone(timeZonesAt(lat, lng)[0]);
	const code = LETTERS.flatMap(first => LETTERS.map(second => first + second))
		.filter(each => COUNTRIES.of(each))
		.find(each => zonesOf(each).includes(zone));
	if (!code) return [];
	const namesIn = language =>
		["long", "short"].map(style =>
			new Intl.DisplayNames(language, { type: "region", style }).of(code),
		);
	return [code, ...phrasesUnder("countries", code), ...LANGUAGE_CODES.flatMap(namesIn)];
};

const zonesOf = region => {
	const locale = new Intl.Locale("und", { region });
	return locale.getTimeZones?.() ?? locale.timeZones ?? [];
};

// Asia/Kolkata and Asia/Calcutta are one zone.
const canonicalZone = timeZone =>
	new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
