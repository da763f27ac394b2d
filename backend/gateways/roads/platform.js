import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { Refusal } from "@towtruck/common";

const PLATFORMS = ["linux/x64", "linux/arm64", "darwin/arm64"];
const PACKAGE_DIR = path.dirname(
	createRequire(import.meta.url).resolve("@valhallajs/valhallajs"),
);

const currentPlatform = () => `${process.platform}/${process.arch}`;

/** Where one of the engine's programs is. Its `npx` wrapper exits 0 after a crash. */
export const toolPath = name => path.join(PACKAGE_DIR, currentPlatform(), name);

const tryTool = () =>
	spawnSync(toolPath("valhalla_build_tiles"), ["--version"], { encoding: "utf8" });

/** Refuses a machine that cannot run the engine, where loading the addon would crash. */
export const checkPlatform = ({ platform = currentPlatform(), probe = tryTool } = {}) => {
	const unsupported = message => new Refusal("unsupported_platform", message);
	const needs =
		"The road engine needs Linux on x64 or arm64 with glibc 2.28 or later, or macOS 15 or later on Apple Silicon";
	if (!PLATFORMS.includes(platform)) {
		throw unsupported(`${needs}, and this machine is ${platform}.`);
	}
	const { status, stderr, error } = probe();
	if (status === 0) return;
	if (stderr?.includes("libbsd")) {
		throw unsupported(
			"The road engine needs the libbsd library: install it with `apt install libbsd0` or `dnf install libbsd`.",
		);
	}
	const cause = error?.code ?? stderr.trim().split("\n")[0];
	throw unsupported(`${needs}, and it does not start on this machine (${cause}).`);
};
