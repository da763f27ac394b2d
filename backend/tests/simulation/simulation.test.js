import { expect, onTestFinished, test } from "vitest";
import { createTestDatabase, describeOnEachDatabase } from "../support/databases.js";
import { openSampleRegion } from "../support/regions.js";
import { simulate } from "./simulate.js";

describeOnEachDatabase("a simulated shift", engine => {
	test("keeps every invariant, whatever people do", { timeout: 240_000 }, async () => {
		const [database, region] = [
			await createTestDatabase(engine),
			await openSampleRegion(),
		];
		const db = await database.connect();
		onTestFinished(async () => {
			await db.close();
			await Promise.all([database.drop(), region.close()]);
		});

		const mustSee = [
			"completed",
			"cancelled",
			"no_driver",
			"decline",
			"restart",
			"next jobs",
			"stall heard",
			"refused",
			"change card",
			"refund made",
			"debt paid",
			"correction races accept",
			"no-show races cancel",
		];
		const counts = await simulate({ db, region, seed: engine, jobs: 160, mustSee });
		for (const name of mustSee) expect(counts[name], name).toBeGreaterThan(0);
	});
});
