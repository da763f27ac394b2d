import { PALETTES } from "@towtruck/common";
import express from "express";

export const SANDBOX_PATH = "/sandbox/cards";

export const TEST_CARDS = [
	{ number: "4242424242424242", brand: "Visa", behaviour: "succeeds" },
	{ number: "4000000000000002", brand: "Visa", behaviour: "declines" },
	{ number: "4000000000000341", brand: "Visa", behaviour: "fails_at_capture" },
];

const variablesOf = ({ page, card, text, quiet, outline, action, onAction, tones }) =>
	Object.entries({
		page,
		card,
		text,
		quiet,
		outline,
		action,
		onAction,
		red: tones.red.ink,
	})
		.map(([name, colour]) => `--${name}: ${colour};`)
		.join(" ");

const page = body => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sandbox card processor</title>
<style>
	:root { ${variablesOf(PALETTES.light)} }
	@media (prefers-color-scheme: dark) { :root { ${variablesOf(PALETTES.dark)} } }
	body { margin: 16px; font: 15px/1.5 system-ui; background: var(--page); color: var(--text); }
	main { max-width: 400px; margin: auto; padding: 4px 20px 20px; border-radius: 20px; background: var(--card); }
	input, button { box-sizing: border-box; width: 100%; height: 48px; margin-top: 8px; border-radius: 14px; font: inherit; }
	input { padding: 0 14px; border: 1px solid var(--outline); background: none; color: inherit; }
	button { border: 0; background: var(--action); color: var(--onAction); font-weight: 700; }
	li { color: var(--quiet); }
	[role="alert"] { color: var(--red); }
</style>
<main>${body}</main>
</html>`;

const listTestCard = ({ number, behaviour }) =>
	`<li><code>${number.match(/.{4}/g).join(" ")}</code> ${behaviour.replaceAll("_", " ")}</li>`;

const form = (complaint = "") =>
	page(`<h1>Add a test card</h1>
	<p>This is a sandbox. No money moves, and only these numbers work:</p>
	<ul>${TEST_CARDS.map(listTestCard).join("")}</ul>
	<form method="post">
		<label>Card number <input name="number" inputmode="numeric" autocomplete="off" required></label>
		<p role="alert">${complaint}</p>
		<button>Save card</button>
	</form>`);

/** The processor's own card page, which keeps card numbers away from the app and the API. */
export const createSandboxPage = ({ finishSetup }) =>
	express
		.Router()
		.get(`${SANDBOX_PATH}/:setupId`, (_request, response) => response.send(form()))
		.post(`${SANDBOX_PATH}/:setupId`, express.urlencoded(), async (request, response) => {
			const typed = String(request.body?.number).replace(/[\s-]/g, "");
			const card = TEST_CARDS.find(({ number }) => number === typed);
			if (!card) {
				response.status(422).send(form("Use one of the test numbers above."));
			} else if (await finishSetup(request.params.setupId, card)) {
				response.send(
					page("<h1>Card saved</h1><p>Close this page to go back to the app.</p>"),
				);
			} else {
				response
					.status(410)
					.send(page("<h1>This link was used</h1><p>Ask the app for a new one.</p>"));
			}
		});
