import { DAY_MS, HOUR_MS, Refusal, SECOND_MS, notFound } from "@towtruck/common";
import { after } from "../support/time.js";
import { toJpeg } from "./photoEncoding.js";

export const LOOSE_PHOTOS_KEPT_MS = 7 * DAY_MS;
const DAILY_QUOTA_MB = 250;
const REVIEWED_AT_ONCE = 200;

const urlOf = id => `/photos/${id}`;
const idOf = url => url.split("/").at(-1);

// A driver sees the customer's photos only until the job ends.
const SHOWN_ON_A_JOB = `
	SELECT FROM jobs WHERE (customer_id = $1 OR (driver_id = $1 AND ended_at IS NULL)) AND (
		$2 = ANY (photo_urls || pickup_photo_urls || drop_photo_urls)
		OR $2 = driver ->> 'portrait_url'
	) LIMIT 1`;

const STORED_SINCE = `
	SELECT coalesce(sum(octet_length(jpeg)), 0) AS bytes FROM photos
	WHERE owner_id = $1 AND created_at > $2`;

const REMOVE_LOOSE = `
	DELETE FROM photos p WHERE id = ANY ($1) AND NOT EXISTS (
		SELECT FROM jobs j WHERE (j.customer_id = p.owner_id OR j.driver_id = p.owner_id)
			AND '/photos/' || p.id = ANY (
				j.photo_urls || j.pickup_photo_urls || j.drop_photo_urls || (j.driver ->> 'portrait_url')
			)
	) AND NOT EXISTS (
		SELECT FROM driver_accounts d WHERE d.profile_id = p.owner_id
			AND '/photos/' || p.id = ANY (d.doc_photo_urls || d.portrait_url)
	)`;

const REVIEW = `
	UPDATE photos SET is_kept = true WHERE id IN (
		SELECT id FROM photos WHERE NOT is_kept AND created_at < $1 LIMIT ${REVIEWED_AT_ONCE}
	) RETURNING id`;

export const store = async (world, owner, upload) => {
	const jpeg = await toJpeg(upload);
	const now = world.clock.now();
	return world.db.transaction(async db => {
		await db.Profile.lock(owner.id);
		const { bytes } = await db.queryOne(STORED_SINCE, [owner.id, after(now, -DAY_MS)]);
		if (bytes + jpeg.length > DAILY_QUOTA_MB * 1e6) {
			const message = `You can add ${DAILY_QUOTA_MB} MB of photos in 24 hours. Try again later.`;
			throw new Refusal("photo_quota", message, {
				status: 429,
				field: "photo",
				retry_after_s: HOUR_MS / SECOND_MS,
			});
		}
		const { id } = await db.Photo.insert({ owner_id: owner.id, jpeg, created_at: now });
		return { url: urlOf(id) };
	});
};

export const read = async ({ db }, user, id) => {
	const photo = await db.Photo.row(id);
	const isVisible =
		photo &&
		(photo.owner_id === user.id ||
			user.role === "operator" ||
			(await db.queryOne(SHOWN_ON_A_JOB, [user.id, urlOf(id)])));
	if (!isVisible) throw notFound("photo");
	return photo.jpeg;
};

/** Attaching a photo shows it to others, so only its owner may. */
export const assertOwned = async ({ db }, owner, urls, field) => {
	const ids = [...new Set(urls.map(idOf))];
	if (ids.length === 0) return;
	if ((await db.Photo.count({ id: ids, owner_id: owner.id })) < ids.length) {
		throw new Refusal("unknown_photo", "A photo was not found. Upload it again.", {
			field,
		});
	}
};

/** Removes those of these photos that no job and no driver's papers show any more. */
export const removeIfLoose = ({ db }, urls) => db.query(REMOVE_LOOSE, [urls.map(idOf)]);

/** Looks once at each upload that is old enough, and removes it if it was never attached. */
export const pruneLoose = async ({ db, clock }) => {
	const reviewSome = async tx => {
		const due = await tx.query(REVIEW, [after(clock.now(), -LOOSE_PHOTOS_KEPT_MS)]);
		await tx.query(REMOVE_LOOSE, [due.map(({ id }) => id)]);
		return due.length;
	};
	while ((await db.transaction(reviewSome)) === REVIEWED_AT_ONCE);
};
