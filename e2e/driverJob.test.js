import { EVENTS, OFFER_LIFE_MS, metresBetween } from "@towtruck/common";
import { expect, test } from "vitest";
import { SAMPLE_PLACES } from "../backend/demo/sampleRegion/index.js";
import { capture, describeInBrowser, review } from "./support/browser.js";
import {
	acceptOffer,
	button,
	finishWith,
	goOnline,
	offerSheet,
	openDemoDriver,
	openDriverAt,
	takePhoto,
	takeStep,
} from "./support/driver.js";
import { useProduct } from "./support/product.js";

const { pickup, threeKmAway, eightKmAway, tenKmTo } = SAMPLE_PLACES;

describeInBrowser("a driver at work", () => {
	const product = useProduct();

	test("the Demo driver tows a car from going online to Earnings", async () => {
		const page = await openDemoDriver(product);
		await review(page, "driver-home-offline");
		await goOnline(page);
		await page.getByText("Simulated position").waitFor();
		await review(page, "driver-home-online");

		const customer = await product.addCustomer({ vehicle: { drivable: false } });
		const job = await customer.request({
			service: "accident_tow",
			to: tenKmTo,
			wheels_roll: false,
			unsafe_location: true,
			note: "Behind the blue van",
			photo_urls: [await customer.upload()],
		});
		await offerSheet(page).getByText("Wheels roll").waitFor();
		await review(page, "driver-offer");
		await acceptOffer(page);
		await page.getByText("Behind the blue van").waitFor();

		// The simulated truck sets off by itself, and nears the pickup.
		await customer.hears(EVENTS.jobStatus, { status: "en_route" });
		expect(metresBetween(customer.heard(EVENTS.driverPing).at(-1), pickup)).toBeLessThan(
			metresBetween(product.demo.driver_start, pickup),
		);
		await customer.post(`/jobs/${job.id}/messages`, { body: "Hazard lights are on" });
		await button(page, "Message, 1 new").waitFor();
		await review(page, "driver-job-to-pickup");

		await takeStep(page, "Arrived");
		await takePhoto(page, "Pickup photos");
		await review(page, "driver-job-arrived");
		await button(page, "Loaded").click();
		await button(page, "Navigate to the drop-off").waitFor();
		await takePhoto(page, "Drop-off photos");
		await review(page, "driver-job-to-drop-off");
		await takeStep(page, "Delivered");
		await review(page, "driver-job-cash");
		await finishWith(page, "Cash collected");
		await review(page, "driver-job-complete");

		await expect
			.poll(() => customer.get(`/jobs/${job.id}`))
			.toMatchObject({
				status: "completed",
				amount_charged: job.price,
				pickup_photo_urls: [expect.any(String)],
				drop_photo_urls: [expect.any(String)],
			});
		await button(page, "Back to home").click();
		// 50 + 2 × 10.1 km rounds up to 71, less 20% commission.
		await button(page, /^Today, €56\.80/).click();
		await page.getByText("Commission owed").waitFor();
		await button(page, /^Accident tow, .*€56\.80$/).waitFor();
		await review(page, "driver-earnings");
	});

	test("acceptance check 5: the offer rises on the nearer driver's phone", async () => {
		const far = await product.addDriver({ at: eightKmAway });
		const { page } = await openDriverAt(product, threeKmAway, {
			viewport: { width: 320, height: 568 },
		});
		await (await product.addCustomer()).request();

		await offerSheet(page)
			.getByText(/^3\.0 km away/)
			.waitFor();
		expect(far.heard(EVENTS.offer)).toEqual([]);
		for (const name of ["Accept", "Decline"]) {
			const { x, y, width, height } = await button(page, name).boundingBox();
			expect(x + width).toBeLessThanOrEqual(320);
			expect(y + height).toBeLessThanOrEqual(568);
		}
		await capture(page, "driver-offer-small");

		await button(page, "Decline").click();
		await far.hears(EVENTS.offer, { response: "pending" });
		await offerSheet(page).waitFor({ state: "hidden" });
	});

	test("acceptance check 6: an unanswered offer expires, and goes to the next driver", async () => {
		const far = await product.addDriver({ at: eightKmAway });
		const { driver, page } = await openDriverAt(product, threeKmAway);
		const job = await (await product.addCustomer()).request();
		// The browser's clock is days away from the server's.
		await page.getByRole("timer", { name: /^(30|2\d) seconds left$/ }).waitFor();

		await product.advance(OFFER_LIFE_MS, { pinging: [far] });
		await driver.hears(EVENTS.offer, { job_id: job.id, response: "expired" });
		await far.offerFor(job);
		await offerSheet(page).waitFor({ state: "hidden" });
	});

	test("taps made offline survive a reload, and arrive in order, once each", async () => {
		const { page } = await openDriverAt(product, threeKmAway);
		const customer = await product.addCustomer();
		const job = await customer.request();
		await acceptOffer(page);

		await page.context().setOffline(true);
		await takeStep(page, "Arrived");
		await button(page, "Working").click();
		await page.getByText("Waiting to send: Arrived, Working").waitFor();
		await review(page, "driver-job-offline");

		// The page has to load again, so from here only the taps are cut off.
		await page.route("**/status", route => route.abort());
		await page.context().setOffline(false);
		await page.reload();
		await finishWith(page, "Done", "Cash collected");
		await page.getByText("Waiting to send: Arrived, Working, Done").waitFor();
		expect((await customer.get(`/jobs/${job.id}`)).status).toBe("assigned");

		await page.unroute("**/status");
		await customer.hears(EVENTS.jobStatus, { status: "completed" });
		const { timeline } = await product.db.Job.row(job.id);
		expect(timeline.filter(move => move.tap_id).map(move => move.status)).toEqual([
			"arrived",
			"in_progress",
			"completed",
		]);
		await page.getByText(/^Waiting to send/).waitFor({ state: "hidden" });
	});

	test("a job ends clearly when it is handed back, cancelled or taken away", async () => {
		const { driver, page } = await openDriverAt(product, threeKmAway);
		const take = async () => {
			const customer = await product.addCustomer();
			const job = await customer.request();
			await acceptOffer(page);
			return { customer, cancel: () => customer.post(`/jobs/${job.id}/cancel`, {}) };
		};

		const handedBack = await take();
		await button(page, "Cancel job").click();
		await page.getByRole("radio", { name: "Trouble with my truck" }).click();
		await button(page, "Yes, cancel it").click();
		await page.getByText(/^Waiting for offers/).waitFor();
		expect(await handedBack.cancel()).toMatchObject({ driver_id: null });

		await (await take()).cancel();
		await page.getByRole("heading", { name: "The customer cancelled" }).waitFor();
		await review(page, "driver-job-cancelled");

		await take();
		await product.setVerification(driver, "suspended", "Insurance has lapsed.");
		await page.getByRole("heading", { name: "This job is no longer yours" }).waitFor();
		await review(page, "driver-job-lost");
		await button(page, "Back to home").click();
		await page.getByText("Insurance has lapsed.").waitFor();
		await review(page, "driver-home-suspended");
	});
});
