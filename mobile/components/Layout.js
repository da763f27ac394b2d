import { View } from "react-native";
import { SPACE } from "../theme";
import { Text } from "./Text";

/** Children top to bottom. `gap` is a key of SPACE. */
export const Stack = ({ gap = "md", style, ...props }) => (
	<View style={[{ gap: SPACE[gap] }, style]} {...props} />
);

/** Children side by side, centred on one line. */
export const Inline = ({ gap = "md", isWrapping, isSpread, style, ...props }) => (
	<Stack
		gap={gap}
		style={[
			{ flexDirection: "row", alignItems: "center" },
			isWrapping && { flexWrap: "wrap" },
			isSpread && { justifyContent: "space-between" },
			style,
		]}
		{...props}
	/>
);

export const Section = ({ title, children }) => (
	<Stack gap="sm">
		<Text variant="label" role="heading" aria-level={2}>
			{title}
		</Text>
		{children}
	</Stack>
);
