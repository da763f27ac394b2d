import { ratingSchema } from "@towtruck/common";
import { Card, ErrorNotice, Input, Stars, Text } from "../../../components";
import { useSavedForm } from "../../../stores/formEdits";
import { rateJob } from "../../../stores/jobs";
import { showToast } from "../../../stores/toast";

export const useRatingForm = (job, onRated) =>
	useSavedForm(`rating ${job.id}`, {
		schema: ratingSchema,
		initial: { stars: 0, comment: "" },
		onSubmit: async rating => {
			await rateJob(job, rating);
			showToast("Thank you for your rating.");
			onRated?.();
		},
	});

export const RatingFields = ({ job, form, children }) => (
	<Card>
		<Text variant="row" isCentred>
			How was {job.driver.name}?
		</Text>
		<Stars {...form.field("stars")} />
		{form.values.stars > 0 && (
			<Input
				label="Comment"
				placeholder="Optional"
				multiline
				{...form.field("comment")}
			/>
		)}
		<ErrorNotice error={form.error} />
		{children}
	</Card>
);
