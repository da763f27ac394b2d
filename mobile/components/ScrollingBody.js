import { useImperativeHandle, useRef, useState } from "react";
import { Platform, ScrollView, TextInput } from "react-native";
import { SPACE } from "../theme";
import { ScrollLock } from "./ScrollLock";

const bottomOf = view =>
	new Promise(resolve =>
		view.measureInWindow((_x, y, _width, height) => resolve(y + height)),
	);

/** A screen's scrolling part. It keeps the field being typed in above the keyboard and the footer. */
export const ScrollingBody = ({ ref, children, ...props }) => {
	const scroller = useRef(null);
	const offset = useRef(0);
	const [isLocked, setIsLocked] = useState(false);
	useImperativeHandle(ref, () => scroller.current);

	// The system scrolls a field clear of the keyboard at most, and the footer then rises over it.
	const revealField = async () => {
		const field = Platform.OS !== "web" && TextInput.State.currentlyFocusedInput();
		if (!field) return;
		const [fieldBottom, bottom] = await Promise.all(
			[field, scroller.current.getNativeScrollRef()].map(bottomOf),
		);
		const hidden = fieldBottom + SPACE.lg - bottom;
		if (hidden > 0) scroller.current?.scrollTo({ y: offset.current + hidden });
	};

	return (
		<ScrollView
			ref={scroller}
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			scrollEnabled={!isLocked}
			scrollEventThrottle={16}
			onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
			onLayout={revealField}
			{...props}
		>
			<ScrollLock value={setIsLocked}>{children}</ScrollLock>
		</ScrollView>
	);
};
