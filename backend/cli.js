#!/usr/bin/env node
import { Refusal } from "@towtruck/common";
import { program } from "commander";

program.name("towtruck").description("Towing and roadside assistance");

// Each command loads its code when it runs, so that --help answers at once.
program
	.command("demo")
	.description("run the whole product with simulated trucks and nothing to configure")
	.option("--lan", "let other devices on the network connect")
	.action(async options => (await import("./commands/demo.js")).runDemo(options));

try {
	await program.parseAsync();
} catch (error) {
	console.error(error instanceof Refusal ? error.message : error);
	process.exitCode = 1;
}
