import { useState } from "react";
import { Animated, Platform, Pressable } from "react-native";
import { SIZE } from "../theme";
import { useIsSceneNew } from "./rest";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const TARGET = { minWidth: SIZE.target, minHeight: SIZE.target };

export const useNativeDriver = Platform.OS !== "web";

/** The base of every control: a role, a label, a thumb-sized target and a pressed look. */
export const Touchable = ({
	label,
	isDisabled,
	pressedScale = 0.96,
	style,
	...props
}) => {
	const isResting = useIsSceneNew();
	const [press] = useState(() => new Animated.Value(0));
	const springTo = toValue =>
		Animated.spring(press, {
			toValue,
			speed: 40,
			bounciness: 0,
			useNativeDriver,
		}).start();
	const between = (...outputRange) =>
		press.interpolate({ inputRange: [0, 1], outputRange });

	return (
		<AnimatedPressable
			role="button"
			aria-label={label}
			disabled={Boolean(isDisabled) || isResting}
			onPressIn={() => springTo(1)}
			onPressOut={() => springTo(0)}
			style={[
				TARGET,
				{ opacity: between(1, 0.75), transform: [{ scale: between(1, pressedScale) }] },
				style,
			]}
			{...props}
		/>
	);
};
