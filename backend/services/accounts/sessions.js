import { createHash, createHmac, randomBytes, randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS, Refusal, SECOND_MS } from "@towtruck/common";
import jwt from "jsonwebtoken";
import { LRUCache } from "lru-cache";
import { Op } from "sequelize";
import { after } from "../support/time.js";

const ACCESS_LIFE_MS = 60 * MINUTE_MS;
const SESSION_LIFE_MS = 90 * DAY_MS;
const TOKENS_KEPT = 10_000;

const unauthorised = () =>
	new Refusal("unauthorised", "Please sign in again.", { status: 401 });

const hashOf = token => createHash("sha256").update(token).digest("hex");

export const createSessions = ({ db, clock, events, secretKey }) => {
	const nowInSeconds = () => Math.floor(clock.now() / SECOND_MS);

	const tokensFor = (sessionId, refresh_token) => ({
		access_token: jwt.sign({ sid: sessionId, iat: nowInSeconds() }, secretKey, {
			expiresIn: ACCESS_LIFE_MS / SECOND_MS,
		}),
		refresh_token,
	});

	const findByToken = token =>
		db.Session.row({
			[Op.or]: { token_hash: hashOf(token), previous_hash: hashOf(token) },
			expires_at: { [Op.gt]: clock.now() },
		});

	// A signature is checked once. The expiry and the session are checked on every call.
	const signed = new LRUCache({
		max: TOKENS_KEPT,
		memoMethod: token =>
			jwt.verify(token, secretKey, { algorithms: ["HS256"], ignoreExpiration: true }),
	});

	const readClaims = accessToken => {
		try {
			const claims = signed.memo(accessToken);
			if (nowInSeconds() < claims.exp) return claims;
		} catch {
			// A forged token gets the same answer as an expired one.
		}
		throw unauthorised();
	};

	return {
		async start(accountId) {
			const id = randomUUID();
			const token = randomBytes(32).toString("base64url");
			await db.Session.insert({
				id,
				account_id: accountId,
				token_hash: hashOf(token),
				expires_at: after(clock.now(), SESSION_LIFE_MS),
			});
			return tokensFor(id, token);
		},

		/**
		 * Each token has one successor, and works until that successor is used. A client
		 * whose reply was lost can therefore ask again and get the same answer.
		 */
		async refresh(token) {
			const session = await findByToken(token);
			if (!session) throw unauthorised();
			const successor = createHmac("sha256", secretKey)
				.update(`refresh:${token}`)
				.digest("base64url");
			await db.Session.patch(
				{ id: session.id, token_hash: hashOf(token) },
				{
					token_hash: hashOf(successor),
					previous_hash: hashOf(token),
					expires_at: after(clock.now(), SESSION_LIFE_MS),
				},
			);
			return tokensFor(session.id, successor);
		},

		/** Who holds this access token. `role` is null until the profile is set up. */
		async identify(accessToken) {
			const [user] = await db.query(
				`SELECT s.account_id AS id, s.id AS session_id, p.role, p.name, p.phone
				FROM sessions s LEFT JOIN profiles p ON p.id = s.account_id WHERE s.id = $1`,
				[readClaims(accessToken).sid],
			);
			if (!user) throw unauthorised();
			return user;
		},

		isOpen: async sessionId => Boolean(await db.Session.row(sessionId)),

		/** Gives the account whose session it was, if any. */
		async end(token) {
			const session = await findByToken(token);
			if (!session) return null;
			await db.Session.remove(session.id);
			db.afterCommit(() => events.disconnect({ sessionId: session.id }));
			return session.account_id;
		},

		async endAll(accountId) {
			await db.Session.remove({ account_id: accountId });
			db.afterCommit(() => events.disconnect({ userId: accountId }));
		},

		pruneExpired: () => db.Session.remove({ expires_at: { [Op.lte]: clock.now() } }),
	};
};
