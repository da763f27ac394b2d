const withAlpha = (hex, alpha) =>
	hex +
	Math.round(alpha * 255)
		.toString(16)
		.padStart(2, "0");

/** Each tone is an `ink` for text and icons, with a `fill` and an `edge` to sit on. */
const tonesOf = (inks, fillAlpha, edgeAlpha) =>
	Object.fromEntries(
		Object.entries(inks).map(([name, ink]) => [
			name,
			{ ink, fill: withAlpha(ink, fillAlpha), edge: withAlpha(ink, edgeAlpha) },
		]),
	);

export const PALETTES = {
	light: {
		page: "#F0EDE7",
		card: "#FFFFFF",
		inset: "#F7F4EF",
		input: "#F7F4EF",
		text: "#1B1916",
		quiet: "#6D6359",
		label: "#746A62",
		border: "#E2DDD6",
		outline: "#988C7C",
		action: "#1A6BFF",
		onAction: "#FFFFFF",
		shadow: withAlpha("#5C4A3A", 0.1),
		tones: tonesOf(
			{
				blue: "#0056F5",
				green: "#0A7351",
				amber: "#925900",
				red: "#CC2D23",
				violet: "#7C3AED",
			},
			0.08,
			0.18,
		),
	},
	dark: {
		page: "#060B18",
		card: "#0D1424",
		inset: "#111827",
		input: "#0A1020",
		text: "#FFFFFF",
		quiet: "#8A9AB5",
		label: "#6C81A6",
		border: withAlpha("#FFFFFF", 0.07),
		outline: "#536282",
		action: "#1A6BFF",
		onAction: "#FFFFFF",
		shadow: withAlpha("#000000", 0.25),
		tones: tonesOf(
			{
				blue: "#60A5FA",
				green: "#34D399",
				amber: "#F59E0B",
				red: "#F87171",
				violet: "#A78BFA",
			},
			0.12,
			0.25,
		),
	},
};

/** The base map: quiet enough for the blue route and the pins to stand out on it. */
export const MAP_COLOURS = {
	light: {
		land: "#F3F0EA",
		builtUp: "#EDE9E1",
		green: "#DFEACF",
		wood: "#CFE1C1",
		water: "#B4D5EC",
		building: "#E2DCD1",
		buildingEdge: "#D2CABC",
		path: "#C4B9A8",
		railway: "#BFB8AE",
		roads: { motorway: "#F9CB7B", main: "#FEF0C3", street: "#FFFFFF" },
		casings: { motorway: "#D9A24C", main: "#D5B772", street: "#CFC7B9" },
		halo: withAlpha("#FFFFFF", 0.9),
		townText: "#2E2A25",
		roadText: "#544C44",
		faintText: "#6D6359",
		businessText: "#75604A",
		numberText: "#7A4A00",
		waterText: "#2F648F",
	},
	dark: {
		land: "#121A2B",
		builtUp: "#161F33",
		green: "#13252E",
		wood: "#12292E",
		water: "#0F2D54",
		building: "#1E2940",
		buildingEdge: "#25324D",
		path: "#303E5A",
		railway: "#34405A",
		roads: { motorway: "#75664A", main: "#506285", street: "#34425F" },
		casings: { motorway: "#2B2922", main: "#1B2439", street: "#151E32" },
		halo: withAlpha("#0A1020", 0.9),
		townText: "#E6ECF7",
		roadText: "#B4C1D8",
		faintText: "#8A9AB5",
		businessText: "#A59FC4",
		numberText: "#F2C879",
		waterText: "#6FA3DC",
	},
};

const channelsOf = hex => hex.match(/\w\w/g).map(pair => parseInt(pair, 16));

/** The solid colour that a translucent one makes over `ground`. */
export const flatten = (translucent, ground) => {
	const over = channelsOf(translucent);
	const alpha = over[3] / 255;
	const mixed = channelsOf(ground).map((under, index) =>
		Math.round(under + (over[index] - under) * alpha),
	);
	return `rgb(${mixed.join(", ")})`;
};
