import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { afterEach, beforeEach, expect, test } from "vitest";
import { takeInExtract } from "../../gateways/region/intake.js";
import { readBatches } from "../../gateways/region/pbf/read.js";
import { encodePbf } from "../../gateways/region/pbf/write.js";

const ELEMENTS = [
	{ type: "node", id: 1, lat: 47.1, lon: 9.5 },
	{ type: "node", id: 2, lat: 47.2, lon: 9.6, tags: { name: "Bäck & Söhne", note: "" } },
	{ type: "way", id: 1, refs: [1, 2], tags: { highway: "residential" } },
	{
		type: "relation",
		id: 1,
		members: [{ type: "way", ref: 1, role: "" }],
		tags: { type: "route" },
	},
];

const NODES = `<node id="1" version="2" lat="47.1" lon="9.5"/>
	<node id="2" lat="47.2" lon="9.6"><tag k="name" v="Bäck &amp; Söhne"/><tag k="note" v=""/></node>`;
const WAY = `<way id="1" version="2"><nd ref="1"/><nd ref="2"/><tag k="highway" v="residential"/></way>`;
const RELATION = `<relation id="1"><member type="way" ref="1" role=""/><tag k="type" v="route"/></relation>`;
const xmlOf = (...parts) =>
	`<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">${parts.join("\n")}</osm>\n`;
const XML = xmlOf(NODES, WAY, RELATION);

const fixture = name => readFile(path.join(import.meta.dirname, "extracts", name));

let folder;
beforeEach(async () => {
	folder = await mkdtemp(path.join(os.tmpdir(), "towtruck-intake-"));
});
afterEach(() => rm(folder, { recursive: true }));

const takeIn = async bytes => {
	const [extractPath, pbfPath] = ["REGION.DAT", "taken.osm.pbf"].map(name =>
		path.join(folder, name),
	);
	await writeFile(extractPath, await bytes);
	await takeInExtract({ extractPath, pbfPath, onProgress: () => {} });
	const elements = [];
	for await (const batch of readBatches(pbfPath)) elements.push(...batch);
	return elements;
};

// The files in extracts/ hold the same elements, as osmium 1.15 and bzip2 write them.
test.each([
	["PBF", () => encodePbf(ELEMENTS)],
	["gzipped PBF", () => gzipSync(encodePbf(ELEMENTS))],
	["unsorted PBF", () => encodePbf(ELEMENTS.toReversed())],
	["PBF from overlapping extracts", () => encodePbf([...ELEMENTS, ...ELEMENTS])],
	["PBF with uncompressed blocks", () => fixture("uncompressed.pbf")],
	["PBF history", () => fixture("history.osh.pbf")],
	["XML", () => XML],
	["XML saved on Windows", () => `\uFEFF${XML.replaceAll("\n", "\r\n")}`],
	["gzipped XML", () => gzipSync(XML)],
	["XML in two bzip2 streams", () => fixture("two-streams.osm.bz2")],
	["unsorted XML", () => xmlOf(WAY, RELATION, NODES)],
	[
		"XML with positions in its ways",
		() =>
			xmlOf(
				NODES.split("\n")[1],
				WAY.replace('ref="1"', '$& lat="47.1" lon="9.5"').replace(
					'ref="2"',
					'$& lat="47.2" lon="9.6"',
				),
				RELATION,
			),
	],
	[
		"XML history",
		() =>
			xmlOf(
				NODES,
				'<node id="1" version="1" lat="1" lon="1"/>',
				'<node id="3" version="1" lat="1" lon="1"/><node id="3" version="2" visible="false"/>',
				WAY,
				'<way id="2" action="delete"><nd ref="1"/></way>',
				RELATION,
			),
	],
])("%s gives the same map, whatever the file is called", async (_, bytes) => {
	expect(await takeIn(bytes())).toEqual(ELEMENTS);
});

test("what an editor has just drawn gets ids above zero, and stays joined", async () => {
	const [old, added, way] = await takeIn(
		xmlOf(
			'<node id="-1" lat="1" lon="1"/><node id="1" lat="2" lon="2"/>',
			'<way id="-1"><nd ref="1"/><nd ref="-1"/></way>',
		),
	);
	expect(Math.min(added.id, way.id)).toBeGreaterThan(old.id);
	expect(way.refs).toEqual([old.id, added.id]);
});

test.each([
	["is compressed with LZ4; convert it with `osmium cat", () => fixture("lz4.pbf")],
	["is XML that is damaged or cut short (line 3", () => XML.slice(0, 160)],
	["is XML that is not in UTF-8", () => Buffer.from(XML, "latin1")],
	["is in UTF-16", () => Buffer.from(`\uFEFF${XML}`, "utf16le")],
	["lacks its id or position", () => xmlOf('<node id="1"/>')],
	["is a file of changes", () => '<?xml version="1.0"?><osmChange></osmChange>'],
	["is a zip archive; unpack it with `unzip", () => "PK\x03\x04"],
	["is JSON", () => '{"type":"FeatureCollection"}'],
	["is a web page", () => gzipSync("<!DOCTYPE html><p>Sign in")],
	[
		"is a bzip2 archive that is damaged",
		async () => (await fixture("two-streams.osm.bz2")).subarray(0, -30),
	],
])("a file that %s is told so", async (cause, bytes) => {
	await expect(takeIn(bytes())).rejects.toThrow(cause);
});
