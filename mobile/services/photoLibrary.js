import { launchImageLibraryAsync } from "expo-image-picker";

/** Gives `{ uri, fileName }` for each chosen file. */
export const pickFromLibrary = async limit => {
	const { assets } = await launchImageLibraryAsync({
		mediaTypes: ["images"],
		allowsMultipleSelection: limit > 1,
		selectionLimit: limit,
	});
	return assets ?? [];
};
