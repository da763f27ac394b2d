import { createHash } from "node:crypto";
import { existsSync, statSync } from "node:fs";
import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { Refusal } from "@towtruck/common";
import { buildPlaces, PLACES_FORMAT } from "../places/build.js";
import { buildGraph } from "../roads/build.js";
import { GRAPH_FORMAT } from "../roads/config.js";
import { checkPlatform } from "../roads/platform.js";
import { downloadExtract } from "./download.js";
import { takeInExtract } from "./intake.js";
import { ExtractFault } from "./pbf/read.js";
import { inScratch, listFolders, publish, removeFolders } from "./scratch.js";

/** Raise this when a region's folder changes shape, or the road engine is upgraded. */
const REGION_FORMAT = 1;
const BUILD_PREFIX = "build-";
// A server that is still running reads its graph from the build before the newest.
const BUILDS_KEPT = 2;
const PROGRESS_EVERY_MS = 10_000;

const DOWNLOAD_STEP = { label: "Downloading the extract", run: downloadExtract };
const BUILD_STEPS = [
	{ label: "Checking the extract", run: takeInExtract },
	{ label: "Indexing addresses and drawing the map", run: buildPlaces },
	{ label: "Building the road network", run: buildGraph, isAlongside: true },
];

export const manifestPath = dir => path.join(dir, "region.json");

export const fingerprint = value =>
	createHash("sha256").update(JSON.stringify(value)).digest("hex").slice(0, 12);

/** Each source has a `home` in the cache, for its builds and, if it is a URL, its download. */
const describeSource = (source, cacheDir) => {
	const isUrl = /^https?:\/\//i.test(source);
	const address = isUrl ? source : path.resolve(source);
	const fileName = path.basename(isUrl ? address.split(/[?#]/)[0] : address);
	const name = fileName.replace(/(-latest)?(\.(osm|osh|pbf|xml|gz|bz2))+$/i, "");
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

const shellWord = text =>
	/^[\w./-]+$/.test(text) ? text : `'${text.replaceAll("'", "'\\''")}'`;

/** A fault's advice may hold a command, with FILE where the extract goes. */
const badExtract = (source, problem) =>
	new Refusal(
		"bad_region",
		`The region file ${source} ${problem.replace("FILE", () => shellWord(source))}.`,
	);

const startStep = ({ run }, work) => {
	const step = { began: Date.now(), share: 0 };
	step.finished = run({ ...work, onProgress: share => (step.share = share) });
	// A failure waits for the step's turn, since the step before may name its cause.
	step.finished.catch(() => {});
	return step;
};

/**
 * Reports each step in turn and, while a long one runs, how far it has got. A step that
 * `isAlongside` starts with the one before it.
 */
const runSteps = async (steps, work, onProgress) => {
	let early;
	for (const [index, { label }] of steps.entries()) {
		const report = more =>
			onProgress?.({ step: index + 1, steps: steps.length, label, ...more });
		report();
		const step = early ?? startStep(steps[index], work);
		const next = steps[index + 1];
		early = next?.isAlongside ? startStep(next, work) : undefined;
		const timer = setInterval(() => {
			const seconds = Math.round((Date.now() - step.began) / 1000);
			report({ percent: Math.floor(step.share * 100), seconds });
		}, PROGRESS_EVERY_MS);
		await step.finished.finally(() => clearInterval(timer));
	}
};

/**
 * Resolves to the folder of the region built from `source`, the path or URL of an
 * OpenStreetMap extract. It builds on first use, and again when the file or the format changes.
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
		const givenPath = mustDownload
			? path.join(scratch, path.basename(extractPath))
			: extractPath;
		// The road engine tells a file's format by its name, so it gets one of ours.
		const pbfPath = path.join(scratch, "extract.osm.pbf");
		const steps = mustDownload ? [DOWNLOAD_STEP, ...BUILD_STEPS] : BUILD_STEPS;
		const work = { source, extractPath: givenPath, pbfPath, dir, signal };
		await runSteps(steps, work, onProgress).catch(error => {
			throw error instanceof ExtractFault ? badExtract(source, error.message) : error;
		});
		await writeFile(manifestPath(dir), JSON.stringify({ name }));

		const built = buildDirFor(home, givenPath);
		await mkdir(home, { recursive: true });
		await publish(dir, built);
		// Only a download that has built replaces the one before it.
		if (mustDownload) await rename(givenPath, extractPath);
		await removeFolders((await listFolders(home, BUILD_PREFIX)).slice(BUILDS_KEPT));
		return built;
	});
};
