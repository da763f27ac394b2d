import { writeFile } from "node:fs/promises";
import { ExtractFault } from "./pbf/read.js";

export const downloadExtract = async ({ source, extractPath, signal }) => {
	try {
		const response = await fetch(source, { signal });
		if (!response.ok) throw new Error(`the server answered ${response.status}`);
		await writeFile(extractPath, response.body);
	} catch (error) {
		const cause = error.cause?.message || error.cause?.code || error.message;
		throw new ExtractFault(`could not be downloaded (${cause})`);
	}
};
