import { createReadStream } from "node:fs";
import { finished } from "node:stream/promises";
import { Refusal } from "@towtruck/common";
import { OSMTransform } from "osm-pbf-parser-node";
import { isClosed, polygonsOf } from "./rings.js";

const UNITS_PER_DEGREE = 1e7;

/** The parser throws from inside `write`, which a pipe would leave uncaught. */
const readBatches = async function* (pbfPath, withTags) {
	const parser = new OSMTransform({ withTags });
	try {
		for await (const chunk of createReadStream(pbfPath)) {
			parser.write(chunk);
			for (let batch; (batch = parser.read());) yield batch;
		}
		await finished(parser.end().resume());
	} catch (error) {
		throw new Refusal(
			"unreadable_extract",
			`${pbfPath} cannot be read as an OpenStreetMap PBF file (${error.message}).`,
		);
	}
};

/** Positions at 16 bytes a node. An extract lists its nodes in order of id. */
const createNodeTable = capacity => {
	const ids = new Float64Array(capacity);
	const units = new Int32Array(capacity * 2);
	let size = 0;
	return {
		add: ({ id, lat, lon }) => {
			ids[size] = id;
			units[size * 2] = Math.round(lat * UNITS_PER_DEGREE);
			units[size * 2 + 1] = Math.round(lon * UNITS_PER_DEGREE);
			size += 1;
		},
		find: id => {
			let [low, high] = [0, size];
			while (low < high) {
				const middle = (low + high) >>> 1;
				if (ids[middle] < id) low = middle + 1;
				else high = middle;
			}
			if (ids[low] !== id) return null;
			return [units[low * 2] / UNITS_PER_DEGREE, units[low * 2 + 1] / UNITS_PER_DEGREE];
		},
	};
};

/** A way breaks where the extract lacks its nodes, so no line is drawn across the gap. */
const linesOf = (refs, nodes) => {
	const lines = [[]];
	for (const id of refs) {
		const pair = nodes.find(id);
		if (pair) lines.at(-1).push(pair);
		else lines.push([]);
	}
	return lines.filter(line => line.length > 1);
};

const isArea = ({ tags }) => ["multipolygon", "boundary"].includes(tags?.type);
const waysIn = relation => relation.members.filter(({ type }) => type === "way");

/** A first pass, so that the second keeps only the ways that areas are made of. */
const survey = async pbfPath => {
	let nodeCount = 0;
	const memberLines = new Map();
	const withTags = { node: false, way: false, relation: ["type"] };
	for await (const batch of readBatches(pbfPath, withTags)) {
		for (const element of batch) {
			if (element.type === "node") nodeCount += 1;
			if (isArea(element))
				for (const { ref } of waysIn(element)) memberLines.set(ref, []);
		}
	}
	return { nodes: createNodeTable(nodeCount), memberLines };
};

/**
 * Calls `visit({ tags, pair, lines, polygons })` for everything tagged in an extract.
 * A node has a `pair`, a way has `lines`, and closed ways and areas have `polygons`.
 */
export const readExtract = async (pbfPath, visit) => {
	const { nodes, memberLines } = await survey(pbfPath);
	for await (const batch of readBatches(pbfPath, true)) {
		for (const element of batch) {
			const { type, id, tags } = element;
			if (type === "node") {
				nodes.add(element);
				if (tags) visit({ tags, pair: nodes.find(id), lines: [], polygons: [] });
			} else if (type === "way") {
				const lines = linesOf(element.refs, nodes);
				if (memberLines.has(id)) memberLines.set(id, lines);
				const polygons = lines.filter(isClosed).map(ring => [ring]);
				if (tags && lines.length > 0) visit({ tags, lines, polygons });
			} else if (isArea(element)) {
				const polygons = polygonsOf(
					waysIn(element).map(({ ref, role }) => ({ role, lines: memberLines.get(ref) })),
				);
				visit({ tags, lines: [], polygons });
			}
		}
	}
};
