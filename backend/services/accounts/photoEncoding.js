import { Refusal } from "@towtruck/common";
import pLimit from "p-limit";
import sharp from "sharp";

const MAX_MEGAPIXELS = 64;
const LONGEST_SIDE = 2048;
const PHOTO_FORMATS = ["jpeg", "png", "webp"];

// Most images are read a few rows at a time, but an interlaced one must be held whole.
const MOST_BYTES_HELD = 200e6;
// Large images queue by themselves, so they never hold up a phone's ordinary photos.
const LARGE_PIXELS = 13e6;
const MOST_LARGE_WAITING = 8;
const [ordinaryQueue, largeQueue] = [pLimit(2), pLimit(1)];

// Each photo is processed once, so a cache would only hold memory.
sharp.cache(false);

const refuse = (code, message, details) =>
	new Refusal(code, message, { field: "photo", ...details });

const notAnImage = () => {
	throw refuse("not_an_image", "That file is not a whole JPEG, PNG or WebP image.");
};

const chooseQueue = ({ width, height, channels, depth, isProgressive }) => {
	const pixels = width * height;
	if (pixels > MAX_MEGAPIXELS * 1e6) {
		throw refuse(
			"photo_too_large",
			`A photo can have ${MAX_MEGAPIXELS} megapixels at most.`,
		);
	}
	if (
		isProgressive &&
		pixels * channels * (depth === "ushort" ? 2 : 1) > MOST_BYTES_HELD
	) {
		throw refuse(
			"photo_too_large",
			"That image is too large to be interlaced. Save it smaller.",
		);
	}
	if (pixels <= LARGE_PIXELS) return ordinaryQueue;
	if (largeQueue.pendingCount < MOST_LARGE_WAITING) return largeQueue;
	throw refuse("rate_limited", "Many large photos are waiting. Try again in a minute.", {
		status: 429,
		retry_after_s: 60,
	});
};

/** Encoding afresh drops EXIF, and with it the place where the photo was taken. */
export const toJpeg = async upload => {
	if (upload.length === 0) notAnImage();
	const image = sharp(upload, { limitInputPixels: false });
	const header = await image.metadata().catch(notAnImage);
	if (!PHOTO_FORMATS.includes(header.format)) notAnImage();
	return chooseQueue(header)(() =>
		image
			.rotate()
			.resize(LONGEST_SIDE, LONGEST_SIDE, { fit: "inside", withoutEnlargement: true })
			.flatten({ background: "white" })
			.jpeg()
			.toBuffer()
			.catch(notAnImage),
	);
};
