import { encode } from "@googlemaps/polyline-codec";
import { renderHook, screen } from "@testing-library/react-native";
import { EVENTS, measurePath } from "@towtruck/common";
import * as reanimated from "react-native-reanimated";
import { useGlide } from "../screens/customer/tracking/useGlide";
import { CUSTOMER, aJob, hear, inSeconds, passTime, renderApp, server } from "./support";

const CORNER = [
	[62, -6.77],
	[62.01, -6.77],
	[62.01, -6.75],
];

const aPing = changes => ({
	job_id: aJob().id,
	lat: 62,
	lng: -6.77,
	heading: 0,
	at: inSeconds(0),
	eta_s: 600,
	...changes,
});

const openTracking = () => {
	server.on("GET /jobs/:id/tracking", { ...aPing(), polyline: encode(CORNER) });
	return renderApp({ profile: CUSTOMER, job: aJob({ status: "en_route" }) });
};

test("the ETA follows each ping, and after 60 quiet seconds the location is delayed", async () => {
	await openTracking();
	await passTime(1000);
	await hear(EVENTS.driverPing, aPing({ eta_s: 240 }));
	expect(screen.getByText("4 min")).toBeOnTheScreen();
	await passTime(59_000);
	expect(screen.queryByText("Location delayed")).toBeNull();
	await passTime(2000);
	expect(screen.getByText("Location delayed")).toBeOnTheScreen();
});

test("the minutes do not flicker upwards, and a truck that will miss its time is late", async () => {
	server.on("GET /jobs/:id/tracking", { ...aPing(), polyline: encode(CORNER) });
	const job = aJob({ status: "en_route", assigned_at: inSeconds(0), eta_latest_s: 800 });
	await renderApp({ profile: CUSTOMER, job });
	await hear(EVENTS.driverPing, aPing({ eta_s: 620 }));
	await hear(EVENTS.driverPing, aPing({ eta_s: 640 }));
	expect(screen.getByText("10 min")).toBeOnTheScreen();
	expect(screen.getByText(/^at \d+:\d\d/)).toBeOnTheScreen();
	expect(screen.queryByText("Running late")).toBeNull();
	await hear(EVENTS.driverPing, aPing({ eta_s: 900 }));
	expect(screen.getByText("15 min")).toBeOnTheScreen();
	expect(screen.getByText("Running late")).toBeOnTheScreen();
});

test("a position dated in the future does not hold back the next", async () => {
	await openTracking();
	await hear(EVENTS.driverPing, aPing({ at: inSeconds(600) }));
	await hear(EVENTS.driverPing, aPing({ eta_s: 240 }));
	expect(screen.getByText("4 min")).toBeOnTheScreen();
});

test("a socket that has died silently does not hide the truck's arrival", async () => {
	await openTracking();
	server.on("GET /jobs/:id", aJob({ status: "arrived", version: 9 }));
	await passTime(25_000);
	expect(screen.getByText("Your truck has arrived")).toBeOnTheScreen();
});

test("the marker glides round a corner, not across it", async () => {
	const reducedMotion = jest.spyOn(reanimated, "useReducedMotion").mockReturnValue(false);
	const route = measurePath(CORNER);
	const { result, rerender } = renderHook(truck => useGlide(truck, route), {
		initialProps: aPing(),
	});
	await passTime(5000);
	rerender(aPing({ lat: 62.01, lng: -6.75 }));

	await passTime(2000);
	expect(result.current.lng).toBe(-6.77);
	expect(result.current.lat).toBeGreaterThan(62.005);
	await passTime(3000);
	expect(result.current).toMatchObject({ lat: 62.01, lng: -6.75, heading: 90 });
	reducedMotion.mockRestore();
});
