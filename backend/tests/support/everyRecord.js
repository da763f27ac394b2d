import { randomUUID } from "node:crypto";
import { EVENTS, HOUR_MS, MINUTE_MS } from "@towtruck/common";
import { SAMPLE_PLACES } from "../../demo/sampleRegion/index.js";
import { driveAlong, gpxOf, uploadTracks } from "../travel/tracks.js";

/** Uses the service until every kept table has a row, and leaves one job under way. */
export const makeEveryKindOfRecord = async service => {
	const { customer, driver, job } = await service.assignJob({
		to: SAMPLE_PLACES.tenKmTo,
		payment_method: "card",
		note: 'Ünïcödé\t"note"\n🚗',
	});
	await customer.post(`/jobs/${job.id}/photos`, { url: await customer.upload() });
	await driver.ping(SAMPLE_PLACES.pickup);
	await customer.emit(EVENTS.message, { job_id: job.id, body: "By the gate" });
	await driver.finish(job);
	await customer.post(`/jobs/${job.id}/rating`, { stars: 4, comment: "Good" });
	await customer.post(`/jobs/${job.id}/disputes`, { reason: "A scratch" });

	const { operator } = service;
	await operator.put("/operator/company", { name: "Sample Towing", tax_rate_pct: 20 });
	await service.settle();
	await customer.get(`/jobs/${job.id}/receipt`);
	const refund = { id: randomUUID(), amount: 500, reason: "The scratch" };
	await operator.post(`/operator/jobs/${job.id}/refunds`, refund);
	const drive = driveAlong(job, { at: service.clock.now() - HOUR_MS, seconds: 900 });
	await uploadTracks(operator, gpxOf([drive]));

	const cancelled = await customer.request();
	await driver.accept(cancelled);
	await service.advance(3 * MINUTE_MS, { pinging: [driver] });
	await customer.post(`/jobs/${cancelled.id}/cancel`, { expected_fee: 1500 });

	const leaver = await service.addCustomer();
	await leaver.delete("/me");
	await leaver.signIn();
	await leaver.post("/auth/code", { contact: "waiting@example.com" });

	await driver.accept(await customer.request());
	await service.settle();
};
