import { formatMoney } from "@towtruck/common";
import { ErrorNotice, Figures, PagedList, Screen, Skeleton } from "../../components";
import { refreshEarnings, useEarnings, useLedger } from "../../stores/earnings";
import { EntryCard } from "./earnings/EntryCard";
import { countOf } from "./words";

const EMPTY = {
	icon: "wallet-outline",
	tone: "green",
	title: "No earnings yet",
	message: "Go online and finish a job, and it will show here.",
};

const Summary = () => {
	const { data, error, refetch } = useEarnings();
	if (!data) {
		return error ? (
			<ErrorNotice error={error} onRetry={refetch} />
		) : (
			<Skeleton count={1} />
		);
	}
	const { today, today_jobs, balance, currency } = data;
	const side =
		balance < 0
			? { label: "Commission owed", detail: "From cash jobs", tone: "amber" }
			: { label: "Owed to you", detail: "In your next payout" };
	return (
		<Figures
			items={[
				{
					label: "Today",
					value: formatMoney(today, currency),
					detail: countOf(today_jobs, "job"),
					icon: "cash-outline",
					tone: "green",
				},
				{
					...side,
					value: formatMoney(Math.abs(balance), currency),
					icon: "wallet-outline",
				},
			]}
		/>
	);
};

export const EarningsScreen = ({ navigation }) => {
	const openJob = jobId => navigation.navigate("JobDetail", { jobId });
	return (
		<Screen title="Earnings" body="fixed">
			<PagedList
				query={useLedger()}
				header={Summary}
				empty={EMPTY}
				renderItem={entry => <EntryCard entry={entry} onOpenJob={openJob} />}
				onRefresh={refreshEarnings}
			/>
		</Screen>
	);
};
