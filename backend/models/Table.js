import { randomUUID } from "node:crypto";
import { Model, Op } from "sequelize";
import { givenEntries, isSimple, statementsFor } from "./statements.js";

/**
 * A model that deals in plain rows. Wherever it takes `where`, a string stands for the
 * primary key. Simple conditions run as prepared statements, and the rest through Sequelize.
 */
export class Table extends Model {
	/** Both take `(sql, values)`, and run a prepared statement. */
	static prepareWith({ query, queryBlind }) {
		const statements = statementsFor(this);
		this.run = async (kind, ...parts) => {
			const [sql, values] = statements[kind](...parts);
			return (await query(statements.givingRows(kind, sql), values)).map(
				statements.revive,
			);
		};
		this.runBlind = (kind, ...parts) => queryBlind(...statements[kind](...parts));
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

	/**
	 * Blind writes belong to a transaction, and save it a round trip by giving no answer.
	 * Later queries see them, and the commit fails if they do.
	 */
	static insertBlind(values) {
		const row = { ...values, id: randomUUID() };
		this.runBlind("insert", row);
		return row;
	}

	static patchBlind(where, changes) {
		this.runBlind("update", this.whereOf(where), changes);
	}

	/** Changes a locked row to plain values, and gives it as it will be. */
	static amend(row, changes) {
		this.patchBlind(row[this.primaryKeyAttribute], changes);
		return { ...row, ...Object.fromEntries(givenEntries(changes)) };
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
