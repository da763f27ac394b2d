import { useNavigation } from "@react-navigation/native";
import { formatMoney } from "@towtruck/common";
import {
	Button,
	ErrorNotice,
	Figures,
	PagedList,
	Row,
	RowGroup,
	Screen,
	Section,
	Skeleton,
	Stack,
} from "../../components";
import {
	refreshEarnings,
	useEarnings,
	useLedger,
	useUnpaidJobs,
} from "../../stores/earnings";
import { PastJob } from "../customer/job/PastJob";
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

const UnpaidJobs = ({ onOpenJob }) => {
	const query = useUnpaidJobs();
	if (!query.data?.length)
		return <ErrorNotice error={query.error} onRetry={query.refetch} />;
	return (
		<Section title="Credited when the customer pays">
			{query.data.map(job => (
				<PastJob key={job.id} job={job} onPress={() => onOpenJob(job.id)} />
			))}
			{query.hasNextPage && (
				<Button kind="link" label="Show more" onPress={() => query.fetchNextPage()} />
			)}
		</Section>
	);
};

const Heading = () => {
	const navigation = useNavigation();
	return (
		<Stack>
			<Summary />
			<RowGroup>
				<Row
					icon="time-outline"
					tone="amber"
					title="All past jobs"
					onPress={() => navigation.navigate("History")}
				/>
			</RowGroup>
			<UnpaidJobs onOpenJob={jobId => navigation.navigate("JobDetail", { jobId })} />
		</Stack>
	);
};

export const EarningsScreen = ({ navigation }) => {
	const openJob = jobId => navigation.navigate("JobDetail", { jobId });
	return (
		<Screen title="Earnings" body="fixed">
			<PagedList
				query={useLedger()}
				header={Heading}
				empty={EMPTY}
				renderItem={entry => <EntryCard entry={entry} onOpenJob={openJob} />}
				onRefresh={refreshEarnings}
			/>
		</Screen>
	);
};
