import { DAY_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { CHORES } from "../../services/chores.js";
import { POSITIONS_PER_BATCH, prunePositions } from "../../services/operations/upkeep.js";
import { describeOnEachDatabase } from "../support/databases.js";
import { useService } from "../support/service.js";

describeOnEachDatabase("upkeep", engine => {
	const service = useService({ engine });
	const runChores = async () => {
		for (const { run } of CHORES) await run(service.world);
	};

	test("prunes loose photos after 7 days and positions after 30, and nothing in use", async () => {
		const { customer, driver, job } = await service.assignJob();
		const [attached, loose] = [await customer.upload(), await customer.upload()];
		await customer.post(`/jobs/${job.id}/photos`, { url: attached });
		await driver.ping();
		await driver.finish(job);

		await service.advance(8 * DAY_MS);
		await runChores();
		const kept = (await service.db.Photo.rows({})).map(({ id }) => `/photos/${id}`);
		const { portrait_url, doc_photo_urls } = driver.application;
		expect(new Set(kept)).toEqual(new Set([attached, portrait_url, ...doc_photo_urls]));
		expect(kept).not.toContain(loose);
		expect(await service.db.LocationPing.count()).toBe(1);

		await service.advance(23 * DAY_MS);
		await runChores();
		expect(await service.db.LocationPing.count()).toBe(0);
	});

	test("prunes a backlog of positions in one run, and keeps the recent one", async () => {
		const now = service.world.clock.now();
		await service.db.query(
			`INSERT INTO location_pings (job_id, driver_id, lat, lng, at)
			SELECT gen_random_uuid(), gen_random_uuid(), 0, 0, $1::timestamptz - least(n, 1) * interval '31 days'
			FROM generate_series(0, $2::int) AS n`,
			[now, POSITIONS_PER_BATCH + 1],
		);
		await prunePositions(service.world);
		expect(await service.db.LocationPing.count()).toBe(1);
	});
});
