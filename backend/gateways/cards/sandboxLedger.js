import { randomUUID } from "node:crypto";
import { DAY_MS } from "@towtruck/common";
import { BANK_PATH } from "./sandboxPage.js";

const KEY_LIFE_MS = DAY_MS;
const HOLD_LIFE_MS = 7 * DAY_MS;
const REFUND_DELAY_MS = 2 * DAY_MS;

// Like several real processors, it counts these in hundredths, where ISO 4217 has none.
export const SCALES = { ISK: 100, UGX: 100 };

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
	CREATE TABLE IF NOT EXISTS sandbox.answers (key text PRIMARY KEY, answer jsonb NOT NULL);
	CREATE TABLE IF NOT EXISTS sandbox.delayed_refunds (
		reference text PRIMARY KEY, ready_at timestamptz NOT NULL
	);`;

// Added apart, for a demo that was started before they existed.
const LATER_COLUMNS = `
	ALTER TABLE sandbox.charges ADD card_id text,
		ADD asked bigint NOT NULL DEFAULT 0, -- what waits for the customer's answer to their bank
		ADD lapses_at timestamptz NOT NULL DEFAULT 'infinity';
	ALTER TABLE sandbox.answers ADD expires_at timestamptz NOT NULL DEFAULT 'infinity';`;

const prepare = db =>
	db.transaction(async tx => {
		await tx.query("SELECT pg_advisory_xact_lock(hashtext('sandbox'))");
		const [{ is_ready }] = await tx.query(
			"SELECT to_regclass('sandbox.delayed_refunds') IS NOT NULL AS is_ready",
		);
		if (!is_ready) await tx.script(TABLES + LATER_COLUMNS);
	});

const REFUSED = { isApproved: false, reference: null };

const answerFor = charge => {
	if (!charge) return REFUSED;
	const { reference, asked } = charge;
	if (asked > 0) return { isPending: true, reference, url: `${BANK_PATH}/${reference}` };
	return { isApproved: true, reference };
};

export const openSandboxLedger = async (db, clock) => {
	await prepare(db);
	const inMs = ms => new Date(clock.now().getTime() + ms);

	/** Acts on a key's first call, and gives the same answer until the key expires. */
	const once = act => request =>
		db.transaction(async tx => {
			const { key, amount, currency } = request;
			await tx.query("SELECT pg_advisory_xact_lock(hashtext($1))", [key]);
			const [earlier] = await tx.query(
				"SELECT answer FROM sandbox.answers WHERE key = $1 AND expires_at > $2",
				[key, clock.now()],
			);
			if (earlier) return earlier.answer;
			const answer = await act(tx, {
				...request,
				amount: amount * (SCALES[currency] ?? 1),
			});
			await tx.query(
				`INSERT INTO sandbox.answers VALUES ($1, $2, $3)
				ON CONFLICT (key) DO UPDATE SET answer = $2, expires_at = $3`,
				[key, JSON.stringify(answer), inMs(KEY_LIFE_MS)],
			);
			return answer;
		});

	const change = async (tx, sql, values) =>
		(await tx.query(`${sql} RETURNING reference, asked, behaviour`, values))[0];

	const CHECKS = {
		authorise: async reference => {
			const [charge] = await db.query(
				"SELECT reference, asked FROM sandbox.charges WHERE reference = $1 AND held + asked > 0",
				[reference],
			);
			return answerFor(charge);
		},
		refund: async reference => {
			const [{ ready_at }] = await db.query(
				"SELECT ready_at FROM sandbox.delayed_refunds WHERE reference = $1",
				[reference],
			);
			return ready_at > clock.now()
				? { isPending: true, reference }
				: { isApproved: true };
		},
	};

	return {
		authorise: once(async (tx, { customerId, cardId, amount, currency }) =>
			answerFor(
				await change(
					tx,
					`INSERT INTO sandbox.charges (reference, card_id, behaviour, currency, lapses_at, held, asked)
					SELECT $1, id, behaviour, $2, $6, $3::bigint * (behaviour <> 'asks_to_confirm')::int,
						$3::bigint * (behaviour = 'asks_to_confirm')::int
					FROM sandbox.cards WHERE id = $4 AND customer_id = $5 AND behaviour <> 'declines'`,
					[
						`charge_${randomUUID()}`,
						currency,
						amount,
						cardId,
						customerId,
						inMs(HOLD_LIFE_MS),
					],
				),
			),
		),

		capture: once(async (tx, { reference, amount }) =>
			answerFor(
				await change(
					tx,
					`UPDATE sandbox.charges SET captured = $2, held = 0
					WHERE reference = $1 AND held >= $2 AND lapses_at > $3 AND behaviour <> 'fails_at_capture'`,
					[reference, amount, clock.now()],
				),
			),
		),

		release: once(async (tx, { reference }) =>
			answerFor(
				await change(
					tx,
					"UPDATE sandbox.charges SET held = 0, asked = 0 WHERE reference = $1 AND captured = 0",
					[reference],
				),
			),
		),

		refund: once(async (tx, { reference, amount }) => {
			const charge = await change(
				tx,
				`UPDATE sandbox.charges SET refunded = refunded + $2
				WHERE reference = $1 AND refunded + $2 <= captured AND behaviour <> 'refuses_refunds'`,
				[reference, amount],
			);
			if (charge?.behaviour !== "delays_refunds") return answerFor(charge);
			const delayed = `refund_${randomUUID()}`;
			await tx.query("INSERT INTO sandbox.delayed_refunds VALUES ($1, $2)", [
				delayed,
				inMs(REFUND_DELAY_MS),
			]);
			return { isPending: true, reference: delayed };
		}),

		check: ({ kind, reference }) => CHECKS[kind](reference),

		/** Gives whether the bank was still waiting. */
		answerForBank: async (reference, isApproved) =>
			Boolean(
				await change(
					db,
					`UPDATE sandbox.charges SET held = asked * $2::int, asked = 0
					WHERE reference = $1 AND asked > 0`,
					[reference, Number(isApproved)],
				),
			),
	};
};
