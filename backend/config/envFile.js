import { existsSync, readFileSync } from "node:fs";
import { Refusal } from "@towtruck/common";
import dotenv from "dotenv";

const readText = file => {
	try {
		return new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(file));
	} catch (error) {
		const cause = error.syscall
			? `cannot be read (${error.code})`
			: "is not UTF-8 text; save it again in that encoding";
		throw new Refusal("bad_settings", `${file} ${cause}.`);
	}
};

/**
 * The settings in a .env file, if there is one. Node's own reader silently drops a setting
 * that follows a byte-order mark, a tab, an indented comment or a line of spaces.
 */
export const readEnvFile = file => (existsSync(file) ? dotenv.parse(readText(file)) : {});
