import { createSecretKey, randomBytes } from "node:crypto";
import { Refusal } from "@towtruck/common";

/** The first process to start fixes each value, and all others read that one. */
const agreeOn = async (db, name, value) => {
	await db.Installation.insertIfNew({ name, value });
	return (await db.Installation.row(name)).value;
};

/** The mode and the currency that the database was started with, if it has been. */
export const readInstallation = async db => ({
	mode: (await db.Installation.row("mode"))?.value,
	currency: (await db.Installation.row("currency"))?.value,
});

export const assertBelongs = (stored, { mode, currency }) => {
	if ((stored.mode ?? mode) !== mode) {
		throw new Refusal(
			"wrong_mode",
			`This database belongs to "towtruck ${stored.mode}", and demo and real data never mix; choose another DATA_DIR or DATABASE_URL.`,
		);
	}
	if ((stored.currency ?? currency) !== currency) {
		throw new Refusal(
			"wrong_currency",
			`CURRENCY is ${currency}, but this database keeps its amounts in ${stored.currency}.`,
		);
	}
};

/** Checks that the database belongs with these settings, and gives its signing key. */
export const openInstallation = async (db, settings) => {
	for (const name of ["mode", "currency"]) {
		assertBelongs({ [name]: await agreeOn(db, name, settings[name]) }, settings);
	}
	const secret = await agreeOn(db, "secret", randomBytes(32).toString("hex"));
	return { secretKey: createSecretKey(secret, "hex") };
};
