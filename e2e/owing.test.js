import { randomUUID } from "node:crypto";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { useTill } from "../backend/tests/payments/till.js";
import { describeInBrowser, review, see } from "./support/browser.js";
import { inspect, openConsole } from "./support/console.js";
import { SMALL_PHONE } from "./support/customer.js";
import { button, openAs } from "./support/driver.js";
import { useProduct } from "./support/product.js";

describeInBrowser("money that is owed", () => {
	const till = useTill(useProduct);
	const product = till.service;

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
		const waived = await driver.finish(await assign(), { cash_collected: false });
		const [debt] = (await product.operator.get(`/operator/jobs/${waived.id}`)).debts;
		await product.operator.post(`/operator/debts/${debt.id}/close`, {
			status: "written_off",
			reason: "Goodwill",
		});
		await driver.finish(await assign(), { cash_collected: false });
		const refund = amount =>
			product.operator.post(`/operator/jobs/${cancelled.id}/refunds`, {
				id: randomUUID(),
				amount,
				reason: "Goodwill",
			});
		await refund(500);
		await product.settle();

		const page = await openAs(product, customer.contact, SMALL_PHONE);
		await button(page, "Settings").click();
		await button(page, "History").click();
		await page.getByText("€60.00", { exact: true }).waitFor();
		for (const row of [/€50.00, Owed$/, /€50.00, Waived$/, /Completed.*€50.00$/])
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

		const paper = await page.context().newPage();
		await paper.setViewportSize({ width: 794, height: 900 });
		await paper.setContent(await page.locator("iframe").getAttribute("srcdoc"));
		await review(paper, "receipt");
		await paper.close();

		till.faults.refund = "unsent";
		await refund(1000);
		await see(page, "Refund pending");
		await product.advance(12 * HOUR_MS);
		const [call] = (await product.operator.get("/operator/payment-calls")).items;
		await product.operator.post(`/operator/payment-calls/${call.id}/answer`, {
			is_approved: false,
			reason: "Not in their records",
		});
		await see(page, "A refund of €10.00 did not go through");

		const phone = await openAs(product, driver.contact, SMALL_PHONE);
		await button(phone, /^Earnings, /).click();
		await button(phone, /€40.00, Owed$/).waitFor();
		await review(phone, "earnings-unpaid");
		await button(phone, "All past jobs").click();
		await button(phone, /Cancelled.*€12.00$/).click();
		await phone.getByText("Your share is in your earnings.").waitFor();
		await review(phone, "driver-past-job");
		await button(phone, "Report a problem").click();
		await phone.getByLabel("What went wrong?").fill("I drove further than this");
		await button(phone, "Send report").click();
		await see(phone, "Your report is being looked at");
	});

	test("a debt stands apart from the next price, and is named when the account is deleted", async () => {
		const customer = await product.addCustomer({ name: "In arrears" });
		const driver = await product.addDriver();
		await till.doJob(customer, driver, {}, { cash_collected: false });
		await product.setTariff("roadside", { base_fee: 7500 });
		await driver.put("/driver/online", { online: false });
		const job = await customer.request({ payment_method: "card" });
		const page = await openAs(product, customer.contact, SMALL_PHONE);
		await see(page, "Finding your driver");
		await product.advance(5 * MINUTE_MS);
		await see(page, /stays at €75.00.*With the €50.00 that you owe, that makes €125.00/);
		await review(page, "no-drivers-owing");

		await driver.goOnline(driver.position);
		await button(page, "Try again").click();
		await driver.accept(job);
		const sheet = page.getByLabel("Your driver");
		await see(sheet, "Fixed price");
		expect(await sheet.textContent()).toContain(
			"Fixed price, by Visa 4242€75.00Owed from an earlier job€50.00To pay€125.00",
		);
		await button(page, /^Help: /).scrollIntoViewIfNeeded();
		await review(page, "tracking-owing");

		await customer.post(`/jobs/${job.id}/cancel`);
		await button(page, "Done").click();
		await button(page, "Settings").click();
		await button(page, "Delete my account").click();
		await see(page, "You still owe €50.00");
		await review(page, "deleting-owing");
		await button(page, "Delete it").click();
		await button(page, "Send code").waitFor();

		const desk = await openConsole(product, "deletions");
		await see(desk.getByRole("row", { name: /In arrears/ }), "Owes €50.00");
		await inspect(desk, "deletions-owing");
	});

	test("a driver hears of a failed capture, and Today follows the late payment and midnight", async () => {
		const customer = await till.addCustomerWhoseCard("fails_at_capture");
		const driver = await product.addDriver();
		const job = await customer.request({ payment_method: "card" });
		await driver.accept(job);
		const page = await openAs(product, driver.contact, {
			...SMALL_PHONE,
			timezoneId: "UTC",
		});
		await button(page, "Arrived").waitFor();
		await driver.finish(job);
		await see(page, "The customer's card could not be charged. Take no cash");
		await review(page, "capture-failed");
		await button(page, "Back to home").click();
		const today = total => button(page, new RegExp(`^Today, ${total}`)).waitFor();
		await today("€0.00");

		await driver.put("/driver/online", { online: false });
		await till.doJob(customer, await product.addDriver());
		await today("€40.00");

		await page.clock.install();
		product.clock.set("2027-01-12T23:59:40Z");
		await page.reload();
		await today("€40.00");
		await product.advance(21 * SECOND_MS);
		await page.clock.fastForward(21 * SECOND_MS);
		await today("€0.00");
	});
});
