// Cards live with the processor. We see a reference, a brand and four digits.
import { Refusal, notFound } from "@towtruck/common";
import { pick, wholeList } from "../support/pick.js";
import * as processor from "./processor.js";

const assertTakesCards = world => {
	if (world.processor) return;
	throw new Refusal("cards_unavailable", "This service takes cash only.", {
		field: "payment_method",
	});
};

export const noteNewCustomer = (tx, profile_id) =>
	tx.processor && tx.db.UnannouncedCustomer.insert({ profile_id });

/** Tells the processor of a new customer, unless that has been done. */
export const announceCustomer = (world, customerId) =>
	world.background.afresh(`customer ${customerId}`, async () => {
		if (!world.processor || !(await world.db.UnannouncedCustomer.row(customerId))) return;
		await processor.ask(world, "addCustomer", customerId);
		await world.db.UnannouncedCustomer.remove(customerId);
	});

export const forgetCustomer = (world, customerId) =>
	world.processor && processor.ask(world, "removeCustomer", customerId);

const askAbout = async (world, customer, method, ...details) => {
	await announceCustomer(world, customer.id);
	return processor.ask(world, method, customer.id, ...details);
};

const LAST_USED = `
	SELECT card ->> 'id' AS id FROM jobs WHERE customer_id = $1 AND card IS NOT NULL
	ORDER BY seq DESC LIMIT 1`;

export const list = async (world, customer) => {
	if (!world.processor) return wholeList([]);
	const cards = await askAbout(world, customer, "listCards");
	const last = await world.db.queryOne(LAST_USED, [customer.id]);
	return wholeList(cards.map(card => ({ ...card, is_last_used: card.id === last?.id })));
};

export const startSetup = (world, customer) => {
	assertTakesCards(world);
	return askAbout(world, customer, "startCardSetup");
};

export const remove = async (world, customer, cardId) => {
	const isRemoved =
		world.processor && (await askAbout(world, customer, "removeCard", cardId));
	if (!isRemoved) throw notFound("card");
};

export const choose = async (world, customer, cardId) => {
	assertTakesCards(world);
	const cards = await askAbout(world, customer, "listCards");
	const card = cardId ? cards.find(({ id }) => id === cardId) : cards[0];
	if (card) return pick(card, ["id", "brand", "last4"]);
	throw new Refusal("card_required", "Add a card, or pay in cash.", {
		status: 402,
		field: "card_id",
	});
};
