import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "..");

// An outer npm passes its options down, and a global install's would misdirect ours.
const ownEnvironment = () =>
	Object.fromEntries(
		Object.entries(process.env).filter(
			([name]) => !/^npm_config_(global|prefix|location|omit)$/i.test(name),
		),
	);

/** Runs a command in the project's root, and gives whether it succeeded. */
export const run = (command, ...options) =>
	// Its output goes to stderr, because `npm pack --json` owns stdout.
	spawnSync(command, options, {
		cwd: ROOT,
		env: ownEnvironment(),
		stdio: ["ignore", 2, 2],
	}).status === 0;

/** The same beside other work. Its output waits until it ends, so that it stays in one piece. */
export const runAside = async (command, ...options) => {
	const child = spawn(command, options, { cwd: ROOT, env: ownEnvironment() });
	const output = [];
	for (const stream of [child.stdout, child.stderr]) {
		stream.on("data", bytes => output.push(bytes));
	}
	const [status] = await once(child, "close");
	process.stderr.write(Buffer.concat(output));
	return status === 0;
};
