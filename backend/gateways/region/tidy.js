import { rm } from "node:fs/promises";
import { createDatabase } from "../places/store/database.js";
import { createShelves } from "../places/store/shelves.js";
import { ELEMENT_TYPES } from "./pbf/write.js";

const IDS_PER_SHELF = 2 ** 18;
/** An editor numbers new things below zero, which the road engine cannot take. */
const FIRST_NEW_ID = 2 ** 38;

const positive = id => (id < 0 ? FIRST_NEW_ID - id : id);

const renumbered = ({ id, refs, members, ...rest }) => ({
	...rest,
	id: positive(id),
	refs: refs?.map(positive),
	members: members?.map(member => ({ ...member, ref: positive(member.ref) })),
});

/** Whether each element is listed once: nodes, then ways, then relations, each by rising id. */
export const isTidy = async batches => {
	let [lastType, lastId] = [0, -1];
	for await (const batch of batches) {
		for (const { type, id } of batch) {
			const rank = ELEMENT_TYPES.indexOf(type);
			if (id < 0 || rank < lastType || (rank === lastType && id <= lastId)) return false;
			[lastType, lastId] = [rank, id];
		}
	}
	return true;
};

const versionOf = ({ info }) => info?.version ?? 0;

/**
 * Yields the same elements in that order, sorted through a file at `sortPath`. Of an element's
 * versions only the last is kept, and none if that one deletes it.
 */
export const tidied = async function* (batches, sortPath) {
	const db = createDatabase(sortPath);
	const shelves = createShelves(db);
	try {
		for await (const batch of batches) {
			for (const element of batch.map(renumbered))
				shelves.add(element, element.type, Math.floor(element.id / IDS_PER_SHELF));
		}
		shelves.flush();
		for (const type of ELEMENT_TYPES) {
			for (const [row] of shelves.filled(type)) {
				yield shelves
					.read(type, row)
					.toSorted((a, b) => a.id - b.id || versionOf(a) - versionOf(b))
					.filter(
						({ id, info }, at, all) => id !== all[at + 1]?.id && info?.visible !== false,
					);
			}
		}
	} finally {
		db.finish();
		await rm(sortPath);
	}
};
