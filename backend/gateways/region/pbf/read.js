// Field numbers follow https://wiki.openstreetmap.org/wiki/PBF_Format.
import { open } from "node:fs/promises";
import { promisify } from "node:util";
import { inflate } from "node:zlib";
import { parse } from "osm-pbf-parser-node";
import { PbfReader } from "pbf";

const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const OTHER_COMPRESSIONS = { 4: "LZMA", 5: "bzip2", 6: "LZ4", 7: "Zstandard" };

/** Its message finishes the sentence "The file …". */
export class ExtractFault extends Error {}

const damagedAt = byte =>
	new ExtractFault(`is damaged after byte ${byte}; download it again`);

const fieldsOf = (bytes, readers) =>
	new PbfReader(bytes).readFields((tag, fields, pbf) => readers[tag]?.(fields, pbf), {});

const FRAME_FIELDS = {
	1: (frame, pbf) => (frame.type = pbf.readString()),
	3: (frame, pbf) => (frame.size = pbf.readVarint()),
};

const BLOB_FIELDS = {
	1: (blob, pbf) => (blob.raw = pbf.readBytes()),
	3: (blob, pbf) => (blob.deflated = pbf.readBytes()),
	...Object.fromEntries(
		Object.entries(OTHER_COMPRESSIONS).map(([tag, name]) => [
			tag,
			blob => (blob.compression = name),
		]),
	),
};

const addFeature = (header, pbf) => (header.features ??= []).push(pbf.readString());

/** Any failure to decode what starts at byte `at` means that the file is damaged there. */
const decoding = async (at, decode) => {
	try {
		return await decode();
	} catch (error) {
		throw error instanceof ExtractFault ? error : damagedAt(at);
	}
};

const readAt = async (file, position, length) =>
	(await file.read(Buffer.alloc(length), { position })).buffer;

/** Walks the file's blocks, each of which states its own length. */
const listBlocks = async file => {
	const { size } = await file.stat();
	const within = end => {
		if (end <= size) return end;
		throw new ExtractFault(`is cut short at ${size} bytes; download it again`);
	};
	const blocks = [];
	for (let at = 0; at < size; at = blocks.at(-1).end) {
		const headerAt = within(at + 4);
		const headerSize = (await readAt(file, at, 4)).readUInt32BE();
		if (headerSize > MAX_HEADER_BYTES) throw damagedAt(at);
		const start = within(headerAt + headerSize);
		const header = await readAt(file, headerAt, headerSize);
		const frame = await decoding(at, () => fieldsOf(header, FRAME_FIELDS));
		if (!(frame.size <= MAX_BLOB_BYTES)) throw damagedAt(at);
		blocks.push({ type: frame.type, at, start, end: within(start + frame.size) });
	}
	return blocks;
};

const contentOf = (file, { at, start, end }) =>
	decoding(at, async () => {
		const blob = fieldsOf(await readAt(file, start, end - start), BLOB_FIELDS);
		if (blob.compression) {
			throw new ExtractFault(
				`is compressed with ${blob.compression}; convert it with \`osmium cat FILE -o region.osm.pbf\``,
			);
		}
		return blob.raw ?? promisify(inflate)(blob.deflated);
	});

const withFile = async (pbfPath, work) => {
	const file = await open(pbfPath);
	return work(file).finally(() => file.close());
};

/** What the file's header says of it, such as "HistoricalInformation". */
export const readFeatures = pbfPath =>
	withFile(pbfPath, async file => {
		const [first] = await listBlocks(file);
		const content = await contentOf(file, first);
		const read = () => fieldsOf(content, { 4: addFeature, 5: addFeature });
		return (await decoding(0, read)).features ?? [];
	});

/**
 * Yields an .osm.pbf file a block at a time, as arrays of `{ type, id, tags? }` with `lat`
 * and `lon`, `refs` or `members`. `withInfo` adds each one's version, as `info`.
 */
export const readBatches = async function* (
	pbfPath,
	{ withTags = true, withInfo = false, isBackwards = false, onProgress } = {},
) {
	const file = await open(pbfPath);
	try {
		const blocks = (await listBlocks(file)).filter(({ type }) => type === "OSMData");
		if (isBackwards) blocks.reverse();
		const options = { node: withTags, way: withTags, relation: withTags, withInfo };
		for (const block of blocks) {
			const content = await contentOf(file, block);
			yield await decoding(block.at, () => parse(content, options));
			onProgress?.(block.end / blocks.at(-1).end);
		}
	} finally {
		await file.close();
	}
};
