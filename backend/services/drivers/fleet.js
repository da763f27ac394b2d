import { listChangedTrucks } from "../../models/driverStatements.js";
import { signalMovedElsewhere } from "../support/signals.js";
import { createTruckGrid } from "./truckGrid.js";

// One literal gives every truck the same shape, which makes scanning thousands much quicker.
const newTruck = (id, { lat, lng, heading, at }) => ({
	id,
	name: null,
	truck_plate: null,
	online: false,
	session_id: null,
	truck_type: null,
	services_offered: [],
	payload_kg: 0,
	has_winch: false,
	held_for: null,
	held_until: null,
	job_id: null,
	job: null,
	next_job_id: null,
	takes_next_jobs: true,
	lat,
	lng,
	heading,
	at,
	last_seen: at,
});

/**
 * This process's copy of the drivers who are online or on a job, so that matching and
 * pings need no query. It only proposes: the database has the last word on every offer.
 * A truck's `job_id` is set from the offer onwards, and its `job` from the accept. Its
 * `next_job_id` is the job, offered or accepted, that waits behind that one.
 */
export const createFleet = () => ({
	trucks: new Map(),
	grid: createTruckGrid(),
	onJobs: new Set(),
	snapshot: undefined,
	changesMade: 1,
	changesRead: 0,
});

export const find = ({ memory }, driverId) => memory.fleet.trucks.get(driverId);

export const list = ({ memory }) => [...memory.fleet.trucks.values()];

export const listOnJobs = ({ memory }) => [...memory.fleet.onJobs];

/** Every truck within `metres` of a point, and some that are further. */
export const around = ({ memory }, point, metres) =>
	memory.fleet.grid.around(point, metres);

export const move = ({ memory }, truck, position) =>
	memory.fleet.grid.place(Object.assign(truck, position));

const absorb = (world, { lat, lng, heading, at, last_seen, ...state }) => {
	const { trucks, grid, onJobs } = world.memory.fleet;
	onJobs.delete(trucks.get(state.id));
	if (!state.online && !state.job_id) {
		grid.remove(trucks.get(state.id));
		trucks.delete(state.id);
		return;
	}
	const position = { lat, lng, heading, at: at.getTime() };
	if (!trucks.has(state.id)) {
		trucks.set(state.id, newTruck(state.id, position));
		grid.place(trucks.get(state.id));
	}
	const truck = Object.assign(trucks.get(state.id), state);
	if (truck.job) onJobs.add(truck);
	const now = world.clock.now().getTime();
	truck.last_seen = Math.min(now, Math.max(truck.last_seen, last_seen.getTime()));
	// A position from the future was dated before the server's clock was put back.
	const isNewer = position.at > truck.at || (truck.at > now && position.at <= now);
	if (!isNewer) return;
	move(world, truck, position);
	if (truck.job) signalMovedElsewhere(world, truck);
};

const readChanges = world =>
	world.background.afresh("fleet", async () => {
		const { fleet } = world.memory;
		const changes = fleet.changesMade;
		const { changed, snapshot } = await listChangedTrucks(world.db, fleet.snapshot);
		for (const truck of changed) absorb(world, truck);
		fleet.snapshot = snapshot;
		fleet.changesRead = changes;
	});

/** Takes in what this process has changed. Never call it inside a transaction. */
export const catchUp = world => {
	const { changesRead, changesMade } = world.memory.fleet;
	return changesRead < changesMade ? readChanges(world) : undefined;
};

/** Takes in what any process has changed. Never call it inside a transaction. */
export const refresh = world =>
	world.events.isAlone() ? catchUp(world) : readChanges(world);

/** Every write to a driver's row calls this. */
export const noteChange = ({ db, memory }) =>
	db.afterCommit(() => {
		memory.fleet.changesMade += 1;
	});
