import { Linking, Platform } from "react-native";
import { Notice } from "../../components";
import { OfflineNotice } from "../../components/OfflineNotice";
import { useConnection } from "../../stores/connection";
import { requestPermission, useDriverPosition } from "../../stores/driverPosition";
import { useDuty } from "../../stores/duty";

const isWeb = Platform.OS === "web";

// After a firm refusal the phone shows no prompt, and only its settings can help.
const handleAllow = async () => {
	if ((await requestPermission()) !== "granted" && !isWeb) Linking.openSettings();
};

export const PermissionNotice = () => (
	<Notice
		tone="amber"
		icon="location-outline"
		title="Location is off"
		message={`Jobs go to the nearest truck, so the app needs your position. Allow it in your ${isWeb ? "browser's" : "phone's"} settings.`}
		action={{ label: "Allow location", onPress: handleAllow }}
	/>
);

/** What a driver on duty should know about the position that others see. */
export const DutyNotices = () => {
	const isSimulated = useDriverPosition(state => state.isSimulated);
	const isLost = useDriverPosition(state => state.isLost);
	const isDenied = useDriverPosition(state => state.permission === "denied");
	const isConnected = useConnection(state => state.isOnline);
	const { isForegroundOnly } = useDuty();

	if (!isConnected)
		return (
			<OfflineNotice message="Your position and offers resume when the signal is back." />
		);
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
	if (isDenied) return <PermissionNotice />;
	if (isLost) {
		return (
			<Notice
				tone="amber"
				title="Your position is unknown"
				message="Nobody can see where you are, so no offers will come. Check that location is on."
			/>
		);
	}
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
