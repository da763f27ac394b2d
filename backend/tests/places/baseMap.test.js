import { gunzipSync } from "node:zlib";
import { VectorTile } from "@mapbox/vector-tile";
import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { PbfReader } from "pbf";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { shoreOf } from "../../gateways/baseMap/coast.js";
import { openBaseMap } from "../../gateways/baseMap/index.js";
import { polygonPieces } from "../../gateways/baseMap/pieces.js";
import { ringTester } from "../../gateways/places/shapes.js";
import { drawExtract, importExtract } from "./madeUpExtract.js";

const square = (east, north, side) => [
	[east, north],
	[east + side, north],
	[east + side, north + side],
	[east, north + side],
	[east, north],
];

let map;
beforeAll(async () => {
	const { dir, remove } = await importExtract(
		drawExtract(({ node, way, area }) => {
			const road = { highway: "primary", name: "High Street", ref: "B7" };
			way(road, [100, 100], [400, 100]);
			way(road, [700, 100], [400, 100]);
			way({ building: "yes", "addr:housenumber": "4" }, ...square(200, 120, 20));
			node([300, 300], { place: "town", name: "Ashby" });
			const shore = square(500, 500, 400);
			area(
				{ natural: "water" },
				["outer", way({}, ...shore.slice(0, 3))],
				["outer", way({}, ...shore.slice(2).reverse())],
				["inner", way({}, ...square(600, 600, 100))],
			);
		}),
	);
	map = openBaseMap(dir);
	return () => map.close().then(remove);
});

/** The layers of the tile just north-east of 0°, 0°. */
const layersAt = async zoom => {
	const bytes = await map.tile(zoom, 2 ** (zoom - 1), 2 ** (zoom - 1) - 1);
	return new VectorTile(new PbfReader(gunzipSync(bytes))).layers;
};

describe("tiles", () => {
	test("gain detail as the zoom grows", async () => {
		expect(Object.keys(await layersAt(8)).sort()).toEqual(["roads", "towns"]);
		expect(Object.keys(await layersAt(15)).sort()).toEqual([
			"buildings",
			"numbers",
			"roads",
			"towns",
			"water",
		]);
	});

	test("join a road's pieces, and keep a lake's island", async () => {
		const { roads, water } = await layersAt(15);
		expect(roads.length).toBe(1);
		expect(roads.feature(0).properties).toEqual({
			kind: "primary",
			name: "High Street",
			ref: "B7",
		});
		expect(water.feature(0).loadGeometry()).toHaveLength(2);
	});

	test.each([
		[15, 5, 5],
		[40, 0, 0],
		[3, 8, 0],
		[3, -1, 0],
		[1.5, 0, 0],
		[NaN, 0, 0],
	])("%d/%d/%d is empty", async (z, x, y) => {
		expect(await map.tile(z, x, y)).toBeNull();
	});

	test("fail one at a time when the map's file is missing", async () => {
		const lost = openBaseMap("/no/such/folder");
		onTestFinished(lost.close);
		await expect(lost.tile(1, 1, 0)).rejects.toThrow("ENOENT");
	});
});

test.each(["light", "dark"])("the %s style is valid and fetches only tiles", theme => {
	const style = map.style({ theme, tileUrl: "/tiles/{z}/{x}/{y}.pbf" });
	expect(validateStyleMin(style)).toEqual([]);
	expect(Object.keys(style)).toEqual(["version", "sources", "layers"]);
	expect(style.sources.region.attribution).toContain("OpenStreetMap contributors");
});

test("a long shore is stored in small pieces that cover the same water", () => {
	const circle = (radius, points) =>
		Array.from({ length: points + 1 }, (_, at) =>
			[Math.sin, Math.cos].map(
				axis => radius * axis((2 * Math.PI * (at % points)) / points),
			),
		);
	const pieces = polygonPieces([circle(1, 20_000), circle(0.3, 500)]);
	expect(Math.max(...pieces.map(rings => rings.flat().length))).toBeLessThanOrEqual(1500);

	const testers = pieces.map(rings => rings.map(ringTester));
	const isWet = point =>
		testers.some(
			([shore, ...islands]) => shore(point) && !islands.some(holds => holds(point)),
		);
	for (let lat = -1.13; lat < 1.2; lat += 0.1) {
		for (let lng = -1.17; lng < 1.2; lng += 0.1) {
			const radius = Math.hypot(lat, lng);
			expect(isWet({ lat, lng })).toBe(radius > 0.3 && radius < 1);
		}
	}
});

describe("the sea", () => {
	const BOUNDS = [-1, -1, 1, 1];
	const eastward = lat => [-1, 0, 1].map(lng => [lat, lng]);
	const isDry = ({ land }, lat) => land.some(ring => ringTester(ring)({ lat, lng: 0.1 }));

	test("lies to the right of a coast that the extract cuts off", () => {
		const shore = shoreOf([eastward(0)], BOUNDS, { lat: 0.5, lng: 0 });
		expect([0.5, -0.5].map(lat => isDry(shore, lat))).toEqual([true, false]);
	});

	test("lies on both sides of an isthmus", () => {
		const shore = shoreOf([eastward(-0.3), eastward(0.3).reverse()], BOUNDS, {
			lat: 0,
			lng: 0,
		});
		expect([0.6, 0, -0.6].map(lat => isDry(shore, lat))).toEqual([false, true, false]);
	});

	test("is left out when it would cover the main town", () => {
		expect(shoreOf([eastward(0)], BOUNDS, { lat: -0.5, lng: 0 })).toBeNull();
	});
});
