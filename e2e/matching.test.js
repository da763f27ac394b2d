import { EVENTS, MINUTE_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { SAMPLE_PLACES } from "../backend/demo/sampleRegion/index.js";
import {
	SMALL_PHONE,
	describeInBrowser,
	openPhone,
	review,
	see,
	showMaps,
} from "./support/browser.js";
import { act, inspect, openConsole } from "./support/console.js";
import { heading, openCustomerAt } from "./support/customer.js";
import {
	acceptOffer,
	button,
	offerSheet,
	openDriverAt,
	takeStep,
} from "./support/driver.js";
import { useProduct } from "./support/product.js";

const { pickup, threeKmAway, eightKmAway, farTown } = SAMPLE_PLACES;

describeInBrowser("a small, busy fleet", () => {
	const product = useProduct();

	test("a driver takes a next job beside the one in hand, and is asked when they stall", async () => {
		showMaps();
		const { page: cab } = await openDriverAt(product, pickup);
		await (await product.addCustomer()).request();
		await acceptOffer(cab);
		await takeStep(cab, "Arrived");

		const { customer, page: phone } = await openCustomerAt(product, threeKmAway);
		const next = await customer.request({ from: threeKmAway, note: "Blue hatchback" });
		const bar = cab.getByRole("region", { name: "Offer of a next job" });
		await bar.waitFor();
		expect(await offerSheet(cab).count()).toBe(0);
		await button(cab, "Working").click();
		await review(cab, "next-job-offer");
		await button(bar, "Accept").click();
		await cab
			.getByText(/^Next: /)
			.last()
			.waitFor();
		await review(cab, "next-job-waiting");

		await heading(phone, "Your driver is finishing a job").waitFor();
		expect(await phone.getByRole("img", { name: "Truck", exact: true }).count()).toBe(0);
		await review(phone, "tracking-driver-finishing");

		const { url } = await customer.post(`/jobs/${next.id}/share`);
		const visitor = await openPhone(url, { viewport: SMALL_PHONE });
		const sharedTruck = visitor.getByRole("img", { name: "Truck" });
		await heading(visitor, "The driver is finishing another job").waitFor();
		await see(visitor, /^\d+ min$/);
		await visitor.getByRole("img", { name: "Destination" }).waitFor();
		expect(await sharedTruck.count()).toBe(0);
		await review(visitor, "shared-page-next-job");

		await button(cab, "Done").click();
		await button(cab, "Cash collected").click();
		await button(cab, "Arrived").waitFor();
		await phone.getByRole("img", { name: "Truck", exact: true }).waitFor();
		await sharedTruck.waitFor();
		await visitor.close();

		await product.advance(5 * MINUTE_MS);
		await button(cab, "Yes, I am coming").waitFor();
		await review(cab, "still-coming");
		await button(cab, "Yes, I am coming").click();
		await phone.getByText("They say that they are still coming.").waitFor();
		await review(phone, "tracking-driver-stalled");

		const other = await product.addDriver({ at: eightKmAway });
		await button(phone, "Find another driver").click();
		await button(phone, "Yes, look for another").click();
		await other.offerFor(next);
		await heading(cab, "This job is no longer yours").waitFor();
	}, 240_000);

	test("a search with nobody to ask calls the operator, who writes and sends a far truck", async () => {
		const desk = await openConsole(product);
		await desk.evaluate(() => {
			const { start } = window.OscillatorNode.prototype;
			window.OscillatorNode.prototype.start = function (...times) {
				window.hasChimed = true;
				start.apply(this, times);
			};
		});
		const far = await product.addDriver({ at: farTown, name: "Fay Farr" });
		const { customer, page: phone } = await openCustomerAt(product);
		const job = await customer.request({ unsafe_location: true });

		await desk.getByText("Nobody to ask").waitFor();
		expect(await desk.title()).toMatch(/^\(1\) Needs you/);
		expect(await desk.evaluate(() => window.hasChimed)).toBe(true);
		await inspect(desk, "live-alarm");
		await desk.getByRole("link", { name: /Test customer/ }).click();
		await desk
			.getByLabel("Write to the customer")
			.fill("Try again, and we send a truck.");
		await button(desk, "Send").click();
		await phone.getByText("Try again, and we send a truck.").waitFor();

		await product.advance(5 * MINUTE_MS, { pinging: [far] });
		await phone.getByText(/^We keep watching/).waitFor();
		const near = await product.addDriver();
		await phone.getByText("A truck could come now").waitFor();
		await review(phone, "no-drivers-truck-found");
		await near.put("/driver/online", { online: false });
		await button(phone, "Try again").click();

		// The list may still have the near truck, until it is next read.
		await expect
			.poll(() => button(desk, "Offer to this truck").count(), { timeout: MINUTE_MS })
			.toBe(1);
		await button(desk, "Offer to this truck").scrollIntoViewIfNeeded();
		await inspect(desk, "job-trucks");
		await act(desk, "Offer to this truck", { Reason: "Nobody nearer" });
		await far.hears(EVENTS.offer, { job_id: job.id });
		await expect.poll(() => desk.title()).not.toMatch(/Needs you/);
	}, 240_000);

	test("a truck on the live map says who it is, and opens its driver", async () => {
		showMaps();
		const [west, south, east, north] = product.region.places.bounds;
		const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
		await product.addDriver({ at: centre, name: "Cy Middleton" });
		const desk = await openConsole(product);
		const map = desk.locator("canvas");
		await expect
			.poll(() => map.hover().then(() => map.getAttribute("title")))
			.toBe("Cy Middleton · Flatbed · TOW 1");
		await inspect(desk, "live-names");
		await map.click();
		await heading(desk, "Cy Middleton").waitFor();
	});
});
