import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import seedrandom from "seedrandom";
import { auditDeployment } from "./audit.js";
import { enrolPeople, startLoad } from "./load.js";

const PAIRS = 4;

/** Keeps jobs flowing through `processes` servers while `disrupt` strikes `times` times. */
export const runDrill = async (deployment, { processes, times, disrupt, seed }) => {
	const random = seedrandom(seed);
	const servers = [];
	while (servers.length < processes) servers.push(await deployment.start());
	const people = await enrolPeople(
		servers.map(({ origin }) => origin),
		PAIRS,
	);
	// With a driver short, some jobs have to wait as next jobs.
	const load = startLoad({ ...people, drivers: people.drivers.slice(1) });
	for (let strike = 0; strike < times; strike += 1) {
		await load.progress(1 + Math.floor(random() * 12));
		await sleep(random() * 30);
		await disrupt(servers);
		for (const server of servers)
			assert.ok(server.isRunning(), server.output.slice(-2000));
	}
	const acknowledged = await load.finish();

	// A capture that a crash interrupted is made again when its retry falls due.
	for (const customer of people.customers) {
		const isUncharged = job => job.status === "completed" && job.amount_charged === 0;
		while ((await customer.get("/jobs?limit=100")).items.some(isUncharged))
			await sleep(200);
	}
	for (const person of [...people.customers, ...people.drivers]) person.socket.close();
	await deployment.stopAll();
	return auditDeployment(deployment, acknowledged);
};

export const killAndRestart = async servers => {
	await servers[0].stop("SIGKILL");
	servers[0] = await servers[0].restart();
};
