import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Android's Back does nothing while this is in use. It would leave the app, and the offer with it. */
export const useBackHeld = () =>
	useEffect(() => {
		if (Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
		return () => subscription.remove();
	}, []);
