import { StyleSheet } from "react-native";
import { SPACE } from "../theme";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Inline } from "./Layout";
import { Text } from "./Text";

/** A strip of figure cards. Each item is `{ label, value, detail?, icon?, tone?, onPress? }`. */
export const Figures = ({ items }) => (
	<Inline isWrapping style={styles.strip}>
		{items.map(({ label, value, detail, icon, tone = "blue", onPress }) => (
			<Card
				key={label}
				label={[label, value, detail].filter(Boolean).join(", ")}
				onPress={onPress}
				style={styles.figure}
			>
				<Inline gap="xs">
					{icon && <Icon name={icon} size={16} colour={tone} />}
					<Text variant="label" style={styles.label}>
						{label}
					</Text>
				</Inline>
				<Text variant="price">{value}</Text>
				{Boolean(detail) && <Text variant="caption">{detail}</Text>}
			</Card>
		))}
	</Inline>
);

const styles = StyleSheet.create({
	strip: { alignItems: "stretch" },
	figure: { flexGrow: 1, flexBasis: 130, gap: SPACE.xs },
	label: { flexShrink: 1 },
});
