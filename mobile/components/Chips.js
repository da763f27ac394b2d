import { StyleSheet } from "react-native";
import { RADIUS, SPACE, useTheme } from "../theme";
import { Field } from "./Field";
import { Icon } from "./Icon";
import { Inline } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const Chip = ({ option: { label, icon, isDisabled }, isChosen, ...props }) => {
	const { colours } = useTheme();
	const colour = isChosen ? "onAction" : "text";
	const look = {
		backgroundColor: isChosen ? colours.action : colours.card,
		borderColor: isChosen ? colours.action : colours.outline,
	};
	return (
		<Touchable
			label={label}
			aria-checked={isChosen}
			isDisabled={isDisabled}
			style={[styles.chip, look, isDisabled && styles.disabled]}
			{...props}
		>
			{icon && <Icon name={icon} size={18} colour={colour} />}
			<Text variant="strong" colour={colour} style={styles.label}>
				{label}
			</Text>
		</Touchable>
	);
};

/** One of `options`, each `{ value, label, icon?, isDisabled? }`, or with `isMultiple` a list. */
export const Chips = ({
	label,
	isLabelHidden,
	options,
	value,
	onChange,
	isMultiple,
	...field
}) => {
	const isChosen = option =>
		isMultiple ? value.includes(option.value) : value === option.value;
	const choose = option => {
		if (!isMultiple) return option.value;
		return isChosen(option)
			? value.filter(other => other !== option.value)
			: [...value, option.value];
	};
	return (
		<Field label={!isLabelHidden && label} {...field}>
			<Inline
				gap="sm"
				isWrapping
				role={isMultiple ? "group" : "radiogroup"}
				aria-label={label}
			>
				{options.map((option, index) => (
					<Chip
						key={option.label + index}
						role={isMultiple ? "checkbox" : "radio"}
						option={option}
						isChosen={isChosen(option)}
						onPress={() => onChange(choose(option))}
					/>
				))}
			</Inline>
		</Field>
	);
};

const styles = StyleSheet.create({
	chip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		maxWidth: "100%",
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.xs,
		borderRadius: RADIUS.pill,
		borderWidth: 1,
	},
	label: { flexShrink: 1 },
	disabled: { opacity: 0.4 },
});
