import { SERVICE_NAMES, isActive } from "@towtruck/common";
import { periodOf, readJobs } from "./period.js";

const OUTCOMES = ["completed", "cancelled", "no_driver", "open", "all"];
const AMOUNTS = [
	...["due", "charging", "owed", "waived", "paid"],
	...["tax", "refunded", "driver_share", "company_share"],
];

const zeros = names => Object.fromEntries(names.map(name => [name, 0]));

/** By nearest rank, so each figure is a wait that somebody had. */
const describeWaits = waits => {
	const sorted = waits.filter(wait => wait !== null).sort((a, b) => a - b);
	const at = percent => sorted[Math.ceil((sorted.length * percent) / 100) - 1] ?? null;
	return { count: sorted.length, median_s: at(50), p90_s: at(90) };
};

export const summarise = async (world, range) => {
	const period = await periodOf(world, range);
	const services = SERVICE_NAMES.map(service => ({ service, ...zeros(OUTCOMES) }));
	const jobs = zeros(OUTCOMES);
	const money = zeros(AMOUNTS);
	const [accepted, arrived] = [[], []];

	for await (const { job, amounts, waits } of readJobs(world, period)) {
		for (const counts of [jobs, services[SERVICE_NAMES.indexOf(job.service)]]) {
			counts[isActive(job) ? "open" : job.status] += 1;
			counts.all += 1;
		}
		for (const name of AMOUNTS) money[name] += amounts[name];
		accepted.push(waits.accepted);
		arrived.push(waits.arrived);
	}
	return {
		time_zone: period.timeZone,
		currency: world.settings.currency,
		jobs,
		services,
		money,
		waits: { accepted: describeWaits(accepted), arrived: describeWaits(arrived) },
	};
};
