// Pings are relayed from memory, and written in batches.
import { conflict } from "@towtruck/common";
import { savePositions, saveTrail } from "../../models/driverStatements.js";
import * as tracking from "../jobs/tracking.js";
import * as fleet from "./fleet.js";

export const createUnsavedPositions = () => ({ trucks: new Set(), trail: [] });

export const report = async (world, driver, { lat, lng, heading = null, at }) => {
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
	const now = world.clock.now().getTime();
	const position = { lat, lng, heading, at: Math.min(Date.parse(at), now) };
	truck.last_seen = now;
	unsaved.trucks.add(truck);
	if (position.at < truck.at) return;
	const from = { lat: truck.lat, lng: truck.lng };
	fleet.move(world, truck, position);
	if (!truck.job) return;
	unsaved.trail.push({ job_id: truck.job.id, id: truck.id, ...position });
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
		for (const lockedId of await savePositions(world.db, trucks)) {
			const truck = fleet.find(world, lockedId);
			if (truck) unsaved.trucks.add(truck);
		}
		if (trail.length > 0) await saveTrail(world.db, trail);
	});
