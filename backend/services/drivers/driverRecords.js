import { EVENTS, notFound } from "@towtruck/common";
import { literal } from "sequelize";
import { pick } from "../support/pick.js";

export const driverView = account =>
	pick(account, [
		"profile_id",
		"version",
		"verification",
		"verification_reason",
		"licence_number",
		"truck_type",
		"truck_plate",
		"truck_model",
		"services_offered",
		"portrait_url",
		"doc_photo_urls",
		"rating_avg",
		"rating_count",
		"online",
		"offline_reason",
		"last_lat",
		"last_lng",
		"last_seen",
	]);

/** All writes to a driver's row, so that the fleet and the driver's app always hear. */
export const createDriverRecords = ({ db, events, signals }, { fleet }) => {
	const announce = account =>
		db.afterCommit(() => {
			events.toUser(account.profile_id, EVENTS.driverAccount, driverView(account));
			events.toOperators(EVENTS.driverAccount, driverView(account));
		});

	const wakeMatching = () => db.afterCommit(() => signals.emit("match"));

	/** For what only matching cares about. Gives null if no row matched. */
	const engage = async (where, changes) => {
		const account = await db.DriverAccount.patch(where, changes);
		fleet.noteChange();
		if (account?.online && !account.job_id) wakeMatching();
		return account;
	};

	return {
		engage,

		/** Call it whenever that job changes, too. A null `jobId` frees the driver. */
		tieToJob(driverId, jobId) {
			db.DriverAccount.patchBlind(driverId, { job_id: jobId });
			fleet.noteChange();
			if (!jobId) wakeMatching();
		},

		async read(driverId) {
			const account = await db.DriverAccount.row(driverId);
			if (!account) throw notFound("driver account");
			return account;
		},

		async create(values) {
			const account = await db.DriverAccount.insert(values);
			announce(account);
			return account;
		},

		/** For what the driver sees. */
		async change(driverId, changes) {
			const account = await engage(driverId, {
				...changes,
				version: literal("version + 1"),
			});
			announce(account);
			return account;
		},

		/**
		 * Locks a driver together with the job that holds them. Jobs are always locked
		 * before drivers, so if that job changes meanwhile, this lets go and starts over.
		 */
		async lockWithJob(driverId) {
			await db.query("SAVEPOINT before_locks");
			for (;;) {
				const seen = await db.DriverAccount.row(driverId);
				const job = seen?.job_id ? await db.Job.lock(seen.job_id) : null;
				const account = await db.DriverAccount.lock(driverId);
				if (account?.job_id === seen?.job_id) return { account, job };
				await db.query("ROLLBACK TO before_locks");
			}
		},
	};
};
