import { isDeepStrictEqual } from "node:util";
import { USUAL_EQUIPMENT, conflict, hasDriver } from "@towtruck/common";
import * as photos from "../accounts/photos.js";
import { pick } from "../support/pick.js";
import { inTransaction } from "../support/transaction.js";
import * as driverRecords from "./driverRecords.js";
import * as duty from "./duty.js";

export const read = async (world, driver) =>
	driverRecords.view(await driverRecords.read(world, driver.id));

/** Equipment that goes unmentioned stays as it was, unless the truck is of another type. */
const equipmentOf = (account, { truck_type }) => {
	const usual = USUAL_EQUIPMENT[truck_type];
	return account?.truck_type === truck_type ? pick(account, Object.keys(usual)) : usual;
};

/** Anything but the choice of services was verified, so changing it needs a new review. */
export const submit = async (world, driver, application) => {
	await photos.assertOwned(world, driver, [application.portrait_url], "portrait_url");
	await photos.assertOwned(world, driver, application.doc_photo_urls, "doc_photo_urls");
	const { services_offered, ...verified } = application;

	const saved = await inTransaction(world, async tx => {
		await tx.db.Profile.lock(driver.id);
		const { account, job } = await driverRecords.lockWithJob(tx, driver.id);
		const forReview = {
			...equipmentOf(account, application),
			...application,
			verification: "pending",
			verification_reason: null,
		};
		if (!account)
			return driverRecords.create(tx, { ...forReview, profile_id: driver.id });
		if (account.verification === "suspended") {
			throw conflict("suspended", "Your details cannot change while you are suspended.");
		}
		if (job && hasDriver(job)) {
			throw conflict("job_active", "Finish your current job before changing details.");
		}
		const isUnchanged = Object.entries(verified).every(([field, value]) =>
			isDeepStrictEqual(account[field], value),
		);
		if (isUnchanged && account.verification !== "rejected") {
			return driverRecords.change(tx, driver.id, { services_offered });
		}
		const changed = (await duty.standDown(tx, driver.id, forReview)).account;
		await photos.removeIfLoose(tx, [account.portrait_url, ...account.doc_photo_urls]);
		return changed;
	});
	return driverRecords.view(saved);
};
