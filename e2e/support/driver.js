import { openPhone } from "./browser.js";

export const button = (page, name) =>
	page.getByRole("button", { name, exact: typeof name === "string" });

export const onlineSwitch = page =>
	page.getByRole("switch", { name: /^(Go online|Online)/ });
export const keysDialog = page => page.getByRole("dialog", { name: "Who has the keys?" });
export const offerSheet = page => page.getByRole("dialog", { name: "Offer" });

/** The Demo driver at Driver home. Their position is simulated. */
export const openDemoDriver = async (product, options) => {
	const page = await openPhone(`${product.origin}/app/`, options);
	await button(page, /Demo driver/).click();
	await onlineSwitch(page).waitFor();
	return page;
};

/** Signs in with the code that the demo gives out. */
export const openAs = async (product, contact, options) => {
	const page = await openPhone(`${product.origin}/app/`, options);
	await page.getByLabel("Phone number or e-mail").fill(contact);
	const reply = page.waitForResponse("**/auth/code");
	await button(page, "Send code").click();
	const { demo_code } = await (await reply).json();
	await page.getByLabel("Code", { exact: true }).fill(demo_code);
	return page;
};

export const goOnline = async page => {
	await onlineSwitch(page).click();
	await page.getByText(/^Waiting for offers/).waitFor();
};

/** A new approved driver, online in a browser whose GPS says `position`. */
export const openDriverAt = async (product, position, { truckType, ...options } = {}) => {
	const driver = await product.addDriver({ at: null, truckType });
	const page = await openAs(product, driver.contact, { position, ...options });
	await goOnline(page);
	return { driver, page };
};

export const acceptOffer = async page => {
	await button(offerSheet(page), "Accept").click();
	await button(page, "Arrived").waitFor();
};

/** Taps a step's button and, if the app asks, insists that the truck is at the place. */
export const takeStep = async (page, name) => {
	await button(page, name).click();
	const insist = button(page, "Yes, I am there");
	const whatFollows = {
		Arrived: button(page, /^(Loaded|Working)$/),
		Delivered: keysDialog(page),
	}[name];
	if (!whatFollows) return;
	await insist.or(whatFollows).waitFor();
	if (await insist.isVisible()) await insist.click();
	if (name === "Delivered")
		await button(keysDialog(page), "The customer has them").click();
};

/** Taps each named button in turn, and waits for the job to be complete. */
export const finishWith = async (page, ...names) => {
	for (const name of names) await takeStep(page, name);
	await page.getByRole("heading", { name: "Job complete" }).waitFor();
};

export const takePhoto = async (page, label) => {
	await button(page, `${label}: Camera`).click();
	await button(page, "Take photo").click();
	// The picture below may be an earlier one.
	await button(page, "Take photo").waitFor({ state: "detached" });
	await page
		.getByRole("img", { name: `${label} 1` })
		.first()
		.waitFor();
};
