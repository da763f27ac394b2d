import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { usePhotoUri } from "../stores/photos";
import { RADIUS, useTheme } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** `url` is a photo on the server, or a local one. `fallback` shows until it is there. */
export const Photo = ({ url, label, size = 72, fallback, style }) => {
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

const initialsOf = name =>
	name
		.split(/\s+/, 2)
		.map(([first]) => first)
		.join("")
		.toUpperCase();

export const Avatar = ({ name, url, size = 48 }) => (
	<Photo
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
	avatar: { borderRadius: RADIUS.pill, borderWidth: 1 },
});
