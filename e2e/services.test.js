import { formatMoney } from "@towtruck/common";
import { expect, test } from "vitest";
import { SAMPLE_PLACES } from "../backend/demo/sampleRegion/index.js";
import { describeInBrowser, review } from "./support/browser.js";
import {
	choosePlace,
	confirm,
	getPrice,
	heading,
	openCustomerAt,
	radio,
	tile,
} from "./support/customer.js";
import {
	acceptOffer,
	button,
	finishWith,
	offerSheet,
	openDriverAt,
} from "./support/driver.js";
import { useProduct } from "./support/product.js";

const { pickup, threeKmAway, tenKmTo, farTown } = SAMPLE_PLACES;
const ON_THE_SPOT = ["Arrived", "Working", "Done"];
const TOW = ["Arrived", "Loaded", "Delivered"];

describeInBrowser(
	"each service, from its tile to its end, with both people in a browser",
	() => {
		const product = useProduct();

		const openBoth = async truckType => {
			const [{ customer, page }, driver] = await Promise.all([
				openCustomerAt(product, pickup, { vehicle: { drivable: false } }),
				openDriverAt(product, threeKmAway, { truckType }),
			]);

			/** Confirms what the form holds, and has the driver do it. */
			const seeThrough = async ({ pay = "Cash", driverSees, taps }) => {
				const quote = await getPrice(page);
				await radio(page, pay).click();
				await confirm(page);
				await offerSheet(driver.page).getByText(driverSees, { exact: true }).waitFor();
				await acceptOffer(driver.page);
				await finishWith(
					driver.page,
					...taps,
					...(pay === "Cash" ? ["Cash collected"] : []),
				);

				await page.getByText(/^Paid by/).waitFor();
				await page
					.getByText(formatMoney(quote.price, "EUR", { locale: "en-GB" }))
					.last()
					.waitFor();
				expect(await customer.get(`/jobs/${quote.id}`)).toMatchObject({
					status: "completed",
					amount_charged: quote.price,
				});
				await button(driver.page, /^Back to/).click();
			};

			const doJob = async ({ service, answers = [], to, ...rest }) => {
				await tile(page, service).click();
				for (const answer of answers) await radio(page, answer).last().click();
				if (to) await choosePlace(page, "Drop-off", to);
				await seeThrough(rest);
				await button(page, "Done").click();
			};
			return { page, doJob, seeThrough };
		};

		test("fuel, a tyre change and a jump start, by service van", async () => {
			const { doJob } = await openBoth("service_van");
			await doJob({
				service: "Roadside",
				answers: ["Fuel", "Diesel"],
				driverSees: "Diesel",
				taps: ON_THE_SPOT,
			});
			await doJob({
				service: "Roadside",
				answers: ["Tyre change"],
				driverSees: "Spare wheel",
				taps: ON_THE_SPOT,
			});
			await doJob({
				service: "Roadside",
				answers: ["Jump start"],
				pay: "Visa 4242",
				driverSees: "Jump start",
				taps: ON_THE_SPOT,
			});
		});

		test("transport and intercity, by carrier", async () => {
			const { doJob } = await openBoth("carrier");
			await doJob({
				service: "Transport",
				to: "Aldermouth Motors",
				driverSees: "Wheels roll",
				taps: TOW,
			});
			await doJob({
				service: "Intercity",
				to: farTown,
				pay: "Visa 4242",
				driverSees: "Intercity",
				taps: TOW,
			});
		});

		test("an accident tow, and a breakdown whose repair fails and becomes a tow, by flatbed", async () => {
			const { page, doJob, seeThrough } = await openBoth("flatbed");
			await doJob({
				service: "Accident tow",
				answers: ["No"],
				to: tenKmTo,
				driverSees: "Anyone hurt",
				taps: TOW,
			});

			await tile(page, "Breakdown").click();
			await radio(page, "Overheating").click();
			await seeThrough({
				driverSees: "Overheating",
				taps: ["Arrived", "Working", "Could not fix it: needs a tow", "It needs a tow"],
			});
			await review(page, "completion-needs-tow");
			await button(page, "Get a tow").click();
			await heading(page, "Breakdown").waitFor();
			await choosePlace(page, "Drop-off", threeKmAway);
			await seeThrough({ driverSees: "Overheating", taps: TOW });
		});
	},
);
