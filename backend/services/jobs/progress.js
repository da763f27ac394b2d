import { DRIVING_STATUSES, MAX_PHOTOS, Refusal, isTow, notFound } from "@towtruck/common";

const PHOTO_STAGES = {
	request: { role: "customer", field: "photo_urls" },
	pickup: { role: "driver", field: "pickup_photo_urls" },
	drop: { role: "driver", field: "drop_photo_urls" },
};

const stepOf = status => [...DRIVING_STATUSES, "completed"].indexOf(status);

export const createProgress = ({ db, clock }, { jobRecords, billing, photos }) => {
	const complete = async (job, driver, { tap_id, cash_collected, needs_tow }) => {
		const outcome = {
			completed_at: clock.now(),
			cash_collected: job.payment_method === "cash" ? (cash_collected ?? true) : null,
			needs_tow: Boolean(needs_tow) && !isTow(job),
		};
		const amounts = await billing.settleCompleted({ ...job, ...outcome });
		return jobRecords.move(
			job,
			"completed",
			driver,
			{ ...outcome, ...amounts },
			{ tap_id },
		);
	};

	const applyTap = async (job, driver, tap) => {
		const { status, tap_id } = tap;
		const isReplay = job.timeline.some(entry => entry.tap_id === tap_id);
		// Setting off also happens by itself, so that tap may find itself overtaken.
		const isOvertaken = status === "en_route" && stepOf(job.status) >= stepOf(status);
		if (isReplay || isOvertaken) return job;
		if (status === "completed" && job.status === "in_progress") {
			return complete(job, driver, tap);
		}
		const isSkipping = status === "arrived" && job.status === "assigned";
		const from = isSkipping ? jobRecords.move(job, "en_route", driver) : job;
		return jobRecords.move(from, status, driver, {}, { tap_id });
	};

	return {
		tap: (driver, jobId, tap) =>
			db.transaction(async () => {
				const job = await jobRecords.lock(driver, jobId);
				return jobRecords.view(await applyTap(job, driver, tap), driver);
			}),

		/** The truck has left the place where it accepted the job. */
		noteDeparture: (driverId, jobId) =>
			db.transaction(async () => {
				const job = await db.Job.lock({
					id: jobId,
					driver_id: driverId,
					status: "assigned",
				});
				if (job) jobRecords.move(job, "en_route", { role: "driver" });
			}),

		attachPhoto: (user, jobId, { url, stage }) =>
			db.transaction(async () => {
				const { role, field } = PHOTO_STAGES[stage];
				if (user.role !== role) throw notFound("job");
				const job = await jobRecords.lock(user, jobId);
				if (job[field].includes(url)) return jobRecords.view(job, user);
				if (job[field].length >= MAX_PHOTOS) {
					throw new Refusal(
						"too_many_photos",
						`A job can have at most ${MAX_PHOTOS} photos.`,
						{
							field: "url",
						},
					);
				}
				await photos.assertOwned(user, [url], "url");
				const changed = jobRecords.change(job, { [field]: [...job[field], url] });
				return jobRecords.view(changed, user);
			}),
	};
};
