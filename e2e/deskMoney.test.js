import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { HOUR_MS, MINUTE_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { useTill } from "../backend/tests/payments/till.js";
import { describeInBrowser, see, showMaps } from "./support/browser.js";
import { act, goTo, inspect, openConsole } from "./support/console.js";
import { useProduct } from "./support/product.js";

const LONG = `https://example.com/${"x".repeat(60)}`;

describeInBrowser("money at the operator's desk", () => {
	const till = useTill(useProduct);
	const { service: product, doJob } = till;
	const open = path => openConsole(product, path);
	const expectNothingOutOfView = async page =>
		expect(
			await page.evaluate(() =>
				[document.documentElement, ...document.querySelectorAll(":has(> table)")]
					.filter(box => box.scrollWidth > box.clientWidth)
					.map(box => box.textContent.slice(0, 40)),
			),
		).toEqual([]);

	test("a transfer records what was entered, once, and can be reversed", async () => {
		const customer = await product.addCustomer();
		const driver = await product.addDriver({ name: LONG });
		const card = { payment_method: "card" };
		const ledger = async () => (await driver.get("/driver/ledger")).items;
		await doJob(customer, driver, card);
		const page = await open(`drivers/${driver.id}`);
		const dialog = page.getByRole("dialog");

		await page.getByRole("button", { name: "Record a payout" }).click();
		await doJob(customer, driver, card);
		await driver.goOnline(driver.position);
		await see(dialog, "€80.00 is due now");
		await page.route("**/transfers", route => route.fetch().then(() => route.abort()), {
			times: 1,
		});
		await act(page, "Record a payout", { Reason: LONG });
		await dialog.getByRole("alert").waitFor();
		await dialog.getByRole("button", { name: "Back" }).click();
		expect((await ledger())[0]).toMatchObject({ kind: "payout", amount: -4000 });

		await act(page, "Record a payout", { Amount: "45" });
		await see(dialog, "Only €40.00 is due");
		await dialog.getByLabel("It really was more").check();
		await inspect(page, "payout");
		await act(page, "Record a payout", {});
		await see(page, "owed by the driver");
		await dialog.waitFor({ state: "hidden" });
		await page.getByRole("button", { name: "Reverse" }).first().click();
		await act(page, "Reverse", { Reason: "It bounced" });
		await see(page, "Entry reversed.");
		expect((await ledger()).map(({ amount }) => amount)).toEqual([
			4500, -4500, -4000, 4000, 4000,
		]);

		await page.getByRole("button", { name: "Record a settlement" }).click();
		await dialog.getByLabel("Amount").fill("20");
		await doJob(customer, driver, card);
		await dialog.getByLabel("It really was more").check();
		await act(page, "Record a settlement", { Reason: "Paid at the yard" });
		await see(page, "Settlement recorded.");
		expect((await ledger())[0]).toMatchObject({ kind: "settlement", amount: 2000 });

		const job = await customer.request();
		await driver.accept(job);
		await page.reload();
		await see(page.getByRole("region", { name: "Details" }), job.id.slice(0, 8));
		await inspect(page, "balance");
		await expectNothingOutOfView(page);
		await page.getByRole("button", { name: "Enlarge Licence" }).click();
		const widthOfPhoto = async () => (await dialog.getByRole("img").boundingBox()).width;
		const fitted = await widthOfPhoto();
		await dialog.getByRole("button", { name: "Zoom 4×" }).click();
		expect(await widthOfPhoto()).toBeGreaterThan(3.5 * fitted);
		await page.keyboard.press("Escape");
		await goTo(page, "Record");
		await page.getByRole("link", { name: LONG }).first().waitFor();
		await expectNothingOutOfView(page);
	});

	test("a refused action stays open with its reason, though its row has gone", async () => {
		const customer = await product.addCustomer({ name: LONG });
		const job = await doJob(
			customer,
			await product.addDriver(),
			{},
			{ cash_collected: false },
		);
		const dispute = await customer.post(`/jobs/${job.id}/disputes`, { reason: LONG });
		const page = await open("disputes");
		const dialog = page.getByRole("dialog");
		const row = page.getByRole("row").filter({ hasText: job.id.slice(0, 8) });
		await row.getByRole("button", { name: "Write off" }).waitFor();
		await inspect(page, "claims");
		await expectNothingOutOfView(page);

		await row.getByRole("button", { name: "Write off" }).click();
		const collecting = await customer.request();
		await act(page, "Write off", { Reason: "Goodwill" });
		await see(page, "No customer owes anything");
		await see(dialog, "being collected");
		await dialog.getByRole("button", { name: "Back" }).click();

		await row.getByRole("button", { name: "Resolve" }).click();
		await product.operator.post(`/operator/disputes/${dispute.id}/resolve`, {
			resolution: "First",
		});
		await act(page, "Resolve", { Note: "Second" });
		await row.waitFor({ state: "detached" });
		await see(dialog, "already been resolved");
		await customer.post(`/jobs/${collecting.id}/cancel`);
	});

	test("an unanswered or refused refund comes back to the operator, and the report follows", async () => {
		const customer = await till.addCustomerWhoseCard("refuses_refunds");
		const job = await doJob(customer, await product.addDriver(), {
			payment_method: "card",
		});
		const page = await open(`jobs/${job.id}`);
		const dialog = page.getByRole("dialog");
		till.faults.refund = "unsent";
		await act(page, "Give a refund", { Refund: "12€50", Reason: "Late" });
		await see(page, "€12.50 refund pending");
		await see(page, "Visa 5126");
		expect(await page.getByText("refunded").count()).toBe(0);
		await inspect(page, "refund");

		await product.advance(12 * HOUR_MS);
		till.faults = {};
		await goTo(page, "Payments");
		await see(page, "Refund €12.50");
		await inspect(page, "payments-unanswered");
		await act(page, "It did not", { Reason: "Not in their records" });
		await dialog.waitFor({ state: "hidden" });
		await page.getByRole("button", { name: "Try again" }).first().click();
		await act(page, "Try again", { Reason: "They are back" });
		await dialog.waitFor({ state: "hidden" });
		await product.settle();
		await see(page.getByRole("region", { name: "Refused refunds" }), "Test customer");
		await goTo(page, "Record");
		await see(page.getByRole("row", { name: /Tried a refund again/ }), "refund refused");
		await goTo(page, "Payments");
		await inspect(page, "payments");
		await page.getByRole("button", { name: "Paid another way" }).first().click();
		await act(page, "Paid another way", { Reason: "Bank transfer" });
		await customer.hears("job_status", { amount_refunded: 1250 });

		await goTo(page, "Reports");
		await see(page.getByRole("row", { name: /^Refunded/ }), "€12.50");
		await inspect(page, "reports");
		for (const name of ["Export jobs", "Export ledger"]) {
			const downloading = page.waitForEvent("download");
			await page.getByRole("button", { name }).click();
			expect(await readFile(await (await downloading).path(), "utf8")).toContain(job.id);
		}
	});

	test("a cancel that came second is refused, and the fee can be refunded once it is paid", async () => {
		const { customer, driver, job } = await product.assignJob();
		await product.advance(3 * MINUTE_MS, { pinging: [driver] });
		const page = await open(`jobs/${job.id}`);
		const dialog = page.getByRole("dialog");
		await page.getByRole("button", { name: "Cancel job" }).click();
		await customer.post(`/jobs/${job.id}/cancel`, { expected_fee: 1500 });
		await act(page, "Cancel job", { Reason: "Our mistake" });
		await see(dialog, "The customer cancelled this job first, with a fee of €15.00");
		await dialog.getByRole("button", { name: "Back" }).click();

		await doJob(customer, driver, { payment_method: "card" });
		const payment = page.getByRole("region", { name: "Payment" });
		await see(payment, /^With .*, by Visa 4242$/);
		expect(await payment.textContent()).toContain("Paid€15.00");
		await act(page, "Give a refund", { Refund: "15", Reason: "Our mistake" });
		await see(payment, "€15.00 refunded");
		const [card] = (await customer.get("/cards")).items;
		expect(await till.onCard(card)).toMatchObject({ captured: 6500, refunded: 1500 });
	});

	test("Resolve says why it did nothing, also when its refund field is not on screen", async () => {
		const customer = await product.addCustomer();
		const job = await doJob(customer, await product.addDriver());
		await customer.post(`/jobs/${job.id}/disputes`, { reason: "Scratched" });
		const page = await open(`jobs/${job.id}`);
		const dialog = page.getByRole("dialog");
		await page.getByRole("button", { name: "Resolve" }).click();
		await dialog.getByLabel("Refund").fill("20");
		const refund = { id: randomUUID(), amount: 5000, reason: "By a colleague" };
		await product.operator.post(`/operator/jobs/${job.id}/refunds`, refund);
		await see(page, "€50.00 refunded");
		await act(page, "Resolve", { Note: "Sorry" });
		await see(dialog, "Nothing is left to refund on this job.");
		await dialog.getByRole("button", { name: "Back" }).click();

		// The field is now hidden and holds 0, so only a changed request is faulted for it.
		await page.route(
			"**/resolve",
			route => route.continue({ postData: { resolution: "Sorry", refund: 1 } }),
			{ times: 1 },
		);
		await act(page, "Resolve", {});
		await see(dialog.getByRole("alert"), "Nothing is left to refund on this job.");
		expect(await dialog.getByLabel("Refund").count()).toBe(0);
		await act(page, "Resolve", {});
		await see(page, "Dispute resolved.");
	});

	test("a save never undoes a colleague's unseen change", async () => {
		const page = await open("company");
		await page.getByLabel("Tax rate").fill("8,1");
		await product.operator.put("/operator/company", { name: "Renamed Towing" });
		await page.getByRole("button", { name: "Save" }).click();
		await see(page, "A colleague saved a change");
		await inspect(page, "company");
		await page.getByRole("button", { name: "Save" }).click();
		await see(page, "Company details saved.");
		expect(await product.operator.get("/operator/company")).toMatchObject({
			name: "Renamed Towing",
			tax_rate_pct: 8.1,
		});
	});

	test("Live lists what is missing, reloads its map after an outage, and keeps no stale job or ETA", async () => {
		showMaps();
		await product.operator.put("/operator/company", { name: "No phone yet" });
		const customer = await product.addCustomer({ name: "Stranded" });
		const served = await product.addCustomer({ name: "Asks again" });
		await Promise.all([customer.request(), served.request()]);
		await product.advance(5 * MINUTE_MS);
		const page = await open("tariffs");
		let link;
		await page.routeWebSocket(/socket\.io/, socket => {
			link = socket;
			socket.connectToServer();
		});
		await page.reload();
		await see(page, /^Connected$/);
		await page.route("**/map/style.json*", route => route.abort(), { times: 1 });
		await goTo(page, "Live");
		await see(page, "Enter the company's name and help phone");
		await see(page, "Part of the map did not load.");
		const reloaded = page.waitForResponse("**/map/style.json*");
		await link.close();
		await reloaded;
		await page.locator("[aria-busy=false] canvas").waitFor();
		await inspect(page, "set-up");

		await see(page, "Asks again");
		await served.post(`/jobs/${(await served.request()).id}/cancel`);
		await page.getByText("Asks again").waitFor({ state: "detached" });
		await act(page, "Dismiss", { Reason: "Rang them" });
		await see(page, "No open jobs");

		const { driver, job } = await product.assignJob();
		const row = page.getByRole("region", { name: "Open jobs" }).getByRole("listitem");
		await see(row, "Assigned");
		await driver.ping();
		await see(row, "away");
		const next = await product.addDriver({ name: "Second driver" });
		await product.operator.post(`/operator/jobs/${job.id}/reassign`, {
			driver_id: driver.id,
			reason: "Slow",
		});
		await next.accept(job);
		await see(row, "Second driver");
		expect(await row.textContent()).not.toContain("away");
	});
});
