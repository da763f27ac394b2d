import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, SPACE } from "../theme";
import { Header } from "./Header";
import { Page } from "./Page";

/** A Page in a navigator, with a Header if it has a `title`. */
export const Screen = ({ body, footer, scrollRef, children, ...header }) => (
	<Page
		body={body}
		footer={footer}
		scrollRef={scrollRef}
		header={Boolean(header.title) && <Header {...header} />}
	>
		{children}
	</Page>
);

/** Floats controls over the top of a map, clear of the status bar. */
export const TopOverlay = ({ style, ...props }) => (
	<View style={[styles.overlay, { top: useSafeAreaInsets().top }]}>
		<View style={[COLUMN, styles.overlayContent, style]} {...props} />
	</View>
);

const styles = StyleSheet.create({
	overlay: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
	overlayContent: { gap: SPACE.sm, padding: SPACE.lg, pointerEvents: "box-none" },
});
