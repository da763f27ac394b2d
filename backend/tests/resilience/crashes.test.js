import { EVENTS, STALL_AFTER_MS, STALL_ANSWER_MS } from "@towtruck/common";
import { expect, onTestFinished, test } from "vitest";
import { openDatabase } from "../../commands/storage.js";
import { SAMPLE_PLACES } from "../../demo/sampleRegion/index.js";
import { describeOnEachDatabase } from "../support/databases.js";
import { describeOnPostgres } from "../support/needs.js";
import { queryOnce } from "../support/scratchPostgres.js";
import { createDeployment } from "../support/serverProcess.js";
import { killAndRestart, runDrill } from "./drills.js";
import { enrolPeople } from "./load.js";

const { threeKmAway } = SAMPLE_PLACES;
const A_LITTLE_ON = { ...threeKmAway, lat: threeKmAway.lat + 0.0005 };
const PATIENCE = { timeout: 180_000 };

const deploy = async engine => {
	const serverUrl = engine === "postgres" ? process.env.TEST_DATABASE_URL : null;
	const deployment = await createDeployment({ serverUrl });
	onTestFinished(() => deployment.remove());
	return deployment;
};

describeOnEachDatabase("kill -9", engine => {
	test(
		"while searching, with an offer open and after an accept: each job carries on",
		PATIENCE,
		async () => {
			const deployment = await deploy(engine);
			const servers = [await deployment.start()];
			if (engine === "postgres") await deployment.start();
			const { customers, drivers } = await enrolPeople([servers[0].origin], 3);

			const jobs = [];
			for (const [index, customer] of customers.entries()) {
				jobs.push(await customer.request({ payment_method: "card" }));
				if (index < 2) await drivers[index].goOnline(threeKmAway);
				if (index < 2) await drivers[index].offerFor(jobs[index]);
			}
			await drivers[0].accept(jobs[0]);
			await killAndRestart(servers);

			await Promise.all([...customers, ...drivers].map(person => person.connect()));
			await drivers[1].accept(jobs[1]);
			await drivers[2].goOnline(threeKmAway);
			await drivers[2].accept(jobs[2]);
			for (const [index, job] of jobs.entries()) {
				await drivers[index].finish(job);
				await customers[index].hears(EVENTS.jobStatus, {
					status: "completed",
					amount_charged: job.price,
				});
			}
		},
	);

	test(
		"with a next job waiting and a driver parked: both are seen to",
		PATIENCE,
		async () => {
			const deployment = await deploy(engine);
			const server = await deployment.start();
			const { customers, drivers } = await enrolPeople([server.origin], 3);
			const [busy, parked, rescuer] = drivers;
			const assign = async (customer, driver) => {
				const job = await customer.request();
				await driver.accept(job);
				return job;
			};
			await parked.goOnline(threeKmAway);
			const stalled = await assign(customers[0], parked);
			await busy.goOnline(threeKmAway);
			const inHand = await assign(customers[1], busy);
			await busy.tap(inHand, "arrived");
			const next = await assign(customers[2], busy);

			await server.stop("SIGKILL");
			// The server stays down while the time for an answer runs out.
			const db = await openDatabase(deployment);
			const askedAt = new Date(Date.now() - STALL_ANSWER_MS);
			const { last_move } = await db.Job.row(stalled.id);
			await db.Job.patch(stalled.id, {
				last_move: { ...last_move, at: new Date(askedAt - STALL_AFTER_MS) },
				stalled_at: askedAt,
				stall_asked_at: askedAt,
				watch_at: askedAt,
			});
			await db.close();
			await server.restart();

			await Promise.all([...customers, ...drivers].map(person => person.connect()));
			await rescuer.goOnline(threeKmAway);
			expect(await rescuer.accept(stalled)).toEqual({ ok: true });
			await busy.tap(inHand, "in_progress");
			await busy.tap(inHand, "completed");
			expect(await busy.finish(next)).toMatchObject({ status: "completed" });
		},
	);

	test("under load: everything acknowledged is kept", PATIENCE, async () => {
		const drill = { processes: 1, times: 2, disrupt: killAndRestart, seed: engine };
		expect((await runDrill(await deploy(engine), drill)).completedJobs).toBeGreaterThan(
			0,
		);
	});
});

describeOnPostgres("two processes", () => {
	const startBoth = async () => {
		const deployment = await deploy("postgres");
		const servers = [await deployment.start(), await deployment.start()];
		return {
			deployment,
			servers,
			...(await enrolPeople(
				servers.map(({ origin }) => origin),
				1,
			)),
		};
	};

	test(
		"when the customer's process dies mid-search, the other finishes the job",
		PATIENCE,
		async () => {
			const {
				servers,
				customers: [customer],
				drivers: [driver],
			} = await startBoth();
			const job = await customer.request({ payment_method: "card" });
			await servers[0].stop("SIGKILL");
			await driver.goOnline(threeKmAway);
			await driver.accept(job);
			await driver.finish(job);
			await driver.hears(EVENTS.jobStatus, {
				status: "completed",
				amount_charged: job.price,
			});
		},
	);

	test(
		"recover by themselves when PostgreSQL drops every connection",
		PATIENCE,
		async () => {
			const {
				deployment,
				customers: [customer],
				drivers: [driver],
			} = await startBoth();
			await driver.goOnline(threeKmAway);
			const job = await customer.request();
			await driver.accept(job);
			await queryOnce(
				deployment.databaseUrl,
				"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()",
			);

			// Each process sends its clients away to read again what they may have missed.
			for (const person of [customer, driver]) {
				await expect.poll(() => person.socket.connected, { timeout: 20_000 }).toBe(false);
				await person.connect();
			}
			await driver.ping(A_LITTLE_ON);
			await customer.hears(EVENTS.driverPing, A_LITTLE_ON);
			await driver.finish(job);
			expect(
				await customer.hears(EVENTS.jobStatus, { status: "completed" }),
			).toMatchObject({ id: job.id });
		},
	);
});
