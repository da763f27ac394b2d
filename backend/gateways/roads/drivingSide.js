import { find as timeZonesAt } from "geo-tz/all";

// Countries and territories that drive on the left, by their ISO 3166 codes.
const LEFT_HAND =
	`AG AI AU BB BD BM BN BS BT BW CC CK CX CY DM FJ FK GB GD GG GS GY HK ID IE IM IN JE
	JM JP KE KI KN KY LC LK LS MO MS MT MU MV MW MY MZ NA NF NP NR NU NZ PG PK PN SB SC SG SH SR SZ
	TC TH TK TL TO TT TV TZ UG VC VG VI WS ZA ZM ZW`.split(/\s+/);

const zonesOf = region => {
	const locale = new Intl.Locale("und", { region });
	return locale.getTimeZones?.() ?? locale.timeZones;
};

// Asia/Kolkata and Asia/Calcutta are one zone.
const canonical = timeZone =>
	new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;

/**
 * The side of the road that most of these `{ lat, lon }` points drive on. An extract seldom holds
 * a whole border, but every point has a time zone, and each zone belongs to one country.
 */
export const drivingSideAt = points => {
	const leftZones = new Set(LEFT_HAND.flatMap(zonesOf).map(canonical));
	const onLand = points
		.map(({ lat, lon }) => timeZonesAt(lat, lon)[0])
		.filter(zone => !zone.startsWith("Etc/"));
	const left = onLand.filter(zone => leftZones.has(canonical(zone)));
	return left.length * 2 > onLand.length ? "left" : "right";
};
