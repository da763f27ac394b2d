// Money that changed hands between the company and a driver, outside the service.
import { conflict, formatMoney, notFound } from "@towtruck/common";
import * as driverRecords from "../drivers/driverRecords.js";
import * as earnings from "../drivers/earnings.js";
import { inTransaction } from "../support/transaction.js";
import * as audit from "./audit.js";

// What each kind of transfer does to the balance.
const DIRECTIONS = { payout: -1, settlement: 1 };

export const balanceOf = async (world, driverId) => ({
	balance: await earnings.balanceOf(world, driverId),
	currency: world.settings.currency,
});

/** Runs `work` with the driver's ledger held still, and gives the balance after it. */
const withLedger = (world, driverId, work) =>
	inTransaction(world, async tx => {
		if (!(await tx.db.DriverAccount.lock(driverId))) throw notFound("driver account");
		await work(tx);
		return balanceOf(tx, driverId);
	});

const enter = async (tx, operator, entry, reason) => {
	const { driver_id, kind, amount } = entry;
	await tx.db.LedgerEntry.insert({
		...entry,
		earned: 0,
		cash_held: 0,
		at: tx.clock.now(),
	});
	await audit.record(tx, operator, kind, driver_id, { amount: Math.abs(amount) }, reason);
	await driverRecords.change(tx, driver_id, {});
};

const assertWithinBalance = async (tx, driverId, { kind, amount }) => {
	const { balance, currency } = await balanceOf(tx, driverId);
	const due = Math.max(0, -DIRECTIONS[kind] * balance);
	if (amount <= due) return;
	const message = `Only ${formatMoney(due, currency, { locale: "en" })} is due. Check the amount, or confirm that it really was more.`;
	throw conflict("amount_too_large", message, { field: "amount" });
};

/** The same `id` is recorded once. */
export const record = (world, operator, driverId, transfer) =>
	withLedger(world, driverId, async tx => {
		const { id, kind, amount, beyond_balance, reason } = transfer;
		const entry = { id, driver_id: driverId, kind, amount: DIRECTIONS[kind] * amount };
		if (await tx.db.LedgerEntry.row(entry)) return;
		if (await tx.db.LedgerEntry.row(id)) {
			throw conflict(
				"id_taken",
				"Your earlier try was recorded, with another amount. Check the ledger.",
			);
		}
		if (!beyond_balance) await assertWithinBalance(tx, driverId, transfer);
		await enter(tx, operator, entry, reason);
	});

/** Adds the opposite entry, once. */
export const reverse = async (world, operator, id, { reason }) => {
	const wrong = await world.db.LedgerEntry.row({ id, kind: Object.keys(DIRECTIONS) });
	if (!wrong?.driver_id) throw notFound("transfer");
	const { driver_id, amount } = wrong;
	return withLedger(world, driver_id, async tx => {
		if (await tx.db.LedgerEntry.row({ reverses_id: id })) return;
		const entry = { driver_id, kind: "reversal", amount: -amount, reverses_id: id };
		await enter(tx, operator, entry, reason);
	});
};
