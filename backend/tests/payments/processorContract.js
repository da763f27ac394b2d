import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@towtruck/common";
import { expect, test } from "vitest";

/**
 * What any card processor's adapter must do. `open` gives `{ processor, saveCard }`, where
 * `saveCard(url, behaviour)` fills in the processor's card page with a test card that
 * "succeeds", "declines" or "fails_at_capture".
 *
 * It may give more, and the tests that need what it lacks are skipped:
 * - `behaviours`: which of "asks_to_confirm", "refuses_refunds" and "delays_refunds" it has cards for;
 * - `answerBank(url, isApproved)`, which plays the customer on the bank's page;
 * - `wait(ms)`, which moves the processor's clock on;
 * - `readCharge(reference)`, the `captured` and `refunded` on its dashboard, in whole currency.
 */
export const testProcessorContract = open => {
	const withCard = async (behaviour = "succeeds", currency = "EUR") => {
		const { processor, saveCard, ...helpers } = await open();
		const customerId = randomUUID();
		await processor.addCustomer(customerId);
		await saveCard((await processor.startCardSetup(customerId)).url, behaviour);
		const [card] = await processor.listCards(customerId);

		const call = (kind, request) =>
			processor[kind]({
				key: randomUUID(),
				signal: AbortSignal.timeout(10_000),
				currency,
				...request,
			});
		const authorise = request =>
			call("authorise", {
				customerId,
				cardId: card.id,
				amount: 7000,
				...request,
			});
		const isApproved = async (kind, reference, amount, key = randomUUID()) =>
			(await call(kind, { reference, amount, key })).isApproved;
		return { ...helpers, processor, customerId, card, call, authorise, isApproved };
	};

	/** A test of something that not every processor's test mode can play. */
	const testGiven = (needs, name, run) =>
		test(name, async ({ skip }) => {
			const { behaviours = [], ...helpers } = await open();
			const lacking = needs.filter(need => !helpers[need] && !behaviours.includes(need));
			skip(lacking.length > 0, `needs ${lacking.join(" and ")}`);
			await run();
		});

	const withCharge = async (...card) => {
		const tools = await withCard(...card);
		const { reference } = await tools.authorise();
		expect(await tools.isApproved("capture", reference, 7000)).toBe(true);
		return { ...tools, reference };
	};

	test("a saved card shows only a reference, a brand and four digits", async () => {
		const { card } = await withCard();
		expect(card).toEqual({
			id: expect.any(String),
			brand: expect.any(String),
			last4: expect.stringMatching(/^\d{4}$/),
		});
	});

	test("only its owner can use or remove a card", async () => {
		const { processor, customerId, card, authorise } = await withCard();
		expect(await authorise({ customerId: randomUUID() })).toMatchObject({
			isApproved: false,
		});
		expect(await processor.removeCard(randomUUID(), card.id)).toBe(false);
		expect(await processor.removeCard(customerId, card.id)).toBe(true);
		expect(await processor.listCards(customerId)).not.toContainEqual(card);
	});

	test("a removed customer has no cards, and can be removed again", async () => {
		const { processor, customerId } = await withCard();
		await processor.removeCustomer(customerId);
		await processor.removeCustomer(customerId);
		expect(await processor.listCards(customerId)).toEqual([]);
	});

	test("a refusal is an answer, not an error", async () => {
		expect(await (await withCard("declines")).authorise()).toMatchObject({
			isApproved: false,
		});
		const { authorise, isApproved } = await withCard("fails_at_capture");
		expect(await isApproved("capture", (await authorise()).reference, 7000)).toBe(false);
	});

	test("a partial capture lets the rest go, and no more than was held is captured", async () => {
		const { authorise, isApproved } = await withCard();
		const { reference } = await authorise();
		expect(await isApproved("capture", reference, 7001)).toBe(false);
		expect(await isApproved("capture", reference, 1500)).toBe(true);
		expect(await isApproved("capture", reference, 1500)).toBe(false);
	});

	test("a released hold cannot be captured", async () => {
		const { authorise, isApproved } = await withCard();
		const { reference } = await authorise();
		expect(await isApproved("release", reference, 7000)).toBe(true);
		expect(await isApproved("capture", reference, 7000)).toBe(false);
	});

	test("a repeated key acts once, even at the same moment", async () => {
		const { authorise, isApproved } = await withCard();
		const key = randomUUID();
		const [first, second] = await Promise.all([authorise({ key }), authorise({ key })]);
		expect(second).toEqual(first);

		const twice = (kind, amount, sameKey = randomUUID()) =>
			Promise.all([1, 2].map(() => isApproved(kind, first.reference, amount, sameKey)));
		expect(await twice("capture", 7000)).toEqual([true, true]);
		expect(await twice("refund", 4000)).toEqual([true, true]);
		expect(await isApproved("refund", first.reference, 3001)).toBe(false);
		expect(await isApproved("refund", first.reference, 3000)).toBe(true);
	});

	const BANK = ["asks_to_confirm", "answerBank"];

	testGiven(BANK, "a bank's question is pending until the customer answers", async () => {
		const { call, authorise, answerBank, isApproved } = await withCard("asks_to_confirm");
		for (const answer of [true, false]) {
			const { reference, url, isPending } = await authorise();
			const check = () => call("check", { kind: "authorise", reference });
			expect(isPending).toBe(true);
			expect(await check()).toMatchObject({ isPending: true, reference });
			await answerBank(url, answer);
			const held = await check();
			expect(held.isApproved).toBe(answer);
			expect(await isApproved("capture", held.reference ?? reference, 7000)).toBe(answer);
		}
	});

	testGiven(BANK, "a release withdraws the bank's question", async () => {
		const { call, authorise, answerBank, isApproved } = await withCard("asks_to_confirm");
		const { reference, url } = await authorise();
		await call("release", { reference, amount: 7000 });
		await answerBank(url, true);
		expect(await isApproved("capture", reference, 7000)).toBe(false);
	});

	testGiven(
		["wait"],
		"a lapsed hold refuses its capture, and survives a release",
		async () => {
			const { call, authorise, wait, isApproved } = await withCard();
			const { reference } = await authorise();
			await wait(31 * DAY_MS);
			expect(await isApproved("capture", reference, 7000)).toBe(false);
			expect(await call("release", { reference, amount: 7000 })).toHaveProperty(
				"isApproved",
			);
		},
	);

	testGiven(["wait"], "a key still acts once after 12 hours", async () => {
		const { reference, wait, isApproved } = await withCharge();
		const key = randomUUID();
		expect(await isApproved("refund", reference, 3000, key)).toBe(true);
		await wait(12 * HOUR_MS);
		expect(await isApproved("refund", reference, 3000, key)).toBe(true);
		expect(await isApproved("refund", reference, 4000)).toBe(true);
	});

	testGiven(["refuses_refunds"], "a refused refund is an answer", async () => {
		const { reference, isApproved } = await withCharge("refuses_refunds");
		expect(await isApproved("refund", reference, 7000)).toBe(false);
	});

	testGiven(
		["delays_refunds", "wait"],
		"a delayed refund is pending until it is made",
		async () => {
			const { reference, call, wait } = await withCharge("delays_refunds");
			const refund = await call("refund", { reference, amount: 7000 });
			const check = () => call("check", { kind: "refund", reference: refund.reference });
			expect([refund.isPending, (await check()).isPending]).toEqual([true, true]);
			await wait(10 * DAY_MS);
			expect(await check()).toMatchObject({ isApproved: true });
		},
	);

	for (const [currency, captured, refunded] of [
		["EUR", 70, 20],
		["ISK", 7000, 2000],
		["JPY", 7000, 2000],
		["KWD", 7, 2],
	]) {
		testGiven(
			["readCharge"],
			`amounts in ${currency} are in ISO 4217's units`,
			async () => {
				const { reference, isApproved, readCharge } = await withCharge(
					"succeeds",
					currency,
				);
				await isApproved("refund", reference, 2000);
				expect(await readCharge(reference)).toEqual({ captured, refunded });
			},
		);
	}
};
