import { PALETTES } from "@towtruck/common";
import escapeHtml from "escape-html";

const variablesOf = ({
	page,
	card,
	text,
	quiet,
	border,
	outline,
	action,
	onAction,
	tones,
}) =>
	Object.entries({
		...{ page, card, text, quiet, border, outline, action, onAction },
		blue: tones.blue.ink,
		red: tones.red.ink,
	})
		.map(([name, colour]) => `--${name}: ${colour};`)
		.join(" ");

export const THEME_CSS = `
	:root { ${variablesOf(PALETTES.light)} }
	@media (prefers-color-scheme: dark) { :root { ${variablesOf(PALETTES.dark)} } }`;

/** A page without scripts, in the product's colours. `title` is text and `body` is HTML. */
export const plainPage = (title, body) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
	${THEME_CSS}
	body { margin: 16px; font: 15px/1.5 system-ui; background: var(--page); color: var(--text); overflow-wrap: anywhere; }
	main { max-width: 560px; margin: auto; padding: 4px 20px 20px; border-radius: 20px; background: var(--card); }
	h1 { font-size: 22px; line-height: 1.25; }
	input, button { box-sizing: border-box; width: 100%; height: 48px; margin-top: 8px; border-radius: 14px; font: inherit; }
	input { padding: 0 14px; border: 1px solid var(--outline); background: none; color: inherit; }
	button { border: 0; background: var(--action); color: var(--onAction); font-weight: 700; }
	a { color: var(--blue); }
	dt { margin-top: 12px; font-weight: 700; }
	dd { margin: 0; }
	li, dd { color: var(--quiet); }
	address { font-style: normal; white-space: pre-line; }
	[role="alert"] { color: var(--red); }
</style>
<main><h1>${escapeHtml(title)}</h1>${body}</main>
</html>`;
