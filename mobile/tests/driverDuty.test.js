import { act, screen } from "@testing-library/react-native";
import { encode } from "@googlemaps/polyline-codec";
import { EVENTS, metresBetween } from "@towtruck/common";
import { signOut } from "../stores/session";
import {
	BROKEN_LINK,
	CONFIG,
	DRIVER_ACCOUNT,
	aJob,
	anOffer,
	hear,
	inSeconds,
	listOf,
	passTime,
	phone,
	realtime,
	server,
	tap,
	wakeLocationTask,
} from "./support";
import { renderDriver } from "./support/driver";

const socketPings = () =>
	realtime.sent
		.filter(({ event }) => event === EVENTS.driverPing)
		.map(sent => sent.payload);
const httpPings = () => server.requestsTo("POST /driver/ping");

const gapsInSeconds = pings =>
	pings.slice(1).map((ping, i) => (Date.parse(ping.at) - Date.parse(pings[i].at)) / 1000);

const assignJob = () => {
	server.on("GET /jobs/:id", aJob());
	return hear(EVENTS.jobStatus, aJob());
};

const toggle = () => tap(/^(Go online|Online)/, "switch");

test("a phone that refuses the location task asks the driver to keep the app open", async () => {
	phone.allowsLocationTask = false;
	await renderDriver();
	await toggle();
	expect(screen.getByText("Keep the app open")).toBeOnTheScreen();
	await passTime(31_000);
	expect(socketPings().length).toBeGreaterThan(0);
});

test("going online starts a foreground service, and going offline ends it and the pings", async () => {
	await renderDriver();
	expect(phone.locationTask).toBeNull();

	await toggle();
	expect(server.requestsTo("PUT /driver/online")[0].body).toMatchObject({
		online: true,
		lat: 62.01,
	});
	expect(phone.locationTask.options).toMatchObject({
		foregroundService: expect.any(Object),
		distanceInterval: 0,
		pausesUpdatesAutomatically: false,
	});

	await toggle();
	await passTime(60_000);
	expect(phone.locationTask).toBeNull();
	expect(socketPings()).toEqual([]);
});

test("a parked truck pings every 30 s, and every 5 s on a job", async () => {
	await renderDriver({ online: true });
	await passTime(95_000);
	expect(gapsInSeconds(socketPings())).toEqual([30, 30, 30]);

	realtime.sent.length = 0;
	await assignJob();
	await passTime(17_000);
	expect(gapsInSeconds(socketPings())).toEqual([5, 5, 5]);
	expect(httpPings()).toEqual([]);
});

test("pings are dated by the server's clock", async () => {
	server.clockOffsetMs = -3_600_000;
	await renderDriver({ online: true });
	await passTime(1000);
	expect(socketPings().map(ping => ping.at)).toEqual([inSeconds(-3600)]);
});

test("a failed ping is retried at once, and then long before the driver is stale", async () => {
	await renderDriver({ online: true });
	realtime.drop();
	server.on("POST /driver/ping", BROKEN_LINK);
	await passTime(1000);
	expect(httpPings()).toHaveLength(2);

	server.on("POST /driver/ping", {});
	await passTime(20_000);
	expect(httpPings()).toHaveLength(3);
});

test("with the socket down, an offer is found within 5 s and raises one notification", async () => {
	await renderDriver({ online: true });
	realtime.drop();
	await passTime(1000);
	server.on("GET /driver/offers", listOf(anOffer()));

	await passTime(5000);
	expect(screen.getByRole("button", { name: "Accept" })).toBeOnTheScreen();
	await passTime(10_000);
	expect(phone.alerts.map(alert => alert.title)).toEqual(["New offer: Breakdown"]);
});

test("with no screen, socket or timer, the task alone pings and finds an offer", async () => {
	await renderDriver({ online: true });
	screen.unmount();
	await passTime();
	jest.clearAllTimers();
	server.on("GET /driver/offers", listOf(anOffer()));
	phone.coords = { ...phone.coords, latitude: 62.02 };

	await wakeLocationTask();
	expect(httpPings().map(({ body }) => body.lat)).toEqual([62.02]);
	expect(phone.alerts).toHaveLength(1);

	// It also learns that the server has set the driver offline, and stops.
	server.on("GET /driver/account", { ...DRIVER_ACCOUNT, version: 9 });
	jest.setSystemTime(Date.now() + 30_000);
	await wakeLocationTask();
	await wakeLocationTask();
	expect(phone.locationTask).toBeNull();
});

test("a driver who is offline but on a job keeps pinging, until sign-out", async () => {
	await renderDriver({ job: aJob() });
	await passTime(1000);
	expect(phone.locationTask).not.toBeNull();

	await act(signOut);
	await passTime(60_000);
	expect(phone.locationTask).toBeNull();
	expect(socketPings()).toHaveLength(1);
});

test("when the GPS falls silent, the old position is not passed off as new", async () => {
	await renderDriver({ job: aJob() });
	phone.coords = null;
	await passTime(45_000);
	const count = socketPings().length;
	await passTime(30_000);
	expect(socketPings()).toHaveLength(count);
	expect(screen.getByText("Your position is unknown")).toBeOnTheScreen();
});

test("outside the demo's region, the truck drives the leg by itself in time", async () => {
	const driver_start = { lat: 62.04, lng: -6.77 };
	const pickup = { lat: 62.01, lng: -6.77 };
	server.on("GET /config", { ...CONFIG, demo: { driver_start, leg_seconds: 20 } });
	server.on("GET /jobs/:id/tracking", {
		...driver_start,
		job_id: aJob().id,
		at: inSeconds(0),
		eta_s: 600,
		polyline: encode([driver_start, pickup]),
	});
	phone.coords = { ...phone.coords, latitude: 48.85, longitude: 2.35 };
	await renderDriver();
	await toggle();
	expect(screen.getByText("Simulated position")).toBeOnTheScreen();
	expect(phone.locationTask).toBeNull();

	await assignJob();
	for (let second = 0; second < 11; second += 1) await passTime(1000);
	expect(screen.getByText("5 min")).toBeOnTheScreen();
	await passTime(10_000);
	expect(metresBetween(socketPings().at(-1), pickup)).toBeLessThan(1);
});
