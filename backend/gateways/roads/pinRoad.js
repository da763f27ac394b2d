// Decides which road a pin belongs to. Labels, prices, rankings and legs all start here.
import { MAX_ROAD_GAP_M, degreesBetween } from "@towtruck/common";
import anyAscii from "any-ascii";
import { LRUCache } from "lru-cache";
import { roadsNear, STREETS_ONLY } from "./nearby.js";

const PINS_KEPT = 20_000;

/** Nearer than this to a road's centre line, a pin is on the road and not beside it. */
const ON_ROAD_M = 8;
/** Only a point that the server itself offered lies this exactly on the line. */
const CHOSEN_M = 0.3;
/** How far a heading may move a pin: across a wide central reservation, no further. */
const HEADING_REACH_M = 40;
const ALONG_DEGREES = 60;

// Metres that are added to a road's distance from the pin.
const HANDICAP = {
	ownStreet: -150,
	acrossHeading: 15,
	motorway: 15,
	tunnel: 75,
	tunnelAlongHeading: 10,
	garage: MAX_ROAD_GAP_M,
	// Nobody stops in the field beside a motorway, or in the rock beside a tunnel.
	perMetreBeside: 3,
};

const turnTo = (road, { heading }) =>
	heading == null ? null : degreesBetween(road.heading, heading);
const runsWith = (road, pin) => pin.heading != null && turnTo(road, pin) <= ALONG_DEGREES;
const runsAgainst = (road, pin) => turnTo(road, pin) >= 180 - ALONG_DEGREES;

const isAlong = (road, pin) => runsWith(road, pin) || runsAgainst(road, pin);

const plainName = name => anyAscii(name).toLowerCase().replace(/\W/g, "");
const isNamed = (road, name) =>
	Boolean(name) && road.names.some(each => plainName(each) === plainName(name));

const handicapOf = (road, pin) => {
	if (road.isGarage) return HANDICAP.garage;
	const across = pin.heading == null || isAlong(road, pin) ? 0 : HANDICAP.acrossHeading;
	if (!road.isTunnel && isNamed(road, pin.street)) return HANDICAP.ownStreet;
	if (!road.isTunnel && !road.isFast) return across;

	const beside = Math.max(0, road.gap_m - ON_ROAD_M) * HANDICAP.perMetreBeside;
	if (!road.isTunnel)
		return across + beside + (isAlong(road, pin) ? 0 : HANDICAP.motorway);
	return (
		across + beside + (isAlong(road, pin) ? HANDICAP.tunnelAlongHeading : HANDICAP.tunnel)
	);
};

const isChosen = (road, pin) => road.gap_m <= CHOSEN_M && isAlong(road, pin);

const likeliest = (roads, pin) => {
	const scoreOf = road =>
		isChosen(road, pin) ? -Infinity : road.gap_m + handicapOf(road, pin);
	return roads.reduce((best, road) => (scoreOf(road) < scoreOf(best) ? road : best));
};

const isWrongWay = (road, pin) => road.isOneWay && runsAgainst(road, pin);

/** A pin that heads against a one-way road is on the carriageway beside it. */
const choose = (roads, pin) => {
	const road = likeliest(roads, pin);
	if (!isWrongWay(road, pin)) return road;
	const beside = roads.filter(
		each => runsWith(each, pin) && each.gap_m <= HEADING_REACH_M,
	);
	const isAlike = each => each.isFast === road.isFast && each.isTunnel === road.isTunnel;
	return beside.find(isAlike) ?? beside.find(each => !each.isTunnel) ?? road;
};

/** The searches that could turn up a likelier road than the nearest. Most pins need none. */
const furtherSearches = (nearest, pin) => {
	if (isChosen(nearest, pin) && !isWrongWay(nearest, pin)) return [];
	const handicap = handicapOf(nearest, pin);
	const searches = [];
	if (nearest.isTunnel || nearest.isFast) searches.push(STREETS_ONLY);
	if (nearest.isTunnel) searches.push({ search_filter: { exclude_tunnel: true } });
	if (pin.street && handicap >= 0) {
		searches.push({
			radius: Math.min(nearest.gap_m - HANDICAP.ownStreet, MAX_ROAD_GAP_M),
		});
	} else if (isWrongWay(nearest, pin) || (pin.heading != null && handicap > 0)) {
		searches.push({ radius: HEADING_REACH_M });
	}
	return searches.map(({ radius = 0, ...search }) => ({
		lat: pin.lat,
		lng: pin.lng,
		radius: Math.floor(radius),
		...search,
	}));
};

const decide = async (ask, pin, nearest) => {
	if (nearest.length === 0) return null;
	const searches = furtherSearches(likeliest(nearest, pin), pin);
	const others = searches.length > 0 ? await roadsNear(ask, searches) : [];
	return choose([nearest, ...others].flat(), pin);
};

const decideAll = async ({ ask, anchorAt }, points) => {
	const nearestOfEach = await roadsNear(
		ask,
		points.map(({ lat, lng }) => ({ lat, lng })),
	);
	return Promise.all(
		points.map((point, index) => {
			const nearest = nearestOfEach[index];
			const isOnStreet = nearest.some(road => road.gap_m <= ON_ROAD_M && !road.isTunnel);
			const street = isOnStreet ? null : anchorAt(point)?.street;
			const { lat, lng, heading } = point;
			return decide(ask, { lat, lng, heading, street }, nearest);
		}),
	);
};

export const pinKey = ({ lat, lng, heading }) => `${lat} ${lng} ${heading ?? ""}`;

/**
 * Gives `roadsOf(points)`: for each `{ lat, lng, heading? }`, the spot on the road that it belongs
 * to, or null with no road nearby. `anchorAt(point)` knows an address's own `street`. The heading
 * goes no further than this, because the engine would forbid turning round on an ordinary street.
 * Answers are kept, since one point is asked about often.
 */
export const createRoadsOf = sources => {
	const known = new LRUCache({ max: PINS_KEPT });
	// The points that are asked about in one turn go to the engine together.
	let batch = null;

	const decideSoon = ({ lat, lng, heading }, key) => {
		if (!batch) {
			const points = [];
			const roads = new Promise(resolve => process.nextTick(resolve)).then(() => {
				batch = null;
				return decideAll(sources, points);
			});
			batch = { points, roads };
		}
		const index = batch.points.push({ lat, lng, heading }) - 1;
		const road = batch.roads.then(roads => roads[index]);
		known.set(key, road);
		road.catch(() => known.delete(key));
		return road;
	};

	return points =>
		Promise.all(
			points.map(point => known.get(pinKey(point)) ?? decideSoon(point, pinKey(point))),
		);
};
