import { DRIVER_DOCUMENTS } from "@towtruck/common";
import { expect, test } from "vitest";
import { SAMPLE_PLACES } from "../backend/demo/sampleRegion/index.js";
import { capture, describeInBrowser, review } from "./support/browser.js";
import { button, goOnline, onlineSwitch, openAs, takePhoto } from "./support/driver.js";
import { useProduct } from "./support/product.js";

describeInBrowser("driver onboarding", () => {
	const product = useProduct();

	test("acceptance check 10: a pending driver's toggle stays disabled and says why", async () => {
		const driver = await product.addApplicant();
		const page = await openAs(product, driver.contact);
		await page.getByText(/once your documents have been approved/).waitFor();
		await onlineSwitch(page).click({ force: true });
		expect(await onlineSwitch(page).isDisabled()).toBe(true);
		expect(await driver.get("/driver/account")).toMatchObject({ online: false });
		await review(page, "driver-home-pending");

		// This browser gives no location, so the demo supplies one.
		await product.setVerification(driver, "approved");
		await goOnline(page);
		await page.getByText("Simulated position").waitFor();
		await button(page, /^Earnings/).click();
		await page.getByText("No earnings yet").waitFor();
		await capture(page, "driver-earnings-empty");
	});

	test("a driver applies with the camera, is rejected, resubmits and goes online", async () => {
		const person = product.addPerson();
		const driver = await person.put("/me", {
			name: "Test applicant",
			phone: "+12025550123",
			role: "driver",
		});
		const position = SAMPLE_PLACES.threeKmAway;
		const page = await openAs(product, person.contact, { position });
		await button(page, "Add your details").waitFor();
		await capture(page, "driver-home-new");
		await button(page, "Add your details").click();

		await page.getByLabel("Licence number").fill("L-77");
		await page.getByLabel("Truck model").fill("Ford Transit");
		await page.getByLabel("Plate").fill("van 7");
		await page.getByRole("radio", { name: "Service van" }).click();
		expect(await page.getByRole("checkbox", { name: "Transport" }).isDisabled()).toBe(
			true,
		);
		await review(page, "driver-onboarding");
		await takePhoto(page, "Portrait");
		await button(page, "Submit for review").click();
		await page.getByText("Add a photo of the insurance.").scrollIntoViewIfNeeded();
		await capture(page, "driver-onboarding-photos");
		for (const name of DRIVER_DOCUMENTS) await takePhoto(page, name);
		await button(page, "Submit for review").click();
		await page.getByText("Verification pending").first().waitFor();

		const account = await person.get("/driver/account");
		expect(account).toMatchObject({
			verification: "pending",
			truck_plate: "VAN 7",
			services_offered: ["breakdown", "roadside"],
		});
		expect(new Set([account.portrait_url, ...account.doc_photo_urls]).size).toBe(4);

		await product.setVerification(driver, "rejected", "The plate does not match.");
		await page.getByText("The plate does not match.").waitFor();
		await capture(page, "driver-home-rejected");
		await button(page, "Correct and resubmit").click();
		await page.getByLabel("Plate", { exact: true }).fill("VAN 8");
		// Submitted at once, before the new photo can have been uploaded.
		await takePhoto(page, "Portrait");
		await button(page, "Submit for review").click();
		await page.getByText("Ford Transit · VAN 8").waitFor();

		await product.setVerification(driver, "approved");
		await goOnline(page);
		const resubmitted = await person.get("/driver/account");
		expect(resubmitted.portrait_url).not.toBe(account.portrait_url);
		expect(resubmitted).toMatchObject({
			online: true,
			last_lat: position.lat,
			doc_photo_urls: account.doc_photo_urls,
		});
	});
});
