import { Refusal, notFound } from "@towtruck/common";
import { wholeList } from "../support/pick.js";

/** Cards live with the processor. We see a reference, a brand and four digits. */
export const createCards = ({ processor }) => {
	const requireProcessor = () => {
		if (processor) return processor;
		throw new Refusal("cards_unavailable", "This service takes cash only.", {
			field: "payment_method",
		});
	};

	const listOf = async customer => (await processor?.listCards(customer.id)) ?? [];

	return {
		list: async customer => wholeList(await listOf(customer)),

		startSetup: customer => requireProcessor().startCardSetup(customer.id),

		async remove(customer, cardId) {
			if (!(await processor?.removeCard(customer.id, cardId))) throw notFound("card");
		},

		async choose(customer, cardId) {
			const cards = await requireProcessor().listCards(customer.id);
			const card = cardId ? cards.find(({ id }) => id === cardId) : cards[0];
			if (card) return card;
			throw new Refusal("card_required", "Add a card, or pay in cash.", {
				status: 402,
				field: "card_id",
			});
		},
	};
};
