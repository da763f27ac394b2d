import { ScrollView, StyleSheet, View } from "react-native";

/** It stands still, which spares a browser the libraries that motion.web.js leaves out. */
export const SheetFrame = ({ Ground, Handle, maxHeight, style, children }) => (
	<View style={styles.foot}>
		<View style={[styles.frame, { maxHeight }, style]}>
			<Ground style={StyleSheet.absoluteFill} />
			<Handle />
			<ScrollView tabIndex={0}>{children}</ScrollView>
		</View>
	</View>
);

const styles = StyleSheet.create({
	foot: {
		position: "absolute",
		inset: 0,
		justifyContent: "flex-end",
		pointerEvents: "box-none",
	},
	frame: { flexShrink: 1 },
});
