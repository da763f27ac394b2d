import { byKind, byZoom, isKind } from "./expressions.js";

// MapLibre takes the weight of a local font from the first name in the list.
const FAMILIES = ["Inter", "Roboto", "Segoe UI", "Helvetica Neue", "Arial"];
const REGULAR = FAMILIES;
const BOLD = ["Inter SemiBold", ...FAMILIES];

const MAIN_ROADS = ["motorway", "trunk", "primary", "secondary"];
const ALONG_LINE = {
	"symbol-placement": "line",
	"text-max-angle": 35,
	"symbol-spacing": 160,
};

/** Later layers win when labels collide. */
export const labelLayers = colours => {
	const label = (
		id,
		from,
		{ text = ["get", "name"], size, colour, layout, paint, ...rest },
	) => ({
		id,
		from,
		type: "symbol",
		...rest,
		layout: {
			"text-field": text,
			"text-font": REGULAR,
			"text-size": size,
			"text-max-width": 8,
			...layout,
		},
		paint: {
			"text-color": colour,
			"text-halo-color": colours.halo,
			"text-halo-width": 1.4,
			...paint,
		},
	});
	const isTown = (large, middling, small) => [
		"step",
		["get", "minZoom"],
		large,
		5,
		middling,
		8,
		small,
	];

	return [
		label("one-way arrows", "roads", {
			minzoom: 16,
			filter: ["has", "isOneWay"],
			text: "→",
			size: 13,
			colour: colours.faintText,
			layout: { ...ALONG_LINE, "symbol-spacing": 140, "text-keep-upright": false },
			paint: { "text-halo-width": 0 },
		}),
		label("house numbers", "numbers", {
			minzoom: 16.5,
			text: ["get", "number"],
			size: byZoom({ 16: 9.5, 19: 13 }),
			colour: colours.faintText,
			paint: { "text-halo-width": 0 },
		}),
		label("river names", "waterways", {
			minzoom: 12,
			size: 12,
			colour: colours.waterText,
			layout: { ...ALONG_LINE, "symbol-spacing": 500, "text-letter-spacing": 0.08 },
		}),
		label("businesses", "businesses", {
			filter: ["any", ["get", "isForCars"], [">=", ["zoom"], 16]],
			size: 11,
			colour: ["case", ["get", "isForCars"], colours.waterText, colours.businessText],
			layout: {
				"text-padding": 12,
				"symbol-sort-key": ["case", ["get", "isForCars"], 0, 1],
			},
		}),
		label("districts", "districts", {
			maxzoom: 17,
			size: 10.5,
			colour: colours.faintText,
			layout: {
				"text-transform": "uppercase",
				"text-letter-spacing": 0.1,
				"text-padding": 16,
			},
		}),
		label("street names", "roads", {
			filter: [
				">=",
				["zoom"],
				["case", isKind(...MAIN_ROADS, "tertiary"), 13, isKind("street"), 14, 16],
			],
			// MapLibre makes room for a name at its largest size, so one that grows seldom fits.
			size: 11,
			colour: colours.roadText,
			layout: { ...ALONG_LINE, "symbol-sort-key": ["case", isKind(...MAIN_ROADS), 0, 1] },
		}),
		label("exits", "exits", {
			size: 11,
			colour: colours.numberText,
			layout: { "text-font": BOLD, "text-padding": 10 },
		}),
		label("road numbers", "roads", {
			filter: [
				"all",
				["has", "ref"],
				[
					">=",
					["zoom"],
					byKind({ motorway: 7, trunk: 8, primary: 9, secondary: 11 }, 13),
				],
			],
			text: ["get", "ref"],
			size: 11,
			colour: colours.numberText,
			layout: {
				"symbol-placement": "line",
				"symbol-spacing": 450,
				"text-rotation-alignment": "viewport",
				"text-font": BOLD,
				"text-padding": 24,
			},
			paint: { "text-halo-width": 2.4 },
		}),
		label("towns", "towns", {
			maxzoom: 15,
			size: byZoom({ 7: isTown(14, 11.5, 10), 14: isTown(22, 18, 15) }),
			colour: colours.townText,
			layout: {
				"text-font": BOLD,
				"symbol-sort-key": ["get", "rank"],
				"text-padding": 8,
			},
		}),
	];
};
