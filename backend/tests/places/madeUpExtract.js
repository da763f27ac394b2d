import { mkdtemp, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { encodeOsmPbf } from "../../demo/sampleRegion/osmPbf.js";
import { buildPlaces } from "../../gateways/places/build.js";
import { openPlaces } from "../../gateways/places/index.js";
import { METRES_PER_DEGREE } from "../../gateways/places/shapes.js";

/** Metres east and north of 0°, 0°. */
export const at = (east, north) => ({
	lat: north / METRES_PER_DEGREE,
	lng: east / METRES_PER_DEGREE,
});

/** Runs `draw({ node, way, area })` and gives the extract's bytes. Ways join where they touch. */
export const drawExtract = draw => {
	const [nodes, ways, relations] = [new Map(), [], []];
	const node = (spot, tags) => {
		const key = String(spot);
		if (!nodes.has(key)) nodes.set(key, { id: nodes.size + 1, ...at(...spot), tags: {} });
		Object.assign(nodes.get(key).tags, tags);
		return nodes.get(key);
	};
	// A null spot is a node that the extract lacks.
	const way = (tags, ...spots) =>
		ways.push({
			id: ways.length + 1,
			tags,
			nodes: spots.map(spot => (spot ? node(spot) : { id: 1e9 })),
		});
	const area = (tags, ...members) =>
		relations.push({
			id: relations.length + 1,
			tags: { type: "multipolygon", ...tags },
			members: members.map(([role, id]) => ({ type: "way", role, id })),
		});
	draw({ node, way, area });
	return encodeOsmPbf({ nodes: [...nodes.values()], ways, relations });
};

/** Imports an extract, given as bytes or as a path, into a folder that `remove` deletes. */
export const importExtract = async source => {
	const dir = await mkdtemp(path.join(os.tmpdir(), "towtruck-places-"));
	const remove = () => rm(dir, { recursive: true });
	const pbfPath = typeof source === "string" ? source : path.join(dir, "test.osm.pbf");
	try {
		if (pbfPath !== source) await writeFile(pbfPath, source);
		await buildPlaces({ pbfPath, dir });
	} catch (error) {
		await remove();
		throw error;
	}
	const places = openPlaces(dir);
	return { dir, places, remove: () => places.close().then(remove) };
};

/** Two towns 10 km apart on a motorway, with the oddities that search must cope with. */
export const twoTowns = () =>
	drawExtract(({ node, way }) => {
		const street = (name, ...spots) => way({ highway: "residential", name }, ...spots);
		const house = (spot, number, name, city, postcode = "4100") =>
			node(spot, {
				"addr:housenumber": number,
				"addr:street": name,
				"addr:city": city,
				"addr:postcode": postcode,
			});

		node([0, 30], { place: "town", name: "Ashby", population: "9000" });
		node([10_000, 30], { place: "village", name: "Brückfeld" });
		node([5000, 9000], { place: "country", name: "Testland" });
		way({ highway: "primary", ref: "B7" }, [600, 0], [5000, 0], [9500, 0]);

		street("Main Street", [-600, 0], [0, 0], [300, 0], [600, 0]);
		street("Ashby Road", [0, 0], [0, 480]);
		street("Fifth Avenue", [300, 0], [300, -400]);
		street("St John's Road", [-600, 0], [-600, -400]);
		street("长江中路", [-600, -400], [0, -400], [300, -400]);
		way(
			{ highway: "tertiary", name: "Coast Road", ref: "A12" },
			[2000, -1000],
			[2200, -1000],
		);
		way({ highway: "tertiary", ref: "30" }, [2000, -3000], [2200, -3000]);
		way({ highway: "service" }, [0, -400], [0, -900]);
		house([-100, 15], "23", "Main Street", "Ashby");
		house([-200, 15], "23b", "Main Street", "Ashby");
		house([-300, 15], "230", "Main Street", "Ashby");
		house([-400, 15], "410", "Main Street", "Ashby");
		house([-500, 15], "4-10", "Main Street", "Ashby");
		house([100, 15], "76;76a", "Main Street", "Ashby");
		house([15, 465], "9", "Ashby Road", "Ashby");
		house([315, -200], "12", "Fifth Avenue", "Ashby");
		house([-585, -200], "5", "Saint John's Road", "Ashby");
		house([-300, -385], "99号", "长江中路", "Ashby");
		node([450, 20], { shop: "car_repair", name: "Ashby Motors" });
		node([200, 20], { amenity: "fuel" });

		street("Main Street", [9500, 0], [10_000, 0], [10_480, 0]);
		way(
			{ highway: "primary", junction: "roundabout" },
			[10_480, 0],
			[10_500, 20],
			[10_520, 0],
			[10_500, -20],
			[10_480, 0],
		);
		street("Mühlestraße", [10_500, -20], [10_500, -400]);
		house([9900, 15], "23", "Main Street", "Brückfeld", "600");
		house([9800, 15], "77", "Main Street", "Brückfeld", "600");
		house([9700, 15], "600", "Main Street", "Brückfeld", "600");
		house([10_515, -200], "7", "Mühlestraße", "Brückfeld", "600");
		node([10_200, 20], { shop: "car_repair" });

		way(
			{ highway: "motorway", ref: "M9" },
			[-1000, 500],
			[-200, 500],
			[5000, 500],
			[11_000, 500],
		);
		way({ highway: "motorway_link" }, [5000, 500], [5000, 0]);
		node([5000, 500], { highway: "motorway_junction", ref: "14", name: "Heath Cross" });

		street("Island Lane", [0, -5000], [200, -5000]);
		street(
			"Broken Lane",
			[3000, -2000],
			[3100, -2000],
			null,
			[7000, -2000],
			[7100, -2000],
		);
		way({ route: "ferry" }, [0, -5000], [0, -90_000]);
	});
