import { FREE_CANCEL_MS } from "./limits.js";
import { hasDriver } from "./statuses.js";

/** The last moment at which cancelling is free, or null while there is no driver. */
export const freeCancelUntil = job =>
	hasDriver(job) ? new Date(new Date(job.assigned_at).getTime() + FREE_CANCEL_MS) : null;

export const cancelFeeAt = (job, now) =>
	hasDriver(job) && now > freeCancelUntil(job) ? job.late_cancel_fee : 0;
