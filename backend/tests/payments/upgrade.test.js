import { randomUUID } from "node:crypto";
import { accountOf } from "@towtruck/common";
import { expect, onTestFinished, test } from "vitest";
import { connectPostgres } from "../../gateways/database/index.js";
import { migrate } from "../../gateways/database/migrate.js";
import { describeOnPostgres } from "../support/needs.js";
import { createScratchPostgres } from "../support/scratchPostgres.js";

const at = "2027-01-12T11:00:00Z";

describeOnPostgres("money that 0.1.0 stored", () => {
	test("keeps its late payments, and learns which refunds were really made", async () => {
		const database = await createScratchPostgres(process.env.TEST_DATABASE_URL);
		const db = await connectPostgres(database.url, { isBare: true });
		onTestFinished(() => db.close().then(database.drop));
		await migrate(db, ["001-schema.sql"]);
		const add = async (table, values) => {
			const row = { id: randomUUID(), ...values };
			const columns = Object.keys(row).join();
			await db.query(
				`INSERT INTO ${table} (${columns}) SELECT ${columns} FROM json_populate_record(NULL::${table}, $1)`,
				[JSON.stringify(row)],
			);
			return row.id;
		};
		const customer_id = await add("accounts", { created_at: at });
		await add("profiles", {
			id: customer_id,
			role: "customer",
			name: "A",
			created_at: at,
		});
		const addJob = values =>
			add("jobs", {
				...{ customer_id, service: "roadside", unsafe_location: false, currency: "EUR" },
				...{ distance_km: 0, duration_s: 0, price: 5000, price_lines: [] },
				...{ commission_pct: 20, late_cancel_fee: 1500 },
				...{ created_at: at, expires_at: at, ended_at: at },
				...values,
			});

		const late = await addJob({
			...{ status: "cancelled", payment_method: "cash", cancel_fee: 1500 },
			...{ is_debt_closed: true, pickup_address: "Hauptstraße" },
		});
		const debt = await add("debts", {
			...{ job_id: late, customer_id, cause: "cancel_fee", status: "paid" },
			...{ amount: 1500, driver_share: 1200, created_at: at },
		});
		// 0.1.0 counted a refund from the moment it was asked, and took a refused one back.
		const job_id = await addJob({
			...{ status: "completed", payment_method: "card", debt_ids: [debt] },
			...{ amount_owed: 1500, amount_charged: 6500, amount_refunded: 100 + 400 },
		});
		const payment_id = await add("payments", {
			...{ job_id, status: "captured", is_open: false, created_at: at },
			...{ amount: 6500, captured: 6500, refunded: 100 },
		});
		for (const [amount, is_approved] of [
			[100, true],
			[200, false],
			[400, null],
		]) {
			await add("disputes", {
				job_id,
				status: "resolved",
				refund: amount,
				opened_at: at,
				resolved_at: at,
			});
			const due_at = is_approved === null ? at : null;
			await add("payment_calls", {
				payment_id,
				kind: "refund",
				amount,
				is_approved,
				due_at,
			});
		}
		for (const [id, kind] of [
			[job_id, "job"],
			[late, "debt_paid"],
		]) {
			await add("ledger_entries", {
				job_id: id,
				kind,
				earned: 0,
				cash_held: 0,
				amount: 0,
				at,
			});
		}

		await migrate(db);
		expect(accountOf(await db.Job.row(job_id))).toMatchObject({
			...{ paid: 5000, earlier: 1500 },
			...{ refunded: 100, refundRefused: 200, refunding: 400 },
		});
		expect(await db.Job.row(late)).toMatchObject({
			amount_paid_late: 1500,
			paid_late_with: { job_id, payment_method: "card" },
		});
		const waiting = await db.PaymentCall.row({ is_approved: null });
		expect(await db.Refund.row(waiting.refund_id)).toMatchObject({ status: "pending" });
		expect(await db.Receipt.row({ job_id: late })).toMatchObject({ number: 2 });
		expect(
			await db.query("SELECT id FROM jobs WHERE search_text LIKE '%strasse%'"),
		).toEqual([{ id: late }]);
	});
});
