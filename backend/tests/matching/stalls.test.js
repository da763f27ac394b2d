import { EVENTS, MINUTE_MS, SECOND_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { SAMPLE_PLACES } from "../../demo/sampleRegion/index.js";
import { describeOnEachDatabase } from "../support/databases.js";
import { useService } from "../support/service.js";

const { pickup, threeKmAway, eightKmAway } = SAMPLE_PLACES;
const northOf = ({ lat, lng }, metres) => ({ lat: lat + metres / 111_200, lng });

describeOnEachDatabase("a driver on the way", engine => {
	const service = useService({ engine });

	const assign = async () => {
		const { customer, driver, job } = await service.assignJob();
		const path = `/jobs/${job.id}`;
		const askAnother = () =>
			customer.post(`${path}/another-driver`, { driver_id: driver.id });
		return { customer, driver, job, path, askAnother, read: () => customer.get(path) };
	};

	test.each([
		["parked", driver => [driver]],
		["not heard from", () => []],
	])(
		"who is %s for 5 minutes is asked, and replaced 3 minutes later",
		async (_, heard) => {
			const { driver, job, read } = await assign();
			const other = await service.addDriver({ at: eightKmAway });
			const pinging = [...heard(driver), other];
			await service.advance(5 * MINUTE_MS - SECOND_MS, { pinging });
			expect(await read()).toMatchObject({ stalled_at: null });

			await service.advance(SECOND_MS, { pinging });
			const stalled_at = service.clock.now().toISOString();
			const { stall_answer_by } = await driver.hears(EVENTS.jobStatus, { stalled_at });
			expect(Date.parse(stall_answer_by) - Date.parse(stalled_at)).toBe(3 * MINUTE_MS);
			await service.advance(3 * MINUTE_MS - 10 * SECOND_MS, { pinging });
			expect(await read()).toMatchObject({ status: "assigned" });

			await service.advance(10 * SECOND_MS, { pinging });
			await other.accept(job);
			expect(await read()).toMatchObject({ stalled_at: null, cancel_fee_now: 0 });
			await driver.hears(EVENTS.jobStatus, { driver_id: null, status: "searching" });
		},
	);

	test("who keeps the job while there is no other truck loses it when one comes", async () => {
		const { read } = await assign();
		await service.advance(5 * MINUTE_MS);
		await service.advance(20 * MINUTE_MS);
		expect(await read()).toMatchObject({ status: "assigned" });
		await service.addDriver();
		await service.advance(5 * SECOND_MS);
		expect(await read()).toMatchObject({ status: "searching", has_lost_driver: true });
	});

	test("has 5 minutes from each 100 m, and is no longer stalled on moving", async () => {
		const { driver, read, askAnother } = await assign();
		await service.advance(4 * MINUTE_MS);
		await driver.ping(northOf(threeKmAway, 110));
		await service.advance(4 * MINUTE_MS);
		await driver.ping(northOf(threeKmAway, 190));
		expect(await read()).toMatchObject({ stalled_at: null });
		await service.advance(MINUTE_MS);
		expect((await read()).stalled_at).not.toBeNull();

		await driver.ping(northOf(threeKmAway, 220));
		await service.advance(5 * SECOND_MS);
		expect(await read()).toMatchObject({ stalled_at: null, stall_answer_by: null });
		await expect(askAnother()).rejects.toMatchObject({ code: "driver_on_the_way" });
	});

	test("who answers is asked again after 5 minutes, and the customer need not wait", async () => {
		const { driver, path, read, askAnother } = await assign();
		const pinging = [driver, await service.addDriver({ at: eightKmAway })];
		await service.advance(5 * MINUTE_MS, { pinging });
		expect(await driver.post(`${path}/still-coming`)).toMatchObject({
			stall_answer_by: null,
		});
		await service.advance(4 * MINUTE_MS, { pinging });
		expect(await read()).toMatchObject({ status: "assigned", stall_answer_by: null });
		await service.advance(MINUTE_MS, { pinging });
		expect((await read()).stall_answer_by).not.toBeNull();

		expect(await askAnother()).toMatchObject({ status: "searching", cancel_fee: 0 });
	});

	test("who is at the pickup, but has not said so, is not replaced", async () => {
		const { driver, job, read } = await assign();
		await driver.ping(pickup);
		const pinging = [driver, await service.addDriver({ at: eightKmAway })];
		await service.advance(5 * MINUTE_MS, { pinging });
		await service.advance(4 * MINUTE_MS, { pinging });
		expect(await read()).toMatchObject({ driver_id: driver.id });
		expect(await driver.tap(job, "arrived")).toMatchObject({ stalled_at: null });
	});
});
