import { isDeepStrictEqual } from "node:util";
import { conflict, hasDriver } from "@towtruck/common";
import { driverView } from "./driverRecords.js";

export const createOnboarding = ({ db }, { driverRecords, duty, photos }) => ({
	read: async driver => driverView(await driverRecords.read(driver.id)),

	/** Anything but the choice of services was verified, so changing it needs a new review. */
	async submit(driver, application) {
		await photos.assertOwned(driver, [application.portrait_url], "portrait_url");
		await photos.assertOwned(driver, application.doc_photo_urls, "doc_photo_urls");
		const { services_offered, ...verified } = application;
		const forReview = {
			...application,
			verification: "pending",
			verification_reason: null,
		};

		const saved = await db.transaction(async () => {
			await db.Profile.lock(driver.id);
			const { account, job } = await driverRecords.lockWithJob(driver.id);
			if (!account) return driverRecords.create({ ...forReview, profile_id: driver.id });
			if (account.verification === "suspended") {
				throw conflict(
					"suspended",
					"Your details cannot change while you are suspended.",
				);
			}
			if (job && hasDriver(job)) {
				throw conflict("job_active", "Finish your current job before changing details.");
			}
			const isUnchanged = Object.entries(verified).every(([field, value]) =>
				isDeepStrictEqual(account[field], value),
			);
			return isUnchanged && account.verification !== "rejected"
				? driverRecords.change(driver.id, { services_offered })
				: (await duty.standDown(driver.id, forReview)).account;
		});
		return driverView(saved);
	},
});
