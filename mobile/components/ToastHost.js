import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { SIZE, SPACE } from "../theme";
import { Notice } from "./Notice";

const ToastNotice = ({ message, tone }) => {
	useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
	return <Notice tone={tone} message={message} style={styles.toast} />;
};

const CONFIG = {
	notice: ({ isVisible, text1, props }) =>
		isVisible && <ToastNotice message={text1} tone={props.tone} />,
};

export const ToastHost = () => (
	<Toast config={CONFIG} topOffset={useSafeAreaInsets().top + SPACE.md} />
);

const styles = StyleSheet.create({ toast: { width: "92%", maxWidth: SIZE.content } });
