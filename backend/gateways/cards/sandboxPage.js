import express from "express";
import { plainPage } from "../plainPage.js";

export const SANDBOX_PATH = "/sandbox/cards";
export const BANK_PATH = "/sandbox/bank";

export const TEST_CARDS = Object.entries({
	succeeds: "4242424242424242",
	declines: "4000000000000002",
	fails_at_capture: "4000000000000341",
	asks_to_confirm: "4000000000003220",
	refuses_refunds: "4000000000005126",
	delays_refunds: "4000000000007726",
}).map(([behaviour, number]) => ({ number, brand: "Visa", behaviour }));

const listTestCard = ({ number, behaviour }) =>
	`<li><code>${number.match(/.{4}/g).join(" ")}</code> ${behaviour.replaceAll("_", " ")}</li>`;

const cardForm = (complaint = "") =>
	plainPage(
		"Add a test card",
		`<p>This is a sandbox. No money moves, and only these numbers work:</p>
		<ul>${TEST_CARDS.map(listTestCard).join("")}</ul>
		<form method="post">
			<label>Card number <input name="number" inputmode="numeric" autocomplete="off" required></label>
			<p role="alert">${complaint}</p>
			<button>Save card</button>
		</form>`,
	);

const BANK_FORM = plainPage(
	"Confirm this payment",
	`<p>This is a sandbox, playing your bank. No money moves.</p>
	<form method="post">
		<button name="answer" value="approve">Approve</button>
		<button name="answer" value="refuse">Refuse</button>
	</form>`,
);

const finish = (response, isDone, title) =>
	isDone
		? response.send(plainPage(title, "<p>Close this page to go back to the app.</p>"))
		: response
				.status(410)
				.send(plainPage("This link was used", "<p>Ask the app for a new one.</p>"));

/** The processor's own pages, which keep card numbers and banks away from the app and the API. */
export const createSandboxPage = ({ finishSetup, answerForBank }) =>
	express
		.Router()
		.get(`${SANDBOX_PATH}/:id`, (_request, response) => response.send(cardForm()))
		.post(`${SANDBOX_PATH}/:id`, express.urlencoded(), async (request, response) => {
			const typed = String(request.body?.number).replace(/[\s-]/g, "");
			const card = TEST_CARDS.find(({ number }) => number === typed);
			if (card)
				finish(response, await finishSetup(request.params.id, card), "Card saved");
			else response.status(422).send(cardForm("Use one of the test numbers above."));
		})
		.get(`${BANK_PATH}/:id`, (_request, response) => response.send(BANK_FORM))
		.post(`${BANK_PATH}/:id`, express.urlencoded(), async (request, response) => {
			const isApproved = request.body?.answer === "approve";
			const isDone = await answerForBank(request.params.id, isApproved);
			finish(response, isDone, isApproved ? "Payment approved" : "Payment refused");
		});
