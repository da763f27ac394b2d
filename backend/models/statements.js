import { Utils } from "sequelize";

const REVIVERS = {
	DATE: text => new Date(text),
	BLOB: text => Buffer.from(text.slice("\\x".length), "hex"),
};

/** Whether `where` only asks for equal values: a value, one of a list, or null. */
export const isSimple = where =>
	Object.getOwnPropertySymbols(where).length === 0 &&
	Object.values(where).every(value => value?.constructor !== Object);

export const givenEntries = record =>
	Object.entries(record).filter(([, value]) => value !== undefined);

/**
 * The SQL for reading, inserting and changing a model's rows by simple conditions. Every
 * value is a parameter, so each shape of statement is prepared once. Sequelize's builder
 * would cost more than running the query does.
 */
export const statementsFor = model => {
	const attributes = model.getAttributes();
	const table = model.tableName;
	const columns = Object.keys(attributes).join(", ");

	const build = write => {
		const values = [];
		const bind = (column, value) => {
			if (!Object.hasOwn(attributes, column))
				throw new Error(`${table} has no ${column}.`);
			if (value instanceof Utils.Literal) return value.val;
			const isJson = value !== null && attributes[column].type.key === "JSONB";
			return `$${values.push(isJson ? JSON.stringify(value) : value)}`;
		};
		const condition = ([column, value]) => {
			if (value === undefined)
				throw new Error(`${table}.${column} is compared with nothing.`);
			if (value === null) return `${column} IS NULL`;
			return `${column} = ${Array.isArray(value) ? "ANY " : ""}(${bind(column, value)})`;
		};
		const filter = where => Object.entries(where).map(condition).join(" AND ") || "true";
		return [write({ bind, filter }), values];
	};

	const revivers = Object.entries(attributes).flatMap(([column, { type }]) =>
		REVIVERS[type.key] ? [[column, REVIVERS[type.key]]] : [],
	);

	return {
		/** Rows arrive as JSON, which is read several times faster than separate columns. */
		givingRows: (kind, sql) =>
			`WITH t AS (${sql} ${kind === "select" ? "" : `RETURNING ${columns}`})
			SELECT to_json(t) AS row FROM t`,

		revive({ row }) {
			for (const [column, revive] of revivers) row[column] &&= revive(row[column]);
			return row;
		},

		select: (where, ending) =>
			build(
				({ filter }) =>
					`SELECT ${columns} FROM ${table} WHERE ${filter(where)} ${ending}`,
			),

		insert: record =>
			build(({ bind }) => {
				const names = Object.keys(attributes).filter(
					column => record[column] !== undefined,
				);
				const values = names.map(column => bind(column, record[column]));
				return `INSERT INTO ${table} (${names}) VALUES (${values})`;
			}),

		update: (where, changes) =>
			build(({ bind, filter }) => {
				const sets = givenEntries(changes).map(
					([column, value]) => `${column} = ${bind(column, value)}`,
				);
				return `UPDATE ${table} SET ${sets} WHERE ${filter(where)}`;
			}),
	};
};
