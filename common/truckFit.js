import { SERVICE_NAMES, SERVICES, isTow } from "./services.js";
import { TRUCKS } from "./trucks.js";

const VEHICLE_WEIGHTS_KG = { motorbike: 400, car: 2000, suv: 2700, van: 3500 };

/** What a truck of each type has, until its driver says otherwise. */
export const USUAL_EQUIPMENT = {
	flatbed: { payload_kg: 3500, seats: 2, has_winch: true },
	wheel_lift: { payload_kg: 2700, seats: 2, has_winch: true },
	carrier: { payload_kg: 3500, seats: 2, has_winch: true },
	service_van: { payload_kg: 0, seats: 2, has_winch: false },
};

export const servicesAllowedFor = truckType =>
	SERVICE_NAMES.filter(service => SERVICES[service].trucks.includes(truckType));

// A stored job keeps its answers together, and a Job or an Offer has them as fields.
const answersOf = job => job.answers ?? job;

const needsAllWheelsLifted = job => {
	const { wheels_roll, problem } = answersOf(job);
	return (
		wheels_roll === false ||
		problem === "electric_empty" ||
		job.vehicle?.type === "motorbike" ||
		job.vehicle?.needs_flatbed
	);
};

/** The truck types that can do a job, given its service, drop-off, answers and `vehicle`. */
export const trucksThatFit = job => {
	const { trucks } = SERVICES[job.service];
	if (!isTow(job)) return trucks;
	return trucks.filter(
		type => TRUCKS[type].canTow && !(type === "wheel_lift" && needsAllWheelsLifted(job)),
	);
};

/** Gives a function that says why a truck cannot do `job`, or null if it can. */
export const misfitFor = job => {
	const types = trucksThatFit(job);
	const weightKg = (isTow(job) && VEHICLE_WEIGHTS_KG[job.vehicle?.type]) || 0;
	const needsWinch = answersOf(job).situation === "off_road";
	return truck => {
		if (!truck.services_offered.includes(job.service)) return "service_not_offered";
		if (!types.includes(truck.truck_type)) return "wrong_truck";
		if (truck.payload_kg < weightKg) return "too_heavy";
		return needsWinch && !truck.has_winch ? "no_winch" : null;
	};
};
