import path from "node:path";
import { pathToFileURL } from "node:url";
import { Refusal } from "@towtruck/common";

const METHODS = [
	...["addCustomer", "removeCustomer", "startCardSetup", "listCards", "removeCard"],
	...["authorise", "capture", "release", "refund"],
];

const refuse = fault => new Refusal("bad_settings", `CARD_PROCESSOR ${fault}.`);

/** The adapter in the module at `file`; see docs/payments.md. */
export const loadProcessor = async (file, log) => {
	let processor;
	try {
		const { default: open } = await import(pathToFileURL(path.resolve(file)));
		processor = await open({ env: process.env, log });
	} catch (error) {
		throw refuse(`could not be loaded: ${error.message}`);
	}
	const missing = METHODS.filter(name => typeof processor?.[name] !== "function");
	if (missing.length > 0) throw refuse(`lacks ${missing.join(", ")}`);
	return processor;
};
