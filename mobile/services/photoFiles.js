// Not the cache, which the phone may empty. Only names are saved, since iOS moves the folder.
import { Directory, File, Paths } from "expo-file-system";

const folder = () => new Directory(Paths.document, "photos");

export const saveFile = async (name, uri) => {
	folder().create({ idempotent: true });
	await new File(uri).move(new File(folder(), name));
};

export const uriOfFile = async name => new File(folder(), name).uri;

export const listFiles = async () =>
	folder().exists
		? folder()
				.list()
				.map(file => file.name)
		: [];

export const deleteFile = async name => new File(folder(), name).delete();

/** A local JPEG in the form that this platform's FormData takes, or null if it is gone. */
export const formPartOf = async uri =>
	new File(uri).exists ? { uri, name: "photo.jpg", type: "image/jpeg" } : null;
