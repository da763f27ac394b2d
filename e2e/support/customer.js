import { SAMPLE_PLACES } from "../../backend/demo/sampleRegion/index.js";
import { button, openAs } from "./driver.js";

/** The narrowest phone, at the sample pickup. */
export const SMALL_PHONE = {
	viewport: { width: 320, height: 640 },
	position: SAMPLE_PLACES.pickup,
};

export const radio = (page, name) => page.getByRole("radio", { name, exact: true });
export const heading = (page, name) => page.getByRole("heading", { name });
export const tile = (page, label) => button(page, new RegExp(`^${label}, `));

/** A new customer with a saved vehicle, at Home in a browser whose GPS says `position`. */
export const openCustomerAt = async (
	product,
	position = SAMPLE_PLACES.pickup,
	details,
) => {
	const customer = await product.addCustomer(details);
	const page = await openAs(product, customer.contact, { position });
	await heading(page, "What do you need?").waitFor();
	return { customer, page };
};

/** Searches for a place, or for a point's coordinates, and takes the first result. */
export const choosePlace = async (page, end, place) => {
	await button(page, new RegExp(`^${end}, `)).click();
	const text = typeof place === "string" ? place : `${place.lat}, ${place.lng}`;
	const answered = page.waitForResponse("**/geo/search*");
	await page.getByLabel("Search for a place").fill(text);
	const [{ label }] = (await (await answered).json()).items;
	await page
		.getByRole("button", { name: label.split(", ")[0] })
		.first()
		.click();
};

/** Gives the quote that the server made. */
export const getPrice = async (page, name = "Get price") => {
	const answered = page.waitForResponse(
		reply => reply.url().endsWith("/jobs") && reply.status() === 201,
	);
	await button(page, name).click();
	const quote = await (await answered).json();
	await button(page, "Confirm").waitFor();
	return quote;
};

export const confirm = async page => {
	await button(page, "Confirm").click();
	await heading(page, "Finding your driver").waitFor();
};
