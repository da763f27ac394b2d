import { EVENTS } from "@towtruck/common";

const markerOf = ({ id, truck_type, job, lat, lng, last_seen }) => ({
	id,
	truck_type,
	job_id: job?.id ?? null,
	lat,
	lng,
	last_seen: new Date(last_seen),
});

const stateOf = ({ job, lat, lng, last_seen }) => `${job?.id} ${lat} ${lng} ${last_seen}`;

/** Keeps the live map of each operator on this process up to date. */
export const createFleetFeed = ({ events }, { fleet }) => {
	let told = new Map();

	const tellChanges = () => {
		const trucks = [...fleet.trucks.values()];
		const states = new Map(trucks.map(truck => [truck.id, stateOf(truck)]));
		const changed = trucks.filter(({ id }) => told.get(id) !== states.get(id));
		const gone = [...told.keys()].filter(id => !states.has(id));
		told = states;
		if (changed.length + gone.length === 0) return;
		events.toOperatorsHere(EVENTS.fleet, {
			is_whole: false,
			trucks: changed.map(markerOf),
			gone,
		});
	};

	return {
		async publish() {
			if (!events.hasOperatorsHere()) return;
			await fleet.refresh();
			tellChanges();
		},

		/** Everyone is brought level first, so that later batches fit the newcomer's copy too. */
		async greet(send) {
			await fleet.refresh();
			tellChanges();
			send({
				is_whole: true,
				trucks: Array.from(fleet.trucks.values(), markerOf),
				gone: [],
			});
		},
	};
};
