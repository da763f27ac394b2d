import { DAY_MS, MINUTE_MS, measurePath, pointAlong } from "@towtruck/common";
import { expect, test } from "vitest";
import { drawSampleRegion } from "../backend/demo/sampleRegion/draw.js";
import { SAMPLE_PLACES } from "../backend/demo/sampleRegion/index.js";
import { driveAlong, gpxOf } from "../backend/tests/travel/tracks.js";
import { describeInBrowser, review } from "./support/browser.js";
import { goTo, inspect, openConsole } from "./support/console.js";
import { confirm, getPrice, heading, openCustomerAt, tile } from "./support/customer.js";
import { useProduct } from "./support/product.js";

const { pickup, threeKmAway } = SAMPLE_PLACES;

describeInBrowser("the right road and the right time", () => {
	const product = useProduct();

	const findBridgeOverMotorway = async () => {
		const bridges = drawSampleRegion().ways.filter(
			({ tags }) => tags.bridge && !tags.highway?.startsWith("motorway"),
		);
		for (const { nodes } of bridges) {
			const path = measurePath(nodes.map(({ lat, lng }) => [lat, lng]));
			const { lat, lng } = pointAlong(path, path.length / 2);
			const { levels } = await product.region.roads.locate({ lat, lng });
			if (levels.some(({ level }) => level === "motorway")) return { lat, lng };
		}
		throw new Error("No bridge in the sample region crosses the motorway.");
	};

	test("a customer under a bridge says so in a tap, and then which way they were driving", async () => {
		const { page } = await openCustomerAt(product, await findBridgeOverMotorway());
		await tile(page, "Breakdown").click();
		await page.getByRole("radio", { name: /^On the bridge/, checked: true }).waitFor();
		await page.getByRole("radio", { name: /^On the motorway/ }).click();
		await page.getByRole("radio", { name: /^Eastbound/, checked: false }).click();
		await page.getByRole("radio", { name: /^On the motorway/, checked: true }).waitFor();
		await review(page, "new-request-levels");

		const quote = await getPrice(page);
		const { pickup_lat: lat, pickup_lng: lng, pickup_heading } = quote;
		const road = await product.region.roads.roadOf({ lat, lng, heading: pickup_heading });
		expect([road.isFast, road.heading < 180]).toEqual([true, true]);
		expect(quote.pickup_address).toMatch(/\(M7\) eastbound/);
	});

	test("a range becomes a countdown, and the operator sees how it came out", async () => {
		const { page } = await openCustomerAt(product);
		await tile(page, "Breakdown").click();
		const driver = await product.addDriver();
		const job = await getPrice(page);
		await page.getByText(/^Truck in \d+–\d+ min$/).waitFor();
		await review(page, "quote-range");
		await driver.ping();
		await confirm(page);
		await driver.accept(job);
		await heading(page, "A driver has your job").waitFor();
		await driver.ping();
		await page.getByText(/^at \d\d:\d\d$/).waitFor();
		await product.advance(4 * MINUTE_MS, { pinging: [driver] });
		await page.getByText("Running late").waitFor();
		await review(page, "tracking-late");
		await driver.finish(job);

		const desk = await openConsole(product);
		await goTo(desk, "Reports");
		const report = desk.getByRole("region", { name: "Promised against actual arrival" });
		await report.getByRole("cell", { name: "100%" }).waitFor();

		const choose = text =>
			desk.getByLabel("GPX file").setInputFiles({
				name: "tracks.gpx",
				mimeType: "application/gpx+xml",
				buffer: Buffer.from(text),
			});
		const route = await product.operator.post("/geo/route", {
			from: threeKmAway,
			to: pickup,
		});
		const track = driveAlong(route, { at: product.clock.now() - DAY_MS, seconds: 400 });
		await choose(gpxOf([track.map(fix => ({ ...fix, at: null }))]));
		await desk.getByText("have no times").waitFor();
		await choose(gpxOf([track]));
		await desk.getByText("Arrival times now use 1 track from that file.").waitFor();
		await inspect(desk, "reports-arrivals");
	});
});
