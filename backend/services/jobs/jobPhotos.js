import { MAX_PHOTOS, Refusal, notFound } from "@towtruck/common";
import * as photos from "../accounts/photos.js";
import * as jobRecords from "./jobRecords.js";

const STAGES = {
	request: { role: "customer", field: "photo_urls" },
	pickup: { role: "driver", field: "pickup_photo_urls" },
	drop: { role: "driver", field: "drop_photo_urls" },
};

export const attach = (world, user, jobId, { url, stage }) =>
	jobRecords.withLock(world, user, jobId, async (tx, job) => {
		const { role, field } = STAGES[stage];
		if (user.role !== role) throw notFound("job");
		if (job[field].includes(url)) return jobRecords.view(tx, job, user);
		if (job[field].length >= MAX_PHOTOS) {
			const message = `A job can have at most ${MAX_PHOTOS} photos.`;
			throw new Refusal("too_many_photos", message, { field: "url" });
		}
		await photos.assertOwned(tx, user, [url], "url");
		const changed = await jobRecords.change(tx, job, { [field]: [...job[field], url] });
		return jobRecords.view(tx, changed, user);
	});
