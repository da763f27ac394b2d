import { act, screen } from "@testing-library/react-native";
import { REQUEST_TIMEOUT_MS } from "@towtruck/common";
import {
	BROKEN_LINK,
	CUSTOMER,
	SILENCE,
	aJob,
	listOf,
	passTime,
	phone,
	refuse,
	renderApp,
	server,
	setConnected,
	tap,
	type,
} from "./support";

const HERE = { latitude: 62.01, longitude: -6.77, accuracy: 10, heading: null };
const aQuote = () =>
	aJob({ status: "quoted", version: 1, driver_id: null, driver: null });
const place = label => ({ label, lat: 62.02, lng: -6.78, kind: "address" });

const openRequest = async (coords = HERE) => {
	phone.coords = coords;
	server.on("GET /geo/reverse", { label: "1 Harbour Road", carriageways: [] });
	server.on("POST /jobs", aQuote());
	await renderApp({ profile: CUSTOMER });
	await tap(/^Breakdown, /);
};

const quotesAsked = () => server.requestsTo("POST /jobs").map(request => request.body);

test("with location denied, the pickup is set by hand", async () => {
	phone.locationPermission = "denied";
	await openRequest();
	await tap("Get price");
	expect(screen.getByText(/^Set the pickup: /)).toBeOnTheScreen();

	server.on("GET /geo/search", listOf(place("2 Quay Street")));
	await tap(/^Pickup, /);
	await type("Search for a place", "2 quay");
	await passTime(500);
	await tap("2 Quay Street");
	await tap("Get price");
	expect(quotesAsked()).toMatchObject([
		{ pickup_lat: 62.02, pickup_address: "2 Quay Street" },
	]);
});

test("a GPS that never answers is given up after 30 seconds", async () => {
	await openRequest(null);
	await passTime(30_000);
	expect(screen.getByText("Your location could not be found")).toBeOnTheScreen();
});

test("a rough fix is named, and needs a look at the pin", async () => {
	await openRequest({ ...HERE, accuracy: 640 });
	await tap("Get price");
	expect(screen.getByText("Your location may be 650 m out")).toBeOnTheScreen();
	expect(quotesAsked()).toEqual([]);
	await tap("The pin is right");
	await tap("Get price");
	expect(quotesAsked()).toHaveLength(1);
});

test("on a divided road, the GPS heading picks the carriageway", async () => {
	const sides = [90, 270].map(heading => ({
		heading,
		label: `Towards ${heading}`,
		lat: 62 + heading / 1e6,
		lng: -6.77,
	}));
	phone.coords = { ...HERE, heading: 262, speed: 3 };
	server.on("GET /geo/reverse", { label: "M1", carriageways: sides });
	server.on("POST /jobs", aQuote());
	await renderApp({ profile: CUSTOMER });
	await tap(/^Breakdown, /);
	await tap("Get price");
	expect(quotesAsked()).toMatchObject([
		{ pickup_heading: 270, pickup_lat: sides[1].lat },
	]);
});

test.each([
	["Heath Cross (M1 junction 14)", "Heath Cross (M1 junction 14), westbound"],
	["M1 westbound, by the bridge", "M1 westbound, by the bridge"],
	["M1 eastbound, by the bridge", "M1 Westbound"],
])("a pickup found as %s tells the driver its side", async (label, pickup_address) => {
	await openRequest();
	const carriageways = Object.entries({ Eastbound: 90, Westbound: 270 }).map(
		([bound, heading]) => ({
			...place(`${bound}, towards Ashby`),
			heading,
			address: `M1 ${bound}`,
		}),
	);
	server.on("GET /geo/reverse", { label: "M1", carriageways });
	server.on("GET /geo/search", listOf(place(label)));
	await tap(/^Pickup, /);
	await type("Search for a place", "M1");
	await passTime(500);
	await tap(/M1/);
	await tap(/^Westbound/, "radio");
	await screen.findByText(pickup_address);
	await tap("Get price");
	expect(quotesAsked()).toMatchObject([{ pickup_address, pickup_heading: 270 }]);
});

test.each([
	[false, 0],
	[null, 1],
])("when the network state is %s, %i requests go out", async (state, count) => {
	await openRequest();
	act(() => setConnected(state));
	await passTime();
	await tap("Get price");
	expect(quotesAsked()).toHaveLength(count);
	expect(screen.queryAllByText("No connection.").length > 0).toBe(state === false);
});

