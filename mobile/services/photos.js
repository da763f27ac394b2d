import { MINUTE_MS, Refusal } from "@towtruck/common";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { api } from "./api";
import { photoPart } from "./photoPart";

// Even pure noise stays far below the 5 MB limit at this size and quality.
const LONGEST_SIDE_PX = 1600;
const JPEG_QUALITY = 0.7;

const notAnImage = name =>
	new Refusal("not_an_image", `${name ?? "That file"} is not a photo that can be read.`);

/** Gives the uri of a JPEG copy that is small enough for a weak signal. */
export const shrinkPhoto = async ({ uri, fileName }) => {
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

/** Uploads a local JPEG and gives its url on the server. */
export const uploadPhoto = async uri => {
	const form = new FormData();
	form.append("photo", await photoPart(uri));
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
