// A contact has one live code, which nobody's request replaces and nobody's guesses end.
// Guesses at it are limited for each network and for all together. Whoever has none left is
// sent the code's long form, which is beyond guessing and so needs no such limit.
import { createHmac, randomUUID } from "node:crypto";
import { CODE_LENGTH, CODE_LIFE_MS, LONG_CODE_LENGTH, Refusal } from "@towtruck/common";
import { Op, col, fn } from "sequelize";
import * as limits from "../operations/limits.js";
import { after } from "../support/time.js";

const badCode = (code, message) =>
	new Refusal(code, message, { status: 401, field: "code" });

export const expired = () =>
	badCode("code_expired", "That code no longer works. Ask for a new one.");

const sign = ({ secretKey }, text) =>
	createHmac("sha256", secretKey).update(text).digest("hex");

const hashOf = (world, contact, code) => sign(world, `code:${contact}:${code}`);

const digitsOf = (world, id, length) =>
	BigInt(`0x${sign(world, `digits:${id}:${length}`)}`)
		.toString()
		.slice(-length);

/** How many digits this caller's code needs. Asking gives them five tries afresh. */
export const renewTries = async (world, caller) => {
	await limits.forget(world, "guess", caller);
	return (await limits.peek(world, "dailyGuess", caller))
		? LONG_CODE_LENGTH
		: CODE_LENGTH;
};

/**
 * Gives the `digits` to send, and starts their ten minutes again. With `isFirstOnly`, a code
 * that has been sent before is left as it is, and only its `expires_at` is given.
 */
export const issue = (world, contact, { length, isFirstOnly }) =>
	world.db.transaction(async db => {
		const now = world.clock.now();
		await db.query("SELECT pg_advisory_xact_lock(hashtext($1))", [contact]);
		const live = await db.SignInCode.lock({
			contact,
			is_used: false,
			expires_at: { [Op.gt]: now },
		});
		const { id, sent_lengths } = live ?? { id: randomUUID(), sent_lengths: [] };
		const isFirst = !sent_lengths.includes(length);
		if (isFirstOnly && !isFirst) return { expires_at: live.expires_at };

		await db.SignInCode.upsert({
			contact,
			id,
			code_hash: hashOf(world, contact, digitsOf(world, id, CODE_LENGTH)),
			sent_lengths: isFirst ? [...sent_lengths, length] : sent_lengths,
			is_used: false,
			expires_at: after(now, CODE_LIFE_MS),
		});
		return { digits: digitsOf(world, id, length), isFirst };
	});

export const noteUnsent = ({ db }, contact, length) =>
	db.SignInCode.patch(contact, {
		sent_lengths: fn("array_remove", col("sent_lengths"), length),
	});

/** Gives the code's row if `typed` is right, whether or not it has been used. */
export const check = async (world, caller, typed) => {
	const { db, clock } = world;
	const { contact } = caller;
	const code = await db.SignInCode.row({ contact, expires_at: { [Op.gt]: clock.now() } });
	if (!code) throw expired();

	// A try is taken before comparing, so that parallel guesses get no extra ones.
	const isShort = typed.length === CODE_LENGTH;
	const tries = await limits.take(world, isShort ? ["guess", "dailyGuess"] : [], caller);
	if (tries.refusal) throw expired();
	const rightHash = isShort
		? code.code_hash
		: hashOf(world, contact, digitsOf(world, code.id, LONG_CODE_LENGTH));
	if (hashOf(world, contact, typed) !== rightHash) {
		if (code.is_used) throw expired();
		throw badCode("code_wrong", "That code is not right. Check it and try again.");
	}
	await tries.giveBack();
	return code;
};

/** Gives whether this call was the first to use the code. */
export const use = async ({ db }, { contact, id }) =>
	Boolean(await db.SignInCode.patch({ contact, id, is_used: false }, { is_used: true }));

export const pruneExpired = ({ db, clock }) =>
	db.SignInCode.remove({ expires_at: { [Op.lte]: clock.now() } });
