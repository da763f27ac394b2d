import { AppState } from "react-native";

export const watchForeground = listener => {
	const subscription = AppState.addEventListener("change", state => {
		if (state === "active") listener();
	});
	return () => subscription.remove();
};
