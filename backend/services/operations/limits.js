import { createHmac } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS, Refusal, SECOND_MS } from "@towtruck/common";
import {
	RateLimiterMemory,
	RateLimiterPostgres,
	RateLimiterRes,
} from "rate-limiter-flexible";
import { isLoopback, networkOf } from "../../config/addresses.js";

const TEN_MINUTES_MS = 10 * MINUTE_MS;

// Each rule counts `per` some facts about the caller, or with none, for everybody. Network
// limits are wide, because a mobile network puts many phones behind one address. An `isLocal`
// limit is counted by each process alone, and so costs no query.
const listLimits = ({ smsDailyBudget }) => {
	const texts = (share, ...per) => ({
		per,
		most: Math.ceil(smsDailyBudget * share),
		inMs: DAY_MS,
	});
	return {
		anyone: [{ per: ["network"], most: 6000, inMs: MINUTE_MS, isLocal: true }],
		member: [{ per: ["user"], most: 600, inMs: MINUTE_MS, isLocal: true }],
		ping: [{ per: ["user"], most: 120, inMs: MINUTE_MS, isLocal: true }],
		event: [{ per: ["user"], most: 60, inMs: MINUTE_MS, isLocal: true }],
		socket: [{ per: ["session"], most: 60, inMs: MINUTE_MS, isLocal: true }],
		quote: [{ per: ["user"], most: 30, inMs: MINUTE_MS }],
		geo: [{ per: ["user"], most: 180, inMs: MINUTE_MS }],
		upload: [{ per: ["user"], most: 60, inMs: HOUR_MS }],

		newContact: [{ per: ["network"], most: 500, inMs: HOUR_MS }],
		code: [
			{ per: ["contact", "network"], most: 8, inMs: TEN_MINUTES_MS },
			{ per: ["contact"], most: 12, inMs: TEN_MINUTES_MS },
			{ per: ["contact"], most: 40, inMs: DAY_MS },
		],
		signIn: [{ per: ["contact"], most: 30, inMs: DAY_MS }],
		guess: [{ per: ["contact", "network"], most: 5, inMs: TEN_MINUTES_MS }],
		dailyGuess: [
			{ per: ["contact", "network"], most: 20, inMs: DAY_MS },
			{ per: ["network"], most: 500, inMs: DAY_MS },
			{ per: ["contact"], most: 100, inMs: DAY_MS },
		],

		text: [texts(1)],
		newText: [texts(0.25, "network"), texts(0.8)],
		textAbroad: [texts(0.2)],
		newTextAbroad: [texts(0.05, "network"), texts(0.15)],
		warning: [{ per: ["topic"], most: 1, inMs: DAY_MS }],
	};
};

export const tooMany = (waitMs, details) => {
	const retry_after_s = Math.ceil(waitMs / SECOND_MS);
	const wait =
		retry_after_s <= 60 ? "a minute" : `${Math.ceil(retry_after_s / 60)} minutes`;
	const { message = `Too many tries. Wait ${wait}, and try again.`, ...others } =
		details ?? {};
	return new Refusal("rate_limited", message, { status: 429, retry_after_s, ...others });
};

export const createLimiters = ({ db, settings }) => {
	const shared = {
		storeType: "client",
		storeClient: {
			query: async ({ text, values }) => {
				const rows = await db.query(text, values);
				return { rows, rowCount: rows.length };
			},
		},
		tableName: "rate_limits",
		tableCreated: true,
		clearExpiredByTimeout: false,
	};

	const withLimiters = (name, rules) =>
		rules.map(({ per, most, inMs, isLocal }, index) => {
			const options = {
				keyPrefix: `${name}${index}`,
				points: most,
				duration: inMs / SECOND_MS,
			};
			const limiter = isLocal
				? new RateLimiterMemory(options)
				: new RateLimiterPostgres({ ...options, ...shared });
			return { name, per, most, limiter };
		});
	return new Map(
		Object.entries(listLimits(settings)).map(([name, rules]) => [
			name,
			withLimiters(name, rules),
		]),
	);
};

// The table outlives a deleted account, so it holds no contact or address in the clear.
const disguise = ({ secretKey }, text) =>
	createHmac("sha256", secretKey).update(`limit:${text}`).digest("base64url");

const FACTS = {
	user: (_world, { user }) => user.id,
	session: (_world, { sessionId }) => sessionId,
	topic: (_world, { topic }) => topic,
	network: (world, { address = "" }) => disguise(world, networkOf(address)),
	contact: (world, { contact }) => disguise(world, contact),
};

const rulesFor = (world, names, caller) =>
	names
		.flatMap(name => world.memory.limiters.get(name))
		.map(rule => ({
			...rule,
			key: rule.per.map(fact => FACTS[fact](world, caller)).join(" "),
		}));

const consume = ({ limiter, key }) =>
	limiter.consume(key).catch(result => {
		if (result instanceof RateLimiterRes) return result;
		throw result;
	});

/**
 * Counts one use under every rule of the `names`, or under none if one gives a `refusal`.
 * `counts` says how much of each is used. Call it outside any transaction.
 */
export const take = async (world, names, caller) => {
	const counts = [];
	const giveBack = async () => {
		for (const { limiter, key } of counts) await limiter.reward(key);
	};
	for (const rule of rulesFor(world, names, caller)) {
		const { consumedPoints, msBeforeNext } = await consume(rule);
		counts.push({ ...rule, used: Math.min(consumedPoints, rule.most) });
		if (consumedPoints <= rule.most) continue;
		await giveBack();
		return { counts, refusal: tooMany(msBeforeNext), giveBack: async () => {} };
	}
	return { counts, refusal: null, giveBack };
};

/** The refusal that one more use would get, if any. */
export const peek = async (world, name, caller) => {
	for (const { limiter, key, most } of rulesFor(world, [name], caller)) {
		const tally = await limiter.get(key);
		if (tally?.consumedPoints >= most) return tooMany(tally.msBeforeNext);
	}
	return null;
};

export const forget = async (world, name, caller) => {
	for (const { limiter, key } of rulesFor(world, [name], caller))
		await limiter.delete(key);
};

/** Whether rates are lifted for a caller, as they are for the demo's own trucks. */
export const isExempt = ({ settings }, { address = "" }) =>
	settings.mode === "demo" && isLoopback(address);

/** Counts one use, or throws the refusal. */
export const spend = async (world, name, caller) => {
	if (isExempt(world, caller)) return;
	const { refusal } = await take(world, [name], caller);
	if (refusal) throw refusal;
};

export const pruneExpired = ({ db }) =>
	db.query("DELETE FROM rate_limits WHERE expire < $1", [Date.now()]);
