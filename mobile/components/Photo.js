import { Image } from "expo-image";
import { useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePhotoUri } from "../stores/photos";
import { SPACE, RADIUS, useTheme } from "../theme";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { useNewScene } from "./rest";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** `url` is a photo on the server, or a local one. `fallback` shows until it is there. */
const Thumbnail = ({ url, label, size = 72, fallback, style }) => {
	const { colours } = useTheme();
	const uri = usePhotoUri(url);
	const box = { width: size, height: size, backgroundColor: colours.inset };
	return (
		<View accessible role="img" aria-label={label} style={[styles.photo, box, style]}>
			{uri ? (
				<Image
					source={{ uri }}
					accessibilityLabel={label}
					style={StyleSheet.absoluteFill}
				/>
			) : (
				(fallback ?? <Icon name="image-outline" colour="quiet" />)
			)}
		</View>
	);
};

const FullSize = ({ url, label, onClose }) => {
	const { top, bottom } = useSafeAreaInsets();
	const look = {
		backgroundColor: useTheme().colours.page,
		paddingTop: top,
		paddingBottom: bottom + SPACE.lg,
	};
	useNewScene();
	return (
		<Modal statusBarTranslucent aria-label={label} onRequestClose={onClose}>
			<View style={[styles.full, look]}>
				<Image
					source={{ uri: usePhotoUri(url) }}
					accessibilityLabel={`${label}, full size`}
					contentFit="contain"
					style={styles.picture}
				/>
				<Button label="Close" kind="secondary" onPress={onClose} style={styles.close} />
			</View>
		</Modal>
	);
};

/** A thumbnail that opens at full size. */
export const Photo = props => {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<Touchable label={`Open ${props.label}`} onPress={() => setIsOpen(true)}>
				<Thumbnail {...props} />
			</Touchable>
			{isOpen && <FullSize {...props} onClose={() => setIsOpen(false)} />}
		</>
	);
};

const initialsOf = name =>
	name
		.split(/\s+/, 2)
		.map(([first]) => first)
		.join("")
		.toUpperCase();

export const Avatar = ({ name, url, size = 48 }) => (
	<Thumbnail
		url={url}
		label={name}
		size={size}
		style={[styles.avatar, useTheme().tint("blue")]}
		fallback={
			<Text
				variant="row"
				colour="blue"
				allowFontScaling={false}
				style={{ fontSize: size / 2.8 }}
			>
				{initialsOf(name)}
			</Text>
		}
	/>
);

const styles = StyleSheet.create({
	photo: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.tile,
		overflow: "hidden",
	},
	full: { flex: 1, gap: SPACE.lg },
	picture: { flex: 1 },
	close: { marginHorizontal: SPACE.lg },
	avatar: { borderRadius: RADIUS.pill, borderWidth: 1 },
});
