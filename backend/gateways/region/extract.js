import { createWriteStream } from "node:fs";
import { open } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";
import { inflate } from "node:zlib";
import { Refusal } from "@towtruck/common";
import { PbfReader } from "pbf";

const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;

const LOOKALIKES = [
	[/^$/, "is empty"],
	[/<(!doctype )?html/i, "is a web page, not the extract that it may link to"],
	[/<(\?xml|osm)/, "is XML; convert it with `osmium cat FILE -o region.osm.pbf`"],
	[/^BZh/, "is a bzip2 archive; use the .osm.pbf download instead"],
	[/^(PK|.\x8b)/, "is a zip or gzip archive; use the .osm.pbf download instead"],
	[/^version https:\/\/git-lfs/, "is a Git LFS pointer; fetch it with `git lfs pull`"],
];

export const badExtract = (source, problem) =>
	new Refusal("bad_region", `The region file ${source} ${problem}.`);

const readHeaderField = (tag, header, pbf) => {
	if (tag === 3) header.size = pbf.readVarint();
};

const readBlobField = (tag, blob, pbf) => {
	if (tag === 3) blob.deflated = pbf.readBytes();
};

/** Walks the file's blocks, each of which states its length and carries a checksum. */
const findProblem = async file => {
	const { size } = await file.stat();
	const read = async (position, length) => {
		const { buffer, bytesRead } = await file.read(Buffer.alloc(length), { position });
		return buffer.subarray(0, bytesRead);
	};

	const opening = (await read(0, 512)).toString("latin1");
	if (!opening.startsWith("OSMHeader", 6)) {
		const lookalike = LOOKALIKES.find(([pattern]) => pattern.test(opening));
		return lookalike?.[1] ?? "is not an OpenStreetMap extract in .osm.pbf format";
	}

	const truncated = `is cut short at ${size} bytes; download it again`;
	for (let at = 0; at < size;) {
		const damaged = `is damaged after byte ${at}; download it again`;
		if (at + 4 > size) return truncated;
		const headerSize = (await read(at, 4)).readUInt32BE();
		if (headerSize > MAX_HEADER_BYTES) return damaged;
		const blobAt = at + 4 + headerSize;
		if (blobAt > size) return truncated;
		const headerBytes = await read(at + 4, headerSize);
		try {
			const header = new PbfReader(headerBytes).readFields(readHeaderField, {});
			if (!(header.size <= MAX_BLOB_BYTES)) return damaged;
			at = blobAt + header.size;
			if (at > size) return truncated;
			const blobBytes = await read(blobAt, header.size);
			const { deflated } = new PbfReader(blobBytes).readFields(readBlobField, {});
			if (deflated) await promisify(inflate)(deflated);
		} catch {
			return damaged;
		}
	}
	return null;
};

/** Refuses anything but a whole .osm.pbf file, before a long build trips over it. */
export const checkExtract = async ({ pbfPath, source }) => {
	const file = await open(pbfPath).catch(error => {
		throw badExtract(source, `cannot be read (${error.code})`);
	});
	const problem = await findProblem(file).finally(() => file.close());
	if (problem) throw badExtract(source, problem);
};

export const downloadExtract = async ({ source, pbfPath, signal }) => {
	try {
		const response = await fetch(source, { signal });
		if (!response.ok) throw new Error(`the server answered ${response.status}`);
		await pipeline(response.body, createWriteStream(pbfPath));
	} catch (error) {
		const cause = error.cause?.message || error.cause?.code || error.message;
		throw badExtract(source, `could not be downloaded (${cause})`);
	}
};
