import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ReduceMotion, useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SCRIM, SIZE, SPACE, useTheme } from "../theme";

const HANDLE_HEIGHT = 24;

const Ground = ({ style }) => <View style={[style, useTheme().surface, styles.ground]} />;

const Handle = () => (
	<View style={styles.handle}>
		<View style={[styles.grip, { backgroundColor: useTheme().colours.outline }]} />
	</View>
);

/**
 * Rises over its parent, as tall as its content up to `maxShare` of the window, and scrolls
 * past that. `peek` is a height that it can be dragged down to.
 */
export const Sheet = ({
	label,
	peek,
	maxShare = 0.7,
	isModal,
	onHeightChange,
	children,
}) => {
	const { width, height } = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const isStill = useReducedMotion();
	const maxHeight = height * maxShare;
	return (
		<>
			{isModal && <View style={[StyleSheet.absoluteFill, SCRIM]} />}
			<BottomSheet
				index={peek ? 1 : 0}
				snapPoints={peek ? [peek] : undefined}
				maxDynamicContentSize={maxHeight}
				topInset={insets.top}
				// Left to follow Reduce Motion by itself, the sheet never opens.
				overrideReduceMotion={ReduceMotion.Never}
				animationConfigs={{ duration: isStill ? 1 : 250 }}
				accessible={false}
				accessibilityRole="none"
				accessibilityLabel={null}
				backgroundComponent={Ground}
				handleComponent={Handle}
				style={{ marginHorizontal: Math.max(0, (width - SIZE.content) / 2) }}
			>
				<BottomSheetScrollView>
					<View
						role={isModal ? "dialog" : "region"}
						aria-label={label}
						onLayout={({ nativeEvent: { layout } }) =>
							onHeightChange?.(Math.min(layout.height + HANDLE_HEIGHT, maxHeight))
						}
						style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
					>
						{children}
					</View>
				</BottomSheetScrollView>
			</BottomSheet>
		</>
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
