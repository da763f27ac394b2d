import { isTow } from "@towtruck/common";
import { Card, Notice, PhotoPicker } from "../../../components";
import { addJobPhotos, sendJobPhotos, useJobPhotos } from "../../../stores/jobPhotos";

/** The driver's record of the vehicle, from arrival on. */
export const ProofPhotos = ({ job }) => {
	const { unsent, error } = useJobPhotos();
	if (job.status !== "arrived" && job.status !== "in_progress") return null;

	const picker = (stage, label, hint) => {
		const stored = job[`${stage}_photo_urls`];
		const waiting = unsent.filter(
			photo =>
				photo.jobId === job.id && photo.stage === stage && !stored.includes(photo.url),
		);
		return (
			<PhotoPicker
				label={label}
				hint={hint}
				photos={[...stored, ...waiting.map(photo => photo.uri)]}
				onAdd={uris => addJobPhotos(job, stage, uris)}
			/>
		);
	};

	return (
		<Card>
			{picker("pickup", "Pickup photos", "The vehicle as you found it.")}
			{job.status === "in_progress" &&
				picker(
					"drop",
					isTow(job) ? "Drop-off photos" : "Finished work photos",
					"The vehicle as you left it.",
				)}
			{error && (
				<Notice
					tone="amber"
					title="Photos are waiting to upload"
					message={error.message}
					action={{ label: "Upload now", onPress: sendJobPhotos }}
				/>
			)}
		</Card>
	);
};
