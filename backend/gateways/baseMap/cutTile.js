import { gzipSync } from "node:zlib";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import GeoJSONVT from "geojson-vt";
import { groupBy, isInBox, unpackLine } from "../places/shapes.js";
import { openDatabase } from "../places/store/database.js";
import { openShelves } from "../places/store/shelves.js";
import { BANDS, levelsOf, mapPath } from "./files.js";

// This file runs in a worker thread. Shapes stay packed until a tile needs them.
const EXTENT = 4096;
const BUFFER = 128;

let shelves;

const tileBox = (z, x, y) => {
	const lngAt = column => (column / 2 ** z) * 360 - 180;
	const latAt = row =>
		(Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
	const margin = BUFFER / EXTENT;
	return [
		lngAt(x - margin),
		latAt(y + 1 + margin),
		lngAt(x + 1 + margin),
		latAt(y - margin),
	];
};

const geoJsonOf = ({ type, lat, lng, parts = [], properties = {} }) => {
	const lines = parts.map(part => unpackLine(part).map(pair => pair.reverse()));
	const coordinates = { Point: [lng, lat], LineString: lines[0], Polygon: lines }[type];
	return { type: "Feature", properties, geometry: { type, coordinates } };
};

const widened = ([west, south, east, north], by) => [
	west - by,
	south - by,
	east + by,
	north + by,
];

export const cutTile = ({ dir, z, x, y }) => {
	shelves ??= openShelves(openDatabase(mapPath(dir)));
	const box = tileBox(z, x, y);
	const band = BANDS.find(last => last >= z);
	const visible = levelsOf(shelves, band)
		.flatMap(({ grid, degrees }) => grid.cellsIn(widened(box, degrees / 2)).flat())
		.filter(shape => shape.minZoom <= z && isInBox(shape, widened(box, shape.reach)));
	// The tiler keeps every detail at its `maxZoom`, and simplifies below it.
	const options = {
		extent: EXTENT,
		buffer: BUFFER,
		indexMaxZoom: 0,
		maxZoom: z + 1,
		tolerance: 2,
	};
	const layers = [...groupBy(visible, ({ layer }) => layer)]
		.map(([layer, members]) => {
			const collection = { type: "FeatureCollection", features: members.map(geoJsonOf) };
			return [layer, new GeoJSONVT(collection, options).getTile(z, x, y)];
		})
		.filter(([, tile]) => tile?.features.length > 0);
	if (layers.length === 0) return null;
	return gzipSync(
		fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT }),
	);
};
