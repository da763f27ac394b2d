// Draws the app's icon and its mark into mobile/assets.
import path from "node:path";
import { PALETTES } from "@towtruck/common";
import sharp from "sharp";

const { action, onAction } = PALETTES.light;

// A tow truck with its boom and hook, on a 100-unit square.
const TRUCK = `
	<mask id="truck" fill="white" stroke="white" stroke-linecap="round" stroke-linejoin="round">
		<path d="M24 56h31V40h13l9 13 7 2v12H24z" stroke-width="4"/>
		<path d="M46 56 20 30m0 0v11a4 4 0 1 1-5 4" fill="none" stroke-width="4"/>
		<path d="M60 44h6l5 8H60z" fill="black" stroke="black" stroke-width="1.5"/>
		<circle cx="37" cy="68" r="9" stroke="black" stroke-width="3"/>
		<circle cx="70" cy="68" r="9" stroke="black" stroke-width="3"/>
	</mask>
	<rect width="100" height="100" fill="${onAction}" mask="url(#truck)"/>`;

const draw = (name, viewBox, shapes) =>
	sharp(
		Buffer.from(
			`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${shapes}</svg>`,
		),
	)
		.png({ palette: true })
		.toFile(path.resolve(import.meta.dirname, "../assets", name));

await draw(
	"icon.png",
	"0 0 100 100",
	`<rect width="100" height="100" fill="${action}"/>${TRUCK}`,
);
// Android crops an adaptive icon to its middle, so the mark gets a wide margin.
await draw("mark.png", "-22 -20 142 142", TRUCK);
