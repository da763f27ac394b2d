import { Refusal, SERVICES, dropOffOf, pickupOf } from "@towtruck/common";
import { orIfRefused } from "../support/refusals.js";

const NEAREST_TRUCKS = `
	SELECT last_lat AS lat, last_lng AS lng FROM driver_accounts
	WHERE verification = 'approved' AND last_lat IS NOT NULL
	ORDER BY (last_lat - $1) ^ 2 + ((last_lng - $2) * cos(radians($1))) ^ 2 LIMIT 5`;

/**
 * Refuses a pickup that no truck could ever drive to: one cut off from the region's main roads,
 * and from wherever the company's trucks were last seen, on duty or not.
 */
export const assertReachable = async ({ db, region: { roads, places } }, request) => {
	const to = pickupOf(request);
	const truckType = dropOffOf(request)
		? SERVICES[request.service].pricedAs
		: "service_van";
	const isJoinedTo = from => orIfRefused(roads.route({ from, to, truckType }), null);

	if (await isJoinedTo(places.start)) return;
	for (const truck of await db.query(NEAREST_TRUCKS, [to.lat, to.lng])) {
		if (await isJoinedTo(truck)) return;
	}
	throw new Refusal(
		"no_route",
		"No road that our trucks can use leads to the pickup, and we do not use ferries. If the pin is in the wrong place, move it.",
		{ field: "pickup_lat" },
	);
};
