import { conflict, formatMoney, notFound } from "@towtruck/common";
import { driverView } from "../drivers/driverRecords.js";
import { mapPage } from "../support/pick.js";
import { namePage, nameRows } from "./names.js";
import { searchPage } from "./search.js";

const DRIVER_TEXT = `searchable(concat_ws('|', truck_plate, licence_number,
	(SELECT concat_ws('|', name, phone) FROM profiles WHERE id = profile_id)))`;

// What each kind of transfer does to the balance, which it may bring to zero but not past.
const DIRECTIONS = { payout: -1, settlement: 1 };

export const createDriverDesk = (
	{ db, clock, settings: { currency } },
	{ driverRecords, duty, earnings, audit },
) => {
	const assertWithinBalance = async (driverId, { kind, amount }) => {
		const most = Math.max(0, -DIRECTIONS[kind] * (await earnings.balanceOf(driverId)));
		if (amount <= most) return;
		const message = `This ${kind} can be at most ${formatMoney(most, currency, { locale: "en" })}.`;
		throw conflict("amount_too_large", message, { field: "amount" });
	};

	return {
		search: async query =>
			namePage(
				db,
				mapPage(await searchPage(db.DriverAccount, DRIVER_TEXT, query), driverView),
				"profile_id",
			),

		async read(driverId) {
			const account = driverView(await driverRecords.read(driverId));
			const [driver] = await nameRows(db, [account], "profile_id");
			return { ...driver, balance: await earnings.balanceOf(driverId), currency };
		},

		/** With the `version` that the operator read, papers sent in since are not approved unseen. */
		review: (operator, driverId, { version, ...decision }) =>
			db.transaction(async () => {
				const { account } = await driverRecords.lockWithJob(driverId);
				if (account && version && version !== account.version) {
					throw conflict(
						"driver_changed",
						"This driver's details have changed. Look at them again.",
					);
				}
				return duty.setVerification(operator, driverId, decision);
			}),

		/** Money that changed hands outside the service. The same `id` is recorded once. */
		recordTransfer: (operator, driverId, { id, kind, amount, reason }) =>
			db.transaction(async () => {
				if (!(await db.DriverAccount.lock(driverId))) throw notFound("driver account");
				const entry = {
					id,
					driver_id: driverId,
					kind,
					amount: DIRECTIONS[kind] * amount,
				};
				if (!(await db.LedgerEntry.row(entry))) {
					if (await db.LedgerEntry.row(id)) {
						throw conflict(
							"id_taken",
							"This transfer is already recorded, with other details.",
						);
					}
					await assertWithinBalance(driverId, { kind, amount });
					await db.LedgerEntry.insert({
						...entry,
						earned: 0,
						cash_held: 0,
						at: clock.now(),
					});
					await audit.record(operator, kind, driverId, { amount }, reason);
					await driverRecords.change(driverId, {});
				}
				return { balance: await earnings.balanceOf(driverId), currency };
			}),
	};
};
