import { EVENTS, MINUTE_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { SAMPLE_PLACES } from "../backend/demo/sampleRegion/index.js";
import { seedDemo } from "../backend/demo/seed.js";
import { describeInBrowser, see, showMaps } from "./support/browser.js";
import {
	act,
	goTo,
	inspect,
	openConsole,
	openSignIn,
	signInAs,
} from "./support/console.js";
import { useProduct } from "./support/product.js";

const HOSTILE = `<img src=x onerror=alert(1)>`;

describeInBrowser("the operator's console", () => {
	const product = useProduct();

	test("only an operator gets in, and finds the demo's work waiting once", async () => {
		await seedDemo(product.world);
		const page = await openSignIn(product, "disputes");
		await see(page, "Send the code");
		await inspect(page, "sign-in");
		const driver = await product.addDriver();
		await signInAs(page, driver.contact);
		await see(page, "not an operator's");
		expect(await driver.get("/driver/account")).toMatchObject({ online: true });
		await page.getByRole("button", { name: "Start again" }).click();
		await signInAs(page, product.operator.contact);
		await see(page, "Demo dispute");
		expect(await product.operator.get("/operator/waiting")).toEqual({
			drivers: 1,
			disputes: 1,
			payments: 0,
		});

		await page.route("**/operator/deletions*", route => route.abort(), { times: 1 });
		await (await product.addCustomer({ name: HOSTILE })).delete("/me");
		await goTo(page, "Deletions");
		await page.getByRole("button", { name: "Try again" }).click();
		await see(page, HOSTILE);
		await inspect(page, "deletions");

		const json = { items: [null], next_cursor: null };
		await page.route("**/operator/actions*", route => route.fulfill({ json }));
		await goTo(page, "Record");
		await see(page, "This page could not be shown");
		await page.unroute("**/operator/actions*");

		await goTo(page, "Disputes");
		await inspect(page, "disputes");
		await goTo(page, "Drivers");
		await page.getByRole("link", { name: "Demo applicant" }).first().click();
		await page.getByRole("button", { name: "Enlarge Licence" }).waitFor();
		await inspect(page, "driver");
		await page.getByRole("button", { name: "Sign out" }).click();
		await page.reload();
		await see(page, "Send the code");
	});

	test("reviewing a driver reaches their app at once", async () => {
		const page = await openConsole(product, "drivers");
		const driver = await product.addApplicant({ name: HOSTILE });
		const link = page
			.getByRole("region", { name: "Waiting for review" })
			.getByRole("link", { name: HOSTILE });
		await link.waitFor();
		await inspect(page, "drivers");
		await link.press("Enter");
		await page.getByRole("button", { name: "Enlarge Insurance" }).press("Enter");
		await expect
			.poll(() =>
				page
					.getByRole("dialog")
					.getByRole("img")
					.evaluate(image => image.naturalWidth),
			)
			.toBe(256);
		await page.keyboard.press("Escape");

		await act(page, "Reject", {});
		await see(page, "Reason is required.");
		for (const [name, verification, done] of [
			["Reject", "rejected", "Application rejected."],
			["Approve", "approved", "Driver approved."],
			["Suspend", "suspended", "Driver suspended."],
			["Reinstate", "approved", "Driver reinstated."],
		]) {
			await act(page, name, { Reason: `Why: ${name}` });
			await see(page, `Why: ${name}`);
			await page.getByRole("dialog").waitFor({ state: "hidden" });
			await see(page, done);
			await expect
				.poll(() => driver.heard(EVENTS.driverAccount).at(-1))
				.toMatchObject({ verification });
		}
	});

	test("a new tariff prices new quotes, and leaves open ones alone", async () => {
		const customer = await product.addCustomer();
		const trip = { from: SAMPLE_PLACES.tenKmFrom, to: SAMPLE_PLACES.tenKmTo };
		const earlier = await customer.quote(trip);
		const page = await openConsole(product, "tariffs");
		const card = page.getByRole("region", { name: "Transport", exact: true });
		for (const [typed, fault] of [
			["1.255", "can have at most 2 decimal places in EUR; for thousands, write 1255"],
			["99999999", "can be at most €"],
			["¥8,000", "must be an amount in EUR"],
			["2,500", "is ambiguous"],
		]) {
			await card.getByLabel("Price per km").fill(typed);
			await card.getByLabel("Reason").fill("Diesel is dearer");
			await page.keyboard.press("Enter");
			await see(card, `Price per km ${fault}`);
		}
		await inspect(page, "tariffs");
		await card.getByLabel("Price per km").fill("2€50");
		await see(card, "€75.00");
		await product.setTariff("transport", { cancel_fee: 2000 });
		await page.keyboard.press("Enter");
		await see(card, "A colleague saved a change");
		await expect.poll(() => card.getByLabel("Cancel fee").inputValue()).toBe("20.00");
		await page.keyboard.press("Enter");
		await see(page, "tariff saved");

		expect(await customer.quote(trip)).toMatchObject({
			price: 7500,
			late_cancel_fee: 2000,
		});
		expect(await customer.confirm(earlier)).toMatchObject({ price: 7000 });
		await goTo(page, "Record");
		await see(page, "Diesel is dearer");
		await see(page, "Price per km €2.00 → €2.50");
		await inspect(page, "record");
	});

	test("live jobs that need a person come first, and can be moved on or cancelled", async () => {
		showMaps();
		const page = await openConsole(product);
		await see(page, "No open jobs");
		const { customer, driver, job } = await product.assignJob({
			to: SAMPLE_PLACES.tenKmTo,
			note: HOSTILE,
		});
		await customer.post(`/jobs/${job.id}/messages`, { body: `Chat ${HOSTILE}` });
		const stranded = await product.addCustomer({ name: HOSTILE });
		const urgent = await stranded.request({
			unsafe_location: true,
			from: SAMPLE_PLACES.tenKmFrom,
		});
		const rows = page.getByRole("region", { name: "Open jobs" }).getByRole("listitem");
		await expect
			.poll(() => rows.allTextContents())
			.toEqual([expect.stringContaining(HOSTILE), expect.stringContaining("Assigned")]);
		await product.advance(2.5 * MINUTE_MS);
		await page.reload();
		for (const concern of ["Unsafe location", "Long search", "Position delayed"])
			await see(rows, concern);
		await inspect(page, "live");
		await stranded.post(`/jobs/${urgent.id}/cancel`, {});

		const next = await product.addDriver({
			at: SAMPLE_PLACES.eightKmAway,
			name: "Second driver",
		});
		await expect
			.poll(() => page.locator("dt:text('Free trucks') + dd").textContent())
			.toBe("1");
		await expect.poll(() => rows.count()).toBe(1);
		await rows.getByRole("button", { name: "on the map" }).press("Enter");
		// The pickup is now in the middle of the map, and opens its job once it is drawn.
		await expect
			.poll(async () => {
				await page.locator("canvas").click();
				return page.url();
			})
			.toContain(job.id);
		await see(page, `Chat ${HOSTILE}`);
		await act(page, "Find another driver", { Reason: "No signal" });
		await driver.hears(EVENTS.jobStatus, { status: "searching", driver_id: null });
		await next.accept(job);
		await see(page, "Offered to Second driver: accepted");
		await see(page.getByRole("row", { name: "Fastest by road" }), /^\d+:\d\d min$/);
		await see(page.getByRole("list", { name: "Map key" }), "Way to the pickup");
		await page.locator("[aria-busy=false] canvas").waitFor();
		expect(await page.getByText("Part of the map did not load").count()).toBe(0);
		await inspect(page, "job");

		await product.advance(3 * MINUTE_MS);
		await page.reload();
		await page.getByRole("button", { name: "Cancel job" }).press("Enter");
		await page.getByLabel("Charge the €15.00 cancel fee").press("Space");
		await act(page, "Cancel job", { Reason: "Customer drove off" });
		for (const party of [customer, next]) {
			expect(await party.hears(EVENTS.jobStatus, { status: "cancelled" })).toMatchObject({
				cancel_fee: 1500,
			});
		}
		await goTo(page, "Disputes");
		await see(page, "Cancel fee");
		await inspect(page, "owed");
		await act(page, "Write off", { Reason: "Goodwill" });
		await customer.hears(EVENTS.jobStatus, { status: "cancelled", amount_unpaid: 0 });
	});

	test("a job is found as people type, and its people are shown as they are now", async () => {
		const { customer, driver, job } = await product.assignJob({
			pickup_address: "Hauptstraße 4, ΑΘΉΝΑΣ",
		});
		await driver.put("/me", { name: "Dee", phone: "+442079460456" });
		await customer.put("/me", { name: "Test customer", phone: "+442079460789" });
		const other = await product.addCustomer();
		await other.post(`/jobs/${(await other.request()).id}/cancel`);
		const page = await openConsole(product, "jobs");
		const found = page.getByRole("row").getByRole("link");
		for (const typed of [
			"020 7946 0456",
			"460789",
			"customer 020 7946 0789",
			"hauptstrasse",
			"αθηνας",
			"ΑΘΗΝΑΣ",
		]) {
			await page.getByLabel("Search").fill(`nothing like ${typed}`);
			await see(page, "No job matches");
			await page.getByLabel("Search").fill(typed);
			await expect
				.poll(() => found.allTextContents(), { message: typed })
				.toEqual([expect.stringContaining(job.id.slice(0, 8))]);
		}

		await found.click();
		await see(page.getByRole("region", { name: "People" }), "+442079460789");
		await product.setVerification(driver, "suspended", "Insurance lapsed");
		const actions = page.getByRole("region", { name: "Operators' actions" });
		await see(actions, "Taken from Dee, who was suspended");
		await see(actions, "Insurance lapsed");

		const applicant = await product.addApplicant({ name: "Second thoughts" });
		await goTo(page, "Drivers");
		const waiting = page.getByRole("region", { name: "Waiting for review" });
		await waiting.getByRole("link", { name: "Second thoughts" }).click();
		await page.getByRole("button", { name: "Approve" }).click();
		await applicant.delete("/me");
		await act(page, "Approve", {});
		await see(page.getByRole("dialog"), "This driver has deleted their account.");
		await page.getByRole("button", { name: "Back" }).click();
		await see(page, "Account deleted");
		expect(await page.getByRole("button", { name: "Approve" }).count()).toBe(0);
		await inspect(page, "deleted-applicant");
		await goTo(page, "Drivers");
		await see(waiting, "Demo applicant");
		await waiting.getByText("Second thoughts").waitFor({ state: "detached" });
	});

	test("a dispute is refunded in part, and the driver settles up", async () => {
		const { customer, driver, job } = await product.assignJob({
			pickup_address: "7 Quarry Lane",
		});
		await driver.finish(job);
		await customer.post(`/jobs/${job.id}/disputes`, { reason: HOSTILE });
		const page = await openConsole(product, "jobs");
		await inspect(page, "jobs");
		await page.getByLabel("Search").fill("quarry lane 7");
		await expect.poll(() => page.getByRole("row").count()).toBe(2);
		await page.getByRole("link", { name: job.id.slice(0, 8) }).press("Enter");
		await see(page, HOSTILE);

		await act(page, "Resolve", { Refund: "50,01", Note: "Sorry for the wait" });
		await see(page, "At most €50.00 can be refunded.");
		await inspect(page, "resolve");
		await act(page, "Resolve", { Refund: "12,50" });
		await customer.hears(EVENTS.jobStatus, { amount_refunded: 1250 });
		expect((await customer.get(`/jobs/${job.id}`)).dispute).toMatchObject({
			resolution: "Sorry for the wait",
		});

		await page
			.getByRole("region", { name: "People" })
			.getByRole("link", { name: "Test driver" })
			.click();
		await act(page, "Record a settlement", { Amount: "4", Reason: "Paid at the yard" });
		await see(page, "€6.00");
		expect((await driver.get("/driver/ledger")).items[0]).toMatchObject({
			kind: "settlement",
			amount: 400,
		});
	});
});
