import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmHost } from "./components/ConfirmDialog";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { ToastHost } from "./components/ToastHost";
import { RootStack } from "./navigation/RootStack";
import { queryClient } from "./stores/queryClient";
import { startApp } from "./stores/startApp";
import { useTheme } from "./theme";

export const App = () => {
	const { colours, scheme } = useTheme();
	useEffect(startApp, []);

	return (
		<GestureHandlerRootView style={[styles.root, { backgroundColor: colours.page }]}>
			<SafeAreaProvider>
				<StatusBar style={scheme === "dark" ? "light" : "dark"} />
				<QueryClientProvider client={queryClient}>
					<ErrorBoundary>
						<RootStack />
					</ErrorBoundary>
					<ConfirmHost />
					<ToastHost />
				</QueryClientProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
};

const styles = StyleSheet.create({ root: { flex: 1 } });
