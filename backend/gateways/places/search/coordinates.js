import { fold } from "../fold.js";
import { rowsUnder } from "../languages/index.js";

const DECIMAL = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;
const FRACTION = String.raw`[-+]?\d{1,3}\.\d+`;

/** Where map links keep a point, with a dropped pin before the centre of the view. */
const LINK_FORMS = [
	// Google lists an earlier search before the pin, and a route's start before its end.
	`^.*!3d(?<lat>${DECIMAL})!4d(?<lng>${DECIMAL})`,
	`/dir/(?:[^@]*/)?(?<lat>${FRACTION}),[ +]*(?<lng>${FRACTION})/?(?:@|data=|\\?|\\s|$)`,
	`/dir/.*!1d(?<lng>${FRACTION})!2d(?<lat>${FRACTION})`,
	// Yandex and 2GIS put the longitude first, except in a route.
	`yandex.*[?&]rtext=[^&]*~(?<lat>${DECIMAL}),(?<lng>${DECIMAL})`,
	`yandex.*[?&](?:pt|(?:whatshere|poi)\\[point\\])=(?<lng>${DECIMAL}),(?<lat>${DECIMAL})`,
	`yandex.*[?&]ll=(?<lng>${DECIMAL}),(?<lat>${DECIMAL})`,
	`2gis\\..*?[/=](?<lng>${FRACTION}),(?<lat>${FRACTION})`,
	`[?&]x=(?<lng>${FRACTION})&y=(?<lat>${FRACTION})`,
	`[?&]mlat=(?<lat>${DECIMAL})&mlon=(?<lng>${DECIMAL})`,
	`[?&](?:q|query|destination|daddr|coordinate|to)=(?:loc:|ll\\.)?(?<lat>${DECIMAL}),[ +]*(?<lng>${DECIMAL})`,
	`/(?:place|search)/(?<lat>${FRACTION}),[ +]*(?<lng>${FRACTION})`,
	`[?&](?:ll|sll|center|cp)=(?<lat>${DECIMAL})[,~](?<lng>${DECIMAL})`,
	`[?&]lat=(?<lat>${DECIMAL})&(?:lon|lng)=(?<lng>${DECIMAL})`,
	`[#&]map=[\\d.]+/(?<lat>${DECIMAL})/(?<lng>${DECIMAL})`,
	`[@/=](?<lat>${FRACTION}),(?<lng>${FRACTION})`,
	// "geo:0,0?q=…" is how Android says that the point is not given.
	`geo:(?!0,0\\?)(?<lat>${DECIMAL}), ?(?<lng>${DECIMAL})`,
].map(form => new RegExp(form, "is"));

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`([-+]?)(${NUMBER})(?:(?: ?° ?| )(${NUMBER})(?:(?: ?' ?| )(${NUMBER})(?: ?")?| ?')?| ?°)?`;
const DEGREES_ONLY = `([-+]?)(${NUMBER})()()`;
const GAP = " ?[,;/ ] ?";
// Each form captures, twice: a side, a sign, degrees, minutes, seconds and a side again.
const TYPED_FORMS = [
	`^()${DEGREES_ONLY}()${GAP}()${DEGREES_ONLY}()$`,
	`^([NSEW]) ?${ANGLE}()(?:${GAP})?([NSEW]) ?${ANGLE}()$`,
	`^()${ANGLE} ?([NSEW])(?:${GAP})?()${ANGLE} ?([NSEW])$`,
	`^()${ANGLE}()${GAP}()${ANGLE}()$`,
].map(form => new RegExp(form));

export const isLink = text => /\bhttps?:\/\/|\bgeo:|\bwww\.|\.[a-z]{2,3}\/\S/i.test(text);

const readLink = text => {
	const plain = text.replace(/%(2C|20|2B|3A|40|5B|5D|7E)/gi, decodeURIComponent);
	const found = LINK_FORMS.map(form => form.exec(plain)).find(Boolean);
	return found && { lat: Number(found.groups.lat), lng: Number(found.groups.lng) };
};

/** A precise pair inside a message, such as "I am at 62.0107, -6.7741". */
const EMBEDDED = /(?<![\d.])(-?\d{1,2}\.\d{4,})[,; ]+(-?\d{1,3}\.\d{4,})/;

const readEmbedded = text => {
	const found = EMBEDDED.exec(text);
	return found && { lat: Number(found[1]), lng: Number(found[2]) };
};

const SIDES = new Map(
	rowsUnder("sides").flatMap(([sides, ...names]) => names.map(name => [name, sides])),
);

const readAngle = ([before, sign, ...rest]) => {
	const side = before || rest[3];
	const [degrees, minutes, seconds] = rest.map(part =>
		Number(part?.replace(",", ".") ?? 0),
	);
	const size =
		minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : NaN;
	return { side, value: sign === "-" || side === "S" || side === "W" ? -size : size };
};

/** "O" is east in German and Dutch and west in French, so it takes the searcher's own side. */
const withEnglishSides = (text, near) =>
	text
		.toUpperCase()
		.replace(/[º˚]/g, "°")
		.replace(/\p{L}+(?:\. ?\p{L}(?!\p{L}))?\.?/gu, word => {
			const sides = SIDES.get(fold(word).replace(/\W/g, ""));
			return sides?.at(near.lng < 0 ? -1 : 0).toUpperCase() ?? word;
		});

const readTyped = text => {
	const plain = text
		.replace(/[′’‘´]/g, "'")
		.replace(/[″”“]|''/g, '"')
		.replace(/[−–]/g, "-")
		.replace(/\b(LAT(ITUDE)?|LO?NG?(ITUDE)?)\b[:=]?|[()[\]]/g, " ")
		.replace(/，/g, ",")
		.replace(/\s+/g, " ")
		.trim();
	// Two bare whole numbers are more likely a house number and a postcode.
	if (!/°|\d\.\d|\d,\d+\D+\d+,\d|[NS].*[EW]/.test(plain)) return null;
	const parts = TYPED_FORMS.map(form => form.exec(plain)).find(Boolean);
	if (!parts) return null;
	const angles = [readAngle(parts.slice(1, 7)), readAngle(parts.slice(7))];
	if (/[EW]/.test(angles[0].side)) angles.reverse();
	const [lat, lng] = angles;
	return /[EW]/.test(lat.side) || /[NS]/.test(lng.side)
		? null
		: { lat: lat.value, lng: lng.value };
};

/** The point in pasted coordinates, a geo: URI or a map link, or null. Fetches nothing. */
export const readCoordinates = (text, near = { lat: 0, lng: 0 }) => {
	const point = isLink(text)
		? readLink(text)
		: (readTyped(withEnglishSides(text, near)) ?? readEmbedded(text));
	return point && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
};
