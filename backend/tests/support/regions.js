import os from "node:os";
import path from "node:path";
import { prepareSampleRegion } from "../../demo/sampleRegion/index.js";
import { openRegion, prepareRegion } from "../../gateways/region/index.js";
import { extractPath } from "./needs.js";

/** Shared by every test process, so that each region is built once. */
export const REGION_CACHE_DIR = path.join(
	os.tmpdir(),
	`towtruck-test-regions-${os.userInfo().uid}`,
);

export const openSampleRegion = async () =>
	openRegion(await prepareSampleRegion({ cacheDir: REGION_CACHE_DIR }));

export const openRealRegion = async name =>
	openRegion(
		await prepareRegion({ source: extractPath(name), cacheDir: REGION_CACHE_DIR }),
	);
