// One search outward from a pickup, against the traffic. It times every road that leads there,
// so it serves any number of trucks, wherever they move.
import { MAX_ROAD_GAP_M, measurePath, projectOnPath } from "@towtruck/common";
import Flatbush from "flatbush";
import pLimit from "p-limit";
import { PbfReader } from "pbf";
import { costingFor, toLocation } from "./engine.js";

// It may go wherever a larger truck may, and no slower, so its times are the least possible.
const NIMBLEST = "service_van";
const SHAPE_ERROR_M = 4;
const ON_ROAD_M = SHAPE_ERROR_M + 2;
/** A truck's road is seldom further from it than this. */
const USUAL_GAP_M = 60;
const MICRODEGREES = 1e6;
const MICRODEGREES_PER_METRE = 9;

// A search takes as long as dozens of routes, which must not have to queue behind several.
const oneAtATime = pLimit(1);

// Field numbers, from the engine's api.proto and expansion.proto.
const EXPANSION_FIELD = 7;
const GEOMETRY_FIELD = 7;
const LIST_FIELDS = { 2: "farSeconds", 5: "ids", 6: "nextIds" };

const readCoordinates = (_field, coordinates, pbf) => pbf.readPackedSVarint(coordinates);

const readEdgeField = (field, edges, pbf) => {
	if (LIST_FIELDS[field]) pbf.readPackedVarint(edges[LIST_FIELDS[field]]);
	if (field !== GEOMETRY_FIELD) return;
	edges.shapeStarts.push(pbf.readMessage(readCoordinates, edges.coordinates).length);
};

/** Each edge's line runs away from the pickup, from `nearSeconds` to `farSeconds` before it. */
const readEdges = bytes => {
	const edges = {
		farSeconds: [],
		ids: [],
		nextIds: [],
		coordinates: [],
		shapeStarts: [0],
	};
	new PbfReader(bytes).readFields((field, _, pbf) => {
		if (field === EXPANSION_FIELD) pbf.readMessage(readEdgeField, edges);
	});
	const secondsById = new Map();
	edges.ids.forEach((id, edge) => secondsById.set(id, edges.farSeconds[edge]));
	return {
		farSeconds: new Uint16Array(edges.farSeconds),
		nearSeconds: new Uint16Array(edges.nextIds.map(id => secondsById.get(id) ?? 0)),
		coordinates: new Int32Array(edges.coordinates),
		shapeStarts: new Uint32Array(edges.shapeStarts),
	};
};

const indexEdges = ({ coordinates, shapeStarts, farSeconds }) => {
	if (farSeconds.length === 0) return null;
	const index = new Flatbush(farSeconds.length, undefined, Int32Array);
	for (let edge = 0; edge < farSeconds.length; edge += 1) {
		let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
		for (let at = shapeStarts[edge]; at < shapeStarts[edge + 1]; at += 2) {
			west = Math.min(west, coordinates[at]);
			east = Math.max(east, coordinates[at]);
			south = Math.min(south, coordinates[at + 1]);
			north = Math.max(north, coordinates[at + 1]);
		}
		index.add(west, south, east, north);
	}
	index.finish();
	return index;
};

const pathOf = ({ coordinates, shapeStarts }, edge) => {
	const pairs = [];
	for (let at = shapeStarts[edge]; at < shapeStarts[edge + 1]; at += 2) {
		pairs.push([coordinates[at + 1] / MICRODEGREES, coordinates[at] / MICRODEGREES]);
	}
	return measurePath(pairs);
};

const searchOutward = async ({ ask, standFor }, to, seconds) => {
	const stand = await standFor(to, NIMBLEST, "enter");
	if (!stand) return new Uint8Array();
	return oneAtATime(() =>
		ask("expansion", {
			...costingFor(NIMBLEST),
			action: "isochrone",
			reverse: true,
			locations: [toLocation(stand)],
			contours: [{ time: seconds / 60 }],
			generalize: SHAPE_ERROR_M,
			expansion_properties: ["duration", "edge_id", "pred_edge_id"],
			format: "pbf",
		}),
	);
};

/**
 * The roads from which `to` can be reached within `seconds`, on empty roads. A place that is
 * further off is given as `reachS`, which is Infinity once every road that leads there is in.
 */
export const findApproaches = async (engine, { to, seconds }) => {
	const edges = readEdges(await searchOutward(engine, to, seconds));
	const { nearSeconds, farSeconds } = edges;
	const index = indexEdges(edges);
	const reachS = farSeconds.some(far => far >= Math.floor(seconds)) ? seconds : Infinity;

	const edgesNear = ({ lat, lng }, metres) => {
		const tall = metres * MICRODEGREES_PER_METRE;
		const wide = tall / Math.cos((lat * Math.PI) / 180);
		const [x, y] = [lng * MICRODEGREES, lat * MICRODEGREES];
		return index?.search(x - wide, y - tall, x + wide, y + tall) ?? [];
	};

	const secondsAlong = (edge, spot) => {
		const path = pathOf(edges, edge);
		const { along, gap } = projectOnPath(path, spot);
		if (gap > ON_ROAD_M) return reachS;
		const share = along / path.length || 0;
		return nearSeconds[edge] + share * (farSeconds[edge] - nearSeconds[edge]);
	};

	return {
		reachS,
		edgeCount: farSeconds.length,

		/** At once, the time from the best of the roads around a point. */
		leastSecondsFrom(point) {
			const beside = edgesNear(point, USUAL_GAP_M);
			const around = beside.length > 0 ? beside : edgesNear(point, MAX_ROAD_GAP_M);
			return Math.min(reachS, ...around.map(edge => nearSeconds[edge]));
		},

		/** The time from the one road that each point belongs to. */
		async secondsFrom(points) {
			return (await engine.roadsOf(points)).map(spot =>
				spot
					? Math.min(
							reachS,
							...edgesNear(spot, ON_ROAD_M).map(e => secondsAlong(e, spot)),
						)
					: Infinity,
			);
		},
	};
};
