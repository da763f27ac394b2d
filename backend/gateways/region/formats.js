import { createReadStream } from "node:fs";
import { PassThrough, pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import unbzip2 from "unbzip2-stream";
import { ExtractFault } from "./pbf/read.js";

const OPENING_BYTES = 2048;

const WRAPPERS = [
	{ name: "gzip", pattern: /^.\x8b/s, unpack: createGunzip },
	{ name: "bzip2", pattern: /^BZh\d/, unpack: unbzip2 },
];

const byOsmium = name =>
	`is ${name}; convert it with \`osmium cat FILE -o region.osm.pbf\``;

const FORMATS = [
	["pbf", /^.{6}OSMHeader/s],
	["xml", /^[^<]{0,8}(<\?xml[^>]*>\s*)?(<!--.*?-->\s*)*<osm[\s>]/s],
];

const UNREADABLE = [
	[/^\s*$/, "is empty"],
	[/<(!doctype )?html/i, "is a web page, not the extract that it may link to"],
	[
		/<osmChange/,
		"is a file of changes; apply it to an extract with `osmium apply-changes`",
	],
	[
		/^(\xff\xfe|\xfe\xff)/,
		"is in UTF-16; convert it with `iconv -f UTF-16 -t UTF-8 FILE > region.osm`",
	],
	[
		/^PK/,
		"is a zip archive; unpack it with `unzip FILE`, and give the .osm or .pbf inside",
	],
	[/^.7zXZ/s, "is an xz archive; unpack it with `xz -dk FILE`"],
	[/^.{257}ustar/s, "is a tar archive; unpack it with `tar xf FILE`"],
	[/^.{3}o5m2/s, byOsmium("in o5m format")],
	[/^n-?\d+ /, byOsmium("in OPL format")],
	[/^\s*[[{]/, "is JSON, which lacks how roads join; download the .osm.pbf of the area"],
	[/^version https:\/\/git-lfs/, "is a Git LFS pointer; fetch it with `git lfs pull`"],
	[/^/, "is not an OpenStreetMap extract in PBF or XML format"],
];

const openingOf = async chunks => {
	let opening = "";
	for await (const chunk of chunks) {
		opening += chunk.toString("latin1", 0, OPENING_BYTES);
		if (opening.length >= OPENING_BYTES) break;
	}
	return opening;
};

const readBytes = async function* (file, wrapper, onRead) {
	const stored = createReadStream(file);
	try {
		const unpacked =
			wrapper && pipeline(stored, wrapper.unpack(), new PassThrough(), () => {});
		for await (const chunk of unpacked ?? stored) {
			yield chunk;
			onRead?.(stored.bytesRead);
		}
	} catch (error) {
		throw new ExtractFault(
			error.syscall
				? `cannot be read (${error.code})`
				: `is a ${wrapper.name} archive that is damaged or cut short; download it again`,
		);
	}
};

/**
 * Tells what a file is by its bytes, whatever it is called. Gives its `format`, whether it
 * `isWrapped` in an archive, and `read(onRead)`, which yields its unpacked bytes.
 */
export const identify = async file => {
	const outside = await openingOf(readBytes(file));
	const wrapper = WRAPPERS.find(({ pattern }) => pattern.test(outside));
	const read = onRead => readBytes(file, wrapper, onRead);
	const opening = wrapper ? await openingOf(read()) : outside;
	const [format] = FORMATS.find(([, pattern]) => pattern.test(opening)) ?? [];
	if (format) return { format, isWrapped: Boolean(wrapper), read };
	throw new ExtractFault(UNREADABLE.find(([pattern]) => pattern.test(opening))[1]);
};
