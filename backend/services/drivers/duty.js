import { NOT_APPROVED_REASONS, Refusal, canMove, notFound } from "@towtruck/common";
import { driverView } from "./driverRecords.js";

export const createDuty = ({ db, clock }, { driverRecords, offers, searches, audit }) => {
	/** Takes a driver offline, and withdraws any offer. Gives the job that they still have. */
	const standDown = async (driverId, changes) => {
		const { account, job } = await driverRecords.lockWithJob(driverId);
		if (!account) return {};
		const offline = await driverRecords.change(driverId, { ...changes, online: false });
		if (job?.status !== "searching") return { account: offline, job };
		await offers.withdraw(job);
		searches.resume(job);
		return { account: offline };
	};

	const goOnline = async (driverId, { lat, lng, heading = null }) => {
		const account = await db.DriverAccount.lock(driverId);
		if (account?.verification !== "approved") {
			const reason = NOT_APPROVED_REASONS[account?.verification ?? "pending"];
			throw new Refusal("not_approved", reason, { status: 403 });
		}
		return driverRecords.change(driverId, {
			online: true,
			offline_reason: null,
			missed_offers: 0,
			last_lat: lat,
			last_lng: lng,
			last_heading: heading,
			last_ping_at: clock.now(),
			last_seen: clock.now(),
		});
	};

	return {
		standDown,

		setOnline: (driver, { online, ...position }) =>
			db.transaction(async () => {
				const account = online
					? await goOnline(driver.id, position)
					: (await standDown(driver.id)).account;
				if (!account) throw notFound("driver account");
				return driverView(account);
			}),

		setVerification: (operator, driverId, { verification, reason }) =>
			db.transaction(async () => {
				await driverRecords.read(driverId);
				await audit.record(operator, "verification", driverId, { verification }, reason);
				if (verification === "approved") {
					const approval = { verification, verification_reason: null };
					return driverView(await driverRecords.change(driverId, approval));
				}
				const changes = { verification, verification_reason: reason ?? null };
				const { account, job } = await standDown(driverId, changes);
				if (job && canMove(job.status, "searching", "operator")) {
					searches.restart(job, operator);
				}
				return driverView(account);
			}),
	};
};
