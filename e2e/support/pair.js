import { SAMPLE_PLACES } from "../../backend/demo/sampleRegion/index.js";
import { SMALL_PHONE } from "./browser.js";
import { openCustomerAt } from "./customer.js";
import { openDriverAt } from "./driver.js";

/** A customer's `page` and an online driver's `cab`, both on small phones. */
export const openBoth = async (
	product,
	{ customerAt, truckAt = SAMPLE_PLACES.pickup, truckType, vehicle } = {},
) => {
	const [{ customer, page }, { page: cab }] = await Promise.all([
		openCustomerAt(product, customerAt, { vehicle }),
		openDriverAt(product, truckAt, {
			truckType,
			viewport: SMALL_PHONE,
		}),
	]);
	await page.setViewportSize(SMALL_PHONE);
	return { customer, page, cab };
};
