import { SERVICES } from "@towtruck/common";
import { Button, EmptyState, Notice, Screen } from "../../components";
import { dismissJob } from "../../stores/currentJob";
import { Charges } from "./job/Charges";
import { RatingFields, useRatingForm } from "./job/RatingFields";
import { useRequestAgain } from "./job/useRequestAgain";

const Cancelled = ({ job }) => (
	<Screen footer={<Button label="Done" onPress={dismissJob} />}>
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
	const footer =
		form.values.stars > 0 ? (
			<Button label="Send rating" isBusy={form.isBusy} onPress={form.submit} />
		) : (
			<Button label="Done" kind="secondary" onPress={dismissJob} />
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
			<RatingFields job={job} form={form} />
		</Screen>
	);
};

export const CompletionScreen = ({ job }) =>
	job.status === "cancelled" ? <Cancelled job={job} /> : <Completed job={job} />;
