import { createHash, createHmac } from "node:crypto";
import { DAY_MS, MINUTE_MS, Refusal, SECOND_MS } from "@towtruck/common";
import jwt from "jsonwebtoken";
import { LRUCache } from "lru-cache";
import { Op } from "sequelize";
import { findSessionUser } from "../../models/accountStatements.js";
import { after } from "../support/time.js";

const ACCESS_LIFE_MS = 60 * MINUTE_MS;
const SESSION_LIFE_MS = 90 * DAY_MS;
// An operator sees everybody's data, often from a shared desk.
const OPERATOR_SESSION_LIFE_MS = DAY_MS;
const TOKENS_KEPT = 10_000;

const unauthorised = () =>
	new Refusal("unauthorised", "Please sign in again.", { status: 401 });

const hashOf = token => createHash("sha256").update(token).digest("hex");

const deriveToken = ({ secretKey }, text) =>
	createHmac("sha256", secretKey).update(text).digest("base64url");

const expiryFor = async ({ db, clock }, accountId) => {
	const isOperator = (await db.Profile.row(accountId))?.role === "operator";
	return after(clock.now(), isOperator ? OPERATOR_SESSION_LIFE_MS : SESSION_LIFE_MS);
};

const nowInSeconds = clock => Math.floor(clock.now() / SECOND_MS);

const tokensFor = ({ clock, secretKey }, sessionId, refresh_token) => ({
	access_token: jwt.sign({ sid: sessionId, iat: nowInSeconds(clock) }, secretKey, {
		expiresIn: ACCESS_LIFE_MS / SECOND_MS,
	}),
	refresh_token,
});

const findByToken = ({ db, clock }, token) =>
	db.Session.row({
		[Op.or]: { token_hash: hashOf(token), previous_hash: hashOf(token) },
		expires_at: { [Op.gt]: clock.now() },
	});

/** A signature is checked once. The expiry and the session are checked on every call. */
export const createTokenMemory = ({ secretKey }) =>
	new LRUCache({
		max: TOKENS_KEPT,
		memoMethod: token =>
			jwt.verify(token, secretKey, { algorithms: ["HS256"], ignoreExpiration: true }),
	});

const readClaims = ({ clock, memory }, accessToken) => {
	try {
		const claims = memory.tokens.memo(accessToken);
		if (nowInSeconds(clock) < claims.exp) return claims;
	} catch {
		// A forged token gets the same answer as an expired one.
	}
	throw unauthorised();
};

/** The session that an access token names, found without a query. It may have ended. */
export const idIn = (world, accessToken) => readClaims(world, accessToken).sid;

/** `seed` is random text, by which `resume` finds the session. */
export const start = async (world, accountId, seed) => {
	const token = deriveToken(world, `start:${seed}`);
	const { id } = await world.db.Session.insert({
		account_id: accountId,
		token_hash: hashOf(token),
		expires_at: await expiryFor(world, accountId),
	});
	return { id, tokens: tokensFor(world, id, token) };
};

/** The first tokens of the session that `seed` started, if they still work. */
export const resume = async (world, seed) => {
	const token = deriveToken(world, `start:${seed}`);
	const session = await findByToken(world, token);
	return session && tokensFor(world, session.id, token);
};

/**
 * Each token has one successor, and works until that successor is used. A client whose
 * reply was lost can therefore ask again and get the same answer.
 */
export const refresh = async (world, token) => {
	const session = await findByToken(world, token);
	if (!session) throw unauthorised();
	const successor = deriveToken(world, `refresh:${token}`);
	await world.db.Session.patch(
		{ id: session.id, token_hash: hashOf(token) },
		{
			token_hash: hashOf(successor),
			previous_hash: hashOf(token),
			expires_at: await expiryFor(world, session.account_id),
		},
	);
	return tokensFor(world, session.id, successor);
};

/** Who holds this access token. `role` is null until the profile is set up. */
export const identify = async (world, accessToken) => {
	const user = await findSessionUser(world.db, idIn(world, accessToken));
	if (!user) throw unauthorised();
	return user;
};

export const isOpen = async ({ db, clock }, sessionId) =>
	(await findSessionUser(db, sessionId))?.session_ends_at > clock.now();

/** Gives the session that has ended, if any. */
export const end = async (world, token) => {
	const { db, events } = world;
	const session = await findByToken(world, token);
	if (!session) return null;
	await db.Session.remove(session.id);
	db.afterCommit(() => events.disconnect({ sessionId: session.id }));
	return session;
};

export const endAll = async ({ db, events }, accountId) => {
	await db.Session.remove({ account_id: accountId });
	db.afterCommit(() => events.disconnect({ userId: accountId }));
};

export const pruneExpired = ({ db, clock }) =>
	db.Session.remove({ expires_at: { [Op.lte]: clock.now() } });
