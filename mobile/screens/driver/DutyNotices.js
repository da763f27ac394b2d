import { MINUTE_MS } from "@towtruck/common";
import { Platform } from "react-native";
import { Button, Notice } from "../../components";
import { OfflineNotice } from "../../components/OfflineNotice";
import { useIsCutOff } from "../../stores/connection";
import { useDriverPosition } from "../../stores/driverPosition";
import { useDuty } from "../../stores/duty";
import { useLocationAccess } from "../../stores/locationAccess";
import { useReporting } from "../../stores/reporting";
import { openSettings } from "../../stores/settingsPage";
import { dismissSilence, useSilence } from "../../stores/silence";
import { LocationNotice } from "./LocationNotice";
import { OtherPhoneNotice } from "./OtherPhoneNotice";

const SILENCE_ADVICE = Platform.select({
	android:
		"Battery saving may have stopped the app. In its settings, choose Battery and then Unrestricted.",
	ios: "Leave the app running while you are on duty. Swiping it away stops it.",
	default: "A browser shares your position only while this tab is in front.",
});

const SilenceNotice = ({ silentMs }) => (
	<Notice
		tone="amber"
		icon="battery-half-outline"
		title={`Your position was not shared for ${Math.round(silentMs / MINUTE_MS)} min`}
		message={SILENCE_ADVICE}
		action={{ label: "Got it", onPress: dismissSilence }}
	>
		{Platform.OS === "android" && (
			<Button label="Open the app's settings" isCompact onPress={openSettings} />
		)}
	</Notice>
);

/** What a driver on duty should know about the position that others see. */
export const DutyNotices = () => {
	const isSimulated = useDriverPosition(state => state.isSimulated);
	const isLost = useDriverPosition(state => state.isLost);
	const access = useLocationAccess(({ state }) => state);
	const silentMs = useSilence(state => state.silentMs);
	const isCutOff = useIsCutOff();
	const { isOtherPhone } = useReporting();
	const { isForegroundOnly } = useDuty();

	if (isCutOff)
		return (
			<OfflineNotice message="Your position and offers resume when the signal is back." />
		);
	if (isOtherPhone) return <OtherPhoneNotice />;
	if (isSimulated) {
		return (
			<Notice
				tone="violet"
				icon="flask-outline"
				title="Simulated position"
				message="In this demo your truck drives each route by itself."
			/>
		);
	}
	if (access && access !== "granted") return <LocationNotice access={access} />;
	if (isLost) {
		return (
			<Notice
				tone="amber"
				title="Your position is unknown"
				message="Nobody can see where you are, so no offers will come. The phone needs a view of the sky."
			/>
		);
	}
	if (silentMs > 0) return <SilenceNotice silentMs={silentMs} />;
	return (
		isForegroundOnly && (
			<Notice
				tone="amber"
				title="Keep the app open"
				message="This phone would not share your position in the background."
			/>
		)
	);
};
