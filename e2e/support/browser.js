import axe from "axe-core";
import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";
import { afterAll, afterEach, expect } from "vitest";
import { describeNeeding } from "../../backend/tests/support/needs.js";
import { REST_MS } from "../../mobile/components/rest.js";

const SCREENSHOT_DIR = path.resolve(import.meta.dirname, "../screenshots");
const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 640 };
const REDRAW_MS = 700;

// The headless shell comes first, as the whole browser also draws a window for each page.
const executablePath =
	process.env.CHROMIUM_PATH ??
	["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"]
		.flatMap(name =>
			process.env.PATH.split(path.delimiter).map(folder => path.join(folder, name)),
		)
		.find(existsSync);

const ARGUMENTS = [
	"--use-angle=swiftshader",
	"--enable-unsafe-swiftshader",
	// Only the map needs the emulated graphics card; pages are cheaper to draw without it.
	"--disable-gpu-compositing",
	"--disable-gpu-rasterization",
	"--use-fake-device-for-media-stream",
	"--use-fake-ui-for-media-stream",
	"--disable-background-networking",
];

let launching = null;
let hasMaps = false;
const pageErrors = [];

/** Drawing a map in software is most of a test's work, so only a test that calls this has them. */
export const showMaps = () => {
	hasMaps = true;
};

/** A suite that needs Chromium. Pages close after each test, which an uncaught error fails. */
export const describeInBrowser = (name, suite) =>
	describeNeeding("Chromium on PATH or in CHROMIUM_PATH", Boolean(executablePath))(
		name,
		() => {
			afterEach(async () => {
				hasMaps = false;
				const errors = pageErrors.splice(0);
				const contexts = (await launching)?.contexts() ?? [];
				await Promise.all(contexts.map(context => context.close()));
				expect(errors).toEqual([]);
			});
			afterAll(async () => {
				await (await launching)?.close();
				launching = null;
			});
			return suite();
		},
	);

/** Playwright would wait out every rest of the app's controls, which adds minutes to the suite. */
const skipRests = restMs => {
	const wait = window.setTimeout;
	window.setTimeout = (run, ms, ...values) =>
		wait(run, ms === restMs ? 0 : ms, ...values);
};

/** Opens `url` with storage of its own. `options` are those of a Playwright context. */
export const openPage = async (url, { hasRests, ...options } = {}) => {
	launching ??= chromium.launch({ executablePath, args: ARGUMENTS });
	const context = await (await launching).newContext({ locale: "en-GB", ...options });
	if (!hasRests) await context.addInitScript(skipRests, REST_MS);
	if (!hasMaps && !process.env.SCREENSHOTS) {
		await context.route("**/maplibre-gl-*.js", route => route.abort());
	}
	const page = await context.newPage();
	page.on("pageerror", error => pageErrors.push(error.stack ?? error.message));
	await page.goto(url);
	return page;
};

/** The same at a phone's size. Location is allowed only when there is a `position`. */
export const openPhone = (url, { position, ...options } = {}) =>
	openPage(url, {
		viewport: PHONE,
		// Endless pulses are costly to draw without a graphics card.
		reducedMotion: "reduce",
		...(position && {
			permissions: ["geolocation"],
			geolocation: {
				latitude: position.lat,
				longitude: position.lng,
				accuracy: position.accuracy_m ?? 10,
			},
		}),
		...options,
	});

export const see = (scope, text) =>
	scope.getByText(text).filter({ visible: true }).first().waitFor();

export const expectAccessible = async page => {
	await page.evaluate(axe.source);
	const { violations } = await page.evaluate(() => window.axe.run());
	const faults = violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) =>
			nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
		);
	expect(faults).toEqual([]);
};

/** With SCREENSHOTS set, saves the page in both themes to e2e/screenshots/. */
export const capture = async (page, name) => {
	if (!process.env.SCREENSHOTS) return;
	for (const colorScheme of ["dark", "light"]) {
		await page.emulateMedia({ colorScheme });
		await page.waitForTimeout(REDRAW_MS);
		// A map that never settles, as when offline, is pictured as it is.
		await page
			.locator("[aria-busy=true]:is(.maplibregl-map, :has(.maplibregl-map)):visible")
			.first()
			.waitFor({ state: "detached", timeout: 8000 })
			.catch(() => {});
		await page.screenshot({
			path: path.join(SCREENSHOT_DIR, `${name}-${colorScheme}.png`),
		});
	}
};

/** Checks a screen with axe, and saves its picture when asked to. */
export const review = async (page, name) => {
	await expectAccessible(page);
	await capture(page, name);
};

/** Enlarges the app's words and not its icons, as a phone's text size setting does. */
export const scaleText = (page, scale) =>
	page.addStyleTag({
		content: `[dir=auto]:not([style*=ionicons], [dir=auto] *) { zoom: ${scale} }`,
	});
