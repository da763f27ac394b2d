import { execFile } from "node:child_process";
import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { Refusal } from "@towtruck/common";
import { engineConfig } from "./config.js";
import { toolPath } from "./platform.js";

/** Builds the routing graph of an extract inside `dir`. `signal` kills the builder. */
export const buildGraph = async ({ pbfPath, dir, signal }) => {
	const config = engineConfig(dir);
	const configPath = path.join(dir, "valhalla.json");
	await writeFile(configPath, JSON.stringify(config));

	for (const tool of ["valhalla_build_admins", "valhalla_build_tiles"]) {
		try {
			await promisify(execFile)(toolPath(tool), ["--config", configPath, pbfPath], {
				cwd: dir,
				signal,
				killSignal: "SIGKILL",
			});
		} catch (error) {
			const cause = error.stderr?.trim().split("\n").at(-1) || error.signal || error.code;
			throw new Refusal(
				"region_build_failed",
				`The road engine could not build ${path.basename(pbfPath)} (${tool}: ${cause}).`,
			);
		}
	}
	await Promise.all([rm(configPath), rm(config.mjolnir.admin, { force: true })]);
};
