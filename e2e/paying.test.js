import { MINUTE_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { useTill } from "../backend/tests/payments/till.js";
import { describeInBrowser, review } from "./support/browser.js";
import {
	SMALL_PHONE,
	confirm,
	getPrice,
	heading,
	radio,
	tile,
} from "./support/customer.js";
import { button, openAs } from "./support/driver.js";
import { useProduct } from "./support/product.js";

describeInBrowser("paying", () => {
	const till = useTill(useProduct);
	const product = till.service;

	const openQuote = async customer => {
		const page = await openAs(product, customer.contact, SMALL_PHONE);
		await tile(page, "Breakdown").click();
		return { page, job: await getPrice(page) };
	};

	const visitPage = async (page, name, work) => {
		const opening = page.context().waitForEvent("page");
		await button(page, name).click();
		const other = await opening;
		await work(other);
		await other.getByText("Close this page").waitFor();
		await other.close();
	};

	const saveCard = (page, name, number) =>
		visitPage(page, name, async cardPage => {
			await cardPage.getByLabel("Card number").fill(number);
			await button(cardPage, "Save card").click();
		});

	test("a card is added on Quote, approved at the bank, and tried again after No drivers", async () => {
		const customer = await product.addCustomer();
		const { page, job } = await openQuote(customer);
		await saveCard(page, "Add a card", "4000 0000 0000 3220");
		await page.getByText("€50.00 by Visa 3220").waitFor();

		const approveAfter = async name => {
			await button(page, name).click();
			await button(page, "Open my bank's page").waitFor();
			await review(page, `bank-asks-after-${name}`);
			await visitPage(page, "Open my bank's page", bank =>
				button(bank, "Approve").click(),
			);
			await heading(page, "Finding your driver").waitFor();
		};
		await approveAfter("Confirm");
		await product.advance(5 * MINUTE_MS);
		await button(page, "Help: +1 202 555 0100").waitFor();
		await approveAfter("Try again");
		expect((await customer.get(`/jobs/${job.id}`)).card).toMatchObject({ last4: "3220" });
		await customer.post(`/jobs/${job.id}/cancel`);
	});

	test("only the card that was chosen last is held, on a retry and on the next request", async () => {
		const customer = await product.addCustomer();
		const [first] = (await customer.get("/cards")).items;
		const newest = await till.addCard(customer, "fails_at_capture");
		const heldOnEach = async () => {
			await product.settle();
			return [(await till.onCard(first)).held, (await till.onCard(newest)).held];
		};
		const { page, job } = await openQuote(customer);
		await radio(page, "Visa 0341").click();
		till.faults.authorise = "unanswered";
		await button(page, "Confirm").click();
		await page.getByText("Your bank has not answered").waitFor();
		till.faults = { release: "unsent" };
		await radio(page, "Visa 4242").click();
		await confirm(page);

		await product.advance(5 * MINUTE_MS);
		await page.getByText(/is being released.*stays at €50.00, by Visa 4242/).waitFor();
		till.faults = {};
		await product.advance(MINUTE_MS);
		await page.getByText(/your card is released/).waitFor();
		expect(await heldOnEach()).toEqual([0, 0]);
		await button(page, "Try again").click();
		await heading(page, "Finding your driver").waitFor();
		expect(await heldOnEach()).toEqual([5000, 0]);

		const driver = await product.addDriver();
		await driver.accept(job);
		await driver.finish(job);
		await page.getByText("Paid by Visa 4242.").waitFor();
		await button(page, "Done").click();
		await tile(page, "Breakdown").click();
		await getPrice(page);
		await page.getByText("€50.00 by Visa 4242").waitFor();
	});

	test("a declined card, a card list that fails and a lost reply all leave cash as a way on", async () => {
		const customer = await till.addCustomerWhoseCard("declines");
		const { page, job } = await openQuote(customer);
		await radio(page, "Visa 0002").click();
		await button(page, "Confirm").click();
		await page.getByText("Your card was declined").waitFor();
		await review(page, "card-declined");
		await saveCard(page, "Add another card", "4242 4242 4242 4242");
		await page.getByText("€50.00 by Visa 4242").waitFor();
		expect(await page.getByText("Your card was declined").count()).toBe(0);

		await page.route("**/cards", route => route.abort());
		await page.reload();
		await page.getByText("Your cards did not load").waitFor();
		await page.getByText("€50.00 by cash").waitFor();
		await review(page, "cards-not-loaded");

		// A confirm by card has arrived, and this phone has heard nothing of it.
		const [card] = (await customer.get("/cards")).items;
		await page.route("**/confirm", async route => {
			await route.fetch({ postData: { payment_method: "card", card_id: card.id } });
			await route.continue();
		});
		const answered = page.waitForResponse("**/confirm");
		await confirm(page);
		await answered;
		await product.settle();
		expect(await customer.get(`/jobs/${job.id}`)).toMatchObject({
			payment_method: "cash",
		});
		expect(await till.onCard(card)).toMatchObject({ held: 0 });
		await customer.post(`/jobs/${job.id}/cancel`);
	});
});
