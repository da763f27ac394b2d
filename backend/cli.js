#!/usr/bin/env node
import { Refusal } from "@towtruck/common";
import { program } from "commander";
import { readEnvFile } from "./config/envFile.js";

// Each command loads its code when it runs, so that --help answers at once.
const from =
	(file, name) =>
	async (...values) =>
		(await import(`./commands/${file}.js`))[name](...values);

// Whatever a command writes is for its own user alone.
process.umask(0o077);

program
	.name("towtruck")
	.description(
		"Towing and roadside assistance. Settings come from the environment or .env.",
	);

program
	.command("demo")
	.description("run the whole product with simulated trucks and nothing to configure")
	.option("--lan", "let other devices on the network connect")
	.action(from("demo", "runDemo"));

program
	.command("serve")
	.description("run the real service")
	.action(from("serve", "runServe"));

program
	.command("check")
	.description("try the settings, the database and each gateway, and say what is wrong")
	.argument("[contacts...]", "where to send test messages (default: to an operator)")
	.action(from("check", "runCheck"));

program
	.command("region")
	.description("build a region ahead of time")
	.argument("[extract]", "the path or URL of an OpenStreetMap extract (default: REGION)")
	.option("--refresh", "download a URL again")
	.action(from("maintenance", "buildRegion"));

const operator = program.command("operator").description("add or remove an operator");
operator
	.command("add <contact>")
	.description("let an e-mail address or phone number sign in to the console")
	.action(from("maintenance", "addOperator"));
operator
	.command("remove <contact>")
	.description("take the role away, and sign them out")
	.action(from("maintenance", "removeOperator"));

program
	.command("backup <file>")
	.description("save every record and photo to a new file")
	.action(from("backups", "backUp"));

program
	.command("restore <file>")
	.description("load a backup into an empty database")
	.action(from("backups", "restore"));

try {
	Object.assign(process.env, { ...readEnvFile(".env"), ...process.env });
	await program.parseAsync();
} catch (error) {
	console.error(error instanceof Refusal ? error.message : error);
	process.exitCode = 1;
}
