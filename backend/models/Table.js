import { randomUUID } from "node:crypto";
import { Model, Op } from "sequelize";

/**
 * A model that deals in plain rows. Wherever it takes `where`, a string stands for the
 * primary key.
 */
export class Table extends Model {
	static whereOf(where) {
		return typeof where === "string" ? { [this.primaryKeyAttribute]: where } : where;
	}

	static rows(where, options) {
		return this.findAll({ where: this.whereOf(where), raw: true, ...options });
	}

	static row(where, options) {
		return this.findOne({ where: this.whereOf(where), raw: true, ...options });
	}

	/** Reads a row and holds it until the transaction ends. */
	static lock(where) {
		return this.row(where, { lock: "NO KEY UPDATE" });
	}

	static async insert(values) {
		const id = "id" in this.getAttributes() ? { id: values.id ?? randomUUID() } : {};
		const created = await this.create({ ...values, ...id }, { validate: false });
		return created.dataValues;
	}

	/** Changes the rows that match, and gives them as they now are. */
	static async patchAll(where, changes) {
		const options = { returning: true, raw: true, validate: false };
		const [, rows] = await this.update(changes, {
			where: this.whereOf(where),
			...options,
		});
		return rows;
	}

	static async patch(where, changes) {
		const [row] = await this.patchAll(where, changes);
		return row ?? null;
	}

	static remove(where) {
		return this.destroy({ where: this.whereOf(where) });
	}

	/** One page of rows, newest first. */
	static async page(where, { cursor, limit }, options) {
		const rows = await this.rows(
			cursor ? { ...where, seq: { [Op.lt]: cursor } } : where,
			{
				order: [["seq", "DESC"]],
				limit: limit + 1,
				...options,
			},
		);
		const items = rows.slice(0, limit);
		return { items, next_cursor: rows.length > limit ? String(items.at(-1).seq) : null };
	}
}
