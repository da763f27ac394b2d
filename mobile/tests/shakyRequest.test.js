import { act, screen } from "@testing-library/react-native";
import { EVENTS, HOUR_MS, MINUTE_MS } from "@towtruck/common";
import { useDraft } from "../stores/draft";
import { addJobPhotos, useJobPhotos } from "../stores/jobPhotos";
import {
	BROKEN_LINK,
	CUSTOMER,
	VEHICLE,
	aJob,
	hear,
	inSeconds,
	leaveApp,
	listOf,
	passTime,
	phone,
	realtime,
	refuse,
	renderApp,
	returnToApp,
	server,
	tap,
	type,
} from "./support";
import { misses, restartApp, sees, setSignal, tapAgain } from "./support/mishaps";

const CONFIRM = "POST /jobs/:id/confirm";
const FAR_NORTH = { latitude: 62.3, longitude: -6.77, accuracy: 10 };
const SIDES = [90, 270].map(heading => ({
	heading,
	label: `Towards ${heading}`,
	lat: 62 + heading / 1e6,
	lng: -6.77,
}));

const unassigned = (status, changes) =>
	aJob({ status, driver_id: null, driver: null, assigned_at: null, ...changes });
const aQuote = changes => unassigned("quoted", { version: 1, ...changes });
const noDriver = changes =>
	unassigned("no_driver", { ended_at: inSeconds(0), ...changes });
const bodiesOf = route => server.requestsTo(route).map(request => request.body);

beforeEach(() => {
	server.on("GET /geo/reverse", { label: "1 Harbour Road", carriageways: [] });
	server.on(
		"GET /geo/search",
		listOf({ label: "2 Quay Street", lat: 62.02, lng: -6.78, kind: "address" }),
	);
	server.on("POST /jobs", aQuote());
});

const openForm = async (tile = /^Breakdown, /) => {
	await renderApp({ profile: CUSTOMER });
	await tap(tile);
};

const openQuote = async () => {
	await openForm();
	await tap("Get price");
};

const searchFrom = async row => {
	await tap(row);
	await type("Search for a place", "2 quay");
	await passTime(500);
	await tap(/^2 Quay Street/);
};

describe("a second tap", () => {
	test("confirms no unseen price, and cancels no search", async () => {
		server.on(CONFIRM, unassigned("searching"));
		await openQuote();
		await tapAgain("Confirm");
		expect(bodiesOf(CONFIRM)).toEqual([]);

		await tap("Confirm");
		await tapAgain("Cancel for free");
		expect(bodiesOf("POST /jobs/:id/cancel")).toEqual([]);
		sees("1 Harbour Road");
	});

	test("confirms no renewed price", async () => {
		server.on("POST /jobs", aQuote({ expires_at: inSeconds(-1) }));
		await openQuote();
		server.on("POST /jobs", aQuote({ id: CUSTOMER.id, price: 7500 }));
		await tap("Get a new price");
		await tapAgain("Confirm", 150);
		expect(bodiesOf(CONFIRM)).toEqual([]);
	});
});

describe("the pickup", () => {
	test("that was searched hours ago gives way to where the phone is now", async () => {
		await openForm();
		await searchFrom(/^Pickup, /);
		await tap("Back");
		sees("2 Quay Street");
		await leaveApp();
		jest.setSystemTime(Date.now() + 2 * HOUR_MS);
		phone.coords = FAR_NORTH;
		await returnToApp();
		await tap(/^Breakdown, /);
		await tap("Get price");
		expect(bodiesOf("POST /jobs")).toMatchObject([{ pickup_lat: FAR_NORTH.latitude }]);
	});

	test("waits for a fix that is on its way, even a slow one", async () => {
		await renderApp({ profile: CUSTOMER });
		Object.assign(phone, { coords: FAR_NORTH, fixDelayMs: 12_000 });
		await tap(/^Breakdown, /);
		await tap("Get price");
		sees("Finding where you are…");
		await passTime(12_000);
		await screen.findByText("Your fixed price");
		expect(bodiesOf("POST /jobs")).toMatchObject([{ pickup_lat: FAR_NORTH.latitude }]);
	});

	test("keeps its house and its warning when a direction is chosen", async () => {
		phone.coords = { ...phone.coords, accuracy: 400 };
		server.on("GET /geo/reverse", { label: "7 Ring Road", carriageways: SIDES });
		await openForm();
		await tap("Towards 270", "radio");
		sees("Your location may be 400 m out");
		await tap("The pin is right");
		await tap("Get price");
		expect(bodiesOf("POST /jobs")).toMatchObject([
			{ pickup_address: "7 Ring Road", pickup_heading: 270 },
		]);
	});

	test("is looked up again after a failure, so that the direction is asked", async () => {
		server.on("GET /geo/reverse", BROKEN_LINK);
		await openForm();
		await tap("Get price");
		server.on("GET /geo/reverse", { label: "M1", carriageways: SIDES });
		await tap("Try again");
		await screen.findByText("Still needed: your direction.");
		expect(bodiesOf("POST /jobs")).toEqual([]);
	});

	test("can be searched from Home when location is denied, with a spinner while it is slow", async () => {
		phone.locationPermission = "denied";
		await renderApp({ profile: CUSTOMER });
		await tap(/^Help at: /);
		await type("Search for a place", "2 quay");
		await passTime(500);
		await screen.findByText("2 Quay Street");
		expect(screen.queryByLabelText("Searching")).toBeNull();
		server.on("GET /geo/search", () => new Promise(() => {}));
		await type("Search for a place", "2 quay st");
		await passTime(2000);
		expect(screen.getByLabelText("Searching")).toBeOnTheScreen();
		await tap(/^2 Quay Street/);
		await tap(/^Transport, /);
		await tap("Get price");
		sees("2 Quay Street");
		sees("Still needed: the drop-off.");
	});
});

