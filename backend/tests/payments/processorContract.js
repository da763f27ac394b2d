import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

/**
 * What any card processor's adapter must do. `open` gives `{ processor, saveCard }`, where
 * `saveCard(url, behaviour)` fills in the processor's card page with a test card that
 * "succeeds", "declines" or "fails_at_capture".
 */
export const testProcessorContract = open => {
	const withCard = async (behaviour = "succeeds") => {
		const { processor, saveCard } = await open();
		const customerId = randomUUID();
		await processor.addCustomer(customerId);
		await saveCard((await processor.startCardSetup(customerId)).url, behaviour);
		const [card] = await processor.listCards(customerId);

		const call = (kind, request) =>
			processor[kind]({
				key: randomUUID(),
				signal: AbortSignal.timeout(10_000),
				...request,
			});
		const authorise = request =>
			call("authorise", {
				customerId,
				cardId: card.id,
				amount: 7000,
				currency: "EUR",
				...request,
			});
		const isApproved = async (kind, reference, amount, key = randomUUID()) =>
			(await call(kind, { reference, amount, key })).isApproved;
		return { processor, customerId, card, authorise, isApproved };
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
};
