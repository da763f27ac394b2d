import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { HOUR_MS, wholeUnit } from "@towtruck/common";
import express from "express";
import { afterAll, beforeAll, expect, test } from "vitest";
import { openSandbox } from "../../gateways/cards/sandbox.js";
import { SCALES } from "../../gateways/cards/sandboxLedger.js";
import { TEST_CARDS } from "../../gateways/cards/sandboxPage.js";
import { answerBank, submitTestCard } from "../support/cards.js";
import { createTestDatabase, describeOnEachDatabase } from "../support/databases.js";
import { testProcessorContract } from "./processorContract.js";

describeOnEachDatabase("the sandbox keeps the processor's contract", engine => {
	let now = Date.now();
	let database, db, processor, pages;

	beforeAll(async () => {
		database = await createTestDatabase(engine);
		db = await database.connect();
		processor = await openSandbox(db, { now: () => new Date(now) });
		pages = express().use(processor.pages).listen(0, "127.0.0.1");
		await once(pages, "listening");
	});
	afterAll(async () => {
		pages.close();
		await db.close();
		await database.drop();
	});

	const urlOf = path => `http://127.0.0.1:${pages.address().port}${path}`;

	test("it forgets a key after 24 hours, and then acts on it again", async () => {
		const customerId = randomUUID();
		await processor.addCustomer(customerId);
		const [{ id: cardId }] = await processor.listCards(customerId);
		const request = {
			key: randomUUID(),
			customerId,
			cardId,
			amount: 7000,
			currency: "EUR",
		};
		const holdAfter = async hours => {
			now += hours * HOUR_MS;
			return (await processor.authorise(request)).reference;
		};
		const first = await holdAfter(0);
		expect(await holdAfter(23)).toBe(first);
		expect(await holdAfter(1)).not.toBe(first);
	});

	testProcessorContract(() => ({
		processor,
		behaviours: TEST_CARDS.map(card => card.behaviour),
		saveCard: (url, behaviour) => submitTestCard(urlOf(url), behaviour),
		answerBank: (url, isApproved) => answerBank(urlOf(url), isApproved),
		wait: ms => (now += ms),
		async readCharge(reference) {
			const { captured, refunded, currency } = await db.queryOne(
				"SELECT captured, refunded, currency FROM sandbox.charges WHERE reference = $1",
				[reference],
			);
			const unit = wholeUnit(currency) * (SCALES[currency] ?? 1);
			return { captured: captured / unit, refunded: refunded / unit };
		},
	}));
});
