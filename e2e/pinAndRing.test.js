import { metresBetween, pickupOf } from "@towtruck/common";
import { expect, test } from "vitest";
import { SAMPLE_PLACES } from "../backend/demo/sampleRegion/index.js";
import { describeInBrowser, review, showMaps } from "./support/browser.js";
import { getPrice, openCustomerAt, tile } from "./support/customer.js";
import { button, offerSheet, openDriverAt } from "./support/driver.js";
import { useProduct } from "./support/product.js";

const { pickup, threeKmAway } = SAMPLE_PLACES;

describeInBrowser("the pin and the offer's sound", () => {
	const product = useProduct();

	test("a map that loads again comes back under the pin that was moved", async () => {
		showMaps();
		const { page } = await openCustomerAt(product);
		await tile(page, "Breakdown").click();
		const pin = page.getByRole("img", { name: "Pickup pin" });
		const nudge = async () => {
			const map = page.getByRole("group", { name: "Map for placing the pins" });
			await pin.waitFor();
			await map.hover();
			const { x, y, width, height } = await map.boundingBox();
			const labelled = page.waitForResponse("**/geo/reverse*");
			await page.mouse.down();
			await page.mouse.move(x + width / 2 - 30, y + height / 2, { steps: 3 });
			await page.mouse.up();
			await labelled;
		};
		await button(page, /^Pickup, .*Aldermouth/).waitFor();
		await nudge();

		const restyled = page.waitForResponse("**/style.json?theme=dark");
		await page.emulateMedia({ colorScheme: "dark" });
		await restyled;
		await nudge();
		await review(page, "pin-moved");
		const moved = metresBetween(pickup, pickupOf(await getPrice(page)));
		expect(moved).toBeGreaterThan(30);
		expect(moved).toBeLessThan(500);
	});

	test("an offer sounds and vibrates until it is answered", async () => {
		showMaps();
		const { page } = await openDriverAt(product, threeKmAway);
		await page.getByRole("img", { name: "Your truck" }).waitFor();
		await page.evaluate(() => {
			const { connect } = AudioNode.prototype;
			AudioNode.prototype.connect = function (target) {
				window.meter = connect.call(this, new AnalyserNode(this.context));
				return connect.call(this, target);
			};
			navigator.vibrate = pattern => (window.vibration = pattern);
		});
		const loudness = () =>
			page.evaluate(() => {
				const samples = new Float32Array(2048);
				window.meter?.getFloatTimeDomainData(samples);
				return Math.max(...samples);
			});

		await (await product.addCustomer()).request();
		await expect.poll(loudness).toBeGreaterThan(0.5);
		const pattern = await page.evaluate(() => window.vibration);
		expect(pattern.reduce((sum, ms) => sum + ms)).toBeGreaterThan(20_000);

		await button(offerSheet(page), "Decline").click();
		await expect.poll(() => page.evaluate(() => window.vibration)).toBe(0);
		await review(page, "driver-home-map");
		// Longer than the pause between two phrases.
		for (let look = 0; look < 6; look += 1) {
			await page.waitForTimeout(200);
			expect(await loudness()).toBe(0);
		}
	});
});
