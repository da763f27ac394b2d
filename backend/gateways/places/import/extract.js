import { readBatches } from "../../region/pbf/read.js";
import { createNodeTable } from "./nodeTable.js";
import { isClosed, polygonsOf } from "./rings.js";

const NONE = Object.freeze([]);

/** A way breaks where the extract lacks its nodes, so no line is drawn across the gap. */
const slotRunsOf = (refs, nodes) => {
	const runs = [[]];
	for (const id of refs) {
		const slot = nodes.slotOf(id);
		if (slot >= 0) runs.at(-1).push(slot);
		else runs.push([]);
	}
	return runs.filter(run => run.length > 1);
};

const isArea = ({ tags }) => ["multipolygon", "boundary"].includes(tags?.type);
const waysIn = relation => relation.members.filter(({ type }) => type === "way");

/**
 * Reads the relations, which come last, so that the main pass knows which ways to keep for
 * areas, and which houses get their street from a relation.
 */
const survey = async pbfPath => {
	const memberRuns = new Map();
	const streetOfMember = new Map();
	for await (const batch of readBatches(pbfPath, { isBackwards: true })) {
		for (const relation of batch.filter(({ type }) => type === "relation")) {
			const { tags, members } = relation;
			if (isArea(relation))
				for (const { ref } of waysIn(relation)) memberRuns.set(ref, NONE);
			if (tags?.type === "associatedStreet" && tags.name)
				for (const { type, ref } of members) streetOfMember.set(type + ref, tags.name);
		}
		if (batch.some(({ type }) => type !== "relation")) break;
	}
	return { memberRuns, streetOfMember };
};

/**
 * Calls `visit({ tags, pair, lines, polygons, slots })` for everything tagged in a sorted
 * extract. A node has a `pair`, a way has `lines`, and closed ways and areas have `polygons`.
 * `slots` numbers the nodes of each line, or holds the one node's own number.
 */
export const readExtract = async (pbfPath, visit, onProgress) => {
	const { memberRuns, streetOfMember } = await survey(pbfPath);
	const nodes = createNodeTable();
	const linesOf = runs => runs.map(run => run.map(nodes.pairAt));

	const readers = {
		node: node => {
			const slot = nodes.add(node);
			const { tags } = node;
			if (!tags) return;
			visit({
				tags,
				pair: nodes.pairAt(slot),
				lines: NONE,
				polygons: NONE,
				slots: [[slot]],
			});
		},
		way: ({ id, tags, refs }) => {
			const slots = slotRunsOf(refs, nodes);
			if (memberRuns.has(id)) memberRuns.set(id, slots);
			if (!tags || slots.length === 0) return;
			const lines = linesOf(slots);
			visit({ tags, lines, polygons: lines.filter(isClosed).map(ring => [ring]), slots });
		},
		relation: relation => {
			if (!isArea(relation)) return;
			const members = waysIn(relation).map(({ ref, role }) => ({
				role,
				lines: linesOf(memberRuns.get(ref)),
			}));
			visit({
				tags: relation.tags,
				lines: NONE,
				polygons: polygonsOf(members),
				slots: NONE,
			});
		},
	};

	for await (const batch of readBatches(pbfPath, { onProgress })) {
		for (const element of batch) {
			const { type, id, tags } = element;
			if (tags?.["addr:housenumber"])
				tags["addr:street"] ??= streetOfMember.get(type + id);
			readers[type](element);
		}
	}
};
