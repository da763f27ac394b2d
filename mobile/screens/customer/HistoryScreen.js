import { formatMoney } from "@towtruck/common";
import { Figures, Notice, PagedList, Screen, Stack } from "../../components";
import { refreshJobs, useHistory, useSpending } from "../../stores/jobs";
import { useProfile } from "../../stores/session";
import { PastJob } from "./job/PastJob";

const EMPTY = { icon: "time-outline", title: "Your history is empty" };

const Spending = () => {
	const { data } = useSpending();
	if (!data) return null;
	const money = amount => formatMoney(amount, data.currency);
	return (
		<Stack>
			<Figures
				items={[
					{
						label: "Jobs done",
						value: String(data.completed_jobs),
						icon: "checkmark-done-outline",
					},
					{
						label: "Paid",
						value: money(data.total),
						detail: data.refunded > 0 ? `After ${money(data.refunded)} refunded` : null,
						icon: "wallet-outline",
						tone: "green",
					},
				]}
			/>
			{data.amount_owed > 0 && (
				<Notice
					tone="amber"
					message={`You owe ${money(data.amount_owed)}, which is added to your next job.`}
				/>
			)}
		</Stack>
	);
};

const FOR_ROLE = {
	customer: {
		header: Spending,
		empty: {
			...EMPTY,
			message: "Each job that you confirm shows here, with its receipt.",
		},
	},
	driver: {
		empty: { ...EMPTY, message: "Each job that you take shows here, with your share." },
	},
};

export const HistoryScreen = ({ navigation }) => (
	<Screen title="History" body="fixed">
		<PagedList
			query={useHistory()}
			{...FOR_ROLE[useProfile()?.role]}
			renderItem={job => (
				<PastJob
					job={job}
					onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
				/>
			)}
			onRefresh={refreshJobs}
		/>
	</Screen>
);
