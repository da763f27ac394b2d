import {
	MISSED_OFFERS_LIMIT,
	SERVICES,
	STATUS_BADGES,
	TRUCKS,
	formatMoney,
} from "@towtruck/common";
import { ErrorNotice, Figures, Notice, Row, RowGroup } from "../../../components";
import { useEarnings } from "../../../stores/earnings";
import { isWorking } from "../../../stores/reporting";
import { useTappedJob } from "../../../stores/tapQueue";
import { UnreadRow } from "../../account/chat/UnreadRow";
import { DutyNotices } from "../DutyNotices";
import { NextJob } from "../job/NextJob";
import { StillComing } from "../job/StillComing";
import { WaitingForTow } from "../job/WaitingForTow";
import { countOf } from "../words";
import { AlertNotice } from "./AlertNotice";
import { NextJobsSwitch } from "./NextJobsSwitch";
import { OnlineCard } from "./OnlineCard";
import { OwnMap } from "./OwnMap";
import { VerificationNotice } from "./VerificationNotice";

const DayFigures = ({ account: { rating_avg, rating_count }, onOpenEarnings }) => {
	const { data, error, refetch } = useEarnings();
	return (
		<>
			<Figures
				items={[
					{
						label: "Today",
						value: data ? formatMoney(data.today, data.currency) : "–",
						detail: data && countOf(data.today_jobs, "job"),
						icon: "cash-outline",
						tone: "green",
						onPress: onOpenEarnings,
					},
					{
						label: "Rating",
						value: rating_avg == null ? "New" : Number(rating_avg).toFixed(1),
						detail: rating_count ? countOf(rating_count, "rating") : "No ratings yet",
						icon: "star-outline",
						tone: "amber",
					},
				]}
			/>
			{!data && <ErrorNotice error={error} onRetry={refetch} />}
		</>
	);
};

const JobBanner = ({ job, onPress }) => (
	<RowGroup>
		<Row
			icon={SERVICES[job.service].icon}
			tone={SERVICES[job.service].tone}
			title={isWorking(job) ? "Active job" : "Last job"}
			detail={job.pickup_address ?? job.pickup_town}
			value={job.driver_id ? STATUS_BADGES[job.status].label : "Reassigned"}
			onPress={onPress}
		/>
	</RowGroup>
);

export const Dashboard = ({ account, navigation }) => {
	const job = useTappedJob();
	const open = route => () => navigation.navigate(route);
	const hasMissedOffers = account?.offline_reason === "missed_offers" && !account.online;

	return (
		<>
			{job && <JobBanner job={job} onPress={open("DriverJob")} />}
			{job && <StillComing job={job} />}
			{job && <WaitingForTow job={job} />}
			<NextJob />
			<UnreadRow />
			<VerificationNotice account={account} onApply={open("DriverOnboarding")} />
			{hasMissedOffers && (
				<Notice
					tone="amber"
					title="You were set offline"
					message={`${MISSED_OFFERS_LIMIT} offers in a row went unanswered. Go online again when you are ready.`}
				/>
			)}
			<OnlineCard account={account} job={job} />
			{account?.online && <DutyNotices />}
			{account?.online && <AlertNotice />}
			{account?.verification === "approved" && <OwnMap isOnline={account.online} />}
			{account && (
				<>
					<DayFigures account={account} onOpenEarnings={open("Earnings")} />
					<RowGroup>
						<Row
							icon="wallet-outline"
							tone="green"
							title="Earnings"
							detail="Jobs, payouts and commission"
							onPress={open("Earnings")}
						/>
						<NextJobsSwitch account={account} />
						<Row
							icon="bus-outline"
							title="Truck and documents"
							detail={`${TRUCKS[account.truck_type].label}, ${countOf(account.services_offered.length, "service")}`}
							onPress={open("DriverOnboarding")}
						/>
					</RowGroup>
				</>
			)}
		</>
	);
};
