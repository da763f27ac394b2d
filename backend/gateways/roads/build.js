import { spawn } from "node:child_process";
import { once } from "node:events";
import { cp, readdir, rm, writeFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { Refusal } from "@towtruck/common";
import * as tar from "tar";
import { GRAPHS, builderConfig, graphPath } from "./config.js";
import { toolPath } from "./platform.js";
import { writeRoadExtract } from "./roadExtract.js";

const BUILDER = "valhalla_build_tiles";
const REWRITING_SHARE = 0.2;
// Each thread keeps its own cache of tiles.
const MOST_THREADS = 4;

/** How the builder's log begins each long stage, and about how much is done by then. */
const STAGES = [
	["Parsing nodes", 0.45],
	["Creating graph edges", 0.55],
	["Enhancing local graph", 0.65],
	["GraphFilter", 0.75],
	["HierarchyBuilder", 0.9],
	["Validating, finishing", 0.97],
];

/** The builder's working files that its last stages do not read. They can take gigabytes. */
const SPENT_FILE = /(?<!restrictions)\.bin$/;

/** Resolves to why the builder failed, if it did. */
const runBuilder = async (args, { dir, signal, onProgress }) => {
	const threads = Math.min(MOST_THREADS, availableParallelism());
	const builder = spawn(toolPath(BUILDER), ["--concurrency", threads, ...args], {
		cwd: dir,
		signal,
		killSignal: "SIGKILL",
	});
	createInterface(builder.stdout).on("line", line => {
		const [, share] = STAGES.find(([words]) => line.includes(`] ${words}`)) ?? [];
		if (share) onProgress?.(share);
	});
	const [complaint, [code, killedBy]] = await Promise.all([
		text(builder.stderr),
		once(builder, "close"),
	]);
	return code !== 0 && (complaint.trim().split("\n").at(-1) || killedBy || code);
};

/** Builds the routing graphs of an extract inside `dir`. `signal` kills the builder. */
export const buildGraph = async ({ pbfPath, dir, signal, onProgress }) => {
	const configPath = path.join(dir, "valhalla.json");
	const roadsPath = path.join(dir, "roads.osm.pbf");
	const tilesOf = graph => `${graphPath(dir, graph)}.tiles`;

	const build = async (graph, ...stages) => {
		await writeFile(configPath, JSON.stringify(builderConfig(tilesOf(graph), graph)));
		const args = ["--config", configPath, ...stages, roadsPath];
		const cause = await runBuilder(args, { dir, signal, onProgress });
		if (!cause) return;
		throw new Refusal(
			"region_build_failed",
			`The road engine could not build ${path.basename(pbfPath)} (${BUILDER}: ${cause}).`,
		);
	};

	await writeRoadExtract({
		pbfPath,
		toPath: roadsPath,
		signal,
		onProgress: share => onProgress?.(share * REWRITING_SHARE),
	});
	// The two graphs are the same until one is given its levels.
	await build(GRAPHS.layered, "--end", "bss");
	await cp(tilesOf(GRAPHS.layered), tilesOf(GRAPHS.flat), {
		recursive: true,
		filter: file => !SPENT_FILE.test(file),
	});
	for (const graph of Object.values(GRAPHS)) {
		const cwd = tilesOf(graph);
		await build(graph, "--start", "hierarchy");
		const archive = { file: graphPath(dir, graph), cwd, portable: true };
		await tar.create(archive, await readdir(cwd));
		await rm(cwd, { recursive: true });
	}
	await Promise.all([configPath, roadsPath].map(file => rm(file)));
};
