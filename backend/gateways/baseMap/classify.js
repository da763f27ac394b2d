import { isYes, valuesOf } from "../places/import/tags.js";

const byValue = table =>
	new Map(
		Object.entries(table).flatMap(([name, values]) =>
			values.split(" ").map(value => [value, name]),
		),
	);

const ROAD_CLASSES = byValue({
	motorway: "motorway",
	trunk: "trunk",
	primary: "primary",
	secondary: "secondary",
	tertiary: "tertiary",
	street: "residential unclassified living_street road",
	service: "service pedestrian",
	path: "track footway path cycleway",
});

const ROAD_ZOOMS = {
	motorway: 4,
	trunk: 5,
	primary: 6,
	secondary: 8,
	tertiary: 8,
	street: 12,
	service: 13,
	path: 14,
};
const SLIP_ROAD_ZOOM = 11;

const GROUNDS = byValue({
	water: "water riverbank reservoir basin dock",
	wood: "wood forest scrub",
	green:
		"park garden grass meadow grassland heath pitch playground cemetery recreation_ground village_green golf_course orchard vineyard allotments",
	builtUp: "residential commercial retail industrial",
});

const WATERWAY_ZOOMS = new Map([
	["river", 8],
	["canal", 11],
	["stream", 13],
]);

const roadOf = tags => {
	const [type, link] = tags.highway.split(/_(?=link$)/);
	const kind = ROAD_CLASSES.get(type);
	if (!kind || tags.area === "yes" || tags.footway) return null;
	return {
		layer: "roads",
		minZoom: Math.max(ROAD_ZOOMS[kind], link ? SLIP_ROAD_ZOOM : 0),
		properties: {
			kind,
			name: tags.name,
			ref: link ? undefined : valuesOf(tags.ref)[0],
			isLink: Boolean(link) || undefined,
			isTunnel: isYes(tags.tunnel) || undefined,
			isOneWay: tags.oneway === "yes" || undefined,
		},
	};
};

/** How a way is drawn as a line: its `layer`, `minZoom` and `properties`, or null. */
export const lineStyleOf = tags => {
	if (tags.highway) return roadOf(tags);
	if (isYes(tags.tunnel)) return null;
	if (tags.railway === "rail") {
		return { layer: "railways", minZoom: tags.service ? 14 : 10 };
	}
	if (!WATERWAY_ZOOMS.has(tags.waterway)) return null;
	return {
		layer: "waterways",
		minZoom: WATERWAY_ZOOMS.get(tags.waterway),
		properties: { kind: tags.waterway, name: tags.name },
	};
};

/** The same for an area. Without a `minZoom`, it appears once it is big enough to see. */
export const areaStyleOf = tags => {
	if (isYes(tags.building)) return { layer: "buildings", minZoom: 14 };
	const kind = [tags.natural, tags.waterway, tags.leisure, tags.landuse]
		.map(value => GROUNDS.get(value))
		.find(Boolean);
	return kind && { layer: kind === "water" ? "water" : "ground", properties: { kind } };
};
