import { useState } from "react";
import {
	KeyboardAvoidingView,
	Platform,
	ScrollView,
	StyleSheet,
	View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCRIM, SPACE } from "../theme";
import { Card } from "./Card";
import { DialogLayer } from "./DialogLayer";
import { useNewScene } from "./rest";
import { Text } from "./Text";

/** A card over the dimmed screen, shown for as long as it is rendered. */
export const Dialog = ({ title, message, onClose, children }) => {
	useNewScene();
	const { top, bottom } = useSafeAreaInsets();
	// Android watches the keyboard in the app's window only, and a dialog has its own.
	const [isRaised, setIsRaised] = useState(false);
	return (
		<DialogLayer label={title} onClose={onClose}>
			<View style={[StyleSheet.absoluteFill, SCRIM]} />
			<KeyboardAvoidingView behavior="padding" style={styles.fill}>
				<ScrollView
					keyboardShouldPersistTaps="handled"
					style={{ marginTop: top, marginBottom: bottom }}
					contentContainerStyle={[styles.centre, isRaised && styles.raised]}
				>
					<Card
						onFocus={() => setIsRaised(Platform.OS === "android")}
						style={styles.card}
					>
						<Text variant="heading" role="heading">
							{title}
						</Text>
						{Boolean(message) && <Text colour="quiet">{message}</Text>}
						{children}
					</Card>
				</ScrollView>
			</KeyboardAvoidingView>
		</DialogLayer>
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
	centre: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		padding: SPACE.lg,
	},
	raised: { justifyContent: "flex-start" },
	card: { width: "100%", maxWidth: 400, padding: 20 },
});
