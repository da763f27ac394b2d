import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { ChatScreen } from "../screens/account/ChatScreen";
import { SettingsScreen } from "../screens/account/SettingsScreen";
import { CardsScreen } from "../screens/customer/CardsScreen";
import { CorrectionScreen } from "../screens/customer/CorrectionScreen";
import { HistoryScreen } from "../screens/customer/HistoryScreen";
import { HomeScreen } from "../screens/customer/HomeScreen";
import { JobDetailScreen } from "../screens/customer/JobDetailScreen";
import { NewRequestScreen } from "../screens/customer/NewRequestScreen";
import { PlaceSearchScreen } from "../screens/customer/PlaceSearchScreen";
import { QuoteScreen } from "../screens/customer/QuoteScreen";
import { VehicleEditScreen } from "../screens/customer/VehicleEditScreen";
import { VehiclesScreen } from "../screens/customer/VehiclesScreen";
import { FollowJob } from "./FollowJob";
import { JobRoute } from "./JobRoute";
import { ReopenQuote } from "./ReopenQuote";
import { STACK_OPTIONS } from "./stackOptions";

const Stack = createNativeStackNavigator();

export const CustomerStack = () => (
	<Stack.Navigator
		screenOptions={STACK_OPTIONS}
		layout={props => (
			<FollowJob route="Job" {...props}>
				<ReopenQuote {...props} />
			</FollowJob>
		)}
	>
		<Stack.Screen name="Home" component={HomeScreen} />
		<Stack.Screen name="NewRequest" component={NewRequestScreen} />
		<Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
		<Stack.Screen name="Quote" component={QuoteScreen} />
		<Stack.Screen name="Job" component={JobRoute} />
		<Stack.Screen name="Correction" component={CorrectionScreen} />
		<Stack.Screen name="Chat" component={ChatScreen} />
		<Stack.Screen name="History" component={HistoryScreen} />
		<Stack.Screen name="JobDetail" component={JobDetailScreen} />
		<Stack.Screen name="Vehicles" component={VehiclesScreen} />
		<Stack.Screen name="VehicleEdit" component={VehicleEditScreen} />
		<Stack.Screen name="Cards" component={CardsScreen} />
		<Stack.Screen name="Settings" component={SettingsScreen} />
	</Stack.Navigator>
);
