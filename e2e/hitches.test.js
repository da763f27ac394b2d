import { NO_SHOW_WAIT_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { SAMPLE_PLACES } from "../backend/demo/sampleRegion/index.js";
import { describeInBrowser, openPhone, review } from "./support/browser.js";
import { openConsole } from "./support/console.js";
import {
	choosePlace,
	confirm,
	getPrice,
	heading,
	openCustomerAt,
	radio,
	tile,
} from "./support/customer.js";
import {
	acceptOffer,
	button,
	finishWith,
	offerSheet,
	openDriverAt,
	takePhoto,
	takeStep,
} from "./support/driver.js";
import { useProduct } from "./support/product.js";

const { pickup, threeKmAway, tenKmTo, farTown } = SAMPLE_PLACES;
const SMALL = { width: 320, height: 640 };

const see = async (page, text) => {
	const words = page.getByText(text).locator("visible=true").first();
	await words.waitFor();
	await words.scrollIntoViewIfNeeded();
};

describeInBrowser(
	"jobs that leave the ordinary path, with both people on small phones",
	() => {
		const product = useProduct();

		const openBoth = async truckAt => {
			const [{ customer, page }, { page: cab }] = await Promise.all([
				openCustomerAt(product),
				openDriverAt(product, truckAt, {
					viewport: SMALL,
					hasMap: Boolean(process.env.SCREENSHOTS),
				}),
			]);
			await page.setViewportSize(SMALL);
			return { customer, page, cab };
		};

		test("an unusual request for someone else is shown, shared, corrected and handed over", async () => {
			const { page, cab } = await openBoth(threeKmAway);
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
			const visitor = await openPhone(url, { viewport: SMALL });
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
			const { customer, page, cab } = await openBoth(pickup);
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
			const { customer, page, cab } = await openBoth(pickup);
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
	},
);
