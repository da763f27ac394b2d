import { useNavigation } from "@react-navigation/native";
import { SERVICES } from "@towtruck/common";
import { Button, EmptyState, Screen } from "../../components";
import { ProofRecord } from "../../components/ProofRecord";
import { dismissJob } from "../../stores/currentJob";
import { useDraft } from "../../stores/draft";
import { Charges } from "./job/Charges";
import { FollowUp } from "./job/FollowUp";
import { RatingFields, useRatingForm } from "./job/RatingFields";

const Done = props => (
	<Button label="Done" kind="secondary" onPress={dismissJob} {...props} />
);

const CancelledFooter = () => {
	const navigation = useNavigation();
	const hasDraft = useDraft(draft => Boolean(draft.service));
	const handleReopen = () => {
		navigation.reset({ routes: [{ name: "Home" }, { name: "NewRequest" }] });
		dismissJob();
	};
	return (
		<>
			{hasDraft && (
				<Button label="Back to the request" kind="secondary" onPress={handleReopen} />
			)}
			<Done kind="main" />
		</>
	);
};

const whyCancelled = ({ is_no_show, cancelled_by }) => {
	if (is_no_show) return "The driver waited at the pickup, and nobody came.";
	return cancelled_by === "operator"
		? "The towing company cancelled this job."
		: "You cancelled this job.";
};

const Cancelled = ({ job }) => (
	<Screen footer={<CancelledFooter />}>
		<EmptyState
			icon="close"
			tone="red"
			title="Job cancelled"
			message={whyCancelled(job)}
		/>
		<Charges job={job} />
	</Screen>
);

const Completed = ({ job }) => {
	const form = useRatingForm(job, dismissJob);
	// A driver whose account has been erased is no longer on the job.
	const canRate = Boolean(job.driver) && !job.rating;
	const footer =
		canRate && form.values.stars > 0 ? (
			<>
				<Button label="Send rating" isBusy={form.isBusy} onPress={form.submit} />
				<Done label="Leave without rating" kind="link" />
			</>
		) : (
			<Done />
		);
	return (
		<Screen footer={footer}>
			<EmptyState
				icon="checkmark"
				tone="green"
				title="Job complete"
				message={SERVICES[job.service].label}
			/>
			{job.needs_tow && <FollowUp job={job} />}
			<Charges job={job} />
			{canRate && <RatingFields job={job} form={form} />}
			<ProofRecord job={job} />
		</Screen>
	);
};

export const CompletionScreen = ({ job }) =>
	job.status === "cancelled" ? <Cancelled job={job} /> : <Completed job={job} />;
