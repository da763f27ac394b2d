import { TRUCKS } from "@towtruck/common";
import pLimit from "p-limit";
import { GRAPHS, engineConfig } from "./config.js";
import { checkPlatform } from "./platform.js";

const NO_ROAD_NEARBY = 171;
const NO_ROUTE = 442;

const TOP_SPEED_KPH = 100;
export const TOP_SPEED_MPS = TOP_SPEED_KPH / 3.6;
const HEAVIEST_CAR_T = 3.5;
const ON_ITS_ROAD_M = 10;

// After each call an Actor sweeps the queues of every search that it has ever made, which takes
// longer than a short call does. So each action has an Actor of its own.
const GRAPH_FOR = {
	locate: GRAPHS.layered,
	route: GRAPHS.layered,
	traceRoute: GRAPHS.layered,
	matrix: GRAPHS.flat,
};

// The addon keys its per-thread graphs on an Actor's address. If one were collected, the
// next Actor at that address would answer from the old graph, so they are all kept.
const actors = new Map();

// The addon works on Node's thread pool. One thread stays free for files and DNS.
const limit = pLimit(Math.max(1, (Number(process.env.UV_THREADPOOL_SIZE) || 4) - 1));

/** A spot from `roadsOf` as the engine takes it, so that it stays on the road that was chosen. */
export const toLocation = ({ lat, lng, isTunnel }) => ({
	lat,
	lon: lng,
	search_cutoff: ON_ITS_ROAD_M,
	minimum_reachability: 0,
	search_filter: { exclude_tunnel: !isTunnel, exclude_restricted: true },
});

/** Bans on lorries apply to this truck. */
export const isLorry = truckType => TRUCKS[truckType].weight_t > HEAVIEST_CAR_T;

const QUICKEST = {
	top_speed: TOP_SPEED_KPH,
	// Otherwise it shuns every road whose limit is above that speed.
	speed_penalty_factor: 0,
	// Of two routes that are nearly as quick, the shorter.
	use_distance: 0.47,
	// Offsets that liking for short routes on motorways, where a detour costs little time.
	use_highways: 1,
	service_penalty: 15,
	maneuver_penalty: 2,
	country_crossing_cost: 0,
};

export const costingFor = (truckType, options) => {
	const { height_m, width_m, length_m, weight_t } = TRUCKS[truckType];
	const size = { height: height_m, width: width_m, length: length_m, weight: weight_t };
	if (!isLorry(truckType)) {
		const auto = { ...size, ...QUICKEST, ...options };
		return { costing: "auto", costing_options: { auto } };
	}
	const truck = {
		...size,
		// The engine's defaults for these describe an articulated lorry.
		axle_load: weight_t / 2,
		axle_count: 2,
		// A side street is neither sought out nor shunned.
		low_class_factor: 1,
		low_class_penalty: 0,
		...QUICKEST,
		...options,
	};
	return { costing: "truck", costing_options: { truck } };
};

/** Turns the engine's "there is no way" into null. */
export const orNoWay = error => {
	if (error.code === NO_ROUTE || error.code === NO_ROAD_NEARBY) return null;
	throw error;
};

/** Resolves to `ask(action, request)` over the graphs that were built in `dir`. */
export const openEngine = async dir => {
	if (actors.size === 0) checkPlatform();
	const { Actor } = await import("@valhallajs/valhallajs");
	if (!actors.has(dir)) {
		const actorFor = ([action, graph]) => [action, new Actor(engineConfig(dir, graph))];
		actors.set(dir, new Map(Object.entries(GRAPH_FOR).map(actorFor)));
	}
	return (action, request) => limit(() => actors.get(dir).get(action)[action](request));
};
