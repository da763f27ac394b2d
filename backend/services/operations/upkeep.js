import { DAY_MS } from "@towtruck/common";
import { after } from "../support/time.js";

export const POSITIONS_KEPT_MS = 30 * DAY_MS;
export const POSITIONS_PER_BATCH = 5000;

const PRUNE_POSITIONS = `
	WITH pruned AS (
		DELETE FROM location_pings WHERE ctid = ANY (ARRAY (
			SELECT ctid FROM location_pings WHERE at < $1 ORDER BY at LIMIT ${POSITIONS_PER_BATCH}
		)) RETURNING 1
	)
	SELECT count(*)::int FROM pruned`;

const ago = (clock, ms) => after(clock.now(), -ms);

/** In batches, so that a backlog neither holds up requests nor passes the time limit. */
export const prunePositions = async ({ db, clock }) => {
	const values = [ago(clock, POSITIONS_KEPT_MS)];
	while ((await db.queryOne(PRUNE_POSITIONS, values)).count === POSITIONS_PER_BATCH);
};

/** PostgreSQL does this by itself. Table by table, requests get a turn in between. */
const tendEmbedded = async (db, command) => {
	if (db.isShared) return;
	const tables = await db.query(
		"SELECT relid::regclass::text AS name FROM pg_stat_user_tables",
	);
	for (const { name } of tables) await db.script(`${command} ${name}`);
	await db.script("CHECKPOINT");
};

export const vacuum = ({ db }) => tendEmbedded(db, "VACUUM");

export const analyse = ({ db }) => tendEmbedded(db, "ANALYZE");
