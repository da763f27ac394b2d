import { randomUUID } from "node:crypto";
import * as confirmation from "../../services/jobs/confirmation.js";
import * as claims from "../../services/operator/claims.js";
import * as paymentDesk from "../../services/operator/paymentDesk.js";
import * as transfers from "../../services/operator/transfers.js";

const reason = "Simulated";

/** Confirms by cash or by any of the customer's cards, and answers a bank that asks. */
export const confirmAnyhow = async (stage, pick, customer, job) => {
	const card_id = pick([null, null, ...customer.cardIds]);
	const choice = { payment_method: card_id ? "card" : "cash", card_id };
	const confirm = () => confirmation.confirm(stage.world, customer, job.id, choice);
	try {
		await confirm();
	} catch (error) {
		if (error.code !== "card_needs_confirmation") throw error;
		const reference = error.details.url.split("/").at(-1);
		await stage.sandbox.answerForBank(reference, pick([true, true, false]));
		await confirm();
	}
};

/** What an operator might do about money, in the form of `listActions`. */
export const listMoneyActions = (stage, pick) => {
	const { world, db, operator, customers, drivers } = stage;
	const onAny = (table, where, act) => async () => {
		const row = pick(await db[table].rows(where, { order: ["seq"] }));
		if (row) await act(row);
	};
	const refund = onAny("Job", { status: ["completed", "cancelled"] }, job =>
		paymentDesk.giveRefund(world, operator, job.id, {
			id: randomUUID(),
			amount: pick([1, 700, 1500, 5000]),
			reason,
		}),
	);
	const mendRefund = onAny("Refund", { status: "refused" }, ({ id }) =>
		pick([paymentDesk.retryRefund, paymentDesk.closeRefund])(world, operator, id, {
			status: pick(["made", "dropped"]),
			reason,
		}),
	);
	const closeDebt = onAny("Debt", { status: ["open", "collecting"] }, ({ id }) =>
		claims.closeDebt(world, operator, id, {
			status: pick(["paid", "written_off"]),
			reason,
		}),
	);
	const transfer = driver =>
		transfers.record(world, operator, driver.id, {
			id: randomUUID(),
			kind: pick(["payout", "settlement"]),
			amount: 900,
			reason,
		});

	return [
		{ name: "refund", weight: 4, people: [null], act: refund },
		{ name: "mend a refund", weight: 1, people: [null], act: mendRefund },
		{ name: "close a debt", weight: 1, people: [null], act: closeDebt },
		{ name: "transfer", weight: 1, people: drivers, act: transfer },
		{
			name: "change card",
			weight: 3,
			people: customers.filter(({ job }) => job?.status === "searching"),
			act: customer => confirmAnyhow(stage, pick, customer, customer.job),
		},
	];
};
