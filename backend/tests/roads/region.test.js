import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import os from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";
import { gzipSync } from "node:zlib";
import { roundedKm } from "@towtruck/common";
import {
	afterEach,
	beforeEach,
	describe,
	expect,
	onTestFinished,
	test,
	vi,
} from "vitest";
import { encodeOsmPbf } from "../../demo/sampleRegion/osmPbf.js";
import { km, toLatLng } from "../../demo/sampleRegion/shapes.js";
import { createSheet } from "../../demo/sampleRegion/sheet.js";
import { openRegion, prepareRegion } from "../../gateways/region/index.js";
import { buildGraph } from "../../gateways/roads/build.js";
import { checkPlatform } from "../../gateways/roads/platform.js";

const [WEST, EAST] = [km(0, 0), km(2, 0)];

const extractOf = (line, tags = { highway: "residential", name: "Long Street" }) => {
	const sheet = createSheet();
	sheet.way(line, tags);
	return encodeOsmPbf(sheet.elements());
};
const STRAIGHT = extractOf([WEST, EAST]);
const BENT = extractOf([WEST, km(1, 1), EAST]);

let folder, cacheDir, file;
beforeEach(async () => {
	folder = await mkdtemp(path.join(os.tmpdir(), "towtruck region "));
	cacheDir = path.join(folder, "cache");
	file = path.join(folder, "Føroyar-latest.osm.pbf");
});
afterEach(() => rm(folder, { recursive: true }));

const prepare = options => prepareRegion({ source: file, cacheDir, ...options });
const prepareFrom = async (bytes, options) => {
	await writeFile(file, bytes);
	return prepare(options);
};

const streetLengthIn = async dir => {
	const region = await openRegion(dir);
	const trip = { from: toLatLng(WEST), to: toLatLng(EAST), truckType: "flatbed" };
	const { distance_m } = await region.roads.route(trip).finally(region.close);
	return roundedKm(distance_m);
};

const litter = async () => (await readdir(cacheDir)).filter(name => name.startsWith("."));

/** Another process that builds `file`, and prints the folder. */
const startBuilder = () => {
	const module = new URL("../../gateways/region/index.js", import.meta.url);
	const script = `
		const { prepareRegion } = await import(${JSON.stringify(module)});
		const [source, cacheDir] = process.argv.slice(1);
		console.log(await prepareRegion({ source, cacheDir }));`;
	return spawn(process.execPath, ["--input-type=module", "-e", script, file, cacheDir]);
};

