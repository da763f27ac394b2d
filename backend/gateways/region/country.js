import { find as timeZonesAt } from "geo-tz/all";

const LETTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];

// Asia/Kolkata and Asia/Calcutta are one zone.
const canonical = timeZone =>
	new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;

const listCountriesByZone = () => {
	const names = new Intl.DisplayNames("en", { type: "region", fallback: "none" });
	return new Map(
		LETTERS.flatMap(first => LETTERS.map(second => first + second))
			.filter(code => names.of(code))
			.map(region => new Intl.Locale("und", { region }))
			.flatMap(locale =>
				(locale.getTimeZones?.() ?? locale.timeZones ?? []).map(zone => [
					zone,
					locale.region,
				]),
			),
	);
};

let countriesByZone;

/**
 * The ISO 3166 code of the country at a point, or undefined at sea. An extract seldom holds a
 * whole border, but every point has a time zone, and each zone belongs to one country.
 */
export const countryAt = (lat, lng) => {
	countriesByZone ??= listCountriesByZone();
	const country = countriesByZone.get(canonical(timeZonesAt(lat, lng)[0]));
	// The one exception: Bangkok's zone also covers northern Vietnam, on the far side of Laos.
	return country === "TH" && (lng > 105.7 || (lat > 18.6 && lng > 102)) ? "VN" : country;
};
