import { AsyncLocalStorage } from "node:async_hooks";
import { Sequelize } from "sequelize";

const scope = new AsyncLocalStorage();

// Every query made inside a transaction's callback joins that transaction.
Sequelize.useCLS({
	run: work => scope.run(new Map(), work),
	get: name => scope.getStore()?.get(name),
	set: (name, value) => scope.getStore().set(name, value),
	bind: work => work,
});

export const currentTransaction = () => scope.getStore()?.get("transaction");

export const createTransactions = sequelize => ({
	/** Runs `work` in a transaction, or as part of the one that is already open. */
	async transaction(work) {
		if (currentTransaction()) return work();
		// Sequelize's own afterCommit also fires when the commit fails.
		const followUps = [];
		const result = await sequelize.transaction(() => {
			scope.getStore().set("followUps", followUps);
			return work();
		});
		for (const followUp of followUps) followUp();
		return result;
	},

	/** Runs `followUp` once what has been written so far is committed, and never otherwise. */
	afterCommit(followUp) {
		if (currentTransaction()) scope.getStore().get("followUps").push(followUp);
		else followUp();
	},
});
