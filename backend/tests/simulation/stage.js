import { createSecretKey, randomBytes } from "node:crypto";
import { SERVICE_NAMES, TRUCK_TYPES } from "@towtruck/common";
import { LRUCache } from "lru-cache";
import { readSettings } from "../../config/settings.js";
import { enrol, enrolDriver } from "../../demo/enrolment.js";
import { openSandbox } from "../../gateways/cards/sandbox.js";
import { TEST_CARDS } from "../../gateways/cards/sandboxPage.js";
import * as profiles from "../../services/accounts/profiles.js";
import * as vehicles from "../../services/accounts/vehicles.js";
import * as tariffs from "../../services/jobs/tariffs.js";
import { createWorld } from "../../services/world.js";
import { withFaults } from "../support/cards.js";
import { TARIFF, VEHICLE } from "../support/people.js";

const CUSTOMERS = 8;
const DRIVERS = 6;
const PROCESSOR_FAULTS = ["unsent", "unanswered", ...Array(18).fill(null)];

/** The real engine, asked each question once: the simulation uses only a few places. */
const remembering = ask => {
	const answers = new LRUCache({
		max: 50_000,
		memoMethod: (_key, _old, { context }) => ask(context),
	});
	return question => answers.memo(JSON.stringify(question), { context: question });
};

/** The real services on a real database, with a clock that is moved by hand. */
export const createStage = async ({ db, region, pick }) => {
	const sandbox = await openSandbox(db, { now: () => new Date(stage.now) });
	const { roads } = region;
	const record = (details, message) =>
		stage.faults.push(`${message}: ${details.err?.stack}`);
	const unheard = () => {};

	const outside = {
		db,
		region: {
			...region,
			roads: {
				...roads,
				...Object.fromEntries(["route"].map(name => [name, remembering(roads[name])])),
			},
		},
		clock: { now: () => new Date(stage.now) },
		log: { debug: unheard, warn: unheard, error: record },
		settings: readSettings("demo", {}),
		senders: { email: unheard },
		secretKey: createSecretKey(randomBytes(32)),
		processor: withFaults(
			sandbox,
			() => stage.isProcessorFlaky && pick(PROCESSOR_FAULTS),
		),
		events: {
			toUser: (id, name, payload) => stage.onEvent(id, name, payload),
			isAlone: () => !db.isShared,
			toOperators: unheard,
			mayHaveOperators: () => true,
			toWatchersHere: unheard,
			isConnected: async () => pick([true, true, false]),
		},
	};

	const stage = {
		db,
		sandbox,
		now: Date.parse("2027-01-12T11:00:00Z"),
		faults: [],
		isProcessorFlaky: false,
		onEvent: unheard,
		customers: [],
		drivers: [],

		/** Forgets all that is not in the database, as a new process would. */
		restart() {
			stage.world = createWorld(outside);
		},

		/** Waits for the work that the last action set off. */
		async settled() {
			await stage.world.background.settled();
		},
	};
	stage.restart();

	stage.operator = await profiles.addOperator(stage.world, "operator@example.com");
	for (const service of SERVICE_NAMES) {
		await tariffs.save(stage.world, stage.operator, service, {
			...TARIFF,
			commission_pct: 20,
		});
	}
	for (let number = 0; number < CUSTOMERS; number += 1) {
		const details = {
			contact: `customer-${number}@example.com`,
			name: `Customer ${number}`,
			role: "customer",
		};
		const customer = await enrol(stage.world, details);
		const vehicle = await vehicles.add(stage.world, customer, {
			...VEHICLE,
			needs_flatbed: number % 3 === 0,
		});
		const cardIds = [];
		for (const { brand, behaviour } of [
			TEST_CARDS[0],
			TEST_CARDS[number % TEST_CARDS.length],
		]) {
			cardIds.push(`card-${number}-${cardIds.length}`);
			await db.query(
				"INSERT INTO sandbox.cards (id, customer_id, brand, last4, behaviour) VALUES ($1, $2, $3, '0000', $4)",
				[cardIds.at(-1), customer.id, brand, behaviour],
			);
		}
		stage.customers.push({ ...customer, cardIds, vehicle_id: vehicle.id });
	}
	for (let number = 0; number < DRIVERS; number += 1) {
		const { id } = await enrolDriver(stage.world, {
			contact: `driver-${number}@example.com`,
			name: `Driver ${number}`,
			truckType: TRUCK_TYPES[number] ?? "flatbed",
			plate: `SIM ${number}`,
			approver: stage.operator,
		});
		stage.drivers.push({ id, role: "driver" });
	}
	return stage;
};
