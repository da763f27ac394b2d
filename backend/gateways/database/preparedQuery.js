import { currentTransaction } from "./transactions.js";

// Each connection keeps every named statement, so their number needs an end.
const MOST_STATEMENTS = 500;

/** Gives `query(sql, values)`: rows from a prepared statement, on Sequelize's connections. */
export const createPreparedQuery = ({ connectionManager }) => {
	const names = new Map();

	const nameOf = sql => {
		if (!names.has(sql) && names.size < MOST_STATEMENTS) names.set(sql, `s${names.size}`);
		return names.get(sql);
	};

	return async (text, values) => {
		const transaction = currentTransaction();
		const connection =
			transaction?.connection ?? (await connectionManager.getConnection());
		try {
			return (await connection.query({ name: nameOf(text), text, values })).rows;
		} finally {
			if (!transaction) connectionManager.releaseConnection(connection);
		}
	};
};
