import pg from "pg";
import { currentTransaction } from "./transactions.js";

// Each connection keeps every named statement, so their number needs an end.
const MOST_STATEMENTS = 500;

/** Queries that are made in one turn share a connection, and so a round trip. */
const createLender = pool => {
	let open = null;
	return async use => {
		if (!open) {
			open = { connection: pool.getConnection(), users: 0 };
			process.nextTick(() => (open = null));
		}
		const loan = open;
		loan.users += 1;
		const connection = await loan.connection;
		try {
			return await use(connection);
		} finally {
			loan.users -= 1;
			if (loan.users === 0) {
				if (open === loan) open = null;
				pool.releaseConnection(connection);
			}
		}
	};
};

/** Gives `query(sql, values)`: rows from a prepared statement, on Sequelize's connections. */
export const createPreparedQuery = ({ connectionManager }) => {
	const names = new Map();
	const borrow = createLender(connectionManager);

	const nameOf = sql => {
		if (!names.has(sql) && names.size < MOST_STATEMENTS) names.set(sql, `s${names.size}`);
		return names.get(sql);
	};

	// Given an object of options instead, `pg` takes longer to copy it than to send the query.
	const run = (connection, sql, values) =>
		new Promise((resolve, reject) => {
			const query = new pg.Query(sql, values, (error, result) =>
				error ? reject(error) : resolve(result.rows),
			);
			query.name = nameOf(sql);
			connection.query(query);
		});

	return (sql, values) => {
		const transaction = currentTransaction();
		return transaction
			? run(transaction.connection, sql, values)
			: borrow(connection => run(connection, sql, values));
	};
};
