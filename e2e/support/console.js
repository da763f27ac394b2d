import { OPERATOR_CONTACT } from "../../backend/demo/cast.js";
import { capture, expectAccessible, openPage } from "./browser.js";

const DESK = { width: 1280, height: 900 };

/** Signs in by keyboard alone. */
export const signInAs = async (page, contact) => {
	await page.getByLabel("Your e-mail").fill(contact);
	await page.keyboard.press("Enter");
	const hint = await page.getByText("Your code is").textContent();
	await page.keyboard.type(hint.match(/\d+/)[0]);
	await page.keyboard.press("Enter");
};

export const openSignIn = ({ origin }, path = "") =>
	openPage(`${origin}/console/${path}`, { viewport: DESK, reducedMotion: "reduce" });

export const openConsole = async (product, path) => {
	const page = await openSignIn(product, path);
	await signInAs(page, OPERATOR_CONTACT);
	await page.getByText("Connected", { exact: true }).waitFor();
	return page;
};

export const goTo = async (page, section) => {
	await page.getByRole("dialog").waitFor({ state: "hidden" });
	await page.getByRole("navigation").getByRole("link", { name: section }).press("Enter");
	await page.getByRole("heading", { level: 1, name: section }).waitFor();
};

/** Opens an action's dialog, fills `fields` by their labels, and confirms. */
export const act = async (page, name, fields) => {
	const dialog = page.getByRole("dialog");
	if (!(await dialog.isVisible()))
		await page.getByRole("button", { name }).press("Enter");
	for (const [label, value] of Object.entries(fields))
		await dialog.getByLabel(label).fill(value);
	await dialog.getByRole("button", { name }).press("Enter");
};

export const inspect = async (page, name) => {
	await page
		.getByRole("status", { name: "Loading" })
		.first()
		.waitFor({ state: "detached" });
	await expectAccessible(page);
	await capture(page, `console-${name}`);
};
