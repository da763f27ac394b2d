import { useEffect, useState } from "react";
import { Animated } from "react-native";
import { useReducedMotion } from "./motion";
import { useNativeDriver } from "./Touchable";

/** A repeating animation. Gives a function that spreads values over one beat of it. */
export const usePulse = (duration = 1600) => {
	const [beat] = useState(() => new Animated.Value(0.5));
	const isStill = useReducedMotion();
	useEffect(() => {
		if (isStill) return;
		beat.setValue(0);
		const loop = Animated.loop(
			Animated.timing(beat, {
				toValue: 1,
				duration,
				useNativeDriver,
				isInteraction: false,
			}),
		);
		loop.start();
		return () => loop.stop();
	}, [beat, duration, isStill]);

	return (...outputRange) =>
		beat.interpolate({
			inputRange: outputRange.map((_, index) => index / (outputRange.length - 1)),
			outputRange,
		});
};
