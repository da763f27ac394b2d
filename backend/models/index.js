import * as accounts from "./accounts.js";
import * as jobs from "./jobs.js";
import * as money from "./money.js";

export const defineModels = sequelize =>
	Object.entries({ ...accounts, ...jobs, ...money }).map(
		([name, { tableName, columns }]) =>
			sequelize.define(name, columns, { tableName, timestamps: false }),
	);
