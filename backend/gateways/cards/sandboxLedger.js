import { randomUUID } from "node:crypto";

// The sandbox plays another company, so it keeps its own tables and its own transactions.
const TABLES = `
	CREATE SCHEMA IF NOT EXISTS sandbox;
	CREATE TABLE IF NOT EXISTS sandbox.cards (
		id text PRIMARY KEY, seq bigserial, customer_id text NOT NULL,
		brand text NOT NULL, last4 text NOT NULL, behaviour text NOT NULL
	);
	CREATE INDEX IF NOT EXISTS cards_by_customer ON sandbox.cards (customer_id);
	CREATE TABLE IF NOT EXISTS sandbox.setups (id text PRIMARY KEY, customer_id text NOT NULL);
	CREATE TABLE IF NOT EXISTS sandbox.charges (
		reference text PRIMARY KEY, behaviour text NOT NULL, currency text NOT NULL,
		held bigint NOT NULL, captured bigint NOT NULL DEFAULT 0, refunded bigint NOT NULL DEFAULT 0
	);
	CREATE TABLE IF NOT EXISTS sandbox.answers (key text PRIMARY KEY, answer jsonb NOT NULL);`;

export const openSandboxLedger = async db => {
	await db.transaction(async tx => {
		await tx.query("SELECT pg_advisory_xact_lock(hashtext('sandbox'))");
		await tx.script(TABLES);
	});

	/** Acts on a key's first call, and gives every later call the same answer. */
	const once = act => request =>
		db.transaction(async tx => {
			const { key } = request;
			await tx.query("SELECT pg_advisory_xact_lock(hashtext($1))", [key]);
			const [earlier] = await tx.query("SELECT * FROM sandbox.answers WHERE key = $1", [
				key,
			]);
			if (earlier) return earlier.answer;
			const answer = await act(tx, request);
			await tx.query("INSERT INTO sandbox.answers VALUES ($1, $2)", [
				key,
				JSON.stringify(answer),
			]);
			return answer;
		});

	const approveIfAny = async (tx, sql, values) => {
		const [charge] = await tx.query(`${sql} RETURNING reference`, values);
		return { isApproved: Boolean(charge), reference: charge?.reference ?? null };
	};

	return {
		authorise: once((tx, { customerId, cardId, amount, currency }) =>
			approveIfAny(
				tx,
				`INSERT INTO sandbox.charges (reference, behaviour, currency, held)
				SELECT $1, behaviour, $2, $3 FROM sandbox.cards
				WHERE id = $4 AND customer_id = $5 AND behaviour <> 'declines'`,
				[`charge_${randomUUID()}`, currency, amount, cardId, customerId],
			),
		),

		capture: once((tx, { reference, amount }) =>
			approveIfAny(
				tx,
				`UPDATE sandbox.charges SET captured = $2, held = 0
				WHERE reference = $1 AND held >= $2 AND behaviour <> 'fails_at_capture'`,
				[reference, amount],
			),
		),

		release: once((tx, { reference }) =>
			approveIfAny(
				tx,
				"UPDATE sandbox.charges SET held = 0 WHERE reference = $1 AND captured = 0",
				[reference],
			),
		),

		refund: once((tx, { reference, amount }) =>
			approveIfAny(
				tx,
				`UPDATE sandbox.charges SET refunded = refunded + $2
				WHERE reference = $1 AND refunded + $2 <= captured`,
				[reference, amount],
			),
		),
	};
};
