import { Refusal, notFound } from "@towtruck/common";
import sharp from "sharp";

const MAX_MEGAPIXELS = 64;
const LONGEST_SIDE = 2048;
const PHOTO_FORMATS = ["jpeg", "png", "webp"];

// Each photo is processed once, so a cache would only hold memory.
sharp.cache(false);

const urlOf = id => `/photos/${id}`;
const idOf = url => url.split("/").at(-1);

const refuse = (code, message) => new Refusal(code, message, { field: "photo" });

const notAnImage = () => {
	throw refuse("not_an_image", "That file is not a whole JPEG, PNG or WebP image.");
};

/** Encoding afresh drops EXIF, and with it the place where the photo was taken. */
const toJpeg = async upload => {
	if (upload.length === 0) notAnImage();
	const image = sharp(upload, { limitInputPixels: false });
	const { format, width, height } = await image.metadata().catch(notAnImage);
	if (!PHOTO_FORMATS.includes(format)) notAnImage();
	if (width * height > MAX_MEGAPIXELS * 1e6) {
		throw refuse(
			"photo_too_large",
			`A photo can have ${MAX_MEGAPIXELS} megapixels at most.`,
		);
	}
	return image
		.rotate()
		.resize(LONGEST_SIDE, LONGEST_SIDE, { fit: "inside", withoutEnlargement: true })
		.flatten({ background: "white" })
		.jpeg()
		.toBuffer()
		.catch(notAnImage);
};

const isOnJobOf = async (db, user, url) => {
	const jobs = await db.query(
		`SELECT 1 FROM jobs WHERE (customer_id = $1 OR driver_id = $1) AND (
			$2 = ANY (photo_urls || pickup_photo_urls || drop_photo_urls)
			OR $2 = driver ->> 'portrait_url'
		) LIMIT 1`,
		[user.id, url],
	);
	return jobs.length > 0;
};

export const store = async ({ db, clock }, owner, upload) => {
	const jpeg = await toJpeg(upload);
	const photo = { owner_id: owner.id, jpeg, created_at: clock.now() };
	return { url: urlOf((await db.Photo.insert(photo)).id) };
};

export const read = async ({ db }, user, id) => {
	const photo = await db.Photo.row(id);
	const isVisible =
		photo &&
		(photo.owner_id === user.id ||
			user.role === "operator" ||
			(await isOnJobOf(db, user, urlOf(id))));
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
