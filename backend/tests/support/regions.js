import { prepareSampleRegion } from "../../demo/sampleRegion/index.js";
import { openRegion, prepareRegion } from "../../gateways/region/index.js";
import { extractPath } from "./needs.js";
import { REGION_CACHE_DIR } from "./regionCache.js";

export const openSampleRegion = async () =>
	openRegion(await prepareSampleRegion({ cacheDir: REGION_CACHE_DIR }));

export const openRealRegion = async name =>
	openRegion(
		await prepareRegion({ source: extractPath(name), cacheDir: REGION_CACHE_DIR }),
	);
