import polylineCodec from "@googlemaps/polyline-codec";
import {
	SECOND_MS,
	destinationOf,
	measurePath,
	metresBetween,
	projectOnPath,
} from "@towtruck/common";

const ON_ROUTE_M = 60;
const REROUTE_AFTER_MS = 5 * SECOND_MS;
const MAX_REROUTES_AT_ONCE = 2;
// Used only when the roads give no answer: about 30 km/h as the crow flies.
const BLIND_SECONDS_PER_METRE = 0.12;

/**
 * The route that each truck is driving, and its ETA. A ping on the route costs only
 * arithmetic; the road engine is asked again when the truck leaves it.
 */
export const createLegs = () => ({ byTruck: new WeakMap(), reroutes: 0 });

const plan = async ({ clock, log, region, memory: { legs } }, leg, truck, to) => {
	const from = { lat: truck.lat, lng: truck.lng, heading: truck.heading };
	leg.plannedAt = clock.now();
	legs.reroutes += 1;
	try {
		const route = await region.roads.route({ from, to, truckType: truck.truck_type });
		leg.route = { ...route, path: measurePath(polylineCodec.decode(route.polyline)) };
	} catch (error) {
		log.debug({ err: error }, "a truck's leg could not be routed");
	} finally {
		legs.reroutes -= 1;
		leg.planning = null;
	}
};

const measure = ({ route }, truck, to) => {
	if (!route) {
		return {
			isOnRoute: false,
			seconds: metresBetween(truck, to) * BLIND_SECONDS_PER_METRE,
		};
	}
	const { along, gap } = projectOnPath(route.path, truck);
	const isOnRoute = gap <= ON_ROUTE_M;
	const shareLeft = 1 - along / route.path.length || 0;
	const detour = isOnRoute ? 0 : gap * BLIND_SECONDS_PER_METRE;
	return { isOnRoute, seconds: route.duration_s * shareLeft + detour };
};

/** A leg lasts until the truck has somewhere else to go: once loaded, or after a correction. */
const legOf = ({ memory: { legs } }, truck) => {
	const key = JSON.stringify([truck.job.id, destinationOf(truck.job)]);
	const known = legs.byTruck.get(truck);
	if (known?.key === key) return known;
	const leg = { key, plannedAt: -Infinity, route: null, planning: null };
	legs.byTruck.set(truck, leg);
	return leg;
};

const isDueAPlan = ({ clock, memory: { legs } }, leg) =>
	leg.plannedAt === -Infinity ||
	(clock.now() - leg.plannedAt >= REROUTE_AFTER_MS &&
		legs.reroutes < MAX_REROUTES_AT_ONCE);

/**
 * The `eta_s` and `polyline` of a truck on a job; both null while it stands. While a better
 * answer is on its way, `planning` is the promise to wait for before asking again.
 */
export const progressOf = (world, truck) => {
	const to = destinationOf(truck.job);
	if (!to) return { eta_s: null, polyline: null, planning: null };
	const leg = legOf(world, truck);
	const { isOnRoute, seconds } = measure(leg, truck, to);
	if (!isOnRoute && !leg.planning && isDueAPlan(world, leg)) {
		leg.planning = plan(world, leg, truck, to);
	}
	return {
		eta_s: Math.round(seconds),
		polyline: leg.route?.polyline ?? null,
		planning: isOnRoute ? null : leg.planning,
	};
};
