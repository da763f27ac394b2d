// SHAKY_SEEDS=20 plays that many jobs.
import { formatMoney } from "@towtruck/common";
import { expect, onTestFailed, test } from "vitest";
import { SAMPLE_PLACES } from "../backend/demo/sampleRegion/index.js";
import { describeInBrowser } from "./support/browser.js";
import { heading, radio, tile } from "./support/customer.js";
import { button, goOnline, openAs } from "./support/driver.js";
import { playShakily } from "./support/mishaps.js";
import { useProduct } from "./support/product.js";

const SEEDS = Array.from(
	{ length: process.env.SHAKY_SEEDS ?? 1 },
	(_, index) => index + 1,
);
const VEHICLE = { Make: "Volvo", Model: "V60", Year: "2020", Plate: "FO 123" };
const NOTE = "Behind the bakery";
const MESSAGE = "The gate code is 4471";

const presses = (page, ...names) =>
	Object.fromEntries(names.map(name => [name, { control: button(page, name) }]));

// Typed once only: if the app loses it, the job cannot end as it should.
const typing = (page, label, text) => ({
	control: page.getByLabel(label, { exact: true }),
	text,
	isOnce: true,
});

const customerMoves = (page, pricesSeen, isRated) => ({
	"Send rating": { control: button(page, "Send rating") },
	// A restart can find that a rating whose reply was lost has arrived.
	Done: { control: button(page, "Done"), isDue: isRated },
	Stars: { control: radio(page, "4 stars"), isOnce: true },
	Write: typing(page, "Your message", MESSAGE),
	Send: { control: button(page, "Send"), isOnce: true },
	Leave: {
		control: button(page, "Back"),
		isDue: () => page.getByRole("log").isVisible(),
	},
	Chat: { control: button(page, /^Message/), isDue: made => !made.has("Send") },
	Confirm: {
		control: button(page, "Confirm"),
		before: async () =>
			pricesSeen.push(await page.getByText(/ by cash$/).textContent({ timeout: 5000 })),
	},
	...Object.fromEntries(
		Object.entries(VEHICLE).map(([label, text]) => [label, typing(page, label, text)]),
	),
	...presses(page, "Save vehicle"),
	Note: typing(page, "Note", NOTE),
	"Get price": { control: button(page, /^(Get price|Try again)$/).last() },
	Resume: { control: button(page, /^(Continue your request|Active job|Your last job)/) },
	Tile: { control: tile(page, "Breakdown"), isOnce: true },
});

const driverMoves = (page, hasMessage) => ({
	...presses(page, "Accept", "Yes, I am there", "Cash collected", "Arrived", "Working"),
	// The chat closes with the job.
	Done: { control: button(page, "Done"), isDue: hasMessage },
	Resume: { control: button(page, /^(Active|Last) job/) },
});

describeInBrowser("a whole job with shaky thumbs and a poor signal", () => {
	const product = useProduct();

	const open = ({ contact }) =>
		openAs(product, contact, {
			position: SAMPLE_PLACES.pickup,
			hasRests: true,
		});

	test.for(SEEDS)("seed %i", { timeout: 300_000 }, async seed => {
		const story = [];
		onTestFailed(() => console.error(story.join("\n")));
		const customer = await product.addCustomer();
		await customer.delete(`/vehicles/${customer.vehicle.id}`);
		const driver = await product.addDriver({ at: null });
		const [phone, cab] = await Promise.all([open(customer), open(driver)]);
		await goOnline(cab);

		const readJob = async () => {
			const [job] = (await customer.get("/jobs")).items;
			return job ? customer.get(`/jobs/${job.id}`) : {};
		};
		const readChat = async () =>
			(await customer.get(`/jobs/${(await readJob()).id}/messages`)).items;
		const pricesSeen = [];
		const [asked, driven] = await Promise.all([
			playShakily(phone, {
				seed: `customer ${seed}`,
				moves: customerMoves(phone, pricesSeen, async () =>
					Boolean((await readJob()).rating),
				),
				isDone: async () =>
					(await heading(phone, "What do you need?").isVisible()) &&
					(await readJob()).rating,
				log: line => story.push(`customer, ${line}`),
			}),
			playShakily(cab, {
				seed: `driver ${seed}`,
				moves: driverMoves(cab, async () => (await readChat()).length > 0),
				isDone: async () =>
					(await heading(cab, "Job complete").isVisible()) &&
					(await readJob()).completed_at,
				log: line => story.push(`driver, ${line}`),
			}),
		]);

		// A step that a stray tap had taken would never have been offered to its person.
		expect([...asked]).toEqual(
			expect.arrayContaining(["Get price", "Confirm", "Send rating"]),
		);
		expect([...driven]).toEqual(
			expect.arrayContaining(["Accept", "Arrived", "Working", "Done", "Cash collected"]),
		);
		const job = await readJob();
		expect(pricesSeen.at(-1)).toBe(
			`${formatMoney(job.amount_charged, job.currency)} by cash`,
		);
		expect(job).toMatchObject({
			status: "completed",
			note: NOTE,
			unsafe_location: false,
			rating: { stars: 4 },
		});
		expect((await customer.get("/jobs")).items).toHaveLength(1);
		expect((await customer.get("/vehicles")).items).toMatchObject([
			{ make: VEHICLE.Make, plate: VEHICLE.Plate },
		]);
		expect(await readChat()).toMatchObject([{ body: MESSAGE }]);
		await expect.poll(() => cab.getByText(/^Waiting to send/).count()).toBe(0);
	});
});
