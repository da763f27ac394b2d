import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";
import { preloadCamera } from "../components/heavyParts";
import { ChatScreen } from "../screens/account/ChatScreen";
import { SettingsScreen } from "../screens/account/SettingsScreen";
import { HistoryScreen } from "../screens/customer/HistoryScreen";
import { JobDetailScreen } from "../screens/customer/JobDetailScreen";
import { DriverHomeScreen } from "../screens/driver/DriverHomeScreen";
import { DriverJobScreen } from "../screens/driver/DriverJobScreen";
import { DriverOnboardingScreen } from "../screens/driver/DriverOnboardingScreen";
import { EarningsScreen } from "../screens/driver/EarningsScreen";
import { OfferHost } from "../screens/driver/offer/OfferHost";
import { useTappedJob } from "../stores/tapQueue";
import { FollowJob } from "./FollowJob";
import { STACK_OPTIONS } from "./stackOptions";

const Stack = createNativeStackNavigator();

const DriverJobRoute = props => {
	const job = useTappedJob();
	return job && <DriverJobScreen job={job} {...props} />;
};

export const DriverStack = () => {
	// A driver may need the camera where there is no signal.
	useEffect(() => void preloadCamera(), []);
	return (
		<Stack.Navigator
			screenOptions={STACK_OPTIONS}
			layout={props => (
				<OfferHost>
					<FollowJob route="DriverJob" {...props} />
				</OfferHost>
			)}
		>
			<Stack.Screen name="DriverHome" component={DriverHomeScreen} />
			<Stack.Screen name="DriverOnboarding" component={DriverOnboardingScreen} />
			<Stack.Screen name="DriverJob" component={DriverJobRoute} />
			<Stack.Screen name="Chat" component={ChatScreen} />
			<Stack.Screen name="Earnings" component={EarningsScreen} />
			<Stack.Screen name="History" component={HistoryScreen} />
			<Stack.Screen name="JobDetail" component={JobDetailScreen} />
			<Stack.Screen name="Settings" component={SettingsScreen} />
		</Stack.Navigator>
	);
};
