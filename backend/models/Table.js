import { Op, Transaction } from "sequelize";

/** Sequelize drops a value whose column it does not know, which would hide a misspelling. */
export const assertColumns = ({ tableName, columns }, values) => {
	const unknown = Object.keys(values).find(name => !Object.hasOwn(columns, name));
	if (unknown) throw new Error(`${tableName} has no column ${unknown}.`);
};

/**
 * A Sequelize model that gives plain rows, and runs in the transaction of the handle that it
 * was taken from. Wherever it takes `where`, a string stands for the primary key.
 */
export class Table {
	#model;
	#db;

	constructor(model, db) {
		this.#model = model;
		this.#db = db;
	}

	get name() {
		return this.#model.name;
	}

	get key() {
		return this.#model.primaryKeyAttribute;
	}

	#whereOf(where) {
		return typeof where === "string" ? { [this.key]: where } : where;
	}

	#checked(values) {
		const model = this.#model;
		assertColumns({ tableName: model.tableName, columns: model.getAttributes() }, values);
		return values;
	}

	/** Calls the model's `method`, whose last argument is always its options. */
	#call(method, leading, options) {
		return this.#db.send(transaction =>
			this.#model[method](...leading, { ...options, transaction }),
		);
	}

	async rows(where, options) {
		return this.#call("findAll", [], {
			where: this.#whereOf(where),
			raw: true,
			...options,
		});
	}

	async row(where, options) {
		return this.#call("findOne", [], {
			where: this.#whereOf(where),
			raw: true,
			...options,
		});
	}

	/** Reads a row, and holds it until the transaction ends. */
	async lock(where) {
		this.#db.assertInTransaction();
		return this.row(where, { lock: Transaction.LOCK.NO_KEY_UPDATE });
	}

	async count(where) {
		return this.#call("count", [], { where });
	}

	async sum(column, where) {
		return (await this.#call("sum", [column], { where })) ?? 0;
	}

	async insert(values) {
		const made = await this.#call("create", [this.#checked(values)], { validate: false });
		return made.get({ plain: true });
	}

	/** Does nothing where a unique column already has that value. */
	async insertIfNew(values) {
		await this.#call("bulkCreate", [[this.#checked(values)]], { ignoreDuplicates: true });
	}

	async upsert(values) {
		await this.#call("upsert", [this.#checked(values)], { validate: false });
	}

	/** Changes the rows that match, and gives them as they now are. */
	async patchAll(where, changes) {
		const [, rows] = await this.#call("update", [this.#checked(changes)], {
			where: this.#whereOf(where),
			returning: true,
			raw: true,
			validate: false,
		});
		return rows;
	}

	async patch(where, changes) {
		const [row = null] = await this.patchAll(where, changes);
		return row;
	}

	/** Gives the number of rows removed. */
	async remove(where) {
		return this.#call("destroy", [], { where: this.#whereOf(where) });
	}

	/** One page of rows, newest first. */
	async page(where, { cursor, limit }, options) {
		const rows = await this.rows(
			cursor ? { ...where, seq: { [Op.lt]: cursor } } : where,
			{ order: [["seq", "DESC"]], limit: limit + 1, ...options },
		);
		const items = rows.slice(0, limit);
		return { items, next_cursor: rows.length > limit ? String(items.at(-1).seq) : null };
	}
}
