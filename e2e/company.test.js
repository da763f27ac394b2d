import { expect, test } from "vitest";
import { describeInBrowser, openPhone, review, see } from "./support/browser.js";
import { SMALL_PHONE } from "./support/customer.js";
import { button, openAs } from "./support/driver.js";
import { useProduct } from "./support/product.js";

describeInBrowser("the company behind the service", () => {
	const product = useProduct();

	test("is named on Sign-in and in Settings, with its terms and a page on privacy", async () => {
		const terms_url = "https://towing.example/terms";
		await product.operator.put("/operator/company", {
			name: "Brú & <Sons> Vehicle Recovery Limited",
			address: "Unit 4, Quarry Lane\nHarbour Town",
			help_phone: "+44 20 7946 0000",
			tax_number: "GB 123 4567 89",
			terms_url,
		});
		const expectCompany = async (page, screen) => {
			await see(page, /<Sons>.*Quarry Lane.*Tax number GB 123 4567 89/s);
			await button(page, "Help: +44 20 7946 0000").waitFor();
			await button(page, "Privacy").scrollIntoViewIfNeeded();
			await review(page, `company-${screen}`);
		};
		const follow = async (page, name) => {
			const opening = page.context().waitForEvent("page");
			await button(page, name).click();
			return opening;
		};

		const visitor = await openPhone(`${product.origin}/app/`, SMALL_PHONE);
		await expectCompany(visitor, "sign-in");
		const privacy = await follow(visitor, "Privacy");
		await see(privacy, "Brú & <Sons>");
		await see(privacy, "erased after 7 days");
		await review(privacy, "privacy");

		const page = await openAs(
			product,
			(await product.addCustomer()).contact,
			SMALL_PHONE,
		);
		await button(page, "Settings").click();
		await expectCompany(page, "settings");
		await page.context().route(terms_url, route => route.fulfill({ body: "Our terms" }));
		expect(await (await follow(page, "Terms")).textContent("body")).toBe("Our terms");
	});
});
