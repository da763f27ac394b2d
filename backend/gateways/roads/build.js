import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdir, rm, writeFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { Refusal } from "@towtruck/common";
import * as tar from "tar";
import { builderConfig, graphPath } from "./config.js";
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

/** Builds the routing graph of an extract inside `dir`. `signal` kills the builder. */
export const buildGraph = async ({ pbfPath, dir, signal, onProgress }) => {
	const configPath = path.join(dir, "valhalla.json");
	const roadsPath = path.join(dir, "roads.osm.pbf");
	const tileDir = path.join(dir, "graph");
	await writeFile(configPath, JSON.stringify(builderConfig(tileDir)));
	await writeRoadExtract({
		pbfPath,
		toPath: roadsPath,
		signal,
		onProgress: share => onProgress?.(share * REWRITING_SHARE),
	});

	const cause = await runBuilder(["--config", configPath, roadsPath], {
		dir,
		signal,
		onProgress,
	});
	if (cause) {
		throw new Refusal(
			"region_build_failed",
			`The road engine could not build ${path.basename(pbfPath)} (${BUILDER}: ${cause}).`,
		);
	}
	await tar.create(
		{ file: graphPath(dir), cwd: tileDir, portable: true },
		await readdir(tileDir),
	);
	await Promise.all(
		[configPath, roadsPath, tileDir].map(file => rm(file, { recursive: true })),
	);
};
