import { joinLines } from "../places/import/rings.js";
import { isBusiness, isDistrict } from "../places/import/tags.js";
import { boxOf, centreOf, groupBy, packLine, unpackLine } from "../places/shapes.js";
import { createDatabase } from "../places/store/database.js";
import { createShelves } from "../places/store/shelves.js";
import { TRADES, tradesOf } from "../places/trades.js";
import { areaStyleOf, lineStyleOf } from "./classify.js";
import { shoreOf } from "./coast.js";
import { BANDS, levelsOf, mapPath, tileDegreesAt, ZOOMS } from "./files.js";
import { linePieces, polygonPieces, thinned } from "./pieces.js";

const SMALLEST_AREA_PX = 4;
const TILE_PX = 512;
const DISTRICT_ZOOM = 13;
const LEAST_STEP_PX = 0.6;
/** Lines are joined within blocks of this many to the degree. */
const BLOCKS_PER_DEGREE = 4;
const CAR_TRADES = ["repair", "tyres", "fuel"];

const zoomToSee = ([west, south, east, north]) => {
	const degrees = Math.sqrt((east - west) * (north - south));
	return Math.min(ZOOMS.most, Math.log2((360 * SMALLEST_AREA_PX) / TILE_PX / degrees));
};

const townZoomOf = ({ reachM }, rank) => {
	if (reachM > 5000 || rank === 0) return 4;
	if (reachM > 3000 || rank < 12) return 7;
	return reachM > 1000 ? 9 : 12;
};

/** The pieces of a shape, each a list of lines, in the detail that a band can show. */
const piecesFor = (band, type, parts) => {
	if (type === "Point") return [parts];
	const tolerance = (LEAST_STEP_PX * tileDegreesAt(band)) / TILE_PX;
	const [first, ...holes] =
		band === ZOOMS.most ? parts : parts.map(line => thinned(line, tolerance));
	if (type === "LineString") return linePieces(first).map(line => [line]);
	const isRing = ring => ring.length > 3;
	return isRing(first) ? polygonPieces([first, ...holes.filter(isRing)]) : [];
};

/** Writes what the base map draws into `dir` while an extract is read. Lines wait in `drafts`. */
export const createMapCollector = (dir, drafts) => {
	const db = createDatabase(mapPath(dir));
	const shelves = createShelves(db);
	const levelsByBand = new Map(BANDS.map(band => [band, levelsOf(shelves, band)]));
	const coastlines = [];

	const keep = (type, parts, { layer, properties, minZoom: givenZoom }) => {
		const minZoom = Math.ceil(givenZoom ?? zoomToSee(boxOf(parts[0])));
		for (const band of BANDS.filter(each => each >= minZoom)) {
			for (const piece of piecesFor(band, type, parts)) {
				const [west, south, east, north] = boxOf(piece[0]);
				const size = Math.max(east - west, north - south);
				const { grid } = levelsByBand.get(band).find(({ degrees }) => degrees >= size);
				const { lat, lng } = centreOf([west, south, east, north]);
				grid.add({
					lat,
					lng,
					reach: Math.ceil(size * 5e4) / 1e5,
					minZoom,
					type,
					layer,
					properties,
					parts: type === "Point" ? undefined : piece.map(packLine),
				});
			}
		}
	};
	const keepPoint = ({ lat, lng }, layer, minZoom, properties) =>
		keep("Point", [[[lat, lng]]], { layer, minZoom, properties });

	const addLabels = (tags, outline) => {
		const label = (...style) => keepPoint(centreOf(boxOf(outline)), ...style);
		const trade = TRADES[tradesOf(tags).find(each => CAR_TRADES.includes(each))]?.label;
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
		const lineStyle = lines.length > 0 && lineStyleOf(tags);
		for (const line of lineStyle ? lines : []) {
			const block = line[0].map(degrees => Math.floor(degrees * BLOCKS_PER_DEGREE));
			drafts.add([lineStyle, packLine(line)], "map lines", ...block);
		}
		const areaStyle = polygons.length > 0 && areaStyleOf(tags);
		if (areaStyle) for (const rings of polygons) keep("Polygon", rings, areaStyle);
		const outline = pair ? [pair] : polygons[0]?.[0];
		if (outline) addLabels(tags, outline);
	};

	// Roads are mapped in short pieces, and a name only fits along a long one.
	const keepJoined = drafted => {
		for (const group of groupBy(drafted, ([style]) => JSON.stringify(style)).values()) {
			const [[style]] = group;
			const lines = group.map(([, line]) => unpackLine(line));
			for (const chain of joinLines(lines, { isDirected: style.properties?.isOneWay }))
				keep("LineString", [chain], style);
		}
	};

	const write = ({ bounds, start, towns, onProgress }) => {
		drafts.filled("map lines").forEach((block, done, blocks) => {
			keepJoined(drafts.read("map lines", ...block));
			onProgress(done / blocks.length);
		});
		towns.forEach((town, rank) => {
			const minZoom = townZoomOf(town, rank);
			keepPoint(town, "towns", minZoom, { name: town.name, rank, minZoom });
		});
		const shore = coastlines.length > 0 && shoreOf(coastlines, bounds, start);
		if (shore) {
			keep("Polygon", [shore.sea], { layer: "sea", minZoom: 0 });
			for (const ring of shore.land) keep("Polygon", [ring], { layer: "land" });
		}
		shelves.flush();
		db.finish();
	};

	return { add, write };
};
