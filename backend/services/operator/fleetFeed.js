// Keeps the live map of each operator on this process up to date.
import { EVENTS } from "@towtruck/common";
import * as fleet from "../drivers/fleet.js";

const markerOf = ({ id, name, truck_type, truck_plate, job, lat, lng, last_seen }) => ({
	id,
	name,
	truck_plate,
	truck_type,
	job_id: job?.id ?? null,
	lat,
	lng,
	last_seen: new Date(last_seen),
});

const stateOf = ({ job, lat, lng, last_seen }) => `${job?.id} ${lat} ${lng} ${last_seen}`;

const tellChanges = async world => {
	await fleet.refresh(world);
	const { fleetFeed } = world.memory;
	const { told } = fleetFeed;
	const trucks = fleet.list(world);
	const states = new Map(trucks.map(truck => [truck.id, stateOf(truck)]));
	const changed = trucks.filter(({ id }) => told.get(id) !== states.get(id));
	const gone = [...told.keys()].filter(id => !states.has(id));
	fleetFeed.told = states;
	if (changed.length + gone.length === 0) return;
	world.events.toOperatorsHere(EVENTS.fleet, {
		is_whole: false,
		trucks: changed.map(markerOf),
		gone,
	});
};

export const publish = async world => {
	if (world.events.hasOperatorsHere()) await tellChanges(world);
};

/** Everyone is brought level first, so that later batches fit the newcomer's copy too. */
export const greet = async (world, send) => {
	await tellChanges(world);
	send({ is_whole: true, trucks: fleet.list(world).map(markerOf), gone: [] });
};
