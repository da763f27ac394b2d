import { Navigate, Route, Routes } from "react-router";
import { DeskFrame } from "./components/DeskFrame";
import { Loaded } from "./components/States";
import { useConfigQuery } from "./hooks/queries";
import { ActionsPage } from "./pages/ActionsPage";
import { CompanyPage } from "./pages/CompanyPage";
import { DeletionsPage } from "./pages/DeletionsPage";
import { DisputesPage } from "./pages/DisputesPage";
import { DriverPage } from "./pages/DriverPage";
import { DriversPage } from "./pages/DriversPage";
import { JobPage } from "./pages/JobPage";
import { JobsPage } from "./pages/JobsPage";
import { LivePage } from "./pages/LivePage";
import { PaymentsPage } from "./pages/PaymentsPage";
import { ReportsPage } from "./pages/ReportsPage";
import { SignInPage } from "./pages/SignInPage";
import { TariffsPage } from "./pages/TariffsPage";
import { useSession } from "./services/session";

const Desk = () => (
	<Routes>
		<Route element={<DeskFrame />}>
			<Route index element={<LivePage />} />
			<Route path="jobs" element={<JobsPage />} />
			<Route path="jobs/:id" element={<JobPage />} />
			<Route path="drivers" element={<DriversPage />} />
			<Route path="drivers/:id" element={<DriverPage />} />
			<Route path="tariffs" element={<TariffsPage />} />
			<Route path="disputes" element={<DisputesPage />} />
			<Route path="payments" element={<PaymentsPage />} />
			<Route path="reports" element={<ReportsPage />} />
			<Route path="company" element={<CompanyPage />} />
			<Route path="deletions" element={<DeletionsPage />} />
			<Route path="actions" element={<ActionsPage />} />
			<Route path="*" element={<Navigate to="/" replace />} />
		</Route>
	</Routes>
);

export const App = () => {
	const isSignedIn = Boolean(useSession());
	return (
		<Loaded query={useConfigQuery()}>
			{() => (isSignedIn ? <Desk /> : <SignInPage />)}
		</Loaded>
	);
};
