import { conflict } from "@towtruck/common";

/**
 * Saves a row that colleagues edit too, and gives it as it was `before` and as it is `saved`.
 * With the `version` that the operator saw, a save over someone else's change is refused.
 */
export const saveSharedRow = async ({ db }, table, key, { version: seen, ...values }) => {
	// The row may not exist yet, so it cannot be the lock.
	await db.query("SELECT pg_advisory_xact_lock(hashtext($1))", [table]);
	const before = await db[table].row(key);
	const version = before?.version ?? 0;
	const isChange = Object.keys(values).some(name => before?.[name] !== values[name]);
	if (!isChange) return { before, saved: before };
	if (seen !== undefined && seen !== version) {
		throw conflict(
			"changed_meanwhile",
			"A colleague saved a change while you were editing. Check the values, and save again.",
			{ version },
		);
	}
	const saved = { ...key, ...values, version: version + 1 };
	await db[table].upsert(saved);
	return { before, saved };
};
