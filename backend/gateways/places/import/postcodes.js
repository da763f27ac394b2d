import { measureFrom } from "@towtruck/common";
import { addTo, middleOf, spotOf } from "../shapes.js";
import { postcodeKeyOf } from "../words.js";

/** A postcode of more streets than this is a district, and a number in it is no address. */
const MOST_STREETS = 12;

/** The first half of "IM9 1BB", "3561GT" or "4000-322", which people also give alone. */
const DISTRICT =
	/^(?:([A-Z]{1,2}\d[A-Z\d]?) ?\d[A-Z]{2}|(\d{4})(?: ?[A-Z]{2}|-\d{3})|([A-Z]\d[A-Z]) ?\d[A-Z]\d)$/i;

const districtOf = postcode => DISTRICT.exec(postcode)?.slice(1).find(Boolean);

/**
 * The postcodes in one town's streets, as `[key, postcode]`. `isWholeTown` marks one that
 * says no more than the town's name does.
 */
export const postcodesOf = streets => {
	const members = new Map();
	let total = 0;
	for (const { id, parts } of streets) {
		for (const part of parts) {
			if (!/\d/.test(part.postcode ?? "")) continue;
			total += 1;
			for (const name of [part.postcode, districtOf(part.postcode)]) {
				if (name)
					addTo(members, postcodeKeyOf(name), {
						lat: part.lat,
						lng: part.lng,
						part,
						id,
						name,
					});
			}
		}
	}
	return Array.from(members, ([key, all]) => {
		const middle = middleOf(all);
		const metresTo = measureFrom(middle);
		const ids = [...new Set(all.flatMap(({ id }) => id ?? []))];
		const postcode = {
			name: middle.name,
			...spotOf(middle),
			reachM: Math.round(all.reduce((most, each) => Math.max(most, metresTo(each)), 0)),
			size: all.length,
			town: middle.part.town,
			street: ids.length === 1 ? middle.part.street : undefined,
			streetIds: ids.length <= MOST_STREETS ? ids : [],
			isWholeTown: all.length * 2 > total && ids.length > 1,
		};
		return [key, postcode];
	});
};
