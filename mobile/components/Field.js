import { Stack } from "./Layout";
import { Text } from "./Text";

/** The label above a control, and its error or hint below. */
export const Field = ({ label, hint, error, style, children }) => (
	<Stack gap="sm" style={style}>
		{Boolean(label) && <Text variant="label">{label}</Text>}
		{children}
		{Boolean(error || hint) && (
			<Text
				key={error ? "error" : "hint"}
				variant="caption"
				colour={error ? "red" : "quiet"}
				role={error ? "alert" : undefined}
			>
				{error || hint}
			</Text>
		)}
	</Stack>
);
