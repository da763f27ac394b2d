import { randomUUID } from "node:crypto";
import { Model, Op } from "sequelize";
import { isSimple, statementsFor } from "./statements.js";

/**
 * A model that deals in plain rows. Wherever it takes `where`, a string stands for the
 * primary key. Simple conditions run as prepared statements, and the rest through Sequelize.
 */
export class Table extends Model {
	/** `query(sql, values)` runs a prepared statement. */
	static prepareWith(query) {
		const statements = statementsFor(this);
		this.run = async (kind, ...parts) =>
			(await query(...statements[kind](...parts))).map(statements.revive);
		return this;
	}

	static whereOf(where) {
		return typeof where === "string" ? { [this.primaryKeyAttribute]: where } : where;
	}

	static rows(given, options) {
		const where = this.whereOf(given);
		return isSimple(where) && !options
			? this.run("select", where, "")
			: this.findAll({ where, raw: true, ...options });
	}

	static async row(given, options) {
		const where = this.whereOf(given);
		if (options || !isSimple(where))
			return this.findOne({ where, raw: true, ...options });
		const [row = null] = await this.run("select", where, "LIMIT 1");
		return row;
	}

	/** Reads a row by a simple condition, and holds it until the transaction ends. */
	static async lock(where) {
		const [row = null] = await this.run(
			"select",
			this.whereOf(where),
			"FOR NO KEY UPDATE",
		);
		return row;
	}

	static async insert(values) {
		const [row] = await this.run("insert", { ...values, id: values.id ?? randomUUID() });
		return row;
	}

	/** Changes the rows that match, and gives them as they now are. */
	static async patchAll(given, changes) {
		const where = this.whereOf(given);
		if (isSimple(where)) return this.run("update", where, changes);
		const options = { where, returning: true, raw: true, validate: false };
		const [, rows] = await this.update(changes, options);
		return rows;
	}

	static async patch(where, changes) {
		const [row = null] = await this.patchAll(where, changes);
		return row;
	}

	static remove(where) {
		return this.destroy({ where: this.whereOf(where) });
	}

	/** One page of rows, newest first. */
	static async page(where, { cursor, limit }, options) {
		const rows = await this.rows(
			cursor ? { ...where, seq: { [Op.lt]: cursor } } : where,
			{ order: [["seq", "DESC"]], limit: limit + 1, ...options },
		);
		const items = rows.slice(0, limit);
		return { items, next_cursor: rows.length > limit ? String(items.at(-1).seq) : null };
	}
}
