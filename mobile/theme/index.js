import { PALETTES, flatten } from "@towtruck/common";
import { Appearance } from "react-native";
import { create } from "zustand";
import { usePreferences } from "../stores/preferences";

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { tile: 12, input: 14, button: 16, card: 20, sheet: 28, pill: 999 };
export const SIZE = { target: 48, control: 54, content: 560 };

export const TYPE = {
	hero: { fontSize: 32, fontWeight: "800", letterSpacing: -0.6 },
	title: { fontSize: 26, fontWeight: "800", letterSpacing: -0.4 },
	heading: { fontSize: 20, fontWeight: "800", letterSpacing: -0.3 },
	price: { fontSize: 22, fontWeight: "800", fontVariant: ["tabular-nums"] },
	row: { fontSize: 16, fontWeight: "700" },
	strong: { fontSize: 15, fontWeight: "600", lineHeight: 21 },
	body: { fontSize: 15, lineHeight: 21 },
	caption: { fontSize: 13, lineHeight: 18 },
	tag: { fontSize: 13, fontWeight: "700" },
	label: {
		fontSize: 11,
		fontWeight: "700",
		letterSpacing: 1,
		textTransform: "uppercase",
	},
};

/** Keeps content to a phone's width in a wide browser. */
export const COLUMN = { width: "100%", maxWidth: SIZE.content, alignSelf: "center" };

/** What dims the screen behind a dialog. */
export const SCRIM = { backgroundColor: PALETTES.dark.page, opacity: 0.6 };

const themeOf = (scheme, colours) => ({
	scheme,
	colours,
	/** A tone's ink, such as "red", or a palette role, such as "quiet". */
	ink: name => colours.tones[name]?.ink ?? colours[name],
	/** A tone's fill and edge. It is solid, so its ink stays readable on the page or a map. */
	tint: tone => ({
		backgroundColor: flatten(colours.tones[tone].fill, colours.card),
		borderColor: colours.tones[tone].edge,
	}),
	/** What cards, sheets and floating controls are made of. */
	surface: {
		backgroundColor: colours.card,
		borderColor: colours.border,
		borderWidth: 1,
		boxShadow: `0 4px 12px ${colours.shadow}`,
	},
});

const THEMES = {
	light: themeOf("light", PALETTES.light),
	dark: themeOf("dark", PALETTES.dark),
};

// One listener for all. In Chromium, a render that reads the scheme can swallow its change event.
const useSystem = create(() => ({ scheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) =>
	useSystem.setState({ scheme: colorScheme }),
);

export const useTheme = () => {
	const system = useSystem(state => state.scheme);
	const choice = usePreferences(state => state.theme);
	return THEMES[choice] ?? THEMES[system] ?? THEMES.light;
};
