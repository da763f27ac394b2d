import { createHmac, randomInt } from "node:crypto";
import { CODE_LENGTH, MINUTE_MS, Refusal } from "@towtruck/common";
import { Op, literal } from "sequelize";
import * as duty from "../drivers/duty.js";
import { after } from "../support/time.js";
import { inTransaction } from "../support/transaction.js";
import { normaliseContact } from "./contacts.js";
import * as profiles from "./profiles.js";
import * as sessions from "./sessions.js";

const CODE_LIFE_MS = 10 * MINUTE_MS;
const CODE_TRIES = 5;

const OTHER_CHANNEL = {
	email: "Sign in with your phone number; this service sends no e-mail.",
	phone: "Sign in with your e-mail address; this service sends no text messages.",
};

const badCode = (code, message) =>
	new Refusal(code, message, { status: 401, field: "code" });

const hashOf = ({ secretKey }, address, code) =>
	createHmac("sha256", secretKey).update(`code:${address}:${code}`).digest("hex");

/** Spends one try before comparing, so that parallel guesses get no extra ones. */
const useCode = async (world, contact, code) => {
	const { db, clock } = world;
	const isLive = { tries_left: { [Op.gt]: 0 }, expires_at: { [Op.gt]: clock.now() } };
	const spent = { tries_left: literal("tries_left - 1") };
	if (!(await db.SignInCode.patch({ contact, ...isLive }, spent))) {
		throw badCode("code_expired", "That code no longer works. Ask for a new one.");
	}
	if (
		!(await db.SignInCode.remove({ contact, code_hash: hashOf(world, contact, code) }))
	) {
		throw badCode("code_wrong", "That code is not right. Check it and try again.");
	}
};

export const sendCode = async (world, contact) => {
	const { db, clock, settings, codeSenders } = world;
	const { channel, address } = normaliseContact(contact, settings.country);
	const sender = codeSenders[channel];
	if (!sender) {
		throw new Refusal("channel_unavailable", OTHER_CHANNEL[channel], {
			field: "contact",
		});
	}
	const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
	await db.SignInCode.upsert({
		contact: address,
		code_hash: hashOf(world, address, code),
		tries_left: CODE_TRIES,
		expires_at: after(clock.now(), CODE_LIFE_MS),
	});
	await sender.send(address, code);
	return settings.mode === "demo" ? { demo_code: code } : {};
};

export const checkCode = async (world, { contact, code }) => {
	const { address } = normaliseContact(contact, world.settings.country);
	await useCode(world, address, code);
	const account = await profiles.accountFor(world, address);
	const session = await sessions.start(world, account.id);
	await duty.noteSignIn(world, account.id, session.id);
	return {
		...session.tokens,
		profile: await world.db.Profile.row(account.id),
	};
};

export const signOut = (world, refreshToken) =>
	inTransaction(world, async tx => {
		const session = await sessions.end(tx, refreshToken);
		if (session) await duty.noteSignOut(tx, session);
	});

export const pruneExpired = ({ db, clock }) =>
	db.SignInCode.remove({ expires_at: { [Op.lte]: clock.now() } });
