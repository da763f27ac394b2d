import { isClosed, joinLines } from "../places/import/rings.js";
import { boxOf, centreOf, leastBy, ringTester, squeezeAt } from "../places/shapes.js";

const TURN = 2 * Math.PI;
const ARC_STEP = TURN / 64;
const OPEN_SEA_DEGREES = 8;
const TOP_LATITUDE = 85;

/**
 * The sea as a wide disc round the region, and the land to draw on it. A coastline has the
 * land on its left, so one that the extract cuts off is led out to the rim of the disc and
 * anticlockwise round it to the next. Gives null if that would put `dryPoint` under water.
 */
export const shoreOf = (coastlines, bounds, dryPoint) => {
	const centre = centreOf(bounds);
	const squeeze = squeezeAt(centre.lat);
	const [west, south, east, north] = boxOf(coastlines.flat());
	const radius = OPEN_SEA_DEGREES + Math.max(north - south, east - west);
	const angleOf = ([lat, lng]) =>
		Math.atan2(lat - centre.lat, (lng - centre.lng) * squeeze);
	const rimAt = angle => [
		Math.max(
			-TOP_LATITUDE,
			Math.min(TOP_LATITUDE, centre.lat + radius * Math.sin(angle)),
		),
		centre.lng + (radius * Math.cos(angle)) / squeeze,
	];
	const arc = (from, sweep) => {
		const steps = Math.ceil(sweep / ARC_STEP) || 1;
		return Array.from({ length: steps + 1 }, (_, step) =>
			rimAt(from + (sweep * step) / steps),
		);
	};

	const chains = joinLines(coastlines, { isDirected: true });
	const land = chains.filter(isClosed);
	const open = new Set(chains.filter(chain => !isClosed(chain)));
	for (const first of open) {
		let ring = [];
		let chain = first;
		do {
			const leaves = angleOf(chain.at(-1));
			const sweepTo = next => (angleOf(next[0]) - leaves + TURN) % TURN;
			const next = leastBy(open, sweepTo);
			ring = ring.concat(chain, arc(leaves, sweepTo(next)));
			open.delete(next);
			chain = next;
		} while (chain !== first);
		land.push([...ring, ring[0]]);
	}
	return land.some(ring => ringTester(ring)(dryPoint))
		? { sea: arc(0, TURN), land }
		: null;
};
