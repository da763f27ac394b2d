import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmHost } from "./components/ConfirmDialog";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { GestureRoot } from "./components/motion";
import { ToastHost } from "./components/ToastHost";
import { Entrance } from "./navigation/Entrance";
import { queryClient } from "./stores/queryClient";
import { startApp } from "./stores/startApp";
import { useTheme } from "./theme";

export const App = () => {
	const { colours, scheme } = useTheme();
	useEffect(startApp, []);

	return (
		<GestureRoot style={[styles.root, { backgroundColor: colours.page }]}>
			<SafeAreaProvider>
				<StatusBar style={scheme === "dark" ? "light" : "dark"} />
				<QueryClientProvider client={queryClient}>
					<ErrorBoundary>
						<Entrance />
					</ErrorBoundary>
					<ConfirmHost />
					<ToastHost />
				</QueryClientProvider>
			</SafeAreaProvider>
		</GestureRoot>
	);
};

const styles = StyleSheet.create({ root: { flex: 1 } });
