import { useEffect } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, SPACE, useTheme } from "../theme";
import { withdrawQuestion } from "./ConfirmDialog";
import { useNewScene } from "./rest";
import { ScrollingBody } from "./ScrollingBody";

/**
 * The shell of a screen: a `header`, a body, and a sticky `footer`.
 * `body` is "scroll", "fixed" for a list that scrolls itself, or "full" for a map.
 */
export const Page = ({ body = "scroll", footer, scrollRef, header, children }) => {
	const { colours } = useTheme();
	const insets = useSafeAreaInsets();
	useNewScene();
	// A question is about the screen that asked it.
	useEffect(() => withdrawQuestion, []);
	const clearance = {
		paddingTop: header ? 0 : insets.top,
		paddingBottom: footer ? 0 : insets.bottom,
	};
	const footerLook = {
		backgroundColor: colours.card,
		borderColor: colours.border,
		paddingBottom: insets.bottom,
	};

	return (
		<KeyboardAvoidingView
			// Edge to edge, Android no longer shrinks the window for the keyboard, so both pad.
			behavior="padding"
			// The keyboard covers the home bar, which the body or the footer already keeps clear of.
			keyboardVerticalOffset={-insets.bottom}
			style={[styles.fill, { backgroundColor: colours.page }]}
		>
			{header}
			<View
				style={[styles.fill, body !== "full" && clearance, body === "fixed" && COLUMN]}
			>
				{body === "scroll" ? (
					<ScrollingBody ref={scrollRef} contentContainerStyle={[COLUMN, styles.content]}>
						{children}
					</ScrollingBody>
				) : (
					children
				)}
			</View>
			{Boolean(footer) && (
				<View style={[styles.footer, footerLook]}>
					<View style={[COLUMN, styles.footerContent]}>{footer}</View>
				</View>
			)}
		</KeyboardAvoidingView>
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
	content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg },
	footer: { borderTopWidth: 1 },
	footerContent: {
		gap: SPACE.sm,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.md,
	},
});
