import { EVENTS, SECOND_MS } from "@towtruck/common";
import { test } from "vitest";
import { SAMPLE_PLACES } from "../../demo/sampleRegion/index.js";
import { connectPostgres } from "../../gateways/database/index.js";
import { openFaultyLink } from "../support/faultyLink.js";
import { describeOnPostgres } from "../support/needs.js";
import { createDeployment } from "../support/serverProcess.js";
import { enrolPeople } from "./load.js";

const PATIENCE = { timeout: 180 * SECOND_MS, concurrent: true };
const PATIENTLY = { timeout: 60 * SECOND_MS, interval: 250 };

const deploy = async onTestFinished => {
	const deployment = await createDeployment({ serverUrl: process.env.TEST_DATABASE_URL });
	const link = await openFaultyLink(deployment.databaseUrl);
	onTestFinished(() => deployment.remove().then(link.close));
	return { deployment, link };
};

// These wait out real time limits, so they run side by side.
describeOnPostgres("a link to PostgreSQL that goes silent", () => {
	test(
		"is reported, and matching recovers on new connections",
		PATIENCE,
		async ({ expect, onTestFinished }) => {
			const { deployment, link } = await deploy(onTestFinished);
			const server = await deployment.start({ DATABASE_URL: link.url });
			const {
				customers: [customer],
				drivers: [driver],
			} = await enrolPeople([server.origin], 1);
			const readHealth = async () => (await fetch(`${server.origin}/health`)).status;

			link.goSilent();
			expect(await readHealth()).toBe(503);
			await expect.poll(() => server.output, PATIENTLY).toContain("a chore failed");
			link.letNewOnesThrough();
			await expect.poll(readHealth, PATIENTLY).toBe(200);

			// The server sends its clients away once it can hear the other processes again.
			for (const person of [customer, driver]) {
				await expect.poll(() => person.socket.connected, PATIENTLY).toBe(false);
				await person.connect();
			}
			await driver.goOnline(SAMPLE_PLACES.threeKmAway);
			await driver.accept(await customer.request());
			await customer.hears(EVENTS.jobStatus, { status: "assigned" });
		},
	);

	test(
		"does not keep the server from stopping",
		PATIENCE,
		async ({ expect, onTestFinished }) => {
			const { deployment, link } = await deploy(onTestFinished);
			const server = await deployment.start({ DATABASE_URL: link.url });
			link.goSilent();
			expect((await fetch(`${server.origin}/health`)).status).toBe(503);
			expect(await server.stop()).toEqual([0, null]);
		},
	);

	test(
		"gives up the locks of its process, as a frozen one does",
		PATIENCE,
		async ({ expect, onTestFinished }) => {
			const { deployment, link } = await deploy(onTestFinished);
			const [frozen, other] = [
				await connectPostgres(link.url),
				await connectPostgres(deployment.databaseUrl),
			];
			const { id } = await other.Account.insert({ created_at: new Date() });
			const write = () => other.Account.patch(id, { contact: "written" });

			const abandoned = frozen.transaction(async tx => {
				await tx.Account.patch(id, { contact: "abandoned" });
				link.goSilent();
				await expect(write()).rejects.toThrow("lock timeout");
				await expect.poll(write, PATIENTLY).toMatchObject({ contact: "written" });
				await link.close();
			});
			await expect(abandoned).rejects.toThrow(/connection/i);
			expect(await other.Account.row(id)).toMatchObject({ contact: "written" });
			await Promise.all([frozen.close(), other.close()]);
		},
	);
});
