import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { SCRIM, SPACE } from "../theme";
import { Card } from "./Card";
import { useNewScene } from "./rest";
import { Text } from "./Text";

/** A card over the dimmed screen, shown for as long as it is rendered. */
export const Dialog = ({ title, message, onClose, children }) => {
	useNewScene();
	return (
		<Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
			<View style={[StyleSheet.absoluteFill, SCRIM]} />
			<KeyboardAvoidingView behavior="padding" style={styles.fill}>
				<ScrollView
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={styles.centre}
				>
					<Card style={styles.card}>
						<Text variant="heading" role="heading">
							{title}
						</Text>
						{Boolean(message) && <Text colour="quiet">{message}</Text>}
						{children}
					</Card>
				</ScrollView>
			</KeyboardAvoidingView>
		</Modal>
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
	card: { width: "100%", maxWidth: 400, padding: 20 },
});
