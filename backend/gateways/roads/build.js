import { execFile } from "node:child_process";
import { readdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { Refusal } from "@towtruck/common";
import * as tar from "tar";
import { builderConfig, graphPath } from "./config.js";
import { toolPath } from "./platform.js";
import { writeRoadExtract } from "./roadExtract.js";

const BUILDER = "valhalla_build_tiles";
const REWRITING_SHARE = 0.3;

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

	try {
		await promisify(execFile)(toolPath(BUILDER), ["--config", configPath, roadsPath], {
			cwd: dir,
			signal,
			killSignal: "SIGKILL",
		});
	} catch (error) {
		const cause = error.stderr?.trim().split("\n").at(-1) || error.signal || error.code;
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
