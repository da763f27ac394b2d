import assert from "node:assert/strict";
import { SERVICE_NAMES } from "@towtruck/common";
import { afterAll, beforeAll, beforeEach } from "vitest";
import { createLog } from "../../config/log.js";
import { readSettings } from "../../config/settings.js";
import { OPERATOR_CONTACT, describeDemo } from "../../demo/cast.js";
import { SAMPLE_PLACES } from "../../demo/sampleRegion/index.js";
import { openSandbox } from "../../gateways/cards/sandbox.js";
import { startChores } from "../../scheduler.js";
import { assembleServer, listen } from "../../server.js";
import * as profiles from "../../services/accounts/profiles.js";
import { CHORES } from "../../services/chores.js";
import * as fleet from "../../services/drivers/fleet.js";
import * as positions from "../../services/drivers/positions.js";
import * as cancellation from "../../services/jobs/cancellation.js";
import * as jobRecords from "../../services/jobs/jobRecords.js";
import * as dispatch from "../../services/matching/dispatch.js";
import * as rescue from "../../services/matching/rescue.js";
import * as paymentCalls from "../../services/payments/paymentCalls.js";
import { createTestDatabase } from "./databases.js";
import { TARIFF, createApplicant, createCustomer, createPerson } from "./people.js";
import { openRealRegion, openSampleRegion } from "./regions.js";

const MIDDAY = Date.parse("2027-01-12T11:00:00Z");
const OPERATOR = { role: "operator" };

/** Starts at midday. It stands still between moves, unless it `isLive`. */
const createTestClock = isLive => {
	const elapsed = () => (isLive ? Date.now() : 0);
	let offset = MIDDAY - elapsed();
	return {
		now: () => new Date(offset + elapsed()),
		set: moment => {
			offset = new Date(moment) - elapsed();
		},
	};
};

/**
 * The real service in this process: HTTP, socket, database, router and sandbox processor.
 * Options: `engine`; `region`, an extract's name; `env`, settings; `isLive`, to let the
 * clock and the chores run; `nodes`, servers on one PostgreSQL; and `equip(world)`, which
 * gives replacements for parts of the world.
 */
export const startService = async (options = {}) => {
	const {
		engine = "embedded",
		env,
		isLive = false,
		nodes: nodeCount = 1,
		equip,
	} = options;
	const [database, region] = await Promise.all([
		createTestDatabase(engine),
		options.region ? openRealRegion(options.region) : openSampleRegion(),
	]);
	const clock = createTestClock(isLive);
	const settings = readSettings("demo", {
		DATABASE_URL: database.url,
		LOG_LEVEL: "error",
		...env,
	});
	const log = createLog(settings.logLevel);
	const demo = await describeDemo(region);

	const sent = [];
	const send = async (to, message) => void sent.push({ to, ...message });

	const startNode = async () => {
		const db = await database.connect();
		const senders = { email: send, phone: send };
		const basics = { db, region, clock, settings, log, demo, senders };
		const standard = { ...basics, processor: await openSandbox(db, clock) };
		const outside = { ...standard, ...(await equip?.(standard)) };
		const { world, http, close } = await assembleServer(outside);
		const port = await listen(http, { port: 0, host: "127.0.0.1" });
		const stopChores = isLive ? startChores(CHORES, world) : null;
		const stop = async () => {
			await stopChores?.();
			await close();
			await db.close();
		};
		return { ...outside, world, port, origin: `http://127.0.0.1:${port}`, stop };
	};

	const nodes = await Promise.all(Array.from({ length: nodeCount }, startNode));
	const people = [];
	const keep = person => {
		people.push(person);
		return person;
	};
	// People take turns between the nodes, so that what they share has to cross over.
	const nextOrigin = () => nodes[people.length % nodes.length].origin;

	await profiles.addOperator(nodes[0].world, OPERATOR_CONTACT);
	const operator = createPerson(nodes[0].origin, OPERATOR_CONTACT);

	const service = {
		...nodes[0],
		nodes,
		operator,
		/** Every e-mail and text so far, as `{ to, subject, text }`. */
		sent,

		setTariff: (name, rates) =>
			operator.put(`/operator/tariffs/${name}`, { ...TARIFF, ...rates }),
		setVerification: (driver, verification, reason) =>
			operator.put(`/operator/drivers/${driver.id}/verification`, {
				verification,
				reason,
			}),

		addPerson: contact => keep(createPerson(nextOrigin(), contact)),
		addCustomer: async details => keep(await createCustomer(nextOrigin(), details)),
		addApplicant: async details =>
			keep(await createApplicant(nextOrigin(), { clock, ...details })),

		/** An approved driver, online `at` a place, or offline when that is null. */
		async addDriver({ at = SAMPLE_PLACES.threeKmAway, ...details } = {}) {
			const driver = await service.addApplicant(details);
			await service.setVerification(driver, "approved");
			if (at) await driver.goOnline(at);
			return driver;
		},

		/** A new customer's request, which a new driver has accepted. */
		async assignJob(request) {
			const [customer, driver] = [await service.addCustomer(), await service.addDriver()];
			const job = await customer.request(request);
			assert.deepEqual(await driver.accept(job), { ok: true });
			return { customer, driver, job };
		},

		/** Runs matching and payments until nothing more is due at this moment. */
		async settle() {
			for (const { world } of nodes) {
				await world.background.settled();
				await positions.flush(world);
			}
			for (const { world } of nodes) {
				await rescue.runDue(world);
				await dispatch.runDue(world);
				await paymentCalls.runDue(world);
				await world.background.settled();
			}
		},

		/** Moves the clock on. The drivers `pinging` report in before anything falls due. */
		async advance(ms, { pinging = [] } = {}) {
			await service.settle();
			clock.set(clock.now().getTime() + ms);
			await Promise.all(pinging.map(driver => driver.ping()));
			await service.settle();
		},

		/** Ends what earlier tests left: no open job, nobody online, standard tariffs, midday. */
		async reset() {
			for (const person of people.splice(0)) person.socket?.close();
			const { db, world } = nodes[0];
			const open = await db.Job.rows(
				{ ended_at: null },
				{ attributes: ["id", "status"] },
			);
			for (const { id } of open.filter(job => job.status !== "quoted")) {
				await jobRecords.withLock(world, OPERATOR, id, (tx, job) =>
					cancellation.end(tx, job, OPERATOR, 0),
				);
			}
			await db.DriverAccount.patchAll({ online: true }, { online: false });
			fleet.noteChange(world);
			await service.settle();
			clock.set(MIDDAY);
			const rates = { currency: settings.currency };
			for (const name of SERVICE_NAMES) await service.setTariff(name, rates);
		},

		async close() {
			for (const person of [operator, ...people]) person.socket?.close();
			await Promise.all(nodes.map(node => node.stop()));
			await Promise.all([database.drop(), region.close()]);
		},
	};
	await service.reset();
	return service;
};

/** One service for the enclosing suite, reset before each test. */
export const useService = options => {
	const service = {};
	beforeAll(async () => {
		Object.assign(service, await startService(options));
	});
	beforeEach(() => service.reset());
	afterAll(() => service.close?.());
	return service;
};
