import { createWriteStream } from "node:fs";
import { stat, symlink } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { identify } from "./formats.js";
import { ExtractFault, readBatches, readFeatures } from "./pbf/read.js";
import { writePbf } from "./pbf/write.js";
import { isTidy, tidied } from "./tidy.js";
import { readXmlBatches } from "./xml.js";

/**
 * Makes `pbfPath` a whole, sorted PBF file of the present state of the map at `extractPath`,
 * which is what the rest of the build reads. A file that already is one is only linked to.
 */
export const takeInExtract = async ({ extractPath, pbfPath, onProgress }) => {
	const beside = name => path.join(path.dirname(pbfPath), name);
	const writeTidily = batches =>
		writePbf(pbfPath, tidied(batches, beside("sorting.sqlite")));
	const { format, isWrapped, read } = await identify(extractPath);
	const { size } = await stat(extractPath);
	if (format === "xml")
		return writeTidily(readXmlBatches(read(bytes => onProgress(bytes / size))));

	const givenPath = isWrapped ? beside("unpacked.pbf") : extractPath;
	if (isWrapped) await pipeline(read(), createWriteStream(givenPath));
	const features = await readFeatures(givenPath);
	if (features.includes("LocationsOnWays")) {
		throw new ExtractFault(
			"keeps its positions on its ways; give the extract that `osmium add-locations-to-ways` was run on",
		);
	}
	const isHistory = features.includes("HistoricalInformation");
	const isUsable =
		!isHistory && (await isTidy(readBatches(givenPath, { withTags: false, onProgress })));
	if (isUsable) return symlink(givenPath, pbfPath);
	return writeTidily(readBatches(givenPath, { withInfo: isHistory, onProgress }));
};
