import { randomUUID } from "node:crypto";
import { openSandboxLedger } from "./sandboxLedger.js";
import { SANDBOX_PATH, TEST_CARDS, createSandboxPage } from "./sandboxPage.js";

/** A card processor that moves no money. docs/payments.md describes the interface. */
export const openSandbox = async (db, clock = { now: () => new Date() }) => {
	const ledger = await openSandboxLedger(db, clock);

	const saveCard = (tx, customerId, { number, brand, behaviour }) =>
		tx.query(
			`INSERT INTO sandbox.cards (id, customer_id, brand, last4, behaviour)
			VALUES ($1, $2, $3, $4, $5)`,
			[`card_${randomUUID()}`, customerId, brand, number.slice(-4), behaviour],
		);

	const finishSetup = (setupId, card) =>
		db.transaction(async tx => {
			const [setup] = await tx.query(
				"DELETE FROM sandbox.setups WHERE id = $1 RETURNING *",
				[setupId],
			);
			if (setup) await saveCard(tx, setup.customer_id, card);
			return Boolean(setup);
		});

	return {
		...ledger,
		pages: createSandboxPage({ ...ledger, finishSetup }),

		// A working card from the start lets a visitor try a card job at once.
		addCustomer: customerId => saveCard(db, customerId, TEST_CARDS[0]),

		async removeCustomer(customerId) {
			await db.query("DELETE FROM sandbox.cards WHERE customer_id = $1", [customerId]);
			await db.query("DELETE FROM sandbox.setups WHERE customer_id = $1", [customerId]);
		},

		async startCardSetup(customerId) {
			const id = randomUUID();
			await db.query("INSERT INTO sandbox.setups VALUES ($1, $2)", [id, customerId]);
			return { url: `${SANDBOX_PATH}/${id}` };
		},

		listCards: customerId =>
			db.query(
				"SELECT id, brand, last4 FROM sandbox.cards WHERE customer_id = $1 ORDER BY seq DESC",
				[customerId],
			),

		async removeCard(customerId, cardId) {
			const removed = await db.query(
				"DELETE FROM sandbox.cards WHERE customer_id = $1 AND id = $2 RETURNING id",
				[customerId, cardId],
			);
			return removed.length > 0;
		},
	};
};
