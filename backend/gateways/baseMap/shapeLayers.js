import { byKind, byZoom, isKind } from "./expressions.js";

const WIDTH_ZOOMS = [6, 9, 12, 14, 16, 19];
/** Pixels at each of those zooms, least important road first. */
const ROAD_WIDTHS = {
	service: [0, 0, 0, 1, 3.5, 16],
	street: [0, 0, 0.8, 2.8, 8, 34],
	tertiary: [0, 0.7, 1.8, 4.4, 11, 40],
	secondary: [0, 1.1, 2.4, 5.2, 12, 44],
	primary: [0.6, 1.6, 3, 6, 13, 48],
	trunk: [0.9, 1.8, 3.2, 6.4, 14, 48],
	motorway: [1.1, 2, 3.4, 6.8, 15, 52],
};
const CASING_WIDTHS = [0.8, 1.3, 1.4, 1.7, 2, 3];
const SLIP_ROAD_SHARE = 0.6;

const roadWidth = hasCasing => {
	const stops = WIDTH_ZOOMS.map((zoom, at) => {
		const widths = Object.entries(ROAD_WIDTHS).map(([kind, each]) => [kind, each[at]]);
		const share = ["case", ["has", "isLink"], SLIP_ROAD_SHARE, 1];
		const width = ["*", byKind(Object.fromEntries(widths), 0), share];
		return [zoom, ["+", width, hasCasing ? CASING_WIDTHS[at] : 0]];
	});
	return byZoom(Object.fromEntries(stops), 1.4);
};

const fill = (from, colour, paint) => ({
	id: from,
	from,
	type: "fill",
	paint: { "fill-color": colour, ...paint },
});

const line = (id, from, colour, width, { paint, ...rest } = {}) => ({
	id,
	from,
	type: "line",
	...rest,
	paint: { "line-color": colour, "line-width": width, ...paint },
});

export const groundLayers = colours => [
	fill("sea", colours.water),
	fill("land", colours.land),
	{
		...fill(
			"ground",
			byKind({ wood: colours.wood, green: colours.green }, colours.builtUp),
		),
		layout: { "fill-sort-key": byKind({ wood: 2, green: 1 }, 0) },
	},
	line(
		"waterways",
		"waterways",
		colours.water,
		byZoom(
			{ 8: 0.6, 13: byKind({ stream: 0.6 }, 2), 18: byKind({ stream: 4 }, 14) },
			1.4,
		),
	),
	fill("water", colours.water),
	fill("buildings", colours.building, {
		"fill-outline-color": colours.buildingEdge,
		"fill-opacity": byZoom({ 14: 0.35, 16: 1 }),
	}),
];

export const roadLayers = colours => {
	const kinds = Object.keys(ROAD_WIDTHS);
	const colourOf = ({ motorway, main, street }) =>
		byKind({ motorway, trunk: motorway, primary: main, secondary: main }, street);
	const layout = {
		"line-join": "round",
		"line-sort-key": [
			"-",
			["index-of", ["get", "kind"], ["literal", kinds]],
			["case", ["has", "isLink"], 2.5, 0],
		],
	};
	const inTunnel = { filter: ["all", isKind(...kinds), ["has", "isTunnel"]], layout };
	const inTheOpen = {
		filter: ["all", isKind(...kinds), ["!", ["has", "isTunnel"]]],
		layout: { ...layout, "line-cap": "round" },
	};
	return [
		line("tunnels", "roads", colourOf(colours.casings), roadWidth(false), {
			...inTunnel,
			paint: { "line-opacity": 0.55, "line-dasharray": [1, 0.5] },
		}),
		line("paths", "roads", colours.path, byZoom({ 14: 0.6, 18: 2 }), {
			filter: isKind("path"),
			paint: { "line-dasharray": [2, 1.5] },
		}),
		line("railways", "railways", colours.railway, byZoom({ 10: 0.5, 14: 1, 18: 2.5 })),
		line("casings", "roads", colourOf(colours.casings), roadWidth(true), inTheOpen),
		line("roads", "roads", colourOf(colours.roads), roadWidth(false), inTheOpen),
	];
};
