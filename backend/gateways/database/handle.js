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

/** Gives `borrow(use)`. All who borrow in one turn get the same connection. */
const createLender = pool => {
	let open = null;
	return use => {
		if (!open) {
			const loan = (open = { connection: pool.getConnection(), uses: [] });
			process.nextTick(async () => {
				open = null;
				await Promise.allSettled(loan.uses);
				await loan.connection.then(
					connection => pool.releaseConnection(connection),
					() => {},
				);
			});
		}
		open.uses.push(open.connection.then(use));
		return open.uses.at(-1);
	};
};

/**
 * The database as the rest of the code sees it: a Table for each model, and plain SQL. The
 * handle that `transaction` passes on does all of that inside the transaction.
 */
export const createHandle = (sequelize, { isShared, close }) => {
	const { connectionManager: pool } = sequelize;

	const borrowShared = createLender(pool);

	const outside = {
		/** Whether other processes may be using this database too. */
		isShared,
		sequelize,
		close,
		scope: null,

		assertInTransaction() {
			if (!this.scope) throw new Error("This needs a transaction.");
			if (this.scope.isOver) throw new Error("This transaction is over.");
		},

		/** Every query leaves through here. `make` is given Sequelize's transaction, if any. */
		async send(make) {
			const { scope } = this;
			if (!scope) return make(undefined);
			this.assertInTransaction();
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

		/**
		 * The same, for a quick SELECT that waits for no lock. Those of one turn share a round trip.
		 */
		read(sql, values) {
			if (this.scope) return this.query(sql, values);
			return borrowShared(connection => runPrepared(connection, sql, values));
		},

		async readOne(sql, values) {
			return (await this.read(sql, values))[0] ?? null;
		},

		/** A write whose answer nobody needs, so it can leave with the commit. Failing undoes all. */
		write(sql, values) {
			this.assertInTransaction();
			this.scope.writes.push(this.query(sql, values).catch(() => {}));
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
			const scope = {
				transaction: null,
				writes: [],
				followUps: [],
				failure: null,
				isOver: false,
				ending: null,
			};
			const run = async transaction => {
				scope.transaction = transaction;
				try {
					const outcome = await work(Object.assign(Object.create(outside), { scope }));
					if (scope.failure) throw scope.failure;
					return outcome;
				} finally {
					scope.isOver = true;
				}
			};
			scope.ending = sequelize.transaction(run).finally(async () => {
				await Promise.all(scope.writes);
				// After a failed query, PostgreSQL refuses the rest, and answers COMMIT by rolling back.
				if (scope.failure) throw scope.failure;
			});
			const result = await scope.ending;
			// Sequelize's own afterCommit also fires when the commit has failed.
			for (const followUp of scope.followUps) followUp();
			return result;
		},

		/** Resolves, once this transaction has ended, to whether it was committed. */
		willCommit() {
			this.assertInTransaction();
			return this.scope.ending.then(
				() => true,
				() => false,
			);
		},

		/** Runs `followUp` once what has been written so far is committed, and never otherwise. */
		afterCommit(followUp) {
			if (!this.scope) return void followUp();
			this.assertInTransaction();
			this.scope.followUps.push(followUp);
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
