import { existsSync } from "node:fs";
import { chmod, cp, mkdtemp, rename, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { openEmbedded } from "../../gateways/database/embedded.js";

const BLANK = path.join(os.tmpdir(), `towtruck-test-blank-${os.userInfo().uid}`);

const makeBlank = async () => {
	const scratch = await mkdtemp(`${BLANK}-`);
	const dir = path.join(scratch, "database");
	await (await openEmbedded(dir)).close();
	// Another process may have made it meanwhile.
	await rename(dir, BLANK).catch(() => {});
	await rm(scratch, { recursive: true });
};

/** An embedded database with no tables. Making one takes seconds, so it is copied. */
export const copyBlankDatabase = async dir => {
	if (!existsSync(BLANK)) await makeBlank();
	await cp(BLANK, dir, { recursive: true });
	await chmod(dir, 0o700);
};
