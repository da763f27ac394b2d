// A person with shaky thumbs and a poor signal, who does the next thing that the screen offers.
import seedrandom from "seedrandom";

const PATIENCE_MS = 5000;
const LOOK_AGAIN_MS = 150;

/** Runs in the page, whose timers keep their order however busy the machine is. */
const tapTwice = (element, gapMs) => {
	const { x, y, width, height } = element.getBoundingClientRect();
	element.click();
	return new Promise(resolve => {
		setTimeout(() => {
			document.elementFromPoint(x + width / 2, y + height / 2)?.click();
			resolve();
		}, gapMs);
	});
};

const MISHAPS = {
	none: (_page, { act }) => act(),

	async "double tap"(_page, { act, control, isTyping }, random) {
		if (isTyping) return act();
		await control.click({ trial: true, timeout: PATIENCE_MS });
		return control.evaluate(tapTwice, 150 + random() * 650);
	},

	async "lost reply"(page, { act }) {
		const dropReply = async route => {
			if (route.request().method() === "GET") return route.fallback();
			await route.fetch().catch(() => {});
			return route.abort();
		};
		await page.route("**/*", dropReply);
		await act().finally(async () => {
			await page.waitForTimeout(500);
			await page.unroute("**/*", dropReply);
		});
	},

	async "no signal"(page, { act }) {
		await page.context().setOffline(true);
		await act().finally(async () => {
			await page.waitForTimeout(500);
			await page.context().setOffline(false);
		});
	},

	async restart(page, { act }, random) {
		await act();
		await page.waitForTimeout(random() * 300);
		await page.reload();
	},
};

/**
 * Makes the first of `moves` that is due and on screen, until `isDone`. A move has a `control`, and
 * may have `text` to type, `isOnce`, `isDue()` and `before()`. Gives the names of those that were made.
 */
export const playShakily = async (page, { seed, moves, isDone, log }) => {
	const random = seedrandom(seed);
	const made = new Set();

	const findMove = async () => {
		for (const [name, move] of Object.entries(moves)) {
			const isSpent = move.isOnce && made.has(name);
			if (isSpent || !(await move.control.isVisible())) continue;
			if ((await move.isDue?.(made)) !== false) return { name, ...move };
		}
		return null;
	};

	while (!(await isDone())) {
		const { name, control, text, before } = (await findMove()) ?? {};
		if (
			!name ||
			!(await control.isEnabled({ timeout: PATIENCE_MS }).catch(() => false))
		) {
			await page.waitForTimeout(LOOK_AGAIN_MS);
			continue;
		}
		const kinds = Object.keys(MISHAPS);
		const kind = kinds[Math.floor(random() * kinds.length)];
		const options = { timeout: PATIENCE_MS };
		const act = () => (text ? control.fill(text, options) : control.click(options));
		log(`${name}: ${kind}`);
		try {
			await before?.();
			await MISHAPS[kind](page, { act, control, isTyping: Boolean(text) }, random);
			made.add(name);
		} catch (error) {
			// The other person's move can take a control away just as it is pressed.
			if (error.name !== "TimeoutError") throw error;
		}
	}
	return made;
};
