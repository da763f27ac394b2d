import {
	DAY_MS,
	MAX_PHOTOS,
	Refusal,
	dropOffOf,
	hasDriver,
	metresBetween,
	notFound,
	pickupOf,
} from "@towtruck/common";
import * as photos from "../accounts/photos.js";
import { omit } from "../support/pick.js";
import * as jobRecords from "./jobRecords.js";

const STAGES = {
	request: { role: "customer", field: "photo_urls" },
	pickup: { role: "driver", field: "pickup_photo_urls" },
	drop: { role: "driver", field: "drop_photo_urls" },
};

// A phone that had no signal at the end of a job sends its proof when it can.
const LATE_PROOF_MS = 7 * DAY_MS;

const assertOpenToProof = async ({ db, clock }, job) => {
	if (!job.ended_at) return;
	const { verification } = await db.DriverAccount.row(job.driver_id);
	const isInTime = clock.now() - job.ended_at < LATE_PROOF_MS;
	// Once the customer's data is erased, nothing would erase this photo.
	if (isInTime && verification !== "suspended" && job.customer_id) return;
	throw jobRecords.wrongStatus(job);
};

/** When and where the phone says that it took a photo, beside the server's own time. */
const stampOf = ({ clock }, job, { stage, taken_at, lat, lng }) => {
	const place = (stage === "drop" && dropOffOf(job)) || pickupOf(job);
	const isPlaced = taken_at && lat != null && lng != null && place.lat !== null;
	const now = clock.now();
	return {
		received_at: now,
		taken_at: taken_at ? new Date(Math.min(Date.parse(taken_at), now)) : null,
		distance_m: isPlaced ? Math.round(metresBetween(place, { lat, lng })) : null,
	};
};

export const attach = (world, user, jobId, photo) =>
	jobRecords.withLock(world, user, jobId, async (tx, job) => {
		const { url, stage } = photo;
		const { role, field } = STAGES[stage];
		if (user.role !== role) throw notFound("job");
		if (job[field].includes(url)) return jobRecords.view(tx, job, user);
		if (role === "driver") await assertOpenToProof(tx, job);
		if (job[field].length >= MAX_PHOTOS) {
			const message = `A job can have at most ${MAX_PHOTOS} photos.`;
			throw new Refusal("too_many_photos", message, { field: "url" });
		}
		await photos.assertOwned(tx, user, [url], "url");
		const changed = jobRecords.change(tx, job, {
			[field]: [...job[field], url],
			photo_stamps: { [url]: stampOf(tx, job, photo), ...job.photo_stamps },
		});
		return jobRecords.view(tx, changed, user);
	});

/** A driver can take back a wrong photo until the job ends. After that it is evidence. */
export const remove = (world, driver, jobId, url) =>
	jobRecords.withLock(world, driver, jobId, async (tx, job) => {
		if (!hasDriver(job)) throw jobRecords.wrongStatus(job);
		const without = urls => urls.filter(other => other !== url);
		const changed = jobRecords.change(tx, job, {
			pickup_photo_urls: without(job.pickup_photo_urls),
			drop_photo_urls: without(job.drop_photo_urls),
			photo_stamps: omit(job.photo_stamps, [url]),
		});
		return jobRecords.view(tx, changed, driver);
	});
