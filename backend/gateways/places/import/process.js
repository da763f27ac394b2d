// The import runs as a process of its own, which takes its memory with it when it ends and
// can be killed in the middle of a long SQLite call.
import { ExtractFault } from "../../region/pbf/read.js";
import { importPlaces } from "./index.js";

const [pbfPath, dir] = process.argv.slice(2);
let reported = 0;

const onProgress = share => {
	if (share - reported < 0.01) return;
	reported = share;
	process.send({ share });
};

await importPlaces({ pbfPath, dir, onProgress }).catch(error => {
	if (!(error instanceof ExtractFault)) throw error;
	process.send({ fault: error.message });
});
