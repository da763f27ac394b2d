import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, SPACE, useTheme } from "../theme";
import { IconButton } from "./Button";
import { Inline } from "./Layout";
import { Text } from "./Text";

/** `onBack` replaces going back, and null hides the button. */
export const Header = ({ title, subtitle, onBack, trailing }) => {
	const { colours } = useTheme();
	const navigation = useNavigation();
	const paddingTop = useSafeAreaInsets().top;
	const canGoBack = onBack !== null && (onBack || navigation.canGoBack());
	const look = { paddingTop, backgroundColor: colours.card, borderColor: colours.border };
	return (
		<View style={[styles.header, look]}>
			<Inline style={[COLUMN, styles.content]}>
				{canGoBack && (
					<IconButton
						icon="chevron-back"
						label="Back"
						onPress={() => (onBack ?? navigation.goBack)()}
					/>
				)}
				<View style={styles.words}>
					<Text variant="heading" role="heading" maxFontSizeMultiplier={1.5}>
						{title}
					</Text>
					{Boolean(subtitle) && (
						<Text variant="caption" numberOfLines={2}>
							{subtitle}
						</Text>
					)}
				</View>
				{trailing}
			</Inline>
		</View>
	);
};

const styles = StyleSheet.create({
	header: { borderBottomWidth: 1 },
	content: { minHeight: 64, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
	words: { flex: 1 },
});
