import { Refusal, SERVICES, SERVICE_NAMES } from "@towtruck/common";
import { findTariff } from "../../models/moneyStatements.js";
import * as audit from "../operator/audit.js";
import { saveSharedRow } from "../operator/sharedEdits.js";
import { inTransaction } from "../support/transaction.js";

export const list = async ({ db }) => {
	const tariffs = await db.Tariff.rows({});
	return SERVICE_NAMES.flatMap(name => tariffs.filter(({ service }) => service === name));
};

export const of = async ({ db }, service) => {
	const tariff = await findTariff(db, service);
	if (tariff) return tariff;
	const message = `${SERVICES[service].label} is not offered here yet.`;
	throw new Refusal("service_unavailable", message, { field: "service" });
};

export const save = (world, operator, service, { reason, ...rates }) =>
	inTransaction(world, async tx => {
		const { currency } = tx.settings;
		if (rates.currency !== currency) {
			const message = `Every tariff must be in ${currency}.`;
			throw new Refusal("wrong_currency", message, { field: "currency" });
		}
		const { before, saved } = await saveSharedRow(tx, "Tariff", { service }, rates);
		if (saved !== before) {
			await audit.record(tx, operator, "tariff", service, { ...saved, before }, reason);
		}
		return saved;
	});
