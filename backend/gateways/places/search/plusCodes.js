import plusCodes from "pluscodes";

const DIGIT = "[23456789CFGHJMPQRVWX]";
// A third digit after the sign narrows 14 m to 3, which no truck needs.
const PLUS_CODE = new RegExp(
	`(?<![A-Z\\d])((?:${DIGIT}{2}){2,4})(?:\\+|%2B)(${DIGIT}{2})${DIGIT}?(?![A-Z\\d])`,
	"i",
);

/** The plus code in a text, and the `locality` after it, or null. */
export const findPlusCode = text => {
	const found = PLUS_CODE.exec(text);
	if (!found) return null;
	const code = `${found[1]}+${found[2]}`.toUpperCase();
	const isShort = found[1].length < 8;
	return { code, locality: isShort ? text.slice(found.index + found[0].length) : "" };
};

/** A short code repeats about every 100 km, and means the spot nearest to `reference`. */
export const pointOfPlusCode = (code, { lat, lng }) => {
	const whole = plusCodes.expand(code, { latitude: lat, longitude: lng });
	const area = whole && plusCodes.decode(whole);
	return area && { lat: area.latitude, lng: area.longitude };
};
