import { EN_ROUTE_AFTER_M, EVENTS, metresBetween, notFound } from "@towtruck/common";

const pingOf = ({ lat, lng, heading, at }, job, eta_s) => ({
	job_id: job.id,
	lat,
	lng,
	heading,
	at: new Date(at).toISOString(),
	eta_s,
});

export const createTracking = (
	{ events, signals, log },
	{ fleet, legs, jobRecords, progress },
) => {
	// Where each truck was when it accepted its job.
	const origins = new WeakMap();

	/** Every process relays to its own sockets, from its own copy of the fleet. */
	const relay = async truck => {
		const { job, at } = truck;
		let leg = legs.progressOf(truck);
		if (leg.planning) {
			await leg.planning;
			const isOvertaken = truck.job?.id !== job.id || truck.at !== at;
			if (isOvertaken) return;
			leg = legs.progressOf(truck);
		}
		const ping = pingOf(truck, job, leg.eta_s);
		events.toWatchersHere(job.customer_id, EVENTS.driverPing, ping);
	};

	const hasDeparted = (truck, from) => {
		if (truck.job.status !== "assigned") return false;
		if (origins.get(truck)?.jobId !== truck.job.id) {
			origins.set(truck, { ...from, jobId: truck.job.id });
		}
		return metresBetween(origins.get(truck), truck) >= EN_ROUTE_AFTER_M;
	};

	signals.on("movedElsewhere", truck => {
		if (truck.job)
			relay(truck).catch(err => log.error({ err }, "relaying a ping failed"));
	});

	return {
		/** A truck with a job has reported a new position to this process. */
		follow: (truck, from) =>
			hasDeparted(truck, from)
				? Promise.all([relay(truck), progress.noteDeparture(truck.id, truck.job.id)])
				: relay(truck),

		async read(user, jobId) {
			const job = await jobRecords.read(user, jobId);
			await fleet.refresh();
			const truck = fleet.trucks.get(job.driver_id);
			const readProgress = () => {
				if (truck?.job?.id !== jobId) throw notFound("truck");
				return legs.progressOf(truck);
			};
			await readProgress().planning;
			const { eta_s, polyline } = readProgress();
			return { ...pingOf(truck, job, eta_s), polyline };
		},
	};
};
