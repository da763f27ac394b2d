import { once } from "node:events";
import { wholeUnit } from "@towtruck/common";
import express from "express";
import { afterAll, beforeAll } from "vitest";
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
