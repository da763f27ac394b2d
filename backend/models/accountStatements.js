const SESSION_USER = `
	SELECT s.account_id AS id, s.id AS session_id, s.expires_at AS session_ends_at,
		p.role, p.name, p.phone
	FROM sessions s LEFT JOIN profiles p ON p.id = s.account_id WHERE s.id = $1`;

/** Every signed-in call runs this. */
export const findSessionUser = (db, sessionId) => db.queryOne(SESSION_USER, [sessionId]);