describe("what was entered", () => {
	test("a quote and its card are there after a restart", async () => {
		server.on("GET /cards", listOf({ id: "card-1", brand: "Visa", last4: "4242" }));
		server.on(CONFIRM, unassigned("searching"));
		await openQuote();
		await tap(/4242/, "radio");
		await restartApp(() => jest.setSystemTime(Date.now() + 4 * MINUTE_MS));
		await screen.findByRole("radio", { name: /4242/, checked: true });
		await tap("Confirm");
		expect(bodiesOf(CONFIRM)).toMatchObject([{ card_id: "card-1" }]);
		expect(bodiesOf("POST /jobs")).toHaveLength(1);
	});

	test("a first vehicle survives a restart, and a lost reply stores it once", async () => {
		server.on("GET /vehicles", listOf());
		server.on("POST /vehicles", BROKEN_LINK);
		await openForm();
		for (const label of ["Make", "Model", "Plate"]) await type(label, "V60");
		await type("Year", "2020");
		await tap("Save vehicle");
		await restartApp();
		await tap(/^Continue your request/);
		server.on("POST /vehicles", ({ body }) => body);
		await tap("Save vehicle");
		const [first, second] = bodiesOf("POST /vehicles");
		expect(second).toEqual({ ...first, make: "V60", id: expect.any(String) });
		expect(second.id).toBe(first.id);
	});

	test("a confirm with no reply is found again, though its search ended meanwhile", async () => {
		server.on(CONFIRM, BROKEN_LINK);
		server.on("GET /jobs/:id", BROKEN_LINK);
		await openQuote();
		await tap("Confirm");
		await restartApp(() => server.on("GET /jobs/:id", noDriver()));
		await screen.findByText("No driver could take it");
	});

	test("with the socket down, a job that stands in the way is shown", async () => {
		await openQuote();
		act(realtime.drop);
		server.on(CONFIRM, refuse(409, "job_active", "You already have a job."));
		server.on("GET /jobs", listOf(unassigned("searching", { id: CUSTOMER.id })));
		await tap("Confirm");
		await screen.findByText("Finding your driver");
	});

	test("a cancelled search keeps its request, and its waiting photo goes with it", async () => {
		const job = unassigned("searching", { note: "By the gate" });
		const photo = `/photos/${CUSTOMER.id}`;
		server.on("POST /jobs/:id/photos", BROKEN_LINK);
		server.on("POST /jobs/:id/cancel", {
			...job,
			status: "cancelled",
			cancelled_by: "customer",
			version: 4,
		});
		await renderApp({ profile: CUSTOMER, job });
		act(() => addJobPhotos(job, "request", [photo]));
		await tap("Cancel for free");
		await tap("Back to the request");
		expect(screen.getByLabelText("Note")).toHaveDisplayValue("By the gate");
		expect(useDraft.getState().photos).toEqual([photo]);
		expect(useJobPhotos.getState().unsent).toEqual([]);
	});
});

describe("a way on", () => {
	test("when the vehicles cannot be loaded, nobody is told to save one", async () => {
		server.on("GET /vehicles", BROKEN_LINK);
		await openForm();
		misses("Save your vehicle to get a price.");
		server.on("GET /vehicles", listOf(VEHICLE));
		await leaveApp();
		await returnToApp();
		await screen.findByText("Toyota Yaris");
	});

	test("trying again with a deleted vehicle opens the request", async () => {
		server.on(CONFIRM, refuse(409, "quote_expired", "Expired."));
		await renderApp({ profile: CUSTOMER, job: unassigned("searching") });
		await hear(EVENTS.jobStatus, noDriver({ version: 4, vehicle_id: null }));
		await tap("Try again");
		sees(/^That vehicle was deleted/);
		expect(screen.getByRole("button", { name: "Get price" })).toBeOnTheScreen();
	});

	test("a vehicle that is already gone counts as deleted", async () => {
		await renderApp({ profile: CUSTOMER });
		for (const name of ["Settings", "Vehicles", /^Toyota/, "Delete vehicle"])
			await tap(name);
		server.on("GET /vehicles", listOf());
		await tap("Delete");
		await screen.findByText("No vehicles yet");
	});

	test('"No connection." goes when the connection is back', async () => {
		await openForm();
		await setSignal(false);
		await tap("Get price");
		expect(screen.getAllByText("No connection.")).not.toEqual([]);
		await setSignal(true);
		misses("No connection.");
	});
});
