import { mkdtemp, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { afterAll, expect, test } from "vitest";
import { readEnvFile } from "../../config/envFile.js";

const folder = await mkdtemp(path.join(os.tmpdir(), "towtruck-env-"));
afterAll(() => rm(folder, { recursive: true }));

const read = async (...contents) => {
	const file = path.join(folder, ".env");
	await writeFile(file, ...contents);
	return readEnvFile(file);
};

test.each([
	"\uFEFFCOUNTRY=IT\r\nPORT=80\r\n",
	"COUNTRY=IT\n  \nPORT=80",
	"  COUNTRY = IT\n\tPORT=80",
	"  # Italy\nCOUNTRY=IT # home\nPORT='80'",
	'Our settings\nexport COUNTRY="IT"\rPORT=80',
])("%j reads like a clean .env", async text => {
	expect(await read(text)).toEqual({ COUNTRY: "IT", PORT: "80" });
});

test("a .env in UTF-16 is refused by its cause", async () => {
	await expect(read("\uFEFFCOUNTRY=IT", "utf16le")).rejects.toThrow("is not UTF-8");
});
