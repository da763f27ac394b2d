import { expect, test } from "vitest";
import { describeInBrowser, review } from "./support/browser.js";
import { heading, openCustomerAt } from "./support/customer.js";
import { button, openAs } from "./support/driver.js";
import { useProduct } from "./support/product.js";

describeInBrowser("a customer's account", () => {
	const product = useProduct();

	const openSettings = async () => {
		const { customer, page } = await openCustomerAt(product);
		await button(page, "Settings").click();
		return { customer, page };
	};
	const goBack = page => button(page, "Back").last().click();

	test("vehicles are edited and deleted, and a card is added on the processor's page", async () => {
		const { page } = await openSettings();
		await review(page, "settings");
		await button(page, "Vehicles").click();
		await button(page, /^Fiat Panda/).click();
		await page.getByLabel("Model", { exact: true }).fill("Punto");
		await review(page, "vehicle-edit");
		await button(page, "Save vehicle").click();
		await button(page, /^Fiat Punto/).waitFor();
		await review(page, "vehicles");
		await button(page, /^Fiat Punto/).click();
		await button(page, "Delete vehicle").click();
		await button(page, "Delete").click();
		await heading(page, "No vehicles yet").waitFor();
		await goBack(page);

		await button(page, "Payment cards").click();
		const opening = page.context().waitForEvent("page");
		await button(page, "Add a card").click();
		const cardPage = await opening;
		await cardPage.getByLabel("Card number").fill("4000 0000 0000 0341");
		await review(cardPage, "sandbox-card-page");
		await button(cardPage, "Save card").click();
		await heading(cardPage, "Card saved").waitFor();
		await cardPage.close();
		await page.getByText("Visa 0341").waitFor();
		await review(page, "cards");
	});

	test("History says when it cannot load, and when it is empty", async () => {
		const { page } = await openSettings();
		await page.route(
			url => url.pathname === "/jobs" && !url.search,
			route => route.abort(),
			{ times: 1 },
		);
		await button(page, "History").last().click();
		await heading(page, "That did not load").waitFor();
		await review(page, "history-error");
		await button(page, "Try again").click();
		await heading(page, "Your history is empty").waitFor();
		await review(page, "history-empty");
	});

	test("acceptance check 12: deletion signs out, and the next sign-in starts empty", async () => {
		const { customer, page } = await openSettings();
		await button(page, "Delete my account").click();
		await button(page, "Delete it").click();
		await button(page, "Send code").waitFor();
		await review(page, "sign-in");
		expect(
			await product.db.DeletionRequest.row({ profile_id: customer.id }),
		).toMatchObject({ status: "open" });

		const again = await openAs(product, customer.contact);
		await button(again, "Save profile").waitFor();
		expect(await again.getByLabel("Name", { exact: true }).inputValue()).toBe("");
		await review(again, "profile-setup");
	});
});