describe("preparing a region", () => {
	test("builds once, and again when the file changes, and survives a bad one", async () => {
		const onProgress = vi.fn();
		const first = await prepareFrom(STRAIGHT, { onProgress });
		expect(await prepare({ onProgress })).toBe(first);
		const reports = onProgress.mock.calls.map(([{ step, steps }]) => `${step}/${steps}`);
		expect([...new Set(reports)]).toEqual(["1/3", "2/3", "3/3"]);

		const second = await prepareFrom(BENT);
		await expect(prepareFrom(BENT.subarray(0, -9))).rejects.toThrow("cut short");
		expect(await streetLengthIn(first)).toBe(2);
		expect(await streetLengthIn(second)).toBe(2.8);
		expect(await litter()).toEqual([]);
	});

	test("follows the road engine's builder through each of its stages", async () => {
		await writeFile(file, STRAIGHT);
		const shares = new Set();
		const onProgress = share => shares.add(share);
		await buildGraph({ pbfPath: file, dir: folder, onProgress });
		expect([...shares].slice(-7)).toEqual([0.2, 0.45, 0.55, 0.65, 0.75, 0.9, 0.97]);
	});

	test("downloads a URL once, and keeps that copy when a refresh fails", async () => {
		const answer = vi.fn((_, response) => response.end(STRAIGHT));
		const server = createServer(answer).listen(0, "127.0.0.1");
		onTestFinished(() => server.close());
		await once(server, "listening");
		const source = `http://127.0.0.1:${server.address().port}/isles.osm.pbf?key=1`;

		const first = await prepare({ source });
		expect(await prepare({ source })).toBe(first);
		expect(answer).toHaveBeenCalledTimes(1);

		for (const [respond, cause] of [
			[response => response.writeHead(404).end(), "the server answered 404"],
			[response => response.end("<!DOCTYPE html><p>Sign in"), "is a web page"],
			[
				response => response.write("O", () => response.destroy()),
				"could not be downloaded",
			],
		]) {
			answer.mockImplementation((_, response) => respond(response));
			await expect(prepare({ source, refresh: true })).rejects.toThrow(cause);
			expect(await prepare({ source })).toBe(first);
		}

		answer.mockImplementation((_, response) => response.end(BENT));
		const refreshed = await prepare({ source, refresh: true });
		expect(await prepare({ source })).toBe(refreshed);
		expect(await streetLengthIn(refreshed)).toBe(2.8);
	});

	test.each([
		["is empty", ""],
		["is a web page", "\n<html><body>Not found</body></html>"],
		["is a bzip2 archive that is damaged", "BZh91AY&SY"],
		["is a gzip archive that is damaged", gzipSync(STRAIGHT).subarray(0, -30)],
		["is not an OpenStreetMap extract", "lat,lng\n1,2\n"],
		["is cut short", STRAIGHT.subarray(0, STRAIGHT.length / 2)],
		["is damaged", Buffer.from(STRAIGHT).fill(7, STRAIGHT.length - 20)],
		["has no drivable roads", extractOf([WEST, EAST], { highway: "footway" })],
	])("refuses a file that %s", async (cause, bytes) => {
		await expect(prepareFrom(bytes)).rejects.toMatchObject({
			name: "Refusal",
			message: expect.stringContaining(`${file} ${cause}`),
		});
		expect(await readdir(cacheDir)).toEqual([]);
	});

	test("refuses a missing file and a folder", async () => {
		await expect(prepare()).rejects.toThrow(`${file} does not exist`);
		await expect(prepare({ source: folder })).rejects.toThrow("is not a file");
	});

	test("gives two processes that build at once the same working region", async () => {
		await writeFile(file, STRAIGHT);
		const builders = [startBuilder(), startBuilder()];
		const [one, other] = await Promise.all(builders.map(({ stdout }) => text(stdout)));
		expect(one).toBe(other);
		expect(await streetLengthIn(one.trim())).toBe(2);
		expect(await litter()).toEqual([]);
	});

	test("leaves no process or file behind when interrupted", async () => {
		const engineTools = () =>
			execFileSync("ps", ["-Aww", "-o", "args"], { encoding: "utf8" })
				.split("\n")
				.filter(line => line.includes("valhalla_build") && line.includes(cacheDir));
		await writeFile(file, STRAIGHT);
		const builder = startBuilder();
		await expect.poll(engineTools, { interval: 10, timeout: 30_000 }).toHaveLength(1);

		builder.kill("SIGINT");
		expect(await once(builder, "exit")).toEqual([null, "SIGINT"]);
		expect(engineTools()).toEqual([]);
		expect(await readdir(cacheDir)).toEqual([]);
	});
});

test("a region that has lost its graph is refused at start-up", async () => {
	const dir = await prepareFrom(STRAIGHT);
	await rm(path.join(dir, "graph.tar"));
	await expect(openRegion(dir)).rejects.toMatchObject({ code: "region_damaged" });
});

test.each([
	["this machine is win32/x64", { platform: "win32/x64" }],
	[
		"apt install libbsd0",
		{ probe: () => ({ status: 127, stderr: "libbsd.so.0: not found" }) },
	],
	["glibc 2.28", { probe: () => ({ status: null, error: { code: "ENOENT" } }) }],
])("a machine that cannot run the engine is told: %s", (advice, machine) => {
	expect(() => checkPlatform(machine)).toThrow(advice);
});
