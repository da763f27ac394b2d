import { isTow } from "@towtruck/common";
import { askToConfirm, Card, Notice, PhotoPicker } from "../../../components";
import { serverNow } from "../../../stores/clock";
import { livePosition } from "../../../stores/driverPosition";
import {
	removeJobPhoto,
	addJobPhotos,
	sendJobPhotos,
	useJobPhotos,
} from "../../../stores/jobPhotos";
import { showError } from "../../../stores/toast";

const stampNow = () => {
	const { lat, lng } = livePosition() ?? {};
	return { taken_at: new Date(serverNow()).toISOString(), lat, lng };
};

const confirmRemoving = async (job, photo) => {
	const question = {
		title: "Remove this photo?",
		confirmLabel: "Remove",
		isDanger: true,
	};
	if (await askToConfirm(question)) await removeJobPhoto(job, photo);
};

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
		const photos = [...stored, ...waiting.map(photo => photo.uri)];
		return (
			<PhotoPicker
				label={label}
				hint={hint}
				photos={photos}
				onAdd={(uris, { isFromCamera }) =>
					addJobPhotos(job, stage, uris, isFromCamera ? stampNow() : undefined)
				}
				onRemove={index => confirmRemoving(job, photos[index]).catch(showError)}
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
