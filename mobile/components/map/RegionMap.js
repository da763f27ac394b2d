import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useConfig } from "../../stores/config";
import { onCatchUp } from "../../stores/live";
import { useTheme } from "../../theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { MapCanvas } from "./MapCanvas";
import { MapContext } from "./MapContext";

/**
 * Fills its parent, or takes a `height`. Its children are drawn once it is ready, and the
 * screen around it works whether or not it ever is. `bottomInset` lifts the map's credit.
 * `onMoved` gets the centre after the user has moved the map, and `overlay` lies on top of it.
 */
export const RegionMap = ({
	label,
	height,
	isStatic,
	bottomInset = 0,
	onPress,
	onMoved,
	overlay,
	style,
	children,
}) => {
	const { colours } = useTheme();
	const bounds = useConfig()?.region.bounds;
	const [canvas, setCanvas] = useState(null);
	const [hasFailed, setHasFailed] = useState(false);
	const [shownHeight, setShownHeight] = useState(0);
	const map = useMemo(
		() => canvas && { ...canvas, height: shownHeight },
		[canvas, shownHeight],
	);

	// A map that could not load starts again when the server is back in reach.
	const isMissing = hasFailed && !canvas;
	const [attempt, setAttempt] = useState(0);
	useEffect(() => {
		if (isMissing) return onCatchUp(() => setAttempt(count => count + 1));
	}, [isMissing]);

	return (
		<View
			role="group"
			aria-label={label}
			onLayout={({ nativeEvent: { layout } }) =>
				layout.height > 0 && setShownHeight(layout.height)
			}
			style={[
				styles.frame,
				height ? { height } : styles.fill,
				{ backgroundColor: colours.inset },
				style,
			]}
		>
			<MapContext value={map}>
				<MapCanvas
					key={attempt}
					bounds={bounds}
					isStatic={isStatic}
					bottomInset={bottomInset}
					onPress={onPress}
					onMoved={onMoved}
					onReady={setCanvas}
					onFailure={setHasFailed}
				>
					{map && children}
				</MapCanvas>
			</MapContext>
			{map && overlay}
			{isMissing && (
				<View style={[StyleSheet.absoluteFill, styles.failure, { bottom: bottomInset }]}>
					<Icon name="map-outline" size={28} colour="quiet" />
					<Text variant="caption">The map could not be loaded.</Text>
				</View>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	frame: { overflow: "hidden", isolation: "isolate" },
	fill: { flex: 1 },
	failure: { alignItems: "center", justifyContent: "center", gap: 4 },
});
