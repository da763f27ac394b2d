import { wholeList } from "../support/pick.js";

export const createOverview = (_context, { fleet }) => ({
	/** Every truck that is online or on a job. */
	async listTrucks() {
		await fleet.refresh();
		return wholeList(
			Array.from(fleet.trucks.values(), ({ job, at, last_seen, ...truck }) => ({
				...truck,
				last_seen: new Date(last_seen),
			})),
		);
	},
});
