import { createSecretKey, randomBytes } from "node:crypto";
import { Refusal } from "@towtruck/common";

/** The first process to start fixes each value, and all others read that one. */
const agreeOn = async (db, name, value) => {
	await db.Installation.insertIfNew({ name, value });
	return (await db.Installation.row(name)).value;
};

/** Checks that the database belongs with these settings, and gives its signing key. */
export const openInstallation = async (db, { mode, currency }) => {
	const madeBy = await agreeOn(db, "mode", mode);
	if (madeBy !== mode) {
		throw new Refusal(
			"wrong_mode",
			`This database belongs to "towtruck ${madeBy}", and demo and real data never mix; choose another DATA_DIR or DATABASE_URL.`,
		);
	}
	const keptIn = await agreeOn(db, "currency", currency);
	if (keptIn !== currency) {
		throw new Refusal(
			"wrong_currency",
			`CURRENCY is ${currency}, but this database keeps its amounts in ${keptIn}.`,
		);
	}
	const secret = await agreeOn(db, "secret", randomBytes(32).toString("hex"));
	return { secretKey: createSecretKey(secret, "hex") };
};
