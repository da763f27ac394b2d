import { useState } from "react";
import { StyleSheet } from "react-native";
import { ErrorNotice, Screen, Skeleton, Stack } from "../../components";
import { loadConfig, useConfigStore } from "../../stores/config";
import { SPACE } from "../../theme";
import { Brand } from "./signIn/Brand";
import { CodeCard } from "./signIn/CodeCard";
import { ContactCard } from "./signIn/ContactCard";
import { DemoAccounts } from "./signIn/DemoAccounts";

export const SignInScreen = () => {
	const { config, error } = useConfigStore();
	const [sent, setSent] = useState(null);
	const isAwaitingCode = sent && !sent.isAbandoned;

	return (
		<Screen>
			<Stack gap="xl" style={styles.page}>
				<Brand />
				{!config &&
					(error ? (
						<ErrorNotice error={error} onRetry={loadConfig} />
					) : (
						<Skeleton count={1} height={240} />
					))}
				{config && !isAwaitingCode && (
					<>
						<ContactCard
							channels={config.sign_in_channels}
							contact={sent?.contact}
							onSent={setSent}
						/>
						{config.demo && <DemoAccounts demo={config.demo} />}
					</>
				)}
				{isAwaitingCode && (
					<CodeCard
						sent={sent}
						onSent={setSent}
						onBack={() => setSent({ ...sent, isAbandoned: true })}
					/>
				)}
			</Stack>
		</Screen>
	);
};

const styles = StyleSheet.create({
	page: { flexGrow: 1, justifyContent: "center", paddingVertical: SPACE.lg },
});
