// The statements that every quote and every paid job runs.
import { columnsOf } from "./columns.js";
import { Debt, LedgerEntry, Payment, Tariff } from "./money.js";
import { writerFor } from "./wideRows.js";

const FIND_TARIFF = `SELECT ${columnsOf(Tariff)} FROM tariffs WHERE service = $1`;

export const findTariff = (db, service) => db.readOne(FIND_TARIFF, [service]);

const OPEN_DEBTS = `SELECT ${columnsOf(Debt)} FROM debts WHERE customer_id = $1 AND status = 'open'`;

export const listOpenDebts = (db, customerId) => db.read(OPEN_DEBTS, [customerId]);

export const insertLedgerEntry = writerFor(LedgerEntry);

const CLOSE_HOLDS = `
	UPDATE payments SET is_open = false WHERE job_id = $1 AND is_open AND is_claimed = $2
		AND id = coalesce($3, id)
	RETURNING ${columnsOf(Payment)}`;

/** With an `id`, only that hold. */
export const closeHolds = (db, jobId, { isClaimed, id = null }) =>
	db.query(CLOSE_HOLDS, [jobId, isClaimed, id]);
