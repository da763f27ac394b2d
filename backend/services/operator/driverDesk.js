import { conflict, formatMoney, notFound } from "@towtruck/common";
import * as driverRecords from "../drivers/driverRecords.js";
import * as duty from "../drivers/duty.js";
import * as earnings from "../drivers/earnings.js";
import { mapPage } from "../support/pick.js";
import { inTransaction } from "../support/transaction.js";
import * as audit from "./audit.js";
import { namePage, nameRows } from "./names.js";
import { searchPage } from "./search.js";

const DRIVER_TEXT = `searchable(concat_ws('|', truck_plate, licence_number,
	(SELECT concat_ws('|', name, phone) FROM profiles WHERE id = profile_id)))`;

// What each kind of transfer does to the balance, which it may bring to zero but not past.
const DIRECTIONS = { payout: -1, settlement: 1 };

export const search = async ({ db }, query) =>
	namePage(
		db,
		mapPage(await searchPage(db.DriverAccount, DRIVER_TEXT, query), driverRecords.view),
		"profile_id",
	);

const balanceOf = async (world, driverId) => ({
	balance: await earnings.balanceOf(world, driverId),
	currency: world.settings.currency,
});

export const read = async (world, driverId) => {
	const account = driverRecords.view(await driverRecords.read(world, driverId));
	const [driver] = await nameRows(world.db, [account], "profile_id");
	return { ...driver, ...(await balanceOf(world, driverId)) };
};

/** With the `version` that the operator read, papers sent in since are not approved unseen. */
export const review = (world, operator, driverId, { version, ...decision }) =>
	inTransaction(world, async tx => {
		const { account } = await driverRecords.lockWithJob(tx, driverId);
		if (account && version && version !== account.version) {
			throw conflict(
				"driver_changed",
				"This driver's details have changed. Look at them again.",
			);
		}
		return duty.setVerification(tx, operator, driverId, decision);
	});

const assertWithinBalance = async (tx, driverId, { kind, amount }) => {
	const { balance, currency } = await balanceOf(tx, driverId);
	const most = Math.max(0, -DIRECTIONS[kind] * balance);
	if (amount <= most) return;
	const message = `This ${kind} can be at most ${formatMoney(most, currency, { locale: "en" })}.`;
	throw conflict("amount_too_large", message, { field: "amount" });
};

/** Money that changed hands outside the service. The same `id` is recorded once. */
export const recordTransfer = (world, operator, driverId, { id, kind, amount, reason }) =>
	inTransaction(world, async tx => {
		const { db, clock } = tx;
		if (!(await db.DriverAccount.lock(driverId))) throw notFound("driver account");
		const entry = { id, driver_id: driverId, kind, amount: DIRECTIONS[kind] * amount };
		if (!(await db.LedgerEntry.row(entry))) {
			if (await db.LedgerEntry.row(id)) {
				throw conflict(
					"id_taken",
					"This transfer is already recorded, with other details.",
				);
			}
			await assertWithinBalance(tx, driverId, { kind, amount });
			await db.LedgerEntry.insert({ ...entry, earned: 0, cash_held: 0, at: clock.now() });
			await audit.record(tx, operator, kind, driverId, { amount }, reason);
			await driverRecords.change(tx, driverId, {});
		}
		return balanceOf(tx, driverId);
	});
