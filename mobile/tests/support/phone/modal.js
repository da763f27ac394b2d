// After RCTModalHostViewComponentView, which presents once and ignores UIKit's refusal.
import { useEffect, useState } from "react";
import { View } from "react-native";
import { os } from "./lifecycle";
import { isAndroid, phone } from "./state";

export const Modal = ({ children, ...props }) => {
	const [isShown] = useState(() => isAndroid() || !phone.isPresenting);
	useEffect(() => {
		if (!isShown) return;
		phone.isPresenting = true;
		// Even with no animation, a dismissal ends only in a later turn of the run loop.
		return () => os.setTimeout(() => (phone.isPresenting = false), 1);
	}, [isShown]);
	return isShown && <View {...props}>{children}</View>;
};
