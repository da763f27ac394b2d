import { DAY_MS } from "@towtruck/common";
import { after } from "../support/time.js";

const POSITIONS_KEPT_MS = 30 * DAY_MS;
const LOOSE_PHOTOS_KEPT_MS = 7 * DAY_MS;

const PRUNE_PHOTOS = `
	DELETE FROM photos p WHERE created_at < $1 AND created_at >= $2 AND NOT EXISTS (
		SELECT FROM jobs j WHERE (j.customer_id = p.owner_id OR j.driver_id = p.owner_id) AND '/photos/' || p.id = ANY (
			j.photo_urls || j.pickup_photo_urls || j.drop_photo_urls || (j.driver ->> 'portrait_url')
		)
	) AND NOT EXISTS (
		SELECT FROM driver_accounts d WHERE d.profile_id = p.owner_id
			AND '/photos/' || p.id = ANY (d.doc_photo_urls || d.portrait_url)
	)`;

export const createUpkeep = ({ db, clock }) => {
	const ago = ms => after(clock.now(), -ms);

	/** PostgreSQL does this by itself. Table by table, requests get a turn in between. */
	const tendEmbedded = command => async () => {
		if (db.isShared) return;
		const tables = await db.query(
			"SELECT relid::regclass::text AS name FROM pg_stat_user_tables",
		);
		for (const { name } of tables) await db.sequelize.query(`${command} ${name}`);
		await db.sequelize.query("CHECKPOINT");
	};

	return {
		checkDatabase: () => db.query("SELECT 1"),

		prunePositions: () =>
			db.query("DELETE FROM location_pings WHERE at < $1", [ago(POSITIONS_KEPT_MS)]),

		/** Uploads that were never attached. Photos past twice that age are not looked at again. */
		prunePhotos: () =>
			db.query(PRUNE_PHOTOS, [ago(LOOSE_PHOTOS_KEPT_MS), ago(2 * LOOSE_PHOTOS_KEPT_MS)]),

		vacuum: tendEmbedded("VACUUM"),
		analyse: tendEmbedded("ANALYZE"),
	};
};
