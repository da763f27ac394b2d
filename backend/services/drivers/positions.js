// Pings are relayed from memory, and written in batches.
import { conflict } from "@towtruck/common";
import { savePositions, saveTrail } from "../../models/driverStatements.js";
import * as tracking from "../jobs/tracking.js";
import * as fixFilter from "./fixFilter.js";
import * as fleet from "./fleet.js";

export const createUnsavedPositions = () => ({ trucks: new Set(), trail: [] });

export const report = async (world, driver, ping) => {
	// An unknown driver may have gone online through another process a moment ago.
	const reading = fleet.find(world, driver.id)
		? fleet.catchUp(world)
		: fleet.refresh(world);
	if (reading) await reading;
	const truck = fleet.find(world, driver.id);
	if (!truck) return;
	if (truck.session_id && truck.session_id !== driver.session_id) {
		throw conflict("other_phone", "Another phone is reporting your position.");
	}
	const unsaved = world.memory.positions;
	truck.last_seen = world.clock.now().getTime();
	unsaved.trucks.add(truck);
	const fix = fixFilter.believe(world, truck, ping);
	if (!fix) return;
	const { accuracy_m, is_simulated, ...position } = fix;
	const from = { lat: truck.lat, lng: truck.lng };
	fleet.move(world, truck, position);
	if (!truck.job) return;
	unsaved.trail.push({ job_id: truck.job.id, id: truck.id, is_simulated, ...position });
	await tracking.follow(world, truck, from);
};

/** A failed batch is dropped: the next pings replace it within seconds. */
export const flush = world =>
	world.background.afresh("positions", async () => {
		const unsaved = world.memory.positions;
		const trucks = [...unsaved.trucks];
		const trail = unsaved.trail.splice(0);
		unsaved.trucks.clear();
		if (trucks.length === 0) return;
		for (const lockedId of await savePositions(world.db, trucks, world.clock.now())) {
			const truck = fleet.find(world, lockedId);
			if (truck) unsaved.trucks.add(truck);
		}
		if (trail.length > 0) await saveTrail(world.db, trail);
	});
