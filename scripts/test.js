// Runs every check, even after one has failed, and then names those that did.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { availableParallelism, tmpdir } from "node:os";
import path from "node:path";
import { runAside } from "./run.js";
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
	// Each further worker would compile React Native again for its platform.
	"phone app": [
		"npm",
		"test",
		"--workspace=mobile",
		"--",
		workers(Math.min(2, cores / 2)),
	],
	browser: ["npx", "vitest", "run", "--project=browser", workers(cores * 0.75)],
};

// The backend's tests often wait, so others run beside them. The browser's need the machine.
const STAGES = [
	[["shared rules and backend"], ["phone app", "ESLint", "Prettier"]],
	[["browser"]],
];

process.env.TEST_DATABASE_URL ??=
	(await startThrowawayPostgres({ isDurable: false })) ?? "";

const scratch = mkdtempSync(path.join(tmpdir(), "towtruck-checks-"));
process.env.SKIPPED_LIST = path.join(scratch, "skipped");
writeFileSync(process.env.SKIPPED_LIST, "");

const failed = [];
const runInTurn = async names => {
	for (const name of names) {
		console.error(`Running: ${name}`);
		if (!(await runAside(...CHECKS[name]))) failed.push(name);
	}
};
for (const lanes of STAGES) await Promise.all(lanes.map(runInTurn));
process.stderr.write(readFileSync(process.env.SKIPPED_LIST));
rmSync(scratch, { recursive: true });
if (failed.length > 0) console.error(`Failed: ${failed.join("; ")}`);
console.log(
	`checks: ${Object.keys(CHECKS).length - failed.length} passed, ${failed.length} failed`,
);
process.exitCode = failed.length > 0 ? 1 : 0;
