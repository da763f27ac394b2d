// world.js says what each signal sets off.

export const wakeMatching = ({ db, signals }) =>
	db.afterCommit(() => signals.emit("match"));

/** It goes out at once, so that the trucks are ranked while the database commits. */
export const signalSearchStarting = ({ db, signals }, job) =>
	signals.emit("searchStarting", { job, pastOffers: [], isStored: db.willCommit() });

export const wakePayments = ({ db, signals }) =>
	db.afterCommit(() => signals.emit("pay"));

/** Another process has heard from this truck, which has a job. */
export const signalMovedElsewhere = ({ signals }, truck) =>
	signals.emit("movedElsewhere", truck);

export const signalJobChanged = ({ db, signals }, before, after) =>
	db.afterCommit(() => signals.emit("jobChanged", { before, after }));
