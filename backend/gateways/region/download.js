import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { ExtractFault } from "./pbf/read.js";

export const downloadExtract = async ({ source, extractPath, signal }) => {
	try {
		const response = await fetch(source, { signal });
		if (!response.ok) throw new Error(`the server answered ${response.status}`);
		await pipeline(response.body, createWriteStream(extractPath));
	} catch (error) {
		const cause = error.cause?.message || error.cause?.code || error.message;
		throw new ExtractFault(`could not be downloaded (${cause})`);
	}
};
