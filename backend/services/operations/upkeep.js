import { DAY_MS } from "@towtruck/common";
import { after } from "../support/time.js";

export const POSITIONS_KEPT_MS = 30 * DAY_MS;
export const LOOSE_PHOTOS_KEPT_MS = 7 * DAY_MS;

const PRUNE_PHOTOS = `
	DELETE FROM photos p WHERE created_at < $1 AND created_at >= $2 AND NOT EXISTS (
		SELECT FROM jobs j WHERE (j.customer_id = p.owner_id OR j.driver_id = p.owner_id) AND '/photos/' || p.id = ANY (
			j.photo_urls || j.pickup_photo_urls || j.drop_photo_urls || (j.driver ->> 'portrait_url')
		)
	) AND NOT EXISTS (
		SELECT FROM driver_accounts d WHERE d.profile_id = p.owner_id
			AND '/photos/' || p.id = ANY (d.doc_photo_urls || d.portrait_url)
	)`;

const ago = (clock, ms) => after(clock.now(), -ms);

export const prunePositions = ({ db, clock }) =>
	db.query("DELETE FROM location_pings WHERE at < $1", [ago(clock, POSITIONS_KEPT_MS)]);

/** Uploads that were never attached. Photos past twice that age are not looked at again. */
export const prunePhotos = ({ db, clock }) =>
	db.query(PRUNE_PHOTOS, [
		ago(clock, LOOSE_PHOTOS_KEPT_MS),
		ago(clock, 2 * LOOSE_PHOTOS_KEPT_MS),
	]);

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
