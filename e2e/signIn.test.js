import { test } from "vitest";
import { OPERATOR_CONTACT } from "../backend/demo/cast.js";
import * as limits from "../backend/services/operations/limits.js";
import { describeInBrowser, openPage, openPhone, review } from "./support/browser.js";
import { button } from "./support/driver.js";
import { useProduct } from "./support/product.js";

describeInBrowser("signing in on a bad day", () => {
	let isGatewayDenying = false;
	const product = useProduct({
		env: { LOG_LEVEL: "silent" },
		equip: ({ senders }) => ({
			senders: {
				async email(...message) {
					await senders.email(...message);
					if (isGatewayDenying) throw new Error("The mail server hung up.");
				},
			},
		}),
	});

	const newestCode = () => product.sent.at(-1).text.match(/\d+/)[0];

	const askInApp = async contact => {
		const page = await openPhone(`${product.origin}/app/`);
		await page.getByLabel("E-mail").fill(contact);
		await button(page, "Send code").click();
		return page;
	};

	test("a code that came despite an error survives a restart and a lost reply", async () => {
		isGatewayDenying = true;
		const page = await askInApp("unlucky@example.com");
		await button(page, "A code did arrive").waitFor();
		await review(page, "sign-in-not-sent");
		await button(page, "A code did arrive").click();
		await page.getByText("Enter your code").waitFor();
		await page.reload();

		const loseReply = route => route.fetch().then(() => route.abort());
		await page.route("**/auth/verify", loseReply, { times: 1 });
		await page.getByRole("textbox", { name: "Code" }).fill(newestCode());
		await button(page, "Try again").click();
		await button(page, "Save profile").waitFor();
	});

	test("after a day's guesses, the app and the console take a long code", async () => {
		isGatewayDenying = false;
		const contact = "besieged@example.com";
		for (let count = 0; count < 20; count += 1) {
			for (const each of [contact, OPERATOR_CONTACT]) {
				await limits.take(product.world, ["dailyGuess"], {
					contact: each,
					address: "127.0.0.1",
				});
			}
		}
		const page = await askInApp(contact);
		await page.getByText("this code has 12 digits").waitFor();
		await review(page, "sign-in-long-code");
		await page.getByRole("textbox", { name: "Code" }).fill(newestCode());
		await button(page, "Save profile").waitFor();

		const desk = await openPage(`${product.origin}/console/`);
		await button(desk, "Send the code").click();
		await desk.getByLabel("12-digit code").waitFor();
		await review(desk, "console-long-code");
		await desk.getByLabel("12-digit code").fill(newestCode());
		await button(desk, "Sign in").click();
		await desk.getByRole("link", { name: "Tariffs" }).waitFor();
	});
});
