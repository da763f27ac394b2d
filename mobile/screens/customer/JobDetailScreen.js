import { RATING_WINDOW_MS, SERVICES, STATUS_BADGES, accountOf } from "@towtruck/common";
import { format } from "date-fns/format";
import {
	Badge,
	Button,
	Card,
	Divider,
	QueryView,
	Screen,
	Section,
	Stars,
	Stops,
	Text,
	WorkFacts,
	useAction,
} from "../../components";
import { TripMap } from "../../components/map";
import { ProofRecord } from "../../components/ProofRecord";
import { serverNow } from "../../stores/clock";
import { useJobDetail } from "../../stores/jobs";
import { printReceipt } from "../../stores/receipt";
import { useProfile } from "../../stores/session";
import { showError } from "../../stores/toast";
import { Charges } from "./job/Charges";
import { DriverSummary } from "./job/DriverSummary";
import { ProblemReport } from "./job/ProblemReport";
import { RatingFields, useRatingForm } from "./job/RatingFields";

const LateRating = ({ job }) => {
	const form = useRatingForm(job);
	return (
		<RatingFields job={job} form={form}>
			{form.values.stars > 0 && (
				<Button label="Send rating" isBusy={form.isBusy} onPress={form.submit} />
			)}
		</RatingFields>
	);
};

const Details = ({ job }) => {
	const isCustomer = useProfile()?.role === "customer";
	const printing = useAction(() => printReceipt(job), { onError: showError });
	const canRate =
		isCustomer &&
		job.driver &&
		!job.rating &&
		serverNow() - Date.parse(job.completed_at) <= RATING_WINDOW_MS;
	return (
		<>
			{/* A customer's deletion takes the places and the vehicle with it. */}
			{job.vehicle && (
				<>
					<TripMap job={job} />
					<Card>
						<Stops work={job} />
						<Divider />
						<WorkFacts work={job} />
					</Card>
				</>
			)}
			{Boolean(job.pickup_town) && (
				<Text>{[job.pickup_town, job.drop_town].filter(Boolean).join(" to ")}</Text>
			)}
			{isCustomer && job.driver && (
				<Card>
					<DriverSummary driver={job.driver} />
				</Card>
			)}
			<Charges job={job} />
			<ProofRecord job={job} />
			{job.rating && (
				<Section title="Rating">
					<Card>
						<Stars value={job.rating.stars} />
						{Boolean(job.rating.comment) && <Text>{job.rating.comment}</Text>}
					</Card>
				</Section>
			)}
			{canRate && <LateRating job={job} />}
			{isCustomer && accountOf(job).paid > 0 && (
				<Button
					kind="secondary"
					icon="receipt-outline"
					label="Receipt"
					onPress={printing.run}
				/>
			)}
			<ProblemReport job={job} />
		</>
	);
};

export const JobDetailScreen = ({ route }) => {
	const query = useJobDetail(route.params.jobId);
	const { data: job } = query;
	return (
		<Screen
			title={job ? SERVICES[job.service].label : "Job"}
			subtitle={job && format(job.confirmed_at, "d MMM yyyy, HH:mm")}
			trailing={job && <Badge {...STATUS_BADGES[job.status]} />}
		>
			<QueryView query={query}>{() => <Details job={job} />}</QueryView>
		</Screen>
	);
};
