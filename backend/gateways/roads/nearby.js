import { MAX_ROAD_GAP_M, TRUCKS, degreesBetween } from "@towtruck/common";
import { costingFor, isLorry } from "./engine.js";

const LIMITED_SIZES = {
	max_height: "height_m",
	max_width: "width_m",
	max_length: "length_m",
	max_weight: "weight_t",
};

/** A search that finds only what is neither a tunnel nor a motorway. */
export const STREETS_ONLY = {
	search_filter: { exclude_tunnel: true, max_road_class: "primary" },
};

const isOneWay = (edge, edges) =>
	!edges.some(
		other =>
			other.edge_info.way_id === edge.edge_info.way_id &&
			degreesBetween(other.heading, edge.heading) > 175 &&
			Math.abs(other.distance - edge.distance) < 0.2,
	);

const toRoad = (found, _, all) => {
	const { edge, edge_info, access_restrictions } = found;
	const { classification: roadClass, use } = edge.classification;
	const oneWay = isOneWay(found, all);
	return {
		lat: found.correlated_lat,
		lng: found.correlated_lon,
		gap_m: found.distance,
		heading: Math.round(found.heading) % 360,
		names: edge_info.names ?? [],
		roadClass,
		isOneWay: oneWay,
		isCarriageway: oneWay && use === "road" && !edge.round_about,
		isFast: roadClass === "motorway" || (roadClass === "trunk" && oneWay),
		isTunnel: edge.tunnel,
		isGarage: edge.tunnel && roadClass === "service_other",
		isBridge: edge.bridge,
		wayId: edge_info.way_id,
		/** From the junction before this spot to the one after it. */
		stretchSeconds: (3.6 * edge.geo_attributes.length) / edge.speeds.default,
		isAtItsEnd: found.percent_along === 0 || found.percent_along === 1,
		reach: Math.min(found.inbound_reach, found.outbound_reach),
		takesLorries: edge.access.truck,
		limits: access_restrictions
			.filter(
				({ type, except_destination }) => LIMITED_SIZES[type] && !except_destination,
			)
			.map(({ type, value }) => [LIMITED_SIZES[type], value]),
	};
};

export const admits = (road, truckType) =>
	(road.takesLorries || !isLorry(truckType)) &&
	road.limits.every(([size, most]) => TRUCKS[truckType][size] <= most);

/**
 * For each `{ lat, lng, ...search }`, the nearest point of each direction of each road within its
 * `radius`, nearest first. Without a radius, or with nothing inside it, that of the nearest road.
 */
export const roadsNear = async (ask, searches) => {
	const answers = await ask("locate", {
		// A car can be on any road that the smallest truck can.
		...costingFor("service_van"),
		verbose: true,
		locations: searches.map(({ lng, ...search }) => ({
			lon: lng,
			// Left alone, the engine would take a road 35 km away.
			search_cutoff: MAX_ROAD_GAP_M,
			minimum_reachability: 0,
			...search,
		})),
	});
	return answers.map(({ edges }) =>
		(edges ?? []).map(toRoad).sort((a, b) => a.gap_m - b.gap_m),
	);
};

export const roadsAround = async (ask, { lat, lng }, search) =>
	(await roadsNear(ask, [{ lat, lng, ...search }]))[0];
