import * as Haptics from "expo-haptics";

/** A device that cannot vibrate loses nothing. */
export const tapFeedback = () =>
	void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => {});
