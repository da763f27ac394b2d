import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { useTill } from "./till.js";

const till = useTill();
const { service, doJob, onCard } = till;

const get = path => service.operator.get(`/operator${path}`);
const post = async (path, body) => {
	const reply = await service.operator.post(`/operator${path}`, {
		reason: "Why",
		...body,
	});
	await service.settle();
	return reply;
};
const refund = (job, amount, id = randomUUID()) =>
	post(`/jobs/${job.id}/refunds`, { id, amount });

const payByCard = async behaviour => {
	const [customer, driver] = [await service.addCustomer(), await service.addDriver()];
	const card = await till.addCard(customer, behaviour);
	const job = await doJob(customer, driver, { payment_method: "card" });
	return { customer, driver, card, job, read: () => customer.get(`/jobs/${job.id}`) };
};

test("a refund is pending until the money has moved, and its id refunds once", async () => {
	const { job, card, read } = await payByCard("succeeds");
	const id = randomUUID();
	till.faults.refund = "unanswered";
	await refund(job, 3000, id);
	await refund(job, 3000, id);
	expect(await read()).toMatchObject({ amount_refunded: 0, amount_refunding: 3000 });
	await expect(refund(job, 1000, id)).rejects.toMatchObject({ code: "id_taken" });
	await expect(refund(job, 2001)).rejects.toMatchObject({ code: "refund_too_large" });
	till.faults = {};
	await service.advance(MINUTE_MS);
	expect(await read()).toMatchObject({ amount_refunded: 3000, amount_refunding: 0 });
	expect(await onCard(card)).toMatchObject({ refunded: 3000 });
});

test("a refused refund says so everywhere, and comes back to be tried again", async () => {
	const { customer, job, card, read } = await payByCard("refuses_refunds");
	const dispute = await customer.post(`/jobs/${job.id}/disputes`, {
		reason: "A scratch",
	});
	await post(`/disputes/${dispute.id}/resolve`, { resolution: "Sorry", refund: 2000 });
	expect(await read()).toMatchObject({
		amount_refunded: 0,
		amount_refund_refused: 2000,
		dispute: { refund_status: "refused" },
	});
	expect((await get(`/actions?subject_id=${job.id}`)).items).toMatchObject([
		{ action: "dispute", refund_status: "refused" },
	]);
	expect(await get("/waiting")).toMatchObject({ payments: 1 });

	await service.db.query(
		"UPDATE sandbox.charges SET behaviour = 'succeeds' WHERE card_id = $1",
		[card.id],
	);
	const [{ id }] = (await get("/refunds?status=refused")).items;
	await Promise.allSettled([1, 2].map(() => post(`/refunds/${id}/retry`)));
	expect(await onCard(card)).toMatchObject({ refunded: 2000 });
	expect(await read()).toMatchObject({
		amount_refunded: 2000,
		amount_refund_refused: 0,
		dispute: { refund_status: "made" },
	});
	expect(await get("/waiting")).toMatchObject({ payments: 0 });
});

test("a delayed refund outlives its key, and is made once", async () => {
	const { job, card, read } = await payByCard("delays_refunds");
	await refund(job, 2000);
	await service.advance(1.5 * DAY_MS);
	expect(await read()).toMatchObject({ amount_refunded: 0, amount_refunding: 2000 });
	await service.advance(DAY_MS);
	expect(await read()).toMatchObject({ amount_refunded: 2000 });
	expect(await onCard(card)).toMatchObject({ refunded: 2000 });
});

test("a call without an answer goes to an operator, and is never sent on an expired key", async () => {
	const { job, card, read } = await payByCard("succeeds");
	till.faults.refund = "unanswered";
	await refund(job, 2000);
	await service.advance(11 * HOUR_MS);
	expect((await get("/payment-calls")).items).toEqual([]);
	till.faults = {};
	await service.advance(14 * HOUR_MS);
	expect(await onCard(card)).toMatchObject({ refunded: 2000 });

	const { items } = await get("/payment-calls");
	expect(items).toMatchObject([{ job_id: job.id, kind: "refund", amount: 2000 }]);
	const answer = is_approved =>
		post(`/payment-calls/${items[0].id}/answer`, { is_approved });
	await answer(true);
	await answer(true);
	await expect(answer(false)).rejects.toMatchObject({ code: "call_answered" });
	expect(await read()).toMatchObject({ amount_refunded: 2000 });
});

test("a fee that was paid late counts for its own job, and goes back to the card that paid", async () => {
	const { customer, driver, job } = await service.assignJob();
	await service.advance(3 * MINUTE_MS, { pinging: [driver] });
	await customer.post(`/jobs/${job.id}/cancel`, { expected_fee: 1500 });
	await expect(refund(job, 1)).rejects.toMatchObject({ code: "refund_too_large" });
	await expect(customer.get(`/jobs/${job.id}/receipt`)).rejects.toMatchObject({
		code: "not_paid",
	});

	const later = await doJob(customer, driver, { payment_method: "card" });
	await driver.hears("job_status", { id: job.id, amount_paid_late: 1500 });
	await expect(refund(later, 5001)).rejects.toMatchObject({ code: "refund_too_large" });
	await refund(job, 1500);
	expect(await onCard(later.card)).toMatchObject({ captured: 6500, refunded: 1500 });
	expect(await customer.get("/me/spending")).toMatchObject({
		total: 5000,
		refunded: 1500,
	});
	expect(await customer.get(`/jobs/${job.id}/receipt`)).toMatchObject({
		total: 1500,
		amount_refunded: 1500,
		card: { last4: "4242" },
	});
});

test("receipts have gapless numbers, and keep the tax that they were issued with", async () => {
	const setRate = tax_rate_pct =>
		service.operator.put("/operator/company", { name: "Tow", tax_rate_pct });
	await setRate(25);
	const { customer, driver, job } = await payByCard("succeeds");
	const receiptOf = ({ id }) => customer.get(`/jobs/${id}/receipt`);
	const first = await receiptOf(job);
	expect(first).toMatchObject({ total: 5000, tax: 1000, company: { name: "Tow" } });

	await setRate(10);
	await customer.post(`/jobs/${(await customer.request()).id}/cancel`);
	const second = await receiptOf(await doJob(customer, driver));
	expect(second).toMatchObject({ number: first.number + 1, tax: 455, card: null });
	expect(await receiptOf(job)).toEqual(first);
});
