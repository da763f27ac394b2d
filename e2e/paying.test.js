import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { SAMPLE_PLACES } from "../backend/demo/sampleRegion/index.js";
import { describeInBrowser, review } from "./support/browser.js";
import { getPrice, heading, openCustomerAt, tile } from "./support/customer.js";
import { button, openAs } from "./support/driver.js";
import { useProduct } from "./support/product.js";

describeInBrowser("paying", () => {
	const product = useProduct();

	const visitPage = async (page, name, work) => {
		const opening = page.context().waitForEvent("page");
		await button(page, name).click();
		const other = await opening;
		await work(other);
		await other.getByText("Close this page").waitFor();
		await other.close();
	};

	test("a card is added on Quote, approved at the bank, and tried again after No drivers", async () => {
		const { page, customer } = await openCustomerAt(product);
		await tile(page, "Breakdown").click();
		const { id } = await getPrice(page);
		await visitPage(page, "Add a card", async cardPage => {
			await cardPage.getByLabel("Card number").fill("4000 0000 0000 3220");
			await button(cardPage, "Save card").click();
		});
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
		expect((await customer.get(`/jobs/${id}`)).card).toMatchObject({ last4: "3220" });
	});

	test("History adds up to what was paid, and Earnings shows what is not yet", async () => {
		const customer = await product.addCustomer();
		const driver = await product.addDriver();
		const assign = async request => {
			const job = await customer.request(request);
			await driver.accept(job);
			return job;
		};
		const cancelled = await assign();
		await product.advance(3 * MINUTE_MS, { pinging: [driver] });
		await customer.post(`/jobs/${cancelled.id}/cancel`, { expected_fee: 1500 });
		await driver.finish(await assign({ payment_method: "card" }));
		await product.settle();
		await driver.finish(await assign(), { cash_collected: false });
		await product.operator.post(`/operator/jobs/${cancelled.id}/refunds`, {
			id: randomUUID(),
			amount: 500,
			reason: "Goodwill",
		});
		await product.settle();

		const page = await openAs(product, customer.contact, {
			position: SAMPLE_PLACES.pickup,
		});
		await button(page, "Settings").click();
		await page.getByText("Tax number DEMO-123").waitFor();
		await button(page, "History").click();
		await page.getByText("€60.00", { exact: true }).waitFor();
		for (const row of [/€50.00, Owed$/, /Completed.*€50.00$/])
			await button(page, row).waitFor();
		await review(page, "history-amounts");
		await button(page, /€15.00, €5.00 refunded$/).click();
		await page.getByText("Paid later by Visa 4242.").waitFor();
		await button(page, "Receipt").click();
		await expect
			.poll(() => page.frameLocator("iframe").locator("body").textContent())
			.toMatch(
				/Receipt \d+Demo Towing.*Visa 4242.*Total€15.00Tax included, 20%€2.50Refunded€5.00/s,
			);

		const phone = await openAs(product, driver.contact, { position: driver.position });
		await button(phone, /^Earnings, /).click();
		await button(phone, /€40.00, Owed$/).waitFor();
		await review(phone, "earnings-unpaid");
		await button(phone, "All past jobs").click();
		await button(phone, /Cancelled.*€12.00$/).click();
		await phone.getByText("Your share is in your earnings.").waitFor();
		await button(phone, "Report a problem").waitFor();
		await review(phone, "driver-past-job");
	});
});
