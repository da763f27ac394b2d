// Runs every check, even after one has failed, and then names those that did.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { availableParallelism, tmpdir } from "node:os";
import path from "node:path";
import { run } from "./run.js";
import { startThrowawayPostgres } from "./throwawayPostgres.js";

const cores = availableParallelism();
const workers = count => `--maxWorkers=${Math.max(1, Math.floor(count))}`;

const CHECKS = {
	ESLint: ["npx", "eslint", "."],
	Prettier: ["npx", "prettier", "--check", "."],
	"shared rules and backend": [
		"npx",
		"vitest",
		"run",
		"--project=unit",
		workers(cores * 0.75),
	],
	"phone app": ["npm", "test", "--workspace=mobile", "--", workers(cores * 0.75)],
	// Chromium draws the maps in software, which keeps about two cores busy.
	browser: ["npx", "vitest", "run", "--project=browser", workers(cores / 2)],
};

process.env.TEST_DATABASE_URL ??=
	(await startThrowawayPostgres({ isDurable: false })) ?? "";

const scratch = mkdtempSync(path.join(tmpdir(), "towtruck-checks-"));
process.env.SKIPPED_LIST = path.join(scratch, "skipped");
writeFileSync(process.env.SKIPPED_LIST, "");

const failed = Object.keys(CHECKS).filter(name => !run(...CHECKS[name]));
process.stderr.write(readFileSync(process.env.SKIPPED_LIST));
rmSync(scratch, { recursive: true });
if (failed.length > 0) console.error(`Failed: ${failed.join("; ")}`);
console.log(
	`checks: ${Object.keys(CHECKS).length - failed.length} passed, ${failed.length} failed`,
);
process.exitCode = failed.length > 0 ? 1 : 0;
