import { MAX_ROAD_GAP_M, TRUCKS } from "@towtruck/common";
import pLimit from "p-limit";
import { engineConfig } from "./config.js";
import { checkPlatform } from "./platform.js";

export const NO_ROAD_NEARBY = 171;
export const NO_ROUTE = 442;

export const TOP_SPEED_KPH = 100;

// The addon keys its per-thread graphs on an Actor's address. If one were collected, the
// next Actor at that address would answer from the old graph, so they are all kept.
const actors = new Map();

// The addon works on Node's thread pool. One thread stays free for files and DNS.
const limit = pLimit(Math.max(1, (Number(process.env.UV_THREADPOOL_SIZE) || 4) - 1));

/** A point as the engine takes it. Left alone, it would snap to a road 35 km away. */
export const toLocation = ({ lat, lng }, options) => ({
	lat,
	lon: lng,
	search_cutoff: MAX_ROAD_GAP_M,
	search_filter: { exclude_ferry: true },
	...options,
});

/** Takes a point's nearest road without the slow check that it leads anywhere. */
export const UNCHECKED = { minimum_reachability: 0 };

export const costingFor = truckType => {
	const { height_m, weight_t } = TRUCKS[truckType];
	const truck = {
		height: height_m,
		weight: weight_t,
		// The engine's defaults for these describe an articulated lorry.
		axle_load: weight_t / 2,
		axle_count: 2,
		width: 2,
		length: 6,
		top_speed: TOP_SPEED_KPH,
		// Otherwise it shuns every road whose limit is above that speed.
		speed_penalty_factor: 0,
		exclude_ferries: true,
		// Cars break down in streets that are closed to lorries, too.
		hgv_no_access_penalty: 600,
		// A tow truck takes a side street when that is quicker.
		low_class_factor: 0.1,
	};
	return { costing: "truck", costing_options: { truck } };
};

/** Resolves to `ask(action, request)` over the graph that was built in `dir`. */
export const openEngine = async dir => {
	if (actors.size === 0) checkPlatform();
	const { Actor } = await import("@valhallajs/valhallajs");
	if (!actors.has(dir)) actors.set(dir, new Actor(engineConfig(dir)));
	return (action, request) => limit(() => actors.get(dir)[action](request));
};
