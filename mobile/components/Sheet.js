import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SIZE, SPACE, useTheme } from "../theme";
import { SheetFrame } from "./SheetFrame";

const HANDLE_HEIGHT = 24;

const Ground = ({ style }) => <View style={[style, useTheme().surface, styles.ground]} />;

const Handle = () => (
	<View style={styles.handle}>
		<View style={[styles.grip, { backgroundColor: useTheme().colours.outline }]} />
	</View>
);

/** Stands over its parent, as tall as its content. Past `maxShare` of the window it scrolls. */
export const Sheet = ({ label, maxShare = 0.7, onHeightChange, children }) => {
	const { width, height } = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const maxHeight = height * maxShare;
	return (
		<SheetFrame
			Ground={Ground}
			Handle={Handle}
			maxHeight={maxHeight}
			style={{ marginHorizontal: Math.max(0, (width - SIZE.content) / 2) }}
		>
			<View
				role="region"
				aria-label={label}
				onLayout={({ nativeEvent: { layout } }) =>
					onHeightChange?.(Math.min(layout.height + HANDLE_HEIGHT, maxHeight))
				}
				style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
			>
				{children}
			</View>
		</SheetFrame>
	);
};

const styles = StyleSheet.create({
	ground: {
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet,
		pointerEvents: "none",
	},
	handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
	grip: { width: 40, height: 4, borderRadius: 2 },
	content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
});
