import { Linking, Platform } from "react-native";

/** Hands a destination to the phone's own maps app, for driving directions. */
export const openDirections = ({ lat, lng }) =>
	Linking.openURL(
		Platform.select({
			ios: `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`,
			// The user's chosen navigator, which may be one made for trucks.
			android: `geo:${lat},${lng}?q=${lat},${lng}`,
			default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
		}),
	);
