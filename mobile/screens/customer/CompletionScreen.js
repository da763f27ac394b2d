import { useNavigation } from "@react-navigation/native";
import { SERVICES } from "@towtruck/common";
import { Button, EmptyState, Notice, Screen } from "../../components";
import { dismissJob } from "../../stores/currentJob";
import { useDraft } from "../../stores/draft";
import { Charges } from "./job/Charges";
import { RatingFields, useRatingForm } from "./job/RatingFields";
import { useRequestAgain } from "./job/useRequestAgain";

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

const Cancelled = ({ job }) => (
	<Screen footer={<CancelledFooter />}>
		<EmptyState
			icon="close"
			tone="red"
			title="Job cancelled"
			message={
				job.cancelled_by === "operator"
					? "The towing company cancelled this job."
					: "You cancelled this job."
			}
		/>
		<Charges job={job} />
	</Screen>
);

const Completed = ({ job }) => {
	const form = useRatingForm(job, dismissJob);
	const { asTow } = useRequestAgain(job);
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
			{job.needs_tow && (
				<Notice
					tone="amber"
					title="It could not be fixed on the spot"
					message="A tow has its own price, which you see before you confirm."
					action={{ label: "Get a tow", kind: "main", onPress: asTow }}
				/>
			)}
			<Charges job={job} />
			{canRate && <RatingFields job={job} form={form} />}
		</Screen>
	);
};

export const CompletionScreen = ({ job }) =>
	job.status === "cancelled" ? <Cancelled job={job} /> : <Completed job={job} />;
