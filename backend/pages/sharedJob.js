import { readFileSync } from "node:fs";
import escapeHtml from "escape-html";
import { THEME_CSS } from "../gateways/plainPage.js";

const STYLE = `${THEME_CSS}
	body { margin: 0; font: 15px/1.4 system-ui; background: var(--page); color: var(--text); }
	main { display: flex; flex-direction: column; gap: 12px; box-sizing: border-box; max-width: 560px; min-height: 100dvh; margin: auto; padding: 16px; }
	section, #map { border: 1px solid var(--border); border-radius: 20px; background: var(--card); }
	section { display: grid; gap: 4px; padding: 16px; overflow-wrap: anywhere; }
	#map { flex: 1; min-height: 260px; }
	h1, p { margin: 0; }
	p:empty { display: none; }
	h1 { font-size: 20px; font-weight: 800; }
	#eta { font-size: 32px; font-weight: 800; color: var(--blue); }
	#due { margin-bottom: -8px; }
	#due, #truck, #remark { color: var(--quiet); }
	#plate { justify-self: start; padding: 2px 8px; border: 1.5px solid var(--quiet); border-radius: 8px; font-size: 16px; font-weight: 700; }
	.goal, .truck { box-sizing: border-box; border: 3px solid var(--onAction); border-radius: 99px; }
	.goal { width: 24px; height: 24px; background: var(--action); }
	.truck { padding: 4px 10px; background: var(--text); color: var(--card); font: 700 13px system-ui; }`;

export const SHARED_JOB_SCRIPT = readFileSync(
	new URL("sharedJob.browser.js", import.meta.url),
);

const OVER = {
	headline: "There is nothing to follow",
	remark: "The job has ended, or its link was withdrawn.",
};

const KEEP_FRESH = `<script type="module" src="/track.js"></script>
<noscript><meta http-equiv="refresh" content="30"></noscript>`;

const LINES = ["due", "eta", "truck", "plate", "remark"];

const pageOf = (words, script) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>Follow the tow truck</title>
<style>${STYLE}</style>
${script}
<main>
	<section>
		<h1 id="headline" aria-live="polite">${escapeHtml(words.headline)}</h1>
		${LINES.map(id => `<p id="${id}">${escapeHtml(words[id] ?? "")}</p>`).join("")}
	</section>
	<div id="map" hidden></div>
</main>
</html>`;

/** The words are in the page itself. Its script keeps them fresh, and only then loads the map. */
export const sharedJobPage = status =>
	status ? pageOf(status.words, KEEP_FRESH) : pageOf(OVER, "");
