import { readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import Flatbush from "flatbush";
import GeoJSONVT from "geojson-vt";
import { groupBy, unpackLine } from "../places/shapes.js";
import { featuresPath } from "./files.js";

// This file runs in a worker thread. Shapes stay packed until a tile needs them.
const EXTENT = 4096;
const BUFFER = 128;

const load = dir => {
	const features = JSON.parse(readFileSync(featuresPath(dir), "utf8"));
	const tree = new Flatbush(features.length);
	for (const feature of features) {
		tree.add(...feature.box);
		feature.box = null;
	}
	tree.finish();
	return { features, tree };
};

let loaded;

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

const geoJsonOf = ({ type, parts, properties }) => {
	const lines = parts.map(part => unpackLine(part).map(pair => pair.reverse()));
	const coordinates = { Point: lines[0][0], LineString: lines[0], Polygon: lines }[type];
	return { type: "Feature", properties, geometry: { type, coordinates } };
};

export const cutTile = ({ dir, z, x, y }) => {
	const { features, tree } = (loaded ??= load(dir));
	const visible = tree
		.search(...tileBox(z, x, y), index => features[index].minZoom <= z)
		.sort((a, b) => a - b)
		.map(index => features[index]);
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
