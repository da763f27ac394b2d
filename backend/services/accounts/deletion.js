import { ACTIVE_STATUSES, DAY_MS, conflict } from "@towtruck/common";
import { Op } from "sequelize";
import * as duty from "../drivers/duty.js";
import * as cards from "../payments/cards.js";
import { pick } from "../support/pick.js";
import { after } from "../support/time.js";
import { inTransaction } from "../support/transaction.js";
import * as sessions from "./sessions.js";

// Long enough for a last dispute or payout, and well inside the promised 30 days.
export const PURGE_AFTER_MS = 7 * DAY_MS;

const THEIR_JOBS = "SELECT id FROM jobs WHERE customer_id = $1";

// What the account's own removal does not cascade to. Amounts, dates and services stay, and
// so do the other person's own rating and reports.
const PURGES = [
	"DELETE FROM location_pings WHERE driver_id = $1",
	`DELETE FROM location_pings WHERE job_id IN (${THEIR_JOBS})`,
	`DELETE FROM messages WHERE job_id IN (${THEIR_JOBS})`,
	`DELETE FROM photos WHERE id IN (
		SELECT right(unnest(pickup_photo_urls || drop_photo_urls), 36)::uuid
		FROM jobs WHERE customer_id = $1
	)`,
	`UPDATE offers SET polyline = NULL, considered = '[]'
	WHERE driver_id = $1 OR job_id IN (${THEIR_JOBS})`,
	`UPDATE ratings SET comment = NULL WHERE job_id IN (${THEIR_JOBS})`,
	"UPDATE disputes SET reason = NULL, resolution = NULL WHERE opened_by = $1",
	`UPDATE operator_actions SET reason = NULL
	WHERE subject_id IN (
		SELECT $1::uuid::text UNION SELECT id::text FROM jobs WHERE $1 IN (customer_id, driver_id)
	)`,
	`WITH closed AS (
		UPDATE debts SET status = 'written_off' WHERE customer_id = $1 AND status = 'open'
		RETURNING job_id
	)
	UPDATE jobs SET amount_unpaid = 0, is_debt_closed = true FROM closed WHERE id = job_id`,
	`UPDATE jobs SET driver = NULL, pickup_photo_urls = '{}', drop_photo_urls = '{}',
		photo_stamps = '{}'
	WHERE driver_id = $1`,
	`UPDATE payments SET card = NULL, confirm_url = NULL WHERE job_id IN (${THEIR_JOBS})`,
	"UPDATE jobs SET card = NULL, paid_late_with = paid_late_with - 'card' WHERE customer_id = $1",
	"UPDATE jobs SET first_driver_id = NULL WHERE first_driver_id = $1",
	"UPDATE driver_accounts SET held_for = NULL, held_until = NULL WHERE held_for = $1",
	`UPDATE jobs SET customer = NULL, vehicle = NULL, vehicle_id = NULL, note = NULL,
		answers = answers - 'anyone_hurt', polyline = NULL,
		contact_name = NULL, contact_phone = NULL, keys_taken_by = NULL, keys_left_at = NULL,
		confirmed_pickup = NULL, onward = NULL, drop_opening_hours = NULL, photo_stamps = '{}',
		origin = NULL, share_token = NULL,
		photo_urls = '{}', pickup_photo_urls = '{}', drop_photo_urls = '{}',
		pickup_lat = NULL, pickup_lng = NULL, pickup_heading = NULL, pickup_address = NULL,
		drop_lat = NULL, drop_lng = NULL, drop_address = NULL
	WHERE customer_id = $1`,
];

/** Detaches the sign-in at once, and leaves the rest to the purge. */
export const request = (world, user) =>
	inTransaction(world, async tx => {
		const { db, clock } = tx;
		const now = clock.now();
		// Both steps take the locks that a racing confirm or accept would need.
		if (user.role === "driver") await duty.standDown(tx, user.id);
		await db.Job.patchAll(
			{ customer_id: user.id, status: ["quoted", "no_driver"] },
			{ expires_at: now },
		);
		if (await db.Job.row({ [`${user.role}_id`]: user.id, status: ACTIVE_STATUSES })) {
			throw conflict("job_active", "Finish or cancel your current job first.");
		}

		const isFirst = await db.Profile.patch(
			{ id: user.id, deleted_at: null },
			{ deleted_at: now },
		);
		const { contact } = await db.Account.row(user.id);
		await db.SignInCode.remove({ contact });
		await db.Account.patch(user.id, { contact: null });
		await sessions.endAll(tx, user.id);
		const ofUser = { profile_id: user.id };
		const stored = isFirst
			? await db.DeletionRequest.insert({ ...ofUser, requested_at: now, status: "open" })
			: await db.DeletionRequest.row(ofUser);
		return pick(stored, ["id", "profile_id", "requested_at", "status"]);
	});

/** Our own data goes first. The request stays open until the processor's has gone too. */
const purge = async (world, { id, profile_id }) => {
	await world.db.transaction(async db => {
		for (const sql of PURGES) await db.query(sql, [profile_id]);
		await db.Account.remove(profile_id);
	});
	await cards.forgetCustomer(world, profile_id);
	await world.db.DeletionRequest.patch(id, { status: "done" });
};

export const purgeDue = async world => {
	const due = await world.db.DeletionRequest.rows({
		status: "open",
		requested_at: { [Op.lte]: after(world.clock.now(), -PURGE_AFTER_MS) },
	});
	for (const each of due) {
		await world.background.isolate(`purge ${each.id}`, () => purge(world, each));
	}
};
