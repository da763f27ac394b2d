import { fireEvent, screen } from "@testing-library/react-native";
import { FlashList } from "@shopify/flash-list";
import { NOT_APPROVED_REASONS } from "@towtruck/common";
import {
	BROKEN_LINK,
	DRIVER,
	aJob,
	inSeconds,
	passTime,
	phone,
	renderApp,
	server,
	tap,
	type,
} from "./support";
import { renderDriver } from "./support/driver";

const toggle = () => screen.getByRole("switch", { name: /^(Go online|Online)/ });

test.each(Object.entries(NOT_APPROVED_REASONS))(
	"a %s driver's toggle is disabled, with the reason",
	async (verification, reason) => {
		await renderDriver({ verification });
		expect(toggle()).toBeDisabled();
		expect(screen.getByText(reason)).toBeOnTheScreen();
	},
);

test("without location permission the toggle is disabled until it is given", async () => {
	phone.locationPermission = "denied";
	await renderDriver();
	expect(toggle()).toBeDisabled();
	expect(screen.getByText("Location is off")).toBeOnTheScreen();

	phone.locationPermission = "granted";
	await tap("Allow location");
	expect(toggle()).toBeEnabled();
});

test("a driver set offline for missed offers is told, until they go online again", async () => {
	await renderDriver({ offline_reason: "missed_offers" });
	expect(screen.getByText(/^3 offers in a row/)).toBeOnTheScreen();
	await tap(/^(Go online|Online)/, "switch");
	expect(toggle()).toBeChecked();
	expect(screen.queryByText(/offers in a row/)).toBeNull();
});

test("home shows the phone's day of earnings, and New before the first rating", async () => {
	await renderDriver({ rating_avg: null, rating_count: 0 });
	expect(await screen.findByText("€120.00")).toBeOnTheScreen();
	expect(screen.getByText("New")).toBeOnTheScreen();
	expect(server.requestsTo("GET /driver/earnings")[0].query).toEqual({
		time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
	});
});

test("an account that does not load offers a retry", async () => {
	server.on("GET /driver/account", BROKEN_LINK);
	await renderApp({ profile: DRIVER });
	expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("editing says when it needs a new review, and asks before it is thrown away", async () => {
	await renderDriver();
	await tap(/^Truck and documents/);
	await tap("Roadside", "checkbox");
	expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
	await type("Plate", "TT 200");
	expect(screen.getByText(/takes you offline/)).toBeOnTheScreen();

	await tap("Back");
	await tap("Keep editing");
	expect(screen.getByDisplayValue("TT 200")).toBeOnTheScreen();
});

test("Earnings shows commission owed, and pages through jobs and payouts", async () => {
	const common = { currency: "EUR", at: inSeconds(0), earned: 0, cash_held: 0 };
	const job = { kind: "job", service: "roadside", job_id: aJob().id, earned: 4000 };
	const payout = { kind: "payout", job_id: null, amount: -9000 };
	server.on("GET /driver/ledger", ({ query }) =>
		query.cursor
			? { items: [{ ...common, ...payout, id: "b" }], next_cursor: null }
			: { items: [{ ...common, ...job, id: "a" }], next_cursor: 7 },
	);
	await renderDriver();
	await tap(/^Earnings/);
	expect(await screen.findByText("+€40.00")).toBeOnTheScreen();
	expect(screen.getByText("Commission owed")).toBeOnTheScreen();

	fireEvent(screen.UNSAFE_getByType(FlashList), "endReached");
	await passTime();
	expect(await screen.findByText("€90.00")).toBeOnTheScreen();
});
