// Installs the libraries and builds the two web apps, each only if it is out of date.
import { createHash } from "node:crypto";
import { existsSync, readFileSync, readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { compressFolder } from "./compress.js";
import { ROOT, run } from "./run.js";

const NOT_SOURCE = /^(\..*|node_modules|dist|tests|android|ios)$/;

const filesIn = name =>
	readdirSync(path.join(ROOT, name), { withFileTypes: true })
		.filter(entry => !NOT_SOURCE.test(entry.name))
		.flatMap(entry =>
			entry.isDirectory() ? filesIn(`${name}/${entry.name}`) : `${name}/${entry.name}`,
		);

/** Runs `make` unless `output` was made from these very `sources`. */
const keepFresh = async ({ what, output, sources, make, finish }) => {
	const hash = createHash("sha256");
	for (const file of sources.sort())
		hash.update(file).update(readFileSync(path.join(ROOT, file)));
	const fingerprint = hash.digest("hex");
	const stamp = path.join(ROOT, output, ".made-from");
	if (existsSync(stamp) && readFileSync(stamp, "utf8") === fingerprint) return;

	console.error(`${what}…`);
	if (!make()) process.exit(1);
	await finish?.(path.join(ROOT, output));
	writeFileSync(stamp, fingerprint);
};

// As npm's own "prepare" step, this runs just after npm has installed them.
const isInstalled =
	process.env.npm_lifecycle_event === "prepare" &&
	existsSync(path.join(ROOT, "node_modules/expo"));

await keepFresh({
	what: "Installing the libraries",
	output: "node_modules",
	sources: ["package-lock.json"],
	// A library of the map, which runs in the browser, would have npm warn that Node 20 is too old.
	make: () =>
		isInstalled ||
		run("npm", "ci", "--include=dev", "--ignore-scripts", "--loglevel=error"),
});

const shared = ["package-lock.json", ...filesIn("common"), ...filesIn("client")];

await keepFresh({
	what: "Building the app",
	output: "mobile/dist",
	sources: [...shared, ...filesIn("mobile")],
	make: () => run(process.execPath, "mobile/scripts/exportWeb.js"),
	finish: compressFolder,
});

await keepFresh({
	what: "Building the console",
	output: "console/dist",
	sources: [...shared, ...filesIn("console")],
	make: () => run("npm", "run", "build", "--workspace", "console"),
	finish: compressFolder,
});
