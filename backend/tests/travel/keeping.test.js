import { mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { SAMPLE_PLACES as AT } from "../../demo/sampleRegion/index.js";
import { restoreBackup } from "../../gateways/database/backup/restore.js";
import { dumpDatabase, writeNewFile } from "../../gateways/database/backup/write.js";
import * as geo from "../../services/geo/geo.js";
import * as learning from "../../services/travel/learning.js";
import { lessonsOf } from "../../services/travel/lessons.js";
import { createPaces } from "../../services/travel/paces.js";
import { openMadeUpRoads } from "../roads/madeUpRoads.js";
import { createTestDatabase } from "../support/databases.js";
import { describeOnPostgres } from "../support/needs.js";
import { useService } from "../support/service.js";
import { driveAlong, gpxOf, uploadTracks } from "./tracks.js";

const depart_at = "2026-12-07T08:30:00+01:00";
const SLOW_S = 700;

const routeIn = (world, ends) =>
	geo.route(world, { ...ends, truck_type: "flatbed", depart_at });

const slowDrives = route =>
	[0, 1, 2, 3].map(minute =>
		driveAlong(route, { at: Date.parse(depart_at) + minute * 60_000, seconds: SLOW_S }),
	);

const eastward = (from, to, step) =>
	Array.from({ length: (to - from) / step + 1 }, (_, index) => [from + index * step, 0]);

describeOnPostgres("what one process has learnt", () => {
	const service = useService({ engine: "postgres", nodes: 2 });

	test("reaches the other, and a restored backup", async () => {
		const ends = { from: AT.threeKmAway, to: AT.pickup };
		const [here, there] = service.nodes.map(node => node.world);
		const guessed = await routeIn(there, ends);
		await uploadTracks(service.operator, gpxOf(slowDrives(guessed)));
		const learnt = await routeIn(here, ends);
		expect(learnt.duration_s).toBeGreaterThan(1.5 * guessed.duration_s);

		await learning.catchUp(there);
		expect(await routeIn(there, ends)).toEqual(learnt);

		const folder = await mkdtemp(path.join(os.tmpdir(), "towtruck-paces-"));
		const database = await createTestDatabase("postgres");
		const db = await database.connect({ isBare: true });
		onTestFinished(() =>
			Promise.all([db.close().then(database.drop), rm(folder, { recursive: true })]),
		);
		const file = path.join(folder, "backup");
		await writeNewFile(file, draft => dumpDatabase(service.db, draft));
		await restoreBackup(db, file);
		const restored = { ...here, db, memory: { paces: createPaces() } };
		await learning.load(restored);
		expect(await routeIn(restored, ends)).toEqual(learnt);
	});

	test("holds in a refreshed region, whose roads are cut and numbered anew", async () => {
		const street = { highway: "tertiary", maxspeed: "50" };
		const openWith = async draw => {
			const origin = { lat: 50, lng: 10 };
			const { roads, at, remove } = await openMadeUpRoads({ origin, draw });
			onTestFinished(remove);
			const world = { ...service.world, region: { roads } };
			return { world, ends: { from: at(50, 0), to: at(2950, 0) } };
		};
		const old = await openWith(({ way }) => way(street, ...eastward(0, 3000, 50)));
		const { world, ends } = await openWith(({ way }) => {
			way(street, [1200, 500], [1200, 0]);
			way(street, ...eastward(1200, 3000, 60).reverse());
			way(street, ...eastward(0, 1200, 40));
		});

		const guessed = await routeIn(old.world, ends);
		const lessons = await Promise.all(
			slowDrives(guessed).map(drive => lessonsOf(old.world, drive)),
		);
		const sources = [{ id: "drives", lessons: lessons.flat() }];
		await learning.learn(old.world, sources, (_db, ids) => new Set(ids));
		const learntS = (await routeIn(old.world, ends)).duration_s;
		expect(learntS).toBeGreaterThan(1.5 * guessed.duration_s);
		expect((await routeIn(world, ends)).duration_s / learntS).toBeCloseTo(1, 1);
	});
});
