import { readBatches } from "../region/pbf/read.js";
import { writePbf } from "../region/pbf/write.js";
import { drivingSideAt } from "./drivingSide.js";
import { NODE_LIMIT_KEYS, truckTagsOf, turnTagsOf } from "./truckTags.js";

// Far above any id in OpenStreetMap, since the engine wants ways in order.
const FIRST_PIECE_ID = 2 ** 40;
const MOST_SAMPLES = 64;

const limitsOf = ({ tags }) => {
	const keys = tags ? NODE_LIMIT_KEYS.filter(key => key in tags) : [];
	return keys.length > 0 && Object.fromEntries(keys.map(key => [key, tags[key]]));
};

/** Cuts a way so that one link beside each limited node is a piece of its own. */
const cutAtLimits = (refs, nodeLimits) => {
	if (!refs.some(ref => nodeLimits.has(ref))) return [{ refs }];
	const pieces = [];
	for (let end = 1; end < refs.length; end += 1) {
		const limits = nodeLimits.get(refs[end]) ?? (end === 1 && nodeLimits.get(refs[0]));
		const last = pieces.at(-1);
		if (last && !last.limits && !limits) last.refs.push(refs[end]);
		else pieces.push({ refs: refs.slice(end - 1, end + 1), limits: limits || undefined });
	}
	return pieces;
};

/** Gives `rewrite(element)`, which takes an extract's elements in order, and `leftOver()`. */
const createRewriter = () => {
	const nodeLimits = new Map();
	const piecesOfWay = new Map();
	const unwritten = [];
	let samples = [];
	let nodesPerSample = 1;
	let nodeCount = 0;
	let nextPieceId = FIRST_PIECE_ID;
	let side;

	const sample = node => {
		if (nodeCount++ % nodesPerSample !== 0 || samples.push(node) < MOST_SAMPLES) return;
		samples = samples.filter((_, index) => index % 2 === 0);
		nodesPerSample *= 2;
	};

	const rewriteNode = node => {
		const limits = limitsOf(node);
		if (limits) nodeLimits.set(node.id, limits);
		sample(node);
		return node;
	};

	const rewriteWay = way => {
		if (!way.tags?.highway || way.refs.length < 2) return [];
		side ??= drivingSideAt(samples);
		const pieces = cutAtLimits(way.refs, nodeLimits).map(({ refs, limits }, index) => ({
			type: "way",
			id: index === 0 ? way.id : nextPieceId++,
			tags: { driving_side: side, ...truckTagsOf(way.tags, limits) },
			refs,
		}));
		if (pieces.length > 1) piecesOfWay.set(way.id, pieces);
		unwritten.push(...pieces.slice(1));
		return pieces[0];
	};

	/** A turn ban that names a way that was cut must name the piece at its junction. */
	const rewriteRelation = ({ tags, members, ...relation }) => {
		if (!tags?.type?.startsWith("restriction")) return [];
		const via = members.find(({ role, type }) => role === "via" && type === "node");
		const isAtJunction = ({ refs }) => [refs[0], refs.at(-1)].includes(via?.ref);
		const renumber = member => {
			const piece =
				member.type === "way" && piecesOfWay.get(member.ref)?.find(isAtJunction);
			return piece ? { ...member, ref: piece.id } : member;
		};
		const ban = { ...relation, tags: turnTagsOf(tags), members: members.map(renumber) };
		return [...unwritten.splice(0), ban];
	};

	const rewriters = { node: rewriteNode, way: rewriteWay, relation: rewriteRelation };
	return {
		rewrite: element => rewriters[element.type](element),
		leftOver: () => unwritten,
	};
};

/**
 * Copies an extract's roads and turn bans, as a tow truck must read them, to a file for the
 * engine to build from. Ferries are left out, so no route can use one.
 */
export const writeRoadExtract = ({ pbfPath, toPath, signal, onProgress }) => {
	const { rewrite, leftOver } = createRewriter();
	const batches = async function* () {
		for await (const batch of readBatches(pbfPath, { onProgress })) {
			signal?.throwIfAborted();
			yield batch.flatMap(rewrite);
		}
		yield leftOver();
	};
	return writePbf(toPath, batches());
};
