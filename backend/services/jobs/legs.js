import {
	SECOND_MS,
	destinationOf,
	measurePath,
	metresBetween,
	projectOnPath,
} from "@towtruck/common";
import * as travel from "../travel/travel.js";

const ON_ROUTE_M = 60;
/** One fix this near the route may be the GPS wandering. A second means that the truck left it. */
const STRAY_M = 200;
/** The truck is looked for near where it last was, since a route may pass a place twice. */
const WINDOW = { behindM: 100, aheadM: 1500 };
/** A standing truck's fixes wander back and forth by this much. */
const JITTER_M = 30;
const REROUTE_AFTER_MS = 5 * SECOND_MS;
const MAX_REROUTES_AT_ONCE = 2;
// Used only when the roads give no answer: about 30 km/h as the crow flies.
const BLIND_SECONDS_PER_METRE = 0.12;

/**
 * The route that each truck is driving, and its ETA. A ping on the route costs only
 * arithmetic; the road engine is asked again when the truck leaves it.
 */
export const createLegs = () => ({ byTruck: new WeakMap(), reroutes: 0 });

const plan = async (world, leg, truck, to) => {
	const { clock, log, region, memory } = world;
	const from = { lat: truck.lat, lng: truck.lng, heading: truck.heading };
	leg.plannedAt = clock.now();
	memory.legs.reroutes += 1;
	try {
		const trip = { from, to, truckType: truck.truck_type };
		const { polyline, course } = await region.roads.route(trip);
		const times = travel.timeCourse(world, course, Number(leg.plannedAt));
		leg.route = {
			polyline,
			path: measurePath(course.pairs),
			times,
			along: 0,
			strayedAt: null,
		};
	} catch (error) {
		log.debug({ err: error }, "a truck's leg could not be routed");
	} finally {
		memory.legs.reroutes -= 1;
		leg.planning = null;
	}
};

/** The index of the last point of a path that is no more than `metres` along it. */
const pointBefore = ({ marks }, metres) => {
	let [low, high] = [0, marks.length - 1];
	while (low < high) {
		const middle = (low + high + 1) >> 1;
		if (marks[middle] <= metres) low = middle;
		else high = middle - 1;
	}
	return low;
};

const findOn = ({ path, along }, truck) => {
	const first = pointBefore(path, along - WINDOW.behindM);
	const end = pointBefore(path, along + WINDOW.aheadM) + 2;
	const nearby = {
		points: path.points.slice(first, end),
		marks: path.marks.slice(first, end),
	};
	const found = projectOnPath(nearby, truck);
	return found.gap <= ON_ROUTE_M ? found : projectOnPath(path, truck);
};

const secondsLeftOn = ({ path, times, along }) => {
	const index = pointBefore(path, along);
	if (index >= times.length - 1) return 0;
	const share = (along - path.marks[index]) / (path.marks[index + 1] - path.marks[index]);
	return times.at(-1) - times[index] - (times[index + 1] - times[index]) * share;
};

const measure = ({ route }, truck, to) => {
	if (!route) {
		return {
			isOnRoute: false,
			seconds: metresBetween(truck, to) * BLIND_SECONDS_PER_METRE,
		};
	}
	const { along, gap } = findOn(route, truck);
	route.strayedAt = gap <= ON_ROUTE_M ? null : (route.strayedAt ?? truck.at);
	const isOnRoute = gap <= ON_ROUTE_M || (gap <= STRAY_M && route.strayedAt === truck.at);
	if (along > route.along || along < route.along - JITTER_M) route.along = along;
	const detour = isOnRoute ? 0 : gap * BLIND_SECONDS_PER_METRE;
	return { isOnRoute, seconds: secondsLeftOn(route) + detour };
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
