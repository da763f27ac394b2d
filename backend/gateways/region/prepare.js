import { createHash } from "node:crypto";
import { existsSync, statSync } from "node:fs";
import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { buildPlaces, PLACES_FORMAT } from "../places/build.js";
import { buildGraph } from "../roads/build.js";
import { GRAPH_FORMAT } from "../roads/config.js";
import { checkPlatform } from "../roads/platform.js";
import { badExtract, checkExtract, downloadExtract } from "./extract.js";
import { inScratch, listFolders, publish, removeFolders } from "./scratch.js";

/** Raise this when a region's folder changes shape, or the road engine is upgraded. */
const REGION_FORMAT = 1;
const BUILD_PREFIX = "build-";
// A server that is still running reads its graph from the build before the newest.
const BUILDS_KEPT = 2;

const DOWNLOAD_STEP = ["Downloading the extract", downloadExtract];
const BUILD_STEPS = [
	["Checking the extract", checkExtract],
	["Indexing addresses and drawing the map", buildPlaces],
	["Building the road network", buildGraph],
];

export const manifestPath = dir => path.join(dir, "region.json");

export const fingerprint = value =>
	createHash("sha256").update(JSON.stringify(value)).digest("hex").slice(0, 12);

/** Each source has a `home` in the cache, for its builds and, if it is a URL, its download. */
const describeSource = (source, cacheDir) => {
	const isUrl = /^https?:\/\//i.test(source);
	const address = isUrl ? source : path.resolve(source);
	const fileName = path.basename(isUrl ? address.split(/[?#]/)[0] : address);
	const name = fileName.replace(/(-latest)?(\.osm)?\.pbf$/i, "");
	const slug = name.replace(/\W+/g, "-").slice(0, 60);
	const home = path.resolve(cacheDir, `${slug}-${fingerprint(address)}`);
	const extractPath = isUrl ? path.join(home, "download.osm.pbf") : address;
	return { isUrl, name, home, extractPath };
};

const buildDirFor = (home, pbfPath) => {
	const { size, mtimeMs } = statSync(pbfPath);
	const key = fingerprint([size, mtimeMs, REGION_FORMAT, GRAPH_FORMAT, PLACES_FORMAT]);
	return path.join(home, BUILD_PREFIX + key);
};

/**
 * Resolves to the folder of the region built from `source`, the path or URL of an
 * .osm.pbf extract. It builds on first use, and again when the file or the format changes.
 */
export const prepareRegion = async ({ source, cacheDir, refresh, onProgress }) => {
	const { isUrl, name, home, extractPath } = describeSource(source, cacheDir);
	const mustDownload = isUrl && (refresh || !existsSync(extractPath));
	if (!mustDownload) {
		if (!existsSync(extractPath)) throw badExtract(extractPath, "does not exist");
		if (!statSync(extractPath).isFile()) throw badExtract(extractPath, "is not a file");
		const cached = buildDirFor(home, extractPath);
		if (existsSync(cached)) return cached;
	}

	checkPlatform();
	return inScratch(path.resolve(cacheDir), async (scratch, signal) => {
		const dir = path.join(scratch, "region");
		await mkdir(dir);
		const pbfPath = mustDownload
			? path.join(scratch, path.basename(extractPath))
			: extractPath;
		const steps = mustDownload ? [DOWNLOAD_STEP, ...BUILD_STEPS] : BUILD_STEPS;
		for (const [index, [label, run]] of steps.entries()) {
			onProgress?.({ step: index + 1, steps: steps.length, label });
			await run({ source, pbfPath, dir, signal });
		}
		await writeFile(manifestPath(dir), JSON.stringify({ name }));

		const built = buildDirFor(home, pbfPath);
		await mkdir(home, { recursive: true });
		await publish(dir, built);
		// Only a download that has built replaces the one before it.
		if (mustDownload) await rename(pbfPath, extractPath);
		await removeFolders((await listFolders(home, BUILD_PREFIX)).slice(BUILDS_KEPT));
		return built;
	});
};
