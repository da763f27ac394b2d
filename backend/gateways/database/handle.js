import pg from "pg";
import { defineModels } from "../../models/index.js";
import { Table } from "../../models/Table.js";

// Each connection keeps every named statement, so their number needs an end.
const MOST_STATEMENTS = 500;
const statementNames = new Map();

/** Sequelize cannot prepare a statement, so this goes to one of its connections directly. */
const runPrepared = (connection, sql, values) =>
	new Promise((resolve, reject) => {
		if (!statementNames.has(sql) && statementNames.size < MOST_STATEMENTS) {
			statementNames.set(sql, `s${statementNames.size}`);
		}
		// Given an object of options instead, `pg` takes longer to copy it than to send the query.
		const query = new pg.Query(sql, values, (error, result) =>
			error ? reject(error) : resolve(result.rows),
		);
		query.name = statementNames.get(sql);
		connection.query(query);
	});

/**
 * The database as the rest of the code sees it: a Table for each model, and plain SQL. The
 * handle that `transaction` passes on does all of that inside the transaction.
 */
export const createHandle = (sequelize, { isShared, close }) => {
	const { connectionManager: pool } = sequelize;

	const outside = {
		/** Whether other processes may be using this database too. */
		isShared,
		sequelize,
		close,
		scope: null,

		assertInTransaction() {
			if (!this.scope) throw new Error("This needs a transaction.");
		},

		/** Every query leaves through here. `make` is given Sequelize's transaction, if any. */
		async send(make) {
			const { scope } = this;
			if (!scope) return make(undefined);
			if (scope.isOver) throw new Error("This transaction is over.");
			try {
				return await make(scope.transaction);
			} catch (error) {
				scope.failure ??= error;
				throw error;
			}
		},

		/** The rows of one prepared statement. */
		query(sql, values) {
			return this.send(async transaction => {
				if (transaction) return runPrepared(transaction.connection, sql, values);
				const connection = await pool.getConnection();
				try {
					return await runPrepared(connection, sql, values);
				} finally {
					pool.releaseConnection(connection);
				}
			});
		},

		async queryOne(sql, values) {
			return (await this.query(sql, values))[0] ?? null;
		},

		/** Runs any number of statements that take no values, and gives their rows. */
		async script(sql) {
			const [rows] = await this.send(transaction =>
				sequelize.query(sql, { transaction }),
			);
			return rows;
		},

		/** Runs `work(db)` in a transaction, or as part of this handle's own. */
		async transaction(work) {
			if (this.scope) return work(this);
			const followUps = [];
			const result = await sequelize.transaction(async transaction => {
				const scope = { transaction, followUps, failure: null, isOver: false };
				try {
					const outcome = await work(Object.assign(Object.create(outside), { scope }));
					// After a failed query, PostgreSQL answers COMMIT by quietly rolling back.
					if (scope.failure) throw scope.failure;
					return outcome;
				} finally {
					scope.isOver = true;
				}
			});
			// Sequelize's own afterCommit also fires when the commit has failed.
			for (const followUp of followUps) followUp();
			return result;
		},

		/** Runs `followUp` once what has been written so far is committed, and never otherwise. */
		afterCommit(followUp) {
			if (this.scope?.isOver) throw new Error("This transaction is over.");
			if (this.scope) this.scope.followUps.push(followUp);
			else followUp();
		},
	};

	for (const model of defineModels(sequelize)) {
		Object.defineProperty(outside, model.name, {
			get() {
				return new Table(model, this);
			},
		});
	}
	return outside;
};
