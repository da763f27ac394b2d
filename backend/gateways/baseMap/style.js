import { MAP_COLOURS } from "@towtruck/common";
import { ZOOMS } from "./files.js";
import { labelLayers } from "./labelLayers.js";
import { groundLayers, roadLayers } from "./shapeLayers.js";

const CREDIT =
	'<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noopener">© OpenStreetMap contributors</a>';

/** A MapLibre style. It names no glyphs or sprites, so labels use the device's fonts. */
export const mapStyle = ({ theme, tileUrl }) => {
	const colours = theme === "dark" ? MAP_COLOURS.dark : MAP_COLOURS.light;
	const layers = [
		...groundLayers(colours),
		...roadLayers(colours),
		...labelLayers(colours),
	];
	return {
		version: 8,
		sources: {
			region: {
				type: "vector",
				tiles: [tileUrl],
				minzoom: ZOOMS.least,
				maxzoom: ZOOMS.most,
				attribution: CREDIT,
			},
		},
		layers: [
			{
				id: "background",
				type: "background",
				paint: { "background-color": colours.land },
			},
			...layers.map(({ from, ...layer }) => ({
				...layer,
				source: "region",
				"source-layer": from,
			})),
		],
	};
};
