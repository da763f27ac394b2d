// Field numbers follow https://wiki.openstreetmap.org/wiki/PBF_Format.
import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { deflateSync } from "node:zlib";
import { PbfWriter } from "pbf";

const BLOCK_SIZE = 8000;
const UNITS_PER_DEGREE = 1e7;

/** In the order that an extract lists them. */
export const ELEMENT_TYPES = ["node", "way", "relation"];

const message = write => {
	const pbf = new PbfWriter();
	write(pbf);
	return pbf.finish();
};

const deltas = values =>
	values.map((value, index) => (index === 0 ? value : value - values[index - 1]));

const frame = (type, content) => {
	const blob = message(pbf => {
		pbf.writeVarintField(2, content.length);
		pbf.writeBytesField(3, deflateSync(content));
	});
	const header = message(pbf => {
		pbf.writeStringField(1, type);
		pbf.writeVarintField(3, blob.length);
	});
	const length = Buffer.alloc(4);
	length.writeUInt32BE(header.length);
	return Buffer.concat([length, header, blob]);
};

const writeNodes = (group, nodes, intern) =>
	group.writeMessage(2, (_, pbf) => {
		const units = axis =>
			deltas(nodes.map(node => Math.round(node[axis] * UNITS_PER_DEGREE)));
		const tagList = [];
		for (const { tags } of nodes) {
			for (const key in tags) tagList.push(intern(key), intern(tags[key]));
			tagList.push(0);
		}
		pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
		pbf.writePackedSVarint(8, units("lat"));
		pbf.writePackedSVarint(9, units("lon"));
		pbf.writePackedVarint(10, tagList);
	});

const writeEach = (field, writeRest) => (group, elements, intern) =>
	elements.forEach(element =>
		group.writeMessage(field, (_, pbf) => {
			const { id, tags = {} } = element;
			pbf.writeVarintField(1, id);
			pbf.writePackedVarint(2, Object.keys(tags).map(intern));
			pbf.writePackedVarint(3, Object.values(tags).map(intern));
			writeRest(pbf, element, intern);
		}),
	);

const WRITERS = {
	node: writeNodes,
	way: writeEach(3, (pbf, { refs }) => pbf.writePackedSVarint(8, deltas(refs))),
	relation: writeEach(4, (pbf, { members }, intern) => {
		pbf.writePackedVarint(
			8,
			members.map(({ role }) => intern(role)),
		);
		pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
		pbf.writePackedVarint(
			10,
			members.map(({ type }) => ELEMENT_TYPES.indexOf(type)),
		);
	}),
};

const dataFrame = elements => {
	// String 0 ends a node's tags, so no text may take that place, not even an empty one.
	const strings = new Map();
	const intern = value => {
		const text = String(value);
		return strings.get(text) ?? strings.set(text, strings.size + 1).size;
	};
	const group = message(pbf => WRITERS[elements[0].type](pbf, elements, intern));
	const table = message(pbf => {
		for (const text of ["", ...strings.keys()]) pbf.writeStringField(1, text);
	});
	return frame(
		"OSMData",
		message(pbf => {
			pbf.writeBytesField(1, table);
			pbf.writeBytesField(2, group);
		}),
	);
};

const headerFrame = () =>
	frame(
		"OSMHeader",
		message(pbf => {
			for (const name of ["OsmSchema-V0.6", "DenseNodes"]) pbf.writeStringField(4, name);
		}),
	);

/** `add(elements)` gives the frames that they fill, and `end()` the rest. */
const createFramer = () => {
	const block = [];
	const end = () => (block.length > 0 ? [dataFrame(block.splice(0))] : []);
	const add = elements => {
		const frames = [];
		for (const element of elements) {
			if (block.length === BLOCK_SIZE || block[0]?.type !== element.type) {
				frames.push(...end());
			}
			block.push(element);
		}
		return frames;
	};
	return { add, end };
};

/** The bytes of an .osm.pbf file. Elements have the shape that `readBatches` gives. */
export const encodePbf = elements => {
	const { add, end } = createFramer();
	return Buffer.concat([headerFrame(), ...add(elements), ...end()]);
};

/** Streams arrays of elements, of any length, into an .osm.pbf file. */
export const writePbf = (pbfPath, batches) =>
	pipeline(async function* () {
		const { add, end } = createFramer();
		yield headerFrame();
		for await (const batch of batches) yield* add(batch);
		yield* end();
	}, createWriteStream(pbfPath));
