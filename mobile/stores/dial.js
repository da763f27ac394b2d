import { Linking } from "react-native";
import { showToast } from "./toast";

export const dial = phone =>
	Linking.openURL(`tel:${phone}`).catch(() =>
		showToast(`Dial ${phone} on a phone.`, "amber"),
	);
