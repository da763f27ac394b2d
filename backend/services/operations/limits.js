import { createHmac } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS, Refusal, SECOND_MS } from "@towtruck/common";
import {
	RateLimiterMemory,
	RateLimiterPostgres,
	RateLimiterRes,
} from "rate-limiter-flexible";
import { normaliseContact } from "../accounts/contacts.js";

// Address limits are wide, because a mobile network puts many phones behind one address.
// An `isLocal` limit is counted by each process alone, and so costs no query.
const LIMITS = {
	code: [
		{ per: "address", most: 100, inMs: HOUR_MS },
		{ per: "contact", most: 5, inMs: 10 * MINUTE_MS },
		{ per: "contact", most: 30, inMs: DAY_MS },
	],
	codeCheck: [{ per: "address", most: 300, inMs: HOUR_MS }],
	quote: [{ per: "user", most: 30, inMs: MINUTE_MS }],
	geo: [{ per: "user", most: 180, inMs: MINUTE_MS }],
	upload: [{ per: "user", most: 60, inMs: HOUR_MS }],
	event: [{ per: "user", most: 60, inMs: MINUTE_MS }],
	ping: [{ per: "user", most: 120, inMs: MINUTE_MS, isLocal: true }],
	member: [{ per: "user", most: 600, inMs: MINUTE_MS, isLocal: true }],
	anyone: [{ per: "address", most: 6000, inMs: MINUTE_MS, isLocal: true }],
};

const isLoopback = address => /^(::1$|(::ffff:)?127\.)/.test(address);

const tooMany = ({ msBeforeNext }) => {
	const retry_after_s = Math.ceil(msBeforeNext / SECOND_MS);
	const wait =
		retry_after_s <= 60 ? "a minute" : `${Math.ceil(retry_after_s / 60)} minutes`;
	return new Refusal("rate_limited", `Too many tries. Wait ${wait}, and try again.`, {
		status: 429,
		retry_after_s,
	});
};

export const createLimiters = ({ db }) => {
	const shared = {
		storeType: "client",
		storeClient: {
			query: async ({ text, values }) => ({ rows: await db.query(text, values) }),
		},
		tableName: "rate_limits",
		tableCreated: true,
		clearExpiredByTimeout: false,
	};

	const limitersOf = (name, rules) =>
		rules.map(({ per, most, inMs, isLocal }, index) => {
			const options = {
				keyPrefix: `${name}${index}`,
				points: most,
				duration: inMs / SECOND_MS,
			};
			return {
				per,
				limiter: isLocal
					? new RateLimiterMemory(options)
					: new RateLimiterPostgres({ ...options, ...shared }),
			};
		});
	return new Map(
		Object.entries(LIMITS).map(([name, rules]) => [name, limitersOf(name, rules)]),
	);
};

// The table outlives a deleted account, so it holds no contact or address in the clear.
const disguise = ({ secretKey }, text) =>
	createHmac("sha256", secretKey).update(`limit:${text}`).digest("base64url");

const KEYS = {
	user: (_world, { user }) => user.id,
	address: (world, { address }) => disguise(world, address),
	contact: (world, { contact }) =>
		typeof contact === "string" &&
		disguise(world, normaliseContact(contact, world.settings.country).address),
};

/** Counts one use by a caller: their `address`, and `user` or `contact` if known. */
export const spend = async (world, name, caller) => {
	if (world.settings.mode === "demo" && isLoopback(caller.address)) return;
	for (const { per, limiter } of world.memory.limiters.get(name)) {
		const key = KEYS[per](world, caller);
		if (!key) continue;
		await limiter.consume(key).catch(result => {
			throw result instanceof RateLimiterRes ? tooMany(result) : result;
		});
	}
};

export const pruneExpired = ({ db }) =>
	db.query("DELETE FROM rate_limits WHERE expire < $1", [Date.now()]);
