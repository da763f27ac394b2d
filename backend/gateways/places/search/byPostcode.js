import { metresBetween } from "@towtruck/common";
import { listed } from "../labels.js";
import { resultOf } from "./answers.js";
import { HOUSE_BONUS } from "./byName.js";
import { together } from "./scene.js";
import { NOTHING } from "./surroundings.js";

/** A postcode says more than the town that is typed with it, unless it is that town's only one. */
const PART_OF_TOWN_BONUS = 0.08;
/** A house that is mapped with no postcode, or another, may still lie among those that have it. */
const AMONG_M = 50;

/** A typed postcode alone, or with the number of a house that has it. */
export const answerByPostcode = (scene, { key, typed, gain, areas }) => {
	const [largest] = areas;
	const town = scene.fitTown(largest, typed);
	const answerWith = (detail, bonus, results) => {
		const sofar = together({ typed, gain }, town, detail);
		const all = together(sofar, scene.fitWider(largest, sofar.typed, town.typed));
		return scene.answerOf(
			{ score: all.gain, cover: 1, ...detail, ...all },
			bonus,
			results,
		);
	};

	const tries = areas
		.flatMap(({ streetIds }) => streetIds)
		.map(id => ({ id, ...scene.fitHouse(id, typed | town.typed, typed) }));
	const isAmong = house => metresBetween(house, largest) <= largest.reachM + AMONG_M;
	const found = tries.filter(
		({ house }) => house && (house.postcode === key || isAmong(house)),
	);
	if (found.length > 0) {
		return found.map(detail => {
			const { id, house } = detail;
			const results = scene.houseResults(scene.book.entries.get(id), house);
			return answerWith(detail, house.postcode === key ? HOUSE_BONUS : 0, results);
		});
	}

	const { name, street, isWholeTown } = largest;
	const label = listed(name, street, scene.townOf(largest)?.name);
	const detail = tries.find(({ missingNumber }) => missingNumber) ?? NOTHING;
	const result = resultOf(street ? "street" : "town", label, largest);
	return [answerWith(detail, isWholeTown ? 0 : PART_OF_TOWN_BONUS, [result])];
};
