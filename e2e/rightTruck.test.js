import { EVENTS } from "@towtruck/common";
import { expect, test } from "vitest";
import { SAMPLE_PLACES } from "../backend/demo/sampleRegion/index.js";
import {
	SMALL_PHONE,
	capture,
	describeInBrowser,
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
import { acceptOffer, button, offerSheet, openAs } from "./support/driver.js";
import { openBoth } from "./support/pair.js";
import { useProduct } from "./support/product.js";

const { pickup, threeKmAway, tenKmTo } = SAMPLE_PLACES;

const answer = (page, question, name) =>
	page.getByRole("radiogroup", { name: question }).getByRole("radio", { name });

const expectOfferToSay = async (cab, texts) => {
	for (const text of texts)
		await offerSheet(cab).getByText(text, { exact: true }).waitFor();
};

describeInBrowser("the right truck, and a driver who knows", () => {
	const product = useProduct();

	test("a van in a ditch with the wrong fuel passes over trucks too light or with no winch", async () => {
		const { page, cab } = await openBoth(product, {
			truckAt: threeKmAway,
			vehicle: { type: "van" },
		});
		const light = await product.addDriver({ at: pickup });
		const winchless = await product.addDriver({ at: pickup });
		const equip = async (driver, edit) => {
			const form = await openAs(product, driver.contact, {
				viewport: SMALL_PHONE,
			});
			await button(form, /^Truck and documents/).click();
			await edit(form);
			await review(form, "truck-equipment");
			await button(form, "Submit for review").click();
			await see(form, "Verification pending");
			await form.close();
			await product.setVerification(driver, "approved");
			await driver.goOnline(pickup);
		};
		await equip(light, form => form.getByLabel("Payload, in kg").fill("3000"));
		await equip(winchless, form => radio(form, "No winch").click());

		await tile(page, "Breakdown").click();
		await radio(page, "Wrong fuel").click();
		await see(page, "Do not start the engine");
		await button(page, /^Drop-off, /).click();
		await see(page, "Service centres, nearest by road");
		await button(page, "Back").click();
		await choosePlace(page, "Drop-off", tenKmTo);
		await button(page, /^Anything unusual/).click();
		await radio(page, "Off the road").click();
		const { id } = await getPrice(page);
		await confirm(page);

		await expectOfferToSay(cab, ["Wrong fuel: do not start it", "Needs a winch"]);
		await review(cab, "offer-unusual");
		await acceptOffer(cab);
		expect([light, winchless].flatMap(each => each.heard(EVENTS.offer))).toEqual([]);

		await button(page, "Change details").click();
		await button(page, /^Drop-off, /).click();
		await button(page, /^Aldermouth Auto Centre/).click();
		await button(page, "Save changes").click();
		await see(cab, "The customer changed the drop-off");
		await see(cab, /^Aldermouth Auto Centre/);

		const desk = await openConsole(product, `jobs/${id}`);
		for (const text of ["Cannot carry this vehicle", "Has no winch"])
			await desk.getByText(text).waitFor({ state: "attached" });
	});

	test("a tyre with no spare becomes a tow that keeps what was said, to a garage that will be closed", async () => {
		product.clock.set("2027-01-12T17:57:00+01:00");
		const { page, cab } = await openBoth(product, {
			customerAt: tenKmTo,
			truckAt: tenKmTo,
		});
		await tile(page, "Roadside").click();
		await radio(page, "Tyre change").click();
		await answer(page, "Is there a spare wheel?", "No").click();
		await page.getByLabel("Note").fill("Front left");
		await see(page, "Without a spare");
		await review(page, "request-no-spare");
		await button(page, "Ask for a tow instead").click();
		await heading(page, "Breakdown").waitFor();
		expect(await radio(page, "Flat tyre").isChecked()).toBe(true);
		await answer(page, "Do the wheels roll?", "No").click();

		await button(page, /^Drop-off, /).click();
		await see(page, "No tyre shop is mapped nearby");
		await capture(page, "drop-off-no-tyre-shop");
		await page.getByText("Wrenfield Tyre Depot").scrollIntoViewIfNeeded();
		await review(page, "drop-off-far-tyre-shops");
		await button(page, /^Marram Cross Motors.*Closed when you get there/s).click();
		expect(await getPrice(page)).toMatchObject({ service: "breakdown" });
		await see(page, "The drop-off will be closed");
		await review(page, "quote-closed");
		await confirm(page);
		await expectOfferToSay(cab, [
			"Flat tyre",
			"No spare wheel",
			"The wheels do not roll",
			"Front left",
		]);
	});

	test("a van is sent to keys locked in, and a car that won't start is asked about its wheels", async () => {
		const { page, cab } = await openBoth(product, { truckType: "service_van" });
		await tile(page, "Breakdown").click();
		await radio(page, "Won't start").click();
		await radio(page, "A tow").click();
		await see(page, "Do the wheels roll?");

		await radio(page, "Keys locked in").click();
		await radio(page, "Help on the spot").click();
		await getPrice(page);
		await confirm(page);
		await expectOfferToSay(cab, ["Keys locked in"]);
	});
});
