// Proves that the iOS and Android bundles build: they catch imports that only the web accepts.
import { expoExport } from "./expoExport.js";

// These bundles are thrown away, so any address that a release accepts will do.
process.env.EXPO_PUBLIC_SERVER_URL ??= "https://tow.example.org";

// Hermes has no compiler for Linux on Arm.
const hasHermes = !(process.platform === "linux" && process.arch === "arm64");

expoExport([
	"--platform",
	"ios",
	"--platform",
	"android",
	...(hasHermes ? [] : ["--no-bytecode"]),
]);
