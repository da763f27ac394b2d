import { EN_ROUTE_AFTER_M, EVENTS, metresBetween, notFound } from "@towtruck/common";
import * as fleet from "../drivers/fleet.js";
import * as travel from "../travel/travel.js";
import * as jobRecords from "./jobRecords.js";
import * as legs from "./legs.js";
import * as progress from "./progress.js";

/** A driver who has not yet set off may be later by that too. */
const latestOf = (world, job, eta_s) =>
	travel.latestOf(
		world,
		eta_s && eta_s + (job.status === "assigned" ? travel.setOffSeconds(world) : 0),
	);

const pingOf = (world, { lat, lng, heading, at }, job, eta_s) => ({
	job_id: job.id,
	lat,
	lng,
	heading,
	at: new Date(at).toISOString(),
	eta_s,
	eta_latest_s: latestOf(world, job, eta_s),
});

/** Every process relays to its own sockets, from its own copy of the fleet. */
export const relay = async (world, truck) => {
	const { job, at } = truck;
	let leg = legs.progressOf(world, truck);
	if (leg.planning) {
		await leg.planning;
		const isOvertaken = truck.job?.id !== job.id || truck.at !== at;
		if (isOvertaken) return;
		leg = legs.progressOf(world, truck);
	}
	const ping = pingOf(world, truck, job, leg.eta_s);
	world.events.toWatchersHere(job.customer_id, EVENTS.driverPing, ping);
};

/** `origins` holds where each truck was when it accepted its job. */
const hasDeparted = ({ memory: { origins } }, truck, from) => {
	if (truck.job.status !== "assigned") return false;
	if (origins.get(truck)?.jobId !== truck.job.id) {
		origins.set(truck, { ...from, jobId: truck.job.id });
	}
	return metresBetween(origins.get(truck), truck) >= EN_ROUTE_AFTER_M;
};

/** A truck with a job has reported a new position to this process. */
export const follow = (world, truck, from) =>
	hasDeparted(world, truck, from)
		? Promise.all([
				relay(world, truck),
				progress.noteDeparture(world, truck.id, truck.job.id),
			])
		: relay(world, truck);

export const read = async (world, user, jobId) => {
	const job = await jobRecords.read(world, user, jobId);
	await fleet.refresh(world);
	const truck = fleet.find(world, job.driver_id);
	const readProgress = () => {
		if (truck?.job?.id !== jobId) throw notFound("truck");
		return legs.progressOf(world, truck);
	};
	await readProgress().planning;
	const { eta_s, polyline } = readProgress();
	return { ...pingOf(world, truck, job, eta_s), polyline };
};
