import { SERVICE_NAMES, SERVICES, isTow } from "./services.js";
import { TRUCKS } from "./trucks.js";

export const servicesAllowedFor = truckType =>
	SERVICE_NAMES.filter(service => SERVICES[service].trucks.includes(truckType));

const needsAllWheelsLifted = ({ vehicle, wheels_roll }) =>
	wheels_roll === false || vehicle?.type === "motorbike" || vehicle?.needs_flatbed;

/** The truck types that can do a job, given its service, drop-off, answers and `vehicle`. */
export const trucksThatFit = job => {
	const { trucks } = SERVICES[job.service];
	if (!isTow(job)) return trucks;
	return trucks.filter(
		type => TRUCKS[type].canTow && !(type === "wheel_lift" && needsAllWheelsLifted(job)),
	);
};
