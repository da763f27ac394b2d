import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Inline } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const STARS = [1, 2, 3, 4, 5];

/** Five stars to read or, with `onChange`, to choose from. */
export const Stars = ({ value, onChange }) => {
	const iconFor = stars => (
		<Icon
			key={stars}
			name={stars <= value ? "star" : "star-outline"}
			size={onChange ? 38 : 20}
			colour={stars <= value ? "amber" : "outline"}
		/>
	);
	if (!onChange) {
		return (
			<Inline gap="xs" accessible role="img" aria-label={`${value} out of 5 stars`}>
				{STARS.map(iconFor)}
			</Inline>
		);
	}
	return (
		<Inline role="radiogroup" aria-label="Rating" gap="xs" style={styles.centred}>
			{STARS.map(stars => (
				<Touchable
					key={stars}
					role="radio"
					label={stars === 1 ? "1 star" : `${stars} stars`}
					aria-checked={stars === value}
					onPress={() => onChange(stars)}
					style={styles.centred}
				>
					{iconFor(stars)}
				</Touchable>
			))}
		</Inline>
	);
};

/** A driver's average, or "New" before the first rating. */
export const RatingSummary = ({ average, count }) => (
	<Inline gap="xs">
		<Icon name="star" size={14} colour="amber" />
		<Text variant="tag">{average == null ? "New" : Number(average).toFixed(1)}</Text>
		{count > 0 && (
			<Text variant="caption">{count === 1 ? "1 rating" : `${count} ratings`}</Text>
		)}
	</Inline>
);

const styles = StyleSheet.create({
	centred: { alignItems: "center", justifyContent: "center" },
});
