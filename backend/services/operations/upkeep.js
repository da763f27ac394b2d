import { DAY_MS } from "@towtruck/common";
import { after } from "../support/time.js";

export const POSITIONS_KEPT_MS = 30 * DAY_MS;

const ago = (clock, ms) => after(clock.now(), -ms);

export const prunePositions = ({ db, clock }) =>
	db.query("DELETE FROM location_pings WHERE at < $1", [ago(clock, POSITIONS_KEPT_MS)]);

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
