// Installs the package in an empty folder, and has its demo complete a job.
// It takes anything that npm can install, and by default packs this checkout.
import assert from "node:assert/strict";
import { existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { isActive } from "@towtruck/common";
import { createPerson } from "../backend/tests/support/people.js";
import { findFreePort, spawnServer } from "../backend/tests/support/serverProcess.js";
import { run } from "./run.js";

const folder = mkdtempSync(path.join(os.tmpdir(), "towtruck-install-"));

const pack = () => {
	assert.ok(run("npm", "pack", "--silent", "--pack-destination", folder));
	return path.join(folder, readdirSync(folder)[0]);
};

const completeAJob = async origin => {
	const { demo, region } = await (await fetch(`${origin}/config`)).json();
	const customer = createPerson(origin, demo.customer_contact);
	const [vehicle] = (await customer.get("/vehicles")).items;
	const { lat: pickup_lat, lng: pickup_lng } = region.start;
	const quote = await customer.post("/jobs", {
		service: "breakdown",
		vehicle_id: vehicle.id,
		pickup_lat,
		pickup_lng,
	});
	let job = await customer.post(`/jobs/${quote.id}/confirm`, { payment_method: "cash" });
	while (isActive(job)) {
		await sleep(500);
		job = await customer.get(`/jobs/${job.id}`);
	}
	assert.deepEqual([job.status, job.amount_charged], ["completed", quote.price]);
};

let server;
try {
	assert.ok(
		run("npm", "install", "--global", "--prefix", folder, process.argv[2] ?? pack()),
	);
	assert.ok(
		!existsSync(path.join(folder, "lib/node_modules/towtruck/node_modules/expo")),
	);
	server = await spawnServer([path.join(folder, "bin/towtruck"), "demo"], {
		PORT: await findFreePort(),
		DATA_DIR: path.join(folder, "data"),
	});
	for (const page of ["/app/", "/console/"]) {
		const [, script] = (await (await fetch(server.origin + page)).text()).match(
			/<script[^>]* src="(.*?)"/,
		);
		assert.ok((await fetch(server.origin + script)).ok, `${page} is served`);
	}
	await completeAJob(server.origin);
	console.log("The installed demo completed a job.");
} finally {
	await server?.stop();
	rmSync(folder, { recursive: true, force: true });
}
