import { StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

// A Modal is a view controller. UIKit refuses to present one while another is open or still
// leaving, and React Native never tries again, so a dialog that followed another would not show.
export const DialogLayer = ({ label, onClose, children }) => (
	<FullWindowOverlay>
		<View
			aria-label={label}
			collapsable={false}
			onAccessibilityEscape={onClose}
			style={StyleSheet.absoluteFill}
		>
			{children}
		</View>
	</FullWindowOverlay>
);
