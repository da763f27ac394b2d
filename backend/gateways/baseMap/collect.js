import { writeFile } from "node:fs/promises";
import { joinLines } from "../places/import/rings.js";
import { isBusiness, isDistrict, tradeNamesOf } from "../places/import/tags.js";
import { addTo, boxOf, centreOf, packLine } from "../places/shapes.js";
import { areaStyleOf, lineStyleOf } from "./classify.js";
import { shoreOf } from "./coast.js";
import { featuresPath, ZOOMS } from "./files.js";

const SMALLEST_AREA_PX = 4;
const TILE_PX = 512;
const DISTRICT_ZOOM = 13;

const zoomToSee = ([west, south, east, north]) => {
	const degrees = Math.sqrt((east - west) * (north - south));
	return Math.min(ZOOMS.most, Math.log2((360 * SMALLEST_AREA_PX) / TILE_PX / degrees));
};

const townZoomOf = ({ reachM }, rank) => {
	if (reachM > 5000 || rank === 0) return 4;
	if (reachM > 3000 || rank < 12) return 7;
	return reachM > 1000 ? 9 : 12;
};

/** Collects what the base map draws while an extract is read, then writes it out. */
export const createMapCollector = () => {
	const features = [];
	const linesByStyle = new Map();
	const coastlines = [];

	const keep = (type, parts, style) => {
		const box = boxOf(parts[0]);
		features.push({
			minZoom: zoomToSee(box),
			...style,
			type,
			box,
			parts: parts.map(packLine),
		});
	};
	const keepPoint = ({ lat, lng }, layer, minZoom, properties) =>
		keep("Point", [[[lat, lng]]], { layer, minZoom, properties });

	const addLabels = (tags, outline) => {
		const label = (...style) => keepPoint(centreOf(boxOf(outline)), ...style);
		const [trade] = tradeNamesOf(tags);
		const { name = trade, "addr:housenumber": number } = tags;
		if (number) label("numbers", ZOOMS.most, { number });
		if (tags.highway === "motorway_junction") {
			if (tags.ref ?? name)
				label("exits", 13, { name: [tags.ref, name].join(" ").trim() });
		} else if (name && isDistrict(tags)) {
			label("districts", tags.place === "suburb" ? 11 : DISTRICT_ZOOM, { name });
		} else if (trade || (name && isBusiness(tags))) {
			label("businesses", trade ? 14 : ZOOMS.most, { name, isForCars: Boolean(trade) });
		}
	};

	const add = ({ tags, pair, lines, polygons }) => {
		if (tags.natural === "coastline") coastlines.push(...lines);
		const lineStyle = lineStyleOf(tags);
		if (lineStyle)
			for (const line of lines) addTo(linesByStyle, JSON.stringify(lineStyle), line);
		const areaStyle = areaStyleOf(tags);
		if (areaStyle) for (const rings of polygons) keep("Polygon", rings, areaStyle);
		const outline = pair ? [pair] : polygons[0]?.[0];
		if (outline) addLabels(tags, outline);
	};

	const write = (dir, { bounds, start, towns }) => {
		// Roads are mapped in short pieces, and a name only fits along a long one.
		for (const [key, lines] of linesByStyle) {
			const style = JSON.parse(key);
			const chains = joinLines(lines, { isDirected: style.properties.isOneWay });
			for (const chain of chains) keep("LineString", [chain], style);
		}
		towns.forEach((town, rank) => {
			const minZoom = townZoomOf(town, rank);
			keepPoint(town, "towns", minZoom, { name: town.name, rank, minZoom });
		});
		const shore = coastlines.length > 0 && shoreOf(coastlines, bounds, start);
		if (shore) {
			keep("Polygon", [shore.sea], { layer: "sea", minZoom: 0, properties: {} });
			for (const ring of shore.land)
				keep("Polygon", [ring], { layer: "land", properties: {} });
		}
		return writeFile(featuresPath(dir), JSON.stringify(features));
	};

	return { add, write };
};
