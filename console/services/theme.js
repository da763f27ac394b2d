import { PALETTES, flatten } from "@towtruck/common";
import { create } from "zustand";
import { createSavedStore } from "./savedStore";

const systemDark = matchMedia("(prefers-color-scheme: dark)");
const chosen = createSavedStore("towtruck.console.scheme");
const systemScheme = () => (systemDark.matches ? "dark" : "light");

export const useScheme = create(systemScheme);

/** Choosing what the system already shows goes back to following it. */
export const chooseScheme = name =>
	chosen.setState(name === systemScheme() ? null : name);

const paint = () => {
	const name = chosen.getState() ?? systemScheme();
	const { tones, ...roles } = PALETTES[name];
	const { style } = document.documentElement;
	style.colorScheme = name;
	for (const [role, colour] of Object.entries(roles))
		style.setProperty(`--${role}`, colour);
	for (const [tone, { ink, fill, edge }] of Object.entries(tones)) {
		style.setProperty(`--${tone}`, ink);
		style.setProperty(`--${tone}-fill`, flatten(fill, roles.card));
		style.setProperty(`--${tone}-edge`, edge);
	}
	useScheme.setState(name);
};

chosen.subscribe(paint);
systemDark.addEventListener("change", paint);
paint();
