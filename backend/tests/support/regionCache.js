import os from "node:os";
import path from "node:path";

/** Shared by every test process, so that each region is built once. */
export const REGION_CACHE_DIR = path.join(
	os.tmpdir(),
	`towtruck-test-regions-${os.userInfo().uid}`,
);
