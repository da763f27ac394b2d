import { screen } from "@testing-library/react-native";
import { EVENTS, MINUTE_MS } from "@towtruck/common";
import { useQuote } from "../stores/quote";
import {
	BROKEN_LINK,
	CUSTOMER,
	aJob,
	hear,
	inSeconds,
	listOf,
	passTime,
	phone,
	renderApp,
	server,
	tap,
} from "./support";
import { EARNINGS, renderDriver } from "./support/driver";

const FIRST = { id: "card-1", brand: "Visa", last4: "4242" };
const NEWEST = { id: "card-2", brand: "Visa", last4: "0341" };

const confirms = () =>
	server.requestsTo("POST /jobs/:id/confirm").map(({ body }) => body);

const openQuote = async cards => {
	phone.coords = { latitude: 62.01, longitude: -6.77, accuracy: 10, heading: null };
	server.on("GET /cards", cards);
	server.on("GET /geo/reverse", { label: "1 Harbour Road", carriageways: [] });
	server.on("POST /jobs", aJob({ status: "quoted", driver_id: null, driver: null }));
	server.on("GET /jobs", ({ query }) =>
		query.status ? listOf() : listOf(aJob({ payment_method: "card" })),
	);
	await renderApp({ profile: CUSTOMER });
	expect(useQuote.getState().lastPaymentMethod).toBe("card");
	await tap(/^Breakdown, /);
	await tap("Get price");
};

test("a quote starts from the card that was used last, and names it", async () => {
	await openQuote(listOf(NEWEST, { ...FIRST, is_last_used: true }));
	expect(await screen.findByText("€50.00 by Visa 4242")).toBeOnTheScreen();
	await tap("Confirm");
	expect(confirms()).toEqual([{ payment_method: "card", card_id: FIRST.id }]);
});

test("with the card list failing, no unseen card is sent", async () => {
	await openQuote(BROKEN_LINK);
	expect(await screen.findByText(/^Your cards did not load/)).toBeOnTheScreen();
	await tap("Confirm");
	expect(confirms()).toEqual([{ payment_method: "cash" }]);
});

test("No drivers tells of the hold and the debt, and tries the same card", async () => {
	const job = aJob({
		status: "no_driver",
		driver_id: null,
		ended_at: inSeconds(0),
		payment_method: "card",
		card: FIRST,
		amount_owed: 7500,
		amount_held: 12_500,
	});
	await renderApp({ profile: CUSTOMER, job });
	expect(await screen.findByText(/is being released.*makes €125.00/)).toBeOnTheScreen();
	await hear(EVENTS.jobStatus, { ...job, amount_held: 0, version: 9 });
	expect(screen.getByText(/your card is released/)).toBeOnTheScreen();
	await tap("Try again");
	expect(confirms()).toEqual([{ payment_method: "card", card_id: FIRST.id }]);
});

test("a driver hears that the capture failed", async () => {
	const job = aJob({
		status: "completed",
		ended_at: inSeconds(0),
		payment_method: "card",
	});
	await renderDriver({ job });
	await hear(EVENTS.jobStatus, { ...job, amount_unpaid: 5000, version: 9 });
	expect(await screen.findByText(/card could not be charged/)).toBeOnTheScreen();
});

test("Today follows a late payment, and starts again at midnight", async () => {
	jest.setSystemTime(new Date().setHours(23, 59, 0));
	await renderDriver();
	server.on("GET /driver/earnings", { ...EARNINGS, today: 13_200 });
	await hear(EVENTS.jobStatus, aJob({ status: "cancelled", ended_at: inSeconds(-9000) }));
	expect(await screen.findByText("€132.00")).toBeOnTheScreen();

	server.on("GET /driver/earnings", { ...EARNINGS, today: 0, today_jobs: 0 });
	await passTime(1.1 * MINUTE_MS);
	expect(screen.getByText("€0.00")).toBeOnTheScreen();
});

test("deleting an account names what is still owed", async () => {
	server.on("GET /me/spending", { amount_owed: 1500, currency: "EUR" });
	await renderApp({ profile: CUSTOMER });
	await tap("Settings");
	await tap("Delete my account");
	expect(await screen.findByText(/^You still owe €15.00/)).toBeOnTheScreen();
});

test("Tracking keeps the fixed price apart from what is owed", async () => {
	server.on("GET /jobs/:id/messages", listOf());
	await renderApp({ profile: CUSTOMER, job: aJob({ amount_owed: 1500 }) });
	expect(await screen.findByText("€50.00")).toBeOnTheScreen();
	expect(screen.getByText("€15.00")).toBeOnTheScreen();
});
