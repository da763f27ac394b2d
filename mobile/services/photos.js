import { MINUTE_MS, Refusal } from "@towtruck/common";
import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { api } from "./api";
import { deleteFile, formPartOf, listFiles, saveFile, uriOfFile } from "./photoFiles";

// Even pure noise stays far below the 5 MB limit at this size and quality.
const LONGEST_SIDE_PX = 1600;
const JPEG_QUALITY = 0.7;

const KEPT = "kept:";

const notAnImage = name =>
	new Refusal("not_an_image", `${name ?? "That file"} is not a photo that can be read.`);

/** Gives the uri of a JPEG copy that is small enough for a weak signal. */
const shrinkPhoto = async ({ uri, fileName }) => {
	try {
		const context = ImageManipulator.manipulate(uri);
		const { width, height } = await context.renderAsync();
		if (Math.max(width, height) > LONGEST_SIDE_PX) {
			context.resize({ [width > height ? "width" : "height"]: LONGEST_SIDE_PX });
		}
		const image = await context.renderAsync();
		return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }))
			.uri;
	} catch {
		throw notAnImage(fileName);
	}
};

/** Gives the address of a small copy that stays on the phone until it is deleted. */
export const keepPhoto = async file => {
	const name = `${randomUUID()}.jpg`;
	await saveFile(name, await shrinkPhoto(file));
	return KEPT + name;
};

export const isStoredPhoto = url => url.startsWith("/photos/");

export const localUriOf = async url =>
	url.startsWith(KEPT) ? uriOfFile(url.slice(KEPT.length)) : url;

export const deletePhotosExcept = async urls => {
	for (const name of await listFiles()) {
		if (!urls.includes(KEPT + name)) await deleteFile(name);
	}
};

/** Gives a photo's url on the server, uploading it unless it is there already. */
export const uploadPhoto = async photo => {
	if (isStoredPhoto(photo)) return photo;
	const uri = await localUriOf(photo);
	const part = uri && (await formPartOf(uri));
	if (!part) {
		throw new Refusal("photo_lost", "A photo is no longer on this phone. Take it again.");
	}
	const form = new FormData();
	form.append("photo", part);
	const { url } = await api.post("/photos", form, {
		headers: { "Content-Type": "multipart/form-data" },
		timeoutMs: MINUTE_MS,
	});
	return url;
};

/** A stored photo as a data uri. An image view could not refresh the token that it needs. */
export const downloadPhoto = async url => {
	const blob = await api.get(url, undefined, {
		responseType: "blob",
		timeoutMs: MINUTE_MS,
	});
	return new Promise((resolve, reject) => {
		const reader = new FileReader();
		reader.onload = () => resolve(reader.result);
		reader.onerror = () => reject(reader.error);
		reader.readAsDataURL(blob);
	});
};
