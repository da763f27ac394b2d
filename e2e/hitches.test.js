import { NO_SHOW_WAIT_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { DEMO_PHONE } from "../backend/demo/cast.js";
import { SAMPLE_PLACES } from "../backend/demo/sampleRegion/index.js";
import {
	SMALL_PHONE,
	describeInBrowser,
	openPhone,
	review,
	see,
} from "./support/browser.js";
import { openConsole } from "./support/console.js";
import {
	choosePlace,
	confirm,
	getPrice,
	heading,
	radio,
	tile,
} from "./support/customer.js";
import {
	acceptOffer,
	button,
	finishWith,
	offerSheet,
	takePhoto,
	takeStep,
} from "./support/driver.js";
import { openBoth } from "./support/pair.js";
import { useProduct } from "./support/product.js";

const {
	pickup,
	threeKmAway,
	tenKmTo,
	farTown,
	motorwayPickup,
	pastOnMotorway,
	behindOnMotorway,
} = SAMPLE_PLACES;

describeInBrowser(
	"jobs that leave the ordinary path, with both people on small phones",
	() => {
		const product = useProduct();

		test("an unusual request for someone else is shown, shared, corrected and handed over", async () => {
			const { page, cab } = await openBoth(product, { truckAt: threeKmAway });
			await tile(page, "Breakdown").click();
			await radio(page, "Electric battery empty").click();
			await see(page, "needs a tow to a charger");
			await review(page, "hitch-request-problem");
			await button(page, /^Drop-off, /).click();
			await button(page, /Rapid Charger/)
				.last()
				.waitFor();
			await review(page, "hitch-chargers");
			await button(page, /Rapid Charger/)
				.first()
				.click();
			await button(page, /^Anything unusual/).click();
			await radio(page, "Under a low roof").click();
			await radio(page, "3").click();
			await page.getByLabel("Their name").fill("Rita Costa");
			await page.getByLabel("Their phone number").fill("+1 202 555 0177");
			await review(page, "hitch-request-unusual");
			await page.getByLabel("Note").fill("Barrier at 1.9 m");
			const quote = await getPrice(page);
			await radio(page, "Cash").click();
			await confirm(page);

			for (const text of ["Low roof", "A lift for 3", "Barrier at 1.9 m"]) {
				await offerSheet(cab).getByText(text, { exact: true }).waitFor();
			}
			await acceptOffer(cab);
			await see(cab, "+12025550177");
			await review(cab, "hitch-contact");
			await see(page, "room for 2 of the 3");
			await button(page, "Call").waitFor();
			await review(page, "hitch-tracking");

			await button(page, "Share").click();
			const url = await page.getByText(/\/track\//).textContent();
			await review(page, "hitch-share");
			await button(page, "Close").click();
			const visitor = await openPhone(url, { viewport: SMALL_PHONE });
			await visitor.getByText("TOW 1").waitFor();
			await visitor.getByRole("img", { name: "Truck" }).waitFor();
			await review(visitor, "hitch-shared-page");

			await button(page, "Change details").click();
			await choosePlace(page, "Pickup", { ...pickup, lat: pickup.lat + 0.003 });
			await review(page, "hitch-correction");
			await page.getByLabel("Plate").fill("ZZ 77");
			await button(page, "Save changes").click();
			await see(cab, "The customer changed the pickup and plate");
			await review(cab, "hitch-corrected");
			await see(cab, "ZZ 77");

			await button(cab, "Arrived").click();
			await see(cab, /^You are [\d.]+ km from the pickup/);
			await review(cab, "hitch-far-away");
			await button(cab, "Yes, I am there").click();
			await heading(visitor, "The truck has arrived").waitFor();
			await takePhoto(cab, "Pickup photos");
			await button(cab, "Loaded").click();
			await button(cab, "Delivered").click();
			await button(cab, "Yes, I am there").click();
			await review(cab, "hitch-keys");
			await button(cab, "I left them somewhere").click();
			await cab.getByLabel("Where the keys are").fill("With the cashier");
			await finishWith(cab, "Save and finish", "Cash collected");
			await see(page, "Keys left: With the cashier");
			await see(page, /^Taken .* from the pickup\. Received /);
			await review(page, "hitch-record");
			await heading(visitor, "There is nothing to follow").waitFor();

			const desk = await openConsole(product, `jobs/${quote.id}`);
			await see(desk, /^by driver, [\d.]+ km away/);
			await review(desk, "hitch-console");
		});

		test("a failed tyre change becomes a tow by the same truck, which goes on from a closed garage", async () => {
			const { customer, page, cab } = await openBoth(product);
			await customer.request({ roadside_kind: "tyre" });
			await acceptOffer(cab);
			await finishWith(
				cab,
				"Arrived",
				"Working",
				"Could not fix it: needs a tow",
				"It needs a tow",
				"Cash collected",
			);
			await see(cab, /^Stay by the vehicle/);
			await review(cab, "hitch-driver-waits");
			await see(page, /^This truck is waiting/);
			await review(page, "hitch-truck-waits");

			const rival = await product.addCustomer();
			const passedOver = await rival.request();
			await product.settle();
			await button(cab, "Back to home").click();
			await button(cab, /^Last job/).waitFor();
			await see(cab, /^Stay by the vehicle/);
			await see(cab, "Waiting for your customer's tow");
			await review(cab, "hitch-driver-waits-at-home");
			expect(await offerSheet(cab).count()).toBe(0);
			await rival.post(`/jobs/${passedOver.id}/cancel`);

			const askAndAccept = async () => {
				const quote = await getPrice(page);
				await confirm(page);
				await offerSheet(cab).getByText("Flat tyre").waitFor();
				await acceptOffer(cab);
				return quote;
			};
			await button(page, "Get a tow").click();
			await choosePlace(page, "Drop-off", tenKmTo);
			await askAndAccept();
			await takeStep(cab, "Arrived");
			await button(cab, "Loaded").click();
			await button(cab, "The drop-off is closed").click();
			await button(cab, "Tell the customer").click();
			await see(page, "The drop-off is closed");
			await review(page, "hitch-closed");

			await button(page, "Choose another drop-off").click();
			await choosePlace(page, "Drop-off", farTown);
			await button(page, "Save changes").click();
			await see(page, /The same truck can go on/);
			await review(page, "hitch-onward");
			await button(page, "Ask the driver to go on").click();
			await see(cab, /^The customer wants to go on to/);
			await review(cab, "hitch-driver-onward");
			await finishWith(
				cab,
				"Finish, and stay loaded",
				"Yes, I am there",
				"Cash collected",
			);
			await button(page, "Go on").click();
			const onward = await askAndAccept();
			expect(onward.pickup_lat).toBeCloseTo(tenKmTo.lat, 4);
			expect(onward.drop_lat).toBeCloseTo(farTown.lat, 4);

			await button(cab, "Cancel job").click();
			await radio(cab, "Trouble with my truck").click();
			await review(cab, "hitch-give-up");
			await button(cab, "Yes, cancel it").click();
			await see(await openConsole(product, `jobs/${onward.id}`), "Trouble with my truck");
		});

		test("nobody there warns the customer, and ends after the wait", async () => {
			const { customer, page, cab } = await openBoth(product);
			await customer.request();
			await acceptOffer(cab);
			await takeStep(cab, "Arrived");
			await button(cab, "Nobody there").click();
			await button(cab, "Warn them and wait").click();
			await see(cab, /^Waiting for the customer/);
			await review(cab, "hitch-nobody-there");
			await see(page, "Your driver cannot find you");
			await review(page, "hitch-warned");

			await product.advance(NO_SHOW_WAIT_MS);
			await cab.reload();
			await button(cab, "Nobody came").click();
			await button(cab, "End the job").click();
			await heading(cab, "Nobody came").waitFor();
			await see(page, "nobody came");
			await see(page, "€15.00");
		});

		test("a customer on the wrong side of a motorway says so, and the driver's route follows", async () => {
			const { customer, page, cab } = await openBoth(product, {
				customerAt: motorwayPickup,
				truckAt: behindOnMotorway,
			});
			const job = await customer.request({ from: motorwayPickup });
			await acceptOffer(cab);
			const before = await customer.get(`/jobs/${job.id}/tracking`);

			await button(page, "Change details").click();
			const side = name => page.getByRole("radio", { name });
			expect(await side(/^Eastbound/).isChecked()).toBe(true);
			await side(/^Westbound/).click();
			await choosePlace(page, "Pickup", pastOnMotorway);
			await expect.poll(() => side(/^Westbound/).isChecked()).toBe(true);
			await button(page, /^Pickup, .*westbound/).waitFor();
			await review(page, "hitch-correction-side");
			const rerouted = cab.waitForResponse("**/tracking");
			await button(page, "Save changes").click();
			await see(cab, "The customer changed the pickup");
			await see(cab, /westbound/i);
			await review(cab, "hitch-corrected-side");
			expect((await (await rerouted).json()).eta_s).toBeGreaterThan(before.eta_s + 60);
		});

		test("a closed app is texted a link, which its customer can withdraw, and then no more texts", async () => {
			const { customer, page, cab } = await openBoth(product);
			const textsSoFar = async () => {
				await product.settle();
				return product.sent
					.filter(({ to, subject }) => to === customer.contact && !/code/.test(subject))
					.map(({ text }) => text);
			};
			const app = page.url();
			const closeApp = async () => {
				await page.goto("about:blank");
				await expect
					.poll(() => product.world.events.isConnected(customer.id))
					.toBe(false);
			};
			customer.socket.close();
			await closeApp();
			const job = await customer.request();
			await acceptOffer(cab);
			const [text] = await textsSoFar();
			const visitor = await openPhone(text.match(/http\S+$/)[0]);
			await see(visitor, "TOW 1");

			await page.goto(app);
			const dialled = page.waitForRequest(/^tel:/);
			await button(page, "Call").click();
			expect((await dialled).url()).toBe(`tel:${DEMO_PHONE}`);
			await button(page, "Share").click();
			await button(page, "Stop sharing").click();
			await heading(visitor, "There is nothing to follow").waitFor();

			// This browser allows no notifications of its own.
			await button(page, "Back").click();
			await button(page, "Settings").click();
			const notifications = page.getByRole("switch", { name: /^Notifications/ });
			await notifications.scrollIntoViewIfNeeded();
			await review(page, "hitch-notifications");
			const saved = page.waitForResponse("**/me/notifications");
			await notifications.click();
			await saved;
			await closeApp();
			await takeStep(cab, "Arrived");
			await expect
				.poll(async () => (await customer.get(`/jobs/${job.id}`)).status)
				.toBe("arrived");
			expect(await textsSoFar()).toEqual([text]);
		});
	},
);
