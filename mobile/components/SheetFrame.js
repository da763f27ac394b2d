import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { ReduceMotion, useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const SheetFrame = ({ Ground, Handle, maxHeight, style, children }) => (
	<BottomSheet
		maxDynamicContentSize={maxHeight}
		topInset={useSafeAreaInsets().top}
		// Left to follow Reduce Motion by itself, the sheet never opens.
		overrideReduceMotion={ReduceMotion.Never}
		animationConfigs={{ duration: useReducedMotion() ? 1 : 250 }}
		accessible={false}
		accessibilityRole="none"
		accessibilityLabel={null}
		backgroundComponent={Ground}
		handleComponent={Handle}
		style={style}
	>
		<BottomSheetScrollView>{children}</BottomSheetScrollView>
	</BottomSheet>
);
