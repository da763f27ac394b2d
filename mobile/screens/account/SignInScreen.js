import { useState } from "react";
import { StyleSheet } from "react-native";
import { ErrorNotice, Page, Skeleton, Stack } from "../../components/basics";
import { loadConfig, useConfigStore } from "../../stores/config";
import { leaveCodeStep, useCodeStep } from "../../stores/signIn";
import { SPACE } from "../../theme";
import { CompanyFooter } from "./Company";
import { Brand } from "./signIn/Brand";
import { CodeCard } from "./signIn/CodeCard";
import { ContactCard } from "./signIn/ContactCard";
import { DemoAccounts } from "./signIn/DemoAccounts";

export const SignInScreen = () => {
	const { config, error } = useConfigStore();
	const step = useCodeStep(state => state.step);
	const [contact, setContact] = useState("");

	const handleBack = () => {
		setContact(step.contact);
		leaveCodeStep();
	};

	return (
		<Page>
			<Stack gap="xl" style={styles.page}>
				<Brand />
				{!config &&
					(error ? (
						<ErrorNotice error={error} onRetry={loadConfig} />
					) : (
						<Skeleton count={1} height={240} />
					))}
				{config && !step && (
					<>
						<ContactCard channels={config.sign_in_channels} contact={contact} />
						{config.demo && <DemoAccounts demo={config.demo} />}
					</>
				)}
				{step && <CodeCard step={step} onBack={handleBack} />}
				<CompanyFooter />
			</Stack>
		</Page>
	);
};

const styles = StyleSheet.create({
	page: { flexGrow: 1, justifyContent: "center", paddingVertical: SPACE.lg },
});
