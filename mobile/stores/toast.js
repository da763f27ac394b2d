import { Refusal } from "@towtruck/common";
import Toast from "react-native-toast-message";
import { reportCrash } from "../services/crashReports";

export const showToast = (message, tone = "green") =>
	Toast.show({ type: "notice", text1: message, props: { tone } });

/** A Refusal as it is. Anything else is a fault of ours: reported, and put in plain words. */
export const asRefusal = error => {
	if (error instanceof Refusal) return error;
	reportCrash(error);
	return new Refusal("app_error", "Something went wrong. Try again.");
};

export const showError = error => showToast(asRefusal(error).message, "red");
