import { AsyncLocalStorage } from "node:async_hooks";
import { Sequelize, Transaction } from "sequelize";

const scope = new AsyncLocalStorage();

/** The transaction whose callback this code runs in, if that is still open. */
export const currentTransaction = () => {
	const transaction = scope.getStore();
	return transaction?.finished ? undefined : transaction;
};

/**
 * Lets the open transaction go on without the answer to the query that `send` makes at
 * once. If that query fails, the transaction fails with its error.
 */
export const leaveUnanswered = send => {
	const { unanswered } = currentTransaction();
	unanswered.push(send());
	unanswered.at(-1).catch(() => {});
};

// Sequelize's own queries join that transaction too.
Sequelize.useCLS({
	get: currentTransaction,
	set() {},
	run: work => work(),
	bind: work => work,
});

/** BEGIN and COMMIT go straight to the connection, which takes a fraction of Sequelize's time. */
export const createTransactions = sequelize => {
	const { connectionManager: pool } = sequelize;

	const runAlone = async (work, followUps) => {
		const connection = await pool.getConnection();
		const transaction = Object.assign(new Transaction(sequelize, {}), {
			connection,
			followUps,
			unanswered: [],
		});
		try {
			const result = await scope.run(transaction, () => {
				leaveUnanswered(() => connection.query("BEGIN"));
				return work();
			});
			transaction.finished = "commit";
			const [{ command }] = await Promise.all([
				connection.query("COMMIT"),
				...transaction.unanswered,
			]);
			if (command !== "COMMIT")
				throw new Error("A failed query was ignored in a transaction.");
			pool.releaseConnection(connection);
			return result;
		} catch (error) {
			transaction.finished = "rollback";
			await connection.query("ROLLBACK").then(
				() => pool.releaseConnection(connection),
				() => pool.destroyConnection(connection),
			);
			// An earlier failure is the cause of any later one.
			await Promise.all(transaction.unanswered);
			throw error;
		}
	};

	return {
		/** Runs `work` in a transaction, or as part of the one that is already open. */
		async transaction(work) {
			if (currentTransaction()) return work();
			const followUps = [];
			const result = await runAlone(work, followUps);
			for (const followUp of followUps) followUp();
			return result;
		},

		/** Runs `followUp` once what has been written so far is committed, and never otherwise. */
		afterCommit(followUp) {
			const transaction = currentTransaction();
			if (transaction) transaction.followUps.push(followUp);
			else followUp();
		},
	};
};
