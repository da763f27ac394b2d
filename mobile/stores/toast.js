import { asRefusal } from "@towtruck/client";
import Toast from "react-native-toast-message";

export const showToast = (message, tone = "green") =>
	Toast.show({ type: "notice", text1: message, props: { tone } });

export const hideToast = () => Toast.hide();

export const showError = error =>
	error.code !== "abandoned" && showToast(asRefusal(error).message, "red");
