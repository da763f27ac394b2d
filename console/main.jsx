import "./css/index.css";
import { QueryClientProvider } from "@tanstack/react-query";
import { onFault } from "@towtruck/client";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { BrowserRouter } from "react-router";
import { App } from "./App";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { queryClient } from "./services/api";

onFault(reportError);

createRoot(document.getElementById("root")).render(
	<StrictMode>
		<QueryClientProvider client={queryClient}>
			<BrowserRouter basename={import.meta.env.BASE_URL.slice(0, -1)}>
				<ErrorBoundary>
					<App />
				</ErrorBoundary>
			</BrowserRouter>
		</QueryClientProvider>
	</StrictMode>,
);
