// For the plain SQL on wide tables. `pg` takes several times longer to read a row column by
// column than as one JSON value, and PostgreSQL turns JSON into each column's type by itself.
import { randomUUID } from "node:crypto";
import { DATE, columnsOf } from "./columns.js";
import { assertColumns } from "./Table.js";

/** Gives `json`, SQL for the row in scope as JSON, and `read`, which makes that a row again. */
export const rowsAsJson = model => {
	const dates = Object.keys(model.columns).filter(name => model.columns[name] === DATE);
	return {
		json: `(SELECT to_json(whole) FROM (SELECT ${columnsOf(model)}) whole) AS row`,
		read(found) {
			if (!found) return null;
			for (const name of dates) found.row[name] &&= new Date(found.row[name]);
			return found.row;
		},
	};
};

/** The values that are given, their `names`, and SQL to `select` them from the JSON in `parameter`. */
export const valuesAsJson = (model, record, parameter = "$1") => {
	assertColumns(model, record);
	const given = Object.entries(record).filter(([, value]) => value !== undefined);
	const names = given.map(([name]) => name).sort();
	return {
		values: Object.fromEntries(given),
		names,
		select: `SELECT ${names} FROM json_populate_record(NULL::${model.tableName}, ${parameter})`,
	};
};

const insertionOf = (model, record) => {
	const { values, names, select } = valuesAsJson(model, { id: randomUUID(), ...record });
	return { values, sql: `INSERT INTO ${model.tableName} (${names}) ${select}` };
};

/** Gives the function that adds a row to this model's table, and gives it whole. */
export const inserterFor = model => {
	const { json, read } = rowsAsJson(model);
	return async (db, record) => {
		const { values, sql } = insertionOf(model, record);
		return read(await db.queryOne(`${sql} RETURNING ${json}`, [JSON.stringify(values)]));
	};
};

/** The same inside a transaction, with no wait. That gives only the `id` and what it was given. */
export const writerFor = model => (db, record) => {
	const { values, sql } = insertionOf(model, record);
	db.write(sql, [JSON.stringify(values)]);
	return values;
};
