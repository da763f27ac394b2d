import { EVENTS, SECOND_MS, metresBetween } from "@towtruck/common";
import { expect, onTestFinished, test } from "vitest";
import { DRIVER_CONTACT, OPERATOR_CONTACT } from "../../demo/cast.js";
import { createCustomer, createPerson } from "../support/people.js";
import { openSampleRegion } from "../support/regions.js";
import { createDeployment } from "../support/serverProcess.js";

const AT_THE_PIN_M = 30;

/** Three spots on the roads, a few seconds' simulated drive from the truck and each other. */
const findSpotsNear = async truck => {
	const region = await openSampleRegion();
	onTestFinished(region.close);
	const spots = [truck];
	const points = region.places.roadPoints({
		near: truck,
		radiusKm: 0.24,
		count: 200,
		seed: 1,
	});
	for (const point of points) {
		if (spots.every(spot => metresBetween(spot, point) > 80)) spots.push(point);
	}
	return spots.slice(1, 4).map(({ lat, lng }) => ({ lat, lng }));
};

test("the demo's truck takes what a person declines, follows a correction, and takes a next job", async () => {
	const deployment = await createDeployment({ env: { DEMO_TRUCKS: 1 } });
	onTestFinished(deployment.remove);
	const { origin } = await deployment.start();
	const operator = createPerson(origin, OPERATOR_CONTACT);
	const [first, second] = [await createCustomer(origin), await createCustomer(origin)];
	const findTruck = async () =>
		(await operator.get("/operator/trucks")).items.find(({ online }) => online);
	await expect.poll(findTruck, { timeout: 20 * SECOND_MS }).toBeDefined();
	const [wrong, right, next] = await findSpotsNear(await findTruck());

	const reaches = (customer, { id }, status) =>
		customer.hears(EVENTS.jobStatus, { id, status });
	const metresFrom = (customer, spot) =>
		metresBetween(customer.heard(EVENTS.driverPing).at(-1), spot);

	const person = createPerson(origin, DRIVER_CONTACT);
	await person.call("PUT", "/driver/online", { online: true, ...wrong });
	const job = await first.request({ from: wrong });
	const findOffer = async () => (await person.get("/driver/offers")).items[0];
	await expect.poll(findOffer, { timeout: 20 * SECOND_MS }).toBeDefined();
	const { id } = await findOffer();
	await person.post(`/driver/offers/${id}/response`, { response: "declined" });
	await reaches(first, job, "assigned");
	await person.call("PUT", "/driver/online", { online: false });

	await first.call("PATCH", `/jobs/${job.id}`, {
		pickup_lat: right.lat,
		pickup_lng: right.lng,
	});
	await reaches(first, job, "arrived");
	expect(metresFrom(first, right)).toBeLessThan(AT_THE_PIN_M);

	const nextJob = await second.request({ from: next });
	await second.hears(EVENTS.jobStatus, { id: nextJob.id, driver_is_finishing: true });
	await reaches(first, job, "completed");
	await reaches(second, nextJob, "arrived");
	expect(metresFrom(second, next)).toBeLessThan(AT_THE_PIN_M);
}, 180_000);
