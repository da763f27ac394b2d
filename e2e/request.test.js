import { MINUTE_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { drawPortrait } from "../backend/demo/pictures.js";
import { SAMPLE_PLACES } from "../backend/demo/sampleRegion/index.js";
import { submitTestCard } from "../backend/tests/support/cards.js";
import {
	describeInBrowser,
	openPhone,
	review,
	scaleText,
	showMaps,
} from "./support/browser.js";
import {
	choosePlace,
	confirm,
	getPrice,
	heading,
	openCustomerAt,
	radio,
	tile,
} from "./support/customer.js";
import { button, openAs } from "./support/driver.js";
import { useProduct } from "./support/product.js";

const { pickup, tenKmFrom, tenKmTo, farTown, motorwayPickup, outside } = SAMPLE_PLACES;

describeInBrowser("asking for help", () => {
	const product = useProduct();
	const jobsOf = async customer => (await customer.get("/jobs")).items;

	test("a returning customer is three taps from a job, with last time's payment method", async () => {
		showMaps();
		const customer = await product.addCustomer();
		const earlier = await customer.request({ payment_method: "card" });
		await customer.post(`/jobs/${earlier.id}/cancel`);
		await product.addDriver();
		const page = await openAs(product, customer.contact, { position: pickup });
		await button(page, /^Breakdown, From €50, \d+–\d+ min away/).waitFor();
		await review(page, "home");

		await tile(page, "Breakdown").click();
		await page.getByRole("img", { name: "Pickup" }).waitFor();
		await review(page, "new-request");
		await button(page, "Get price").click();
		await page.getByText(/This price is for the visit/).waitFor();
		await review(page, "quote");
		await confirm(page);
		await review(page, "matching");
		expect((await jobsOf(customer))[0]).toMatchObject({
			status: "searching",
			payment_method: "card",
			vehicle_id: customer.vehicle.id,
			pickup_lat: pickup.lat,
		});

		await page.reload();
		await button(page, "Cancel for free").click();
		await page.getByText("Nothing was charged.").waitFor();
	});

	test("acceptance check 1: Get price waits for the inline vehicle form", async () => {
		const customer = await product.addCustomer();
		await customer.delete(`/vehicles/${customer.vehicle.id}`);
		const page = await openAs(product, customer.contact, { position: pickup });
		await tile(page, "Breakdown").click();
		for (const [label, text] of Object.entries({
			Make: "Fiat",
			Model: "Panda",
			Year: "2018",
			Plate: "ab-12 cd",
		})) {
			await page.getByLabel(label, { exact: true }).fill(text);
		}
		expect(await button(page, "Get price").isDisabled()).toBe(true);
		await review(page, "new-request-vehicle");
		await button(page, "Save vehicle").click();
		expect((await getPrice(page)).vehicle.plate).toBe("AB-12 CD");
	});

	test("acceptance checks 2 and 3: a transport needs a drop-off, and 10 km by day shows 70", async () => {
		const { page } = await openCustomerAt(product, tenKmFrom);
		await tile(page, "Transport").click();
		await button(page, "Get price").click();
		await page.getByText("Drop-off required").waitFor();
		await review(page, "new-request-drop-off-required");
		await choosePlace(page, "Drop-off", tenKmTo);
		await getPrice(page);
		await page.getByText("€70.00", { exact: true }).waitFor();
		await page.getByText("No truck is nearby right now").waitFor();
		await review(page, "quote-tow");
	});

	test("acceptance check 4: Confirm on an 11-minute-old quote asks for a new one", async () => {
		const { page } = await openCustomerAt(product);
		await tile(page, "Breakdown").click();
		const first = await getPrice(page);
		await product.advance(11 * MINUTE_MS);
		await button(page, "Confirm").click();
		await page.getByText("This quote has expired.").waitFor();
		expect((await getPrice(page, "Get a new price")).id).not.toBe(first.id);
		await confirm(page);
	});

	test("acceptance check 7: with no driver, a retry keeps the price, or later shows a new quote", async () => {
		const { page } = await openCustomerAt(product);
		await tile(page, "Breakdown").click();
		await getPrice(page);
		await confirm(page);
		await product.advance(5 * MINUTE_MS);
		await heading(page, "No driver could take it").waitFor();
		await review(page, "no-drivers");
		await button(page, "Try again").click();
		await heading(page, "Finding your driver").waitFor();

		await product.advance(5 * MINUTE_MS);
		await getPrice(page, "Try again");
		await confirm(page);
	});

	test("a short intercity trip switches to transport, and a long transport to intercity", async () => {
		const { page } = await openCustomerAt(product);
		await tile(page, "Intercity").click();
		await button(page, /^Drop-off, /).click();
		await heading(page, /Service centres/).waitFor();
		await review(page, "place-search");
		await button(page, /km$/).first().click();
		await button(page, "Get price").click();
		expect(await getPrice(page, "Switch to Transport")).toMatchObject({
			service: "transport",
		});

		await button(page, "Back").last().click();
		await choosePlace(page, "Drop-off", farTown);
		const { intercity_price } = await getPrice(page);
		expect(await getPrice(page, "Switch to Intercity")).toMatchObject({
			service: "intercity",
			price: intercity_price,
		});
		await page.getByText(/^Delivered .* after loading/).waitFor();
	});

	test("on a motorway after an accident: the emergency number, the carriageway and safety advice", async () => {
		const { page } = await openCustomerAt(product, motorwayPickup);
		await tile(page, "Accident tow").click();
		await page
			.getByRole("radiogroup", { name: "Is anyone hurt?" })
			.getByRole("radio", { name: "Yes" })
			.click();
		await button(page, "Call 112").waitFor();
		await review(page, "new-request-accident");
		await page.getByRole("radio", { name: /^Westbound/ }).click();
		await page.getByRole("switch", { name: /somewhere unsafe/ }).click();
		await page.getByText("Get clear of the traffic").waitFor();
		await review(page, "new-request-unsafe");
		await choosePlace(page, "Drop-off", "aldermouth motors");

		const quote = await getPrice(page);
		expect(quote).toMatchObject({ anyone_hurt: true, unsafe_location: true });
		expect(quote.pickup_heading).toBeGreaterThan(180);
	});

	test("a house that the map lacks reaches the driver as typed, and as no other house", async () => {
		const { page } = await openCustomerAt(product, tenKmFrom);
		await tile(page, "Transport").click();
		await choosePlace(page, "Drop-off", "9999 Oxenlow High Street");
		const { drop_address } = await getPrice(page);
		expect(drop_address).toBe("Oxenlow High Street, Oxenlow (number 9999 not found)");
	});

	test("a dragged pin, the note and the answers survive a restart and a lost connection", async () => {
		showMaps();
		const { page } = await openCustomerAt(product);
		await tile(page, "Roadside").click();
		await radio(page, "Jump start").click();
		await page.getByRole("img", { name: "Pickup pin" }).waitFor();
		const map = page.getByRole("group", { name: "Map for placing the pins" });
		await map.hover();
		const { x, y } = await map.boundingBox();
		await page.mouse.down();
		await page.mouse.move(x + 120, y + 100, { steps: 5 });
		await page.mouse.up();
		await button(page, "Put the pin back").waitFor();
		await page.getByLabel("Note").fill("By the <b>gate</b>");

		await page.reload();
		await button(page, /^Continue your request/).click();
		await page.context().setOffline(true);
		await button(page, "Get price").click();
		await page.getByRole("alert").getByText("No connection.").waitFor();
		await page.context().setOffline(false);
		const quote = await getPrice(page);
		expect(await page.getByText("No connection.").count()).toBe(0);
		expect(quote).toMatchObject({ roadside_kind: "battery", note: "By the <b>gate</b>" });
		expect(quote.pickup_lng).toBeGreaterThan(pickup.lng);
	});

	test("photos follow the request, and are retried; a fifth and a non-image are refused by name", async () => {
		const { customer, page } = await openCustomerAt(product);
		await tile(page, "Breakdown").click();
		const photo = { mimeType: "image/jpeg", buffer: await drawPortrait() };
		const choosing = page.waitForEvent("filechooser");
		await button(page, "Photos: Library").click();
		await (
			await choosing
		).setFiles([
			{ ...photo, name: "notes.jpg", buffer: Buffer.from("no image") },
			...[1, 2, 3, 4, 5].map(number => ({ ...photo, name: `car-${number}.jpg` })),
		]);
		await page.getByText(/notes\.jpg is not a photo.*car-5\.jpg was left out/).waitFor();

		await page.route("**/photos", route => route.abort(), { times: 1 });
		await getPrice(page);
		await confirm(page);
		await expect
			.poll(async () => (await jobsOf(customer))[0].photo_urls, { timeout: 60_000 })
			.toHaveLength(4);
	});

	test("a declined card offers cash, and a lost reply still gives one job", async () => {
		const customer = await product.addCustomer();
		await submitTestCard(
			product.origin + (await customer.post("/cards/setup")).url,
			"declines",
		);
		const page = await openAs(product, customer.contact, { position: pickup });
		await tile(page, "Breakdown").click();
		await getPrice(page);
		await radio(page, "Visa 0002").click();
		await button(page, "Confirm").click();
		await page.getByText("Your card was declined.").waitFor();
		await page.route("**/confirm", route => route.fetch().then(() => route.abort()));
		await button(page, "Pay in cash instead").click();
		await heading(page, "Finding your driver").waitFor();
		expect(await jobsOf(customer)).toMatchObject([{ payment_method: "cash" }]);
	});

	test.each([
		["denied", undefined, "Location is turned off"],
		["outside the region", outside, "You are outside the area"],
	])(
		"a demo visitor whose GPS is %s starts in town, even with no map",
		async (_name, position, cause) => {
			showMaps();
			const page = await openPhone(`${product.origin}/app/`, { position });
			await page.route("**/map/**", route => route.abort());
			await button(page, /Demo customer/).click();
			await page.getByText(new RegExp(`${cause}.*this demo starts you at`)).waitFor();
			await tile(page, "Breakdown").click();
			await page.getByText("The map could not be loaded.").last().waitFor();
			expect((await getPrice(page)).pickup_lat).toBe(product.region.places.start.lat);
		},
	);

	test.each([
		["320 px", 320, 1],
		["200% text", 390, 2],
	])("nothing overflows at %s", async (_name, width, textScale) => {
		const { page } = await openCustomerAt(product);
		await page.setViewportSize({ width, height: width * 2 });
		await scaleText(page, textScale);
		const expectToFit = async name => {
			await review(page, `fit-${width}-${name}`);
			const rightEdges = await page
				.locator("[dir=auto]:visible")
				.evaluateAll(texts => texts.map(text => text.getBoundingClientRect().right));
			expect(Math.max(...rightEdges)).toBeLessThanOrEqual(width);
		};
		await button(page, /^Breakdown, From/).waitFor();
		await expectToFit("home");
		await tile(page, "Breakdown").click();
		await button(page, /^Pickup, .*Aldermouth/).waitFor();
		await expectToFit("request");
		await getPrice(page);
		await expectToFit("quote");
		await confirm(page);
		await expectToFit("matching");
	});
});
