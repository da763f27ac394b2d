import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { ErrorState, IconButton, Screen, Skeleton } from "../../components";
import { refreshDriverAccount, useDriverAccount } from "../../stores/driverAccount";
import { refreshEarnings } from "../../stores/earnings";
import { useProfile } from "../../stores/session";
import { Dashboard } from "./home/Dashboard";

export const DriverHomeScreen = ({ navigation }) => {
	const { account, isLoaded, error } = useDriverAccount();
	const profile = useProfile();
	useFocusEffect(useCallback(() => void refreshEarnings(), []));

	return (
		<Screen
			title={profile?.name ?? "Driver"}
			subtitle={account && `${account.truck_model} · ${account.truck_plate}`}
			onBack={null}
			trailing={
				<IconButton
					icon="settings-outline"
					label="Settings"
					onPress={() => navigation.navigate("Settings")}
				/>
			}
		>
			{isLoaded && <Dashboard account={account} navigation={navigation} />}
			{!isLoaded &&
				(error ? (
					<ErrorState error={error} onRetry={refreshDriverAccount} />
				) : (
					<Skeleton />
				))}
		</Screen>
	);
};
