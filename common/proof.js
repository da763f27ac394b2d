import { formatMetres } from "./atTheScene.js";
import { isTow } from "./services.js";

/** The driver's photos of a Job, each with its `url`, `label`, `place` and whatever its stamp says. */
export const proofsOf = job =>
	[
		["Pickup photo", "pickup", job.pickup_photo_urls],
		isTow(job)
			? ["Drop-off photo", "drop-off", job.drop_photo_urls]
			: ["Finished work photo", "pickup", job.drop_photo_urls],
	].flatMap(([name, place, urls]) =>
		urls.map((url, index) => ({
			url,
			label: `${name} ${index + 1}`,
			place,
			...job.photo_stamps?.[url],
		})),
	);

/** When and where the phone says that a photo was taken, and when the server got it. */
export const describeProof = (
	{ taken_at, distance_m, received_at, place },
	formatMoment,
) => {
	if (!received_at) return "No time was recorded.";
	const where =
		distance_m == null ? "" : `, ${formatMetres(distance_m)} from the ${place}`;
	const taken = taken_at
		? `Taken ${formatMoment(taken_at)}${where}.`
		: "Not taken in the app, so its time and place are unknown.";
	return `${taken} Received ${formatMoment(received_at)}.`;
};

export const describeKeys = ({ keys_taken_by, keys_left_at }) =>
	(keys_taken_by && `Keys taken by ${keys_taken_by}`) ||
	(keys_left_at && `Keys left: ${keys_left_at}`) ||
	null;