test("a silent server gives a retry at 15 seconds, which is the same request", async () => {
	await openRequest();
	await type("Note", "By the gate");
	server.on("POST /jobs", SILENCE);
	await tap("Get price");
	await passTime(REQUEST_TIMEOUT_MS);
	server.on("POST /jobs", aQuote());
	await tap("Try again");
	const [first, second] = quotesAsked();
	expect(second).toEqual({
		...first,
		note: "By the gate",
		request_id: expect.any(String),
	});
	expect(second.request_id).toBe(first.request_id);
});

test("a double tap on Confirm sends one confirm", async () => {
	await openRequest();
	await tap("Get price");
	server.on("POST /jobs/:id/confirm", SILENCE);
	await tap("Confirm");
	await tap("Confirm");
	expect(server.requestsTo("POST /jobs/:id/confirm")).toHaveLength(1);
});

test("a refused route is explained, and the form keeps what was typed", async () => {
	await openRequest();
	await type("Note", "By the gate");
	server.on(
		"POST /jobs",
		refuse(422, "no_road_nearby", "The pickup is far from a road."),
	);
	await tap("Get price");
	expect(screen.getByText("The pickup is far from a road.")).toBeOnTheScreen();
	expect(screen.getByLabelText("Note")).toHaveDisplayValue("By the gate");
});

test("a slow search reply never replaces a newer one, and a failed one can be tried again", async () => {
	await openRequest();
	const slowly = answer => new Promise(resolve => setTimeout(resolve, 5000, answer));
	server.on("GET /geo/search", ({ query: { q } }) =>
		q === "old" ? slowly(listOf(place("Old Road"))) : listOf(place("New Road")),
	);
	await tap(/^Pickup, /);
	for (const text of ["old", "new"]) {
		await type("Search for a place", text);
		await passTime(500);
	}
	await passTime(6000);
	expect(screen.getByText("New Road")).toBeOnTheScreen();
	expect(screen.queryByText("Old Road")).toBeNull();

	server.on("GET /geo/search", BROKEN_LINK);
	await type("Search for a place", "other");
	await passTime(500);
	expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("streets that share a name are told apart by their distance", async () => {
	await openRequest();
	const street = place("Church Street");
	server.on("GET /geo/search", listOf(street, { ...street, lat: 62.2 }));
	await tap(/^Pickup, /);
	await type("Search for a place", "church");
	await passTime(500);
	expect(
		await screen.findByRole("button", { name: "Church Street, 1.2 km" }),
	).toBeOnTheScreen();
	await tap("Church Street, 21.1 km");
	await tap("Get price");
	expect(quotesAsked()).toMatchObject([{ pickup_lat: 62.2 }]);
});

test("what a search could not find stands out, and stays in the address", async () => {
	await openRequest();
	const label = "Ring Road (A12), Ashby (marker 61.5 not found)";
	server.on("GET /geo/search", listOf(place(label)));
	await tap(/^Pickup, /);
	await type("Search for a place", "A12 km 61.5");
	await passTime(500);
	await tap("Ring Road (A12), Marker 61.5 not found, Ashby, 1.2 km");
	await tap("Get price");
	expect(quotesAsked()).toMatchObject([{ pickup_address: label }]);
});

test("a flat tyre with no spare suggests a tow", async () => {
	phone.coords = HERE;
	await renderApp({ profile: CUSTOMER });
	await tap(/^Roadside, /);
	await tap("Tyre change", "radio");
	await tap("No", "radio");
	await tap("Ask for a tow instead");
	expect(screen.getByRole("button", { name: /^Drop-off, / })).toBeOnTheScreen();
	expect(screen.getByRole("radio", { name: "Flat tyre" })).toBeChecked();
	expect(screen.getByText("Do the wheels roll?")).toBeOnTheScreen();
});

test("the wrong fuel leaves no choice but a tow", async () => {
	await openRequest();
	await tap("Wrong fuel", "radio");
	expect(screen.getByText(/^Do not start the engine/)).toBeOnTheScreen();
	expect(screen.queryByText("Help on the spot")).toBeNull();
	expect(screen.getByRole("button", { name: /^Drop-off, / })).toBeOnTheScreen();
});
