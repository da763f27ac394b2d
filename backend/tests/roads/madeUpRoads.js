import { mkdtemp, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { encodePbf } from "../../gateways/region/pbf/write.js";
import { buildGraph } from "../../gateways/roads/build.js";
import { openRoads } from "../../gateways/roads/index.js";

const METRES_PER_DEGREE = 111_195;

/**
 * Builds the roads that `draw({ node, way, relation })` lays out in metres east and north of
 * `origin`. Ways join where they share a spot. `at(east, north, heading)` gives a point.
 */
export const openMadeUpRoads = async ({ origin, draw, anchorAt }) => {
	const squeeze = Math.cos((origin.lat * Math.PI) / 180);
	const at = (east, north, heading) => ({
		lat: origin.lat + north / METRES_PER_DEGREE,
		lng: origin.lng + east / METRES_PER_DEGREE / squeeze,
		heading,
	});
	const [nodes, ways, relations] = [new Map(), [], []];
	const node = (spot, tags) => {
		const { lat, lng: lon } = at(...spot);
		const known = nodes.get(String(spot)) ?? {
			type: "node",
			id: nodes.size + 1,
			lat,
			lon,
		};
		nodes.set(String(spot), { ...known, tags: { ...known.tags, ...tags } });
		return known.id;
	};
	const way = (tags, ...spots) =>
		ways.push({
			type: "way",
			id: ways.length + 1,
			tags,
			refs: spots.map(spot => node(spot)),
		});
	const relation = (tags, members) =>
		relations.push({ type: "relation", id: relations.length + 1, tags, members });
	draw({ node, way, relation });

	const dir = await mkdtemp(path.join(os.tmpdir(), "towtruck-roads-"));
	const pbfPath = path.join(dir, "made-up.osm.pbf");
	await writeFile(pbfPath, encodePbf([...nodes.values(), ...ways, ...relations]));
	await buildGraph({ pbfPath, dir });
	const roads = await openRoads({
		dir,
		covers: () => true,
		start: at(0, 0),
		anchorAt: point => anchorAt?.(point, at),
	});
	return { roads, at, remove: () => rm(dir, { recursive: true }) };
};
