import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { ProfileSetupScreen } from "../screens/account/ProfileSetupScreen";
import { useSession } from "../stores/session";
import { useTheme } from "../theme";
import { CustomerStack } from "./CustomerStack";
import { DriverStack } from "./DriverStack";
import { STACK_OPTIONS } from "./stackOptions";

const Stack = createNativeStackNavigator();

const BRANCHES = {
	ProfileSetup: ProfileSetupScreen,
	Customer: CustomerStack,
	Driver: DriverStack,
};

const branchOf = ({ profile }) => {
	if (!profile) return "ProfileSetup";
	return profile.role === "driver" ? "Driver" : "Customer";
};

/** What someone who is signed in sees, by their role. */
export const RootStack = () => {
	const { colours, scheme } = useTheme();
	const branch = useSession(branchOf);
	const theme = {
		...DefaultTheme,
		dark: scheme === "dark",
		colors: { ...DefaultTheme.colors, background: colours.page, card: colours.card },
	};
	return (
		<NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
			<Stack.Navigator screenOptions={STACK_OPTIONS}>
				<Stack.Screen name={branch} component={BRANCHES[branch]} />
			</Stack.Navigator>
		</NavigationContainer>
	);
};
