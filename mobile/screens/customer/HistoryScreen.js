import { SERVICES, STATUS_BADGES, chargeLinesOf, formatMoney } from "@towtruck/common";
import { format } from "date-fns/format";
import { StyleSheet, View } from "react-native";
import {
	Badge,
	Card,
	Figures,
	IconTile,
	Inline,
	Notice,
	PagedList,
	Screen,
	Stack,
	Text,
} from "../../components";
import { refreshJobs, useHistory, useSpending } from "../../stores/jobs";

const EMPTY = {
	icon: "time-outline",
	title: "Your history is empty",
	message: "Each job that you confirm shows here, with its receipt.",
};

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

const PastJob = ({ job, onPress }) => {
	const { label, icon, tone } = SERVICES[job.service];
	const date = format(job.confirmed_at, "d MMM yyyy, HH:mm");
	const total = formatMoney(chargeLinesOf(job).total, job.currency);
	return (
		<Card
			label={[
				label,
				date,
				STATUS_BADGES[job.status].label,
				job.pickup_address,
				total,
			].join(", ")}
			onPress={onPress}
		>
			<Inline isWrapping>
				<IconTile name={icon} tone={tone} />
				<View style={styles.words}>
					<Text variant="row">{label}</Text>
					<Text variant="caption">{date}</Text>
				</View>
				<Badge {...STATUS_BADGES[job.status]} />
			</Inline>
			<Inline>
				<Text variant="caption" numberOfLines={2} style={styles.words}>
					{job.pickup_address}
				</Text>
				<Text variant="price">{total}</Text>
			</Inline>
		</Card>
	);
};

export const HistoryScreen = ({ navigation }) => (
	<Screen title="History" body="fixed">
		<PagedList
			query={useHistory()}
			header={Spending}
			empty={EMPTY}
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

const styles = StyleSheet.create({
	words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
