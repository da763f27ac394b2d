// Proves that the iOS and Android bundles build: they catch imports that only the web accepts.
import { expoExport } from "./expoExport.js";

// Hermes has no compiler for Linux on Arm.
const hasHermes = !(process.platform === "linux" && process.arch === "arm64");

expoExport([
	"--platform",
	"ios",
	"--platform",
	"android",
	...(hasHermes ? [] : ["--no-bytecode"]),
]);
