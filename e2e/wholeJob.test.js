import { expect, test } from "vitest";
import { describeOnRealRoads } from "../backend/tests/support/needs.js";
import { capture, describeInBrowser, showMaps } from "./support/browser.js";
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
	goOnline,
	offerSheet,
	openAs,
	openDemoDriver,
} from "./support/driver.js";
import { useProduct } from "./support/product.js";

const TORSHAVN = { lat: 62.0107, lng: -6.7741 };

describeOnRealRoads("on the Faroese roads", () => {
	describeInBrowser("a first visit", () => {
		const product = useProduct({ region: "faroe-islands" });

		test("a new customer and a driver see a tow through", async () => {
			showMaps();
			const page = await openAs(product, "Newcomer@Example.com ", { position: TORSHAVN });
			await page.getByLabel("Name", { exact: true }).fill("New customer");
			await page.getByLabel("Phone number", { exact: true }).fill("+1 (202) 555-0123");
			await button(page, "Save profile").click();
			const cab = await openDemoDriver(product);
			await goOnline(cab);

			await tile(page, "Transport").click();
			for (const [label, text] of Object.entries({
				Make: "Volvo",
				Model: "V60",
				Year: "2020",
				Plate: "fo 123",
			})) {
				await page.getByLabel(label, { exact: true }).fill(text);
			}
			await button(page, "Save vehicle").click();
			await choosePlace(page, "Drop-off", "leitisgota 25 argir");
			const quote = await getPrice(page);
			await capture(page, "faroes-quote");
			await confirm(page);

			await offerSheet(cab).waitFor();
			await acceptOffer(cab);
			const truck = page.getByRole("img", { name: "Truck", exact: true });
			const firstSeen = await truck.getAttribute("data-lng");
			await expect.poll(() => truck.getAttribute("data-lng")).not.toBe(firstSeen);
			await capture(page, "faroes-tracking");
			await finishWith(cab, "Arrived", "Loaded", "Delivered", "Cash collected");

			await heading(page, "Job complete").waitFor();
			await radio(page, "5 stars").click();
			await button(page, "Send rating").click();
			await button(page, /^Breakdown, .*away/).waitFor();
			await capture(page, "faroes-home");
			expect(await product.db.Job.row(quote.id)).toMatchObject({
				status: "completed",
				amount_charged: quote.price,
				drop_address: expect.stringContaining("Leitisgøta"),
			});
		});
	});
});
