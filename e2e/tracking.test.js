import { EVENTS, MINUTE_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { SAMPLE_PLACES } from "../backend/demo/sampleRegion/index.js";
import { describeInBrowser, review, showMaps } from "./support/browser.js";
import { heading, openCustomerAt, radio } from "./support/customer.js";
import { button } from "./support/driver.js";
import { useProduct } from "./support/product.js";

const { tenKmFrom, tenKmTo } = SAMPLE_PLACES;
const HOSTILE = "<img src=x onerror=alert(1)>";

describeInBrowser("a customer with a job", () => {
	const product = useProduct();

	const openTracking = async (request, details) => {
		const { customer, page } = await openCustomerAt(product, undefined, details);
		const driver = await product.addDriver();
		const job = await customer.request(request);
		await driver.accept(job);
		await heading(page, "A driver has your job").waitFor();
		return { customer, page, driver, job };
	};

	test("acceptance check 8: the marker follows the truck, and keeps its place offline", async () => {
		showMaps();
		const { page, driver, job } = await openTracking();
		const truckLng = async () =>
			Number(
				await page
					.getByRole("img", { name: "Truck", exact: true })
					.getAttribute("data-lng"),
			);
		await expect.poll(truckLng).toBe(driver.position.lng);
		await review(page, "tracking");
		await driver.ping(tenKmFrom);
		await expect.poll(truckLng, { timeout: 10_000 }).toBe(tenKmFrom.lng);

		await product.advance(61_000);
		await page.getByText("Location delayed").waitFor({ timeout: 60_000 });
		await page.context().setOffline(true);
		await page.getByText("No connection.").last().waitFor();
		await driver.tap(job, "arrived");
		expect(await truckLng()).toBe(tenKmFrom.lng);
		await review(page, "tracking-offline");
		await page.context().setOffline(false);
		await heading(page, "Your truck has arrived").waitFor();
	});

	test("acceptance check 9: a late cancel shows its fee first, and charges it", async () => {
		const { customer, page, job } = await openTracking({ payment_method: "card" });
		await button(page, "Cancel job").click();
		await page.getByText("Cancelling now is free.").waitFor();
		await product.advance(5 * MINUTE_MS);
		await button(page, "Yes, cancel").click();
		await button(page, "Cancel and pay €15.00").waitFor();
		await review(page, "cancel-fee");
		await button(page, "Cancel and pay €15.00").click();
		await page.getByText("Paid by Visa 4242.").waitFor();
		await review(page, "cancelled");
		expect(await customer.get(`/jobs/${job.id}`)).toMatchObject({
			cancel_fee: 1500,
			amount_charged: 1500,
		});
	});

	test("chat goes both ways, counts the unread, and a retry doubles nothing", async () => {
		const { page, driver, job } = await openTracking();
		await driver.emit(EVENTS.message, { job_id: job.id, body: HOSTILE });
		await button(page, "Message, 1 new").click();
		await page.getByText(HOSTILE).waitFor();

		await page.route("**/messages", route => route.abort(), { times: 1 });
		await page.getByLabel("Your message").fill("By the red gate");
		await button(page, "Send").click();
		await button(page, "Send again").waitFor();
		await review(page, "chat");
		await button(page, "Send again").click();
		await driver.hears(EVENTS.message, { body: "By the red gate" });
		expect((await driver.get(`/jobs/${job.id}/messages`)).items).toHaveLength(2);
		await button(page, "Back").last().click();
		await button(page, "Message").waitFor();

		await driver.post(`/jobs/${job.id}/cancel`);
		await page.getByText(/Your driver could not come/).waitFor();
	});

	test("acceptance check 11: a rating is given once; History then has the receipt and takes a report", async () => {
		const { page, driver, job } = await openTracking(
			{ to: tenKmTo, payment_method: "card" },
			{ name: HOSTILE },
		);
		await driver.finish(job);
		await page.getByText("Paid by Visa 4242.").waitFor();
		await radio(page, "4 stars").click();
		await page.getByLabel("Comment").fill("Quick and careful");
		await review(page, "completion");
		await button(page, "Send rating").click();
		await driver.hears(EVENTS.driverAccount, { rating_avg: 4 });

		await button(page, "History").click();
		await button(page, /^Transport, .*Completed/).waitFor();
		await review(page, "history");
		await button(page, /^Transport, .*Completed/).click();
		await page.getByRole("img", { name: "4 out of 5 stars" }).waitFor();
		expect(await radio(page, "5 stars").count()).toBe(0);
		await review(page, "job-detail");

		await button(page, "Receipt").click();
		const receipt = page.frameLocator("iframe").locator("body");
		await expect.poll(() => receipt.textContent()).toContain(HOSTILE);
		expect(await receipt.locator("img").count()).toBe(0);

		await button(page, "Report a problem").click();
		await page.getByLabel("What went wrong?").fill("A scratch on the bumper");
		await button(page, "Send report").click();
		await page.getByText("Your report is being looked at").waitFor();
	});
});
