import { formatMoney, PRICE_LINE_LABELS } from "@towtruck/common";
import { StyleSheet } from "react-native";
import { Divider } from "./Card";
import { Inline, Stack } from "./Layout";
import { Text } from "./Text";

/** A label on the left and its value on the right. */
export const Fact = ({ label, value, isTotal }) => (
	<Inline isSpread isWrapping gap="sm">
		<Text
			variant={isTotal ? "row" : "body"}
			colour={isTotal ? "text" : "quiet"}
			style={styles.side}
		>
			{label}
		</Text>
		<Text variant={isTotal ? "price" : "strong"} style={styles.side}>
			{value}
		</Text>
	</Inline>
);

/** Each line is a Job's `{ kind, amount }`, or a `{ label, amount }` of the caller's. */
export const PriceLines = ({ lines, total, totalLabel = "Total", currency }) => (
	<Stack gap="sm">
		{lines.map(({ kind, label = PRICE_LINE_LABELS[kind], amount }) => (
			<Fact key={label} label={label} value={formatMoney(amount, currency)} />
		))}
		{lines.length > 0 && <Divider />}
		<Fact isTotal label={totalLabel} value={formatMoney(total, currency)} />
	</Stack>
);

const styles = StyleSheet.create({ side: { flexShrink: 1 } });
