import * as accounts from "./accounts.js";
import * as jobs from "./jobs.js";
import * as money from "./money.js";
import { Table } from "./Table.js";

export const defineModels = (sequelize, queries) =>
	Object.fromEntries(
		Object.entries({ ...accounts, ...jobs, ...money }).map(
			([modelName, { tableName, columns }]) => [
				modelName,
				class extends Table {}
					.init(columns, {
						sequelize,
						modelName,
						tableName,
						timestamps: false,
					})
					.prepareWith(queries),
			],
		),
	);
