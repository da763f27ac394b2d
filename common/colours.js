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
		inputBorder: "#988C7C",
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
		inputBorder: "#536282",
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
