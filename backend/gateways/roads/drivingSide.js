import { countryAt } from "../region/country.js";

// Countries and territories that drive on the left, by their ISO 3166 codes.
const LEFT_HAND =
	`AG AI AU BB BD BM BN BS BT BW CC CK CX CY DM FJ FK GB GD GG GS GY HK ID IE IM IN JE
	JM JP KE KI KN KY LC LK LS MO MS MT MU MV MW MY MZ NA NF NP NR NU NZ PG PK PN SB SC SG SH SR SZ
	TC TH TK TL TO TT TV TZ UG VC VG VI WS ZA ZM ZW`.split(/\s+/);

/** The side of the road that most of these `{ lat, lon }` points drive on. */
export const drivingSideAt = points => {
	const countries = points.flatMap(({ lat, lon }) => countryAt(lat, lon) ?? []);
	const left = countries.filter(country => LEFT_HAND.includes(country));
	return left.length * 2 > countries.length ? "left" : "right";
};
