import { expect, test } from "vitest";
import { SAMPLE_PLACES } from "../backend/demo/sampleRegion/index.js";
import { describeInBrowser, openPhone, review } from "./support/browser.js";
import { confirm, getPrice, heading, openCustomerAt, tile } from "./support/customer.js";
import { button, openAs, takePhoto } from "./support/driver.js";
import { useProduct } from "./support/product.js";

const SIGN_IN_BUDGET = 400_000;

const isInView = async (page, locator) => {
	const { y, height } = await locator.boundingBox();
	const footer = await button(page, "Get price").boundingBox();
	return y > 0 && y + height < footer.y;
};

describeInBrowser("a first request on a weak signal", () => {
	const product = useProduct();

	test("the HTML alone says who to ring", async () => {
		await product.operator.put("/operator/company", {
			name: "Tow & <b>Go</b>",
			help_phone: "+1 202 555 0199",
		});
		const page = await openPhone(`${product.origin}/app/`, { javaScriptEnabled: false });
		await heading(page, "Tow & <b>Go</b>").waitFor();
		const links = await page.getByRole("link").all();
		expect(await Promise.all(links.map(link => link.getAttribute("href")))).toEqual([
			"tel:+12025550199",
			"tel:112",
		]);
	});

	test("Sign-in is usable within its budget, and what fails to load later can be tried again", async () => {
		const page = await openPhone(`${product.origin}/app/`);
		await page.getByLabel("Phone number or e-mail").waitFor();
		// Icons and the logo fill in afterwards.
		const bytes = await page.evaluate(() =>
			performance
				.getEntries()
				.filter(
					({ name, transferSize }) => transferSize && !/\.(ttf|png|ico)$/.test(name),
				)
				.reduce((sum, { transferSize }) => sum + transferSize, 0),
		);
		expect(bytes).toBeGreaterThan(100_000);
		expect(bytes).toBeLessThan(SIGN_IN_BUDGET);
		await review(page, "sign-in-first");

		await page.route("**/RootStack-*.js", route => route.abort(), { times: 1 });
		await button(page, /Demo customer/).click();
		await button(page, "Try again").click();
		await heading(page, "What do you need?").waitFor();
		await review(page, "home-first");
	});

	test("a small screen shows the vehicle form at once, and then the missing drop-off", async () => {
		const customer = await product.addCustomer();
		await customer.delete(`/vehicles/${customer.vehicle.id}`);
		const page = await openAs(product, customer.contact, {
			position: SAMPLE_PLACES.pickup,
			viewport: { width: 320, height: 568 },
		});
		await tile(page, "Transport").click();
		for (const [label, text] of Object.entries({
			Make: "Volvo",
			Model: "V60",
			Year: "2020",
			Plate: "FO 123",
		})) {
			const field = page.getByLabel(label, { exact: true });
			expect(await isInView(page, field)).toBe(true);
			await field.fill(text);
		}
		await review(page, "request-first-vehicle");
		await button(page, "Save vehicle").click();
		await button(page, "Get price").click();
		await expect.poll(() => isInView(page, button(page, /^Drop-off, /))).toBe(true);
		await review(page, "request-needs-drop-off");
	});

	test("a photo outlives two restarts, opens at full size, and reaches its job", async () => {
		const { customer, page } = await openCustomerAt(product);
		await tile(page, "Breakdown").click();
		await takePhoto(page, "Photos");
		await page.reload();
		await button(page, /^Continue your request/).click();
		await button(page, "Open Photos 1").click();
		await page.getByRole("img", { name: "Photos 1, full size" }).first().waitFor();
		await review(page, "photo-full-size");
		await button(page, "Close").click();

		await page.route("**/photos", route => route.abort());
		const { id } = await getPrice(page);
		await review(page, "quote-with-pickup");
		await confirm(page);
		await review(page, "matching-with-pickup");
		await page.unroute("**/photos");
		await page.reload();
		await expect
			.poll(async () => (await customer.get(`/jobs/${id}`)).photo_urls)
			.toHaveLength(1);
	});
});
