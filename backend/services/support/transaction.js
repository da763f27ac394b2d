/**
 * Runs `work(tx)` in a transaction. `tx` is the world with that transaction as its `db`, and
 * is what the work must pass on. Given such a world, this joins its transaction.
 */
export const inTransaction = (world, work) =>
	world.db.transaction(db => work({ ...world, db }));
