import { Text as NativeText } from "react-native";
import { TYPE, useTheme } from "../theme";

const QUIET_VARIANTS = ["caption", "label"];

/** `variant` is a key of TYPE, and `colour` a tone or a palette role. */
export const Text = ({ variant = "body", colour, isCentred, style, ...props }) => {
	const { ink } = useTheme();
	const color = ink(colour ?? (QUIET_VARIANTS.includes(variant) ? "quiet" : "text"));
	return (
		<NativeText
			style={[TYPE[variant], { color }, isCentred && { textAlign: "center" }, style]}
			{...props}
		/>
	);
};
