// In IndexedDB, because a blob's own address dies with its page.
import { createStore, del, get, keys, set } from "idb-keyval";

const files = createStore("towtruck.photos", "files");

const readBlob = async uri => (await fetch(uri)).blob();

// As bytes: Safari's private mode cannot store a blob.
export const saveFile = async (name, uri) =>
	set(name, await (await readBlob(uri)).arrayBuffer(), files);

export const uriOfFile = async name => {
	const bytes = await get(name, files);
	return bytes ? URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" })) : null;
};

export const listFiles = () => keys(files);

export const deleteFile = name => del(name, files);

export const formPartOf = uri => readBlob(uri).catch(() => null);
