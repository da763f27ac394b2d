import { screen } from "@testing-library/react-native";
import { EVENTS } from "@towtruck/common";
import * as driverSummary from "../screens/customer/job/DriverSummary";
import * as statusCard from "../screens/customer/tracking/StatusCard";
import * as trackingMap from "../screens/customer/tracking/TrackingMap";
import {
	BROKEN_LINK,
	CUSTOMER,
	DRIVER,
	aJob,
	hear,
	inSeconds,
	listOf,
	passTime,
	refuse,
	renderApp,
	server,
	tap,
	type,
} from "./support";

const aPing = changes => ({
	job_id: aJob().id,
	lat: 62.02,
	lng: -6.77,
	heading: 180,
	eta_s: 420,
	at: inSeconds(0),
	...changes,
});

const openTracking = async () => {
	server.on("GET /jobs/:id/tracking", { ...aPing(), polyline: null });
	server.on("GET /jobs/:id/messages", listOf());
	await renderApp({ profile: CUSTOMER, job: aJob() });
	await screen.findByText("TT 100");
};

afterEach(() => jest.restoreAllMocks());

test("a ping renders the ETA once, and neither the map nor the driver's sheet", async () => {
	const parts = [
		jest.spyOn(statusCard, "StatusCard"),
		jest.spyOn(trackingMap, "TrackingMap"),
		jest.spyOn(driverSummary, "DriverSummary"),
	];
	await openTracking();
	for (const part of parts) {
		expect(part).toHaveBeenCalled();
		part.mockClear();
	}
	await hear(EVENTS.driverPing, aPing({ lat: 62.019, eta_s: 180 }));
	expect(screen.getByText("3 min")).toBeOnTheScreen();
	expect(parts.map(part => part.mock.calls.length)).toEqual([1, 0, 0]);
});

test("a cancel fee that has risen is shown before it is charged", async () => {
	const route = "POST /jobs/:id/cancel";
	await openTracking();
	server.on(route, refuse(409, "fee_changed", "The fee changed.", { fee: 1500 }));
	await tap("Cancel job");
	await tap("Yes, cancel");
	server.on(route, aJob({ status: "cancelled", version: 4, cancel_fee: 1500 }));
	await tap(/^Cancel and pay .*15/);
	expect(server.requestsTo(route).map(({ body }) => body.expected_fee)).toEqual([
		0, 1500,
	]);
	expect(screen.getByText("Job cancelled")).toBeOnTheScreen();
});

test("a message that failed is sent again under the same id, and Chat closes as read", async () => {
	const route = "POST /jobs/:id/messages";
	await openTracking();
	await hear(EVENTS.message, {
		id: "first",
		job_id: aJob().id,
		sender_id: DRIVER.id,
		body: "Where?",
		at: inSeconds(0),
	});
	await tap("Message, 1 new");
	server.on(route, BROKEN_LINK);
	await type("Your message", "By the bridge");
	await tap("Send");
	await passTime(10_000);
	server.on(route, ({ body, id }) => ({
		...body,
		job_id: id,
		sender_id: CUSTOMER.id,
		at: inSeconds(0),
	}));
	await tap("Send again");
	expect(screen.getAllByText("By the bridge")).toHaveLength(1);
	expect(screen.queryByText(/^Not sent/)).toBeNull();
	expect(new Set(server.requestsTo(route).map(({ body }) => body.id)).size).toBe(1);
	await tap("Back");
	expect(screen.getByRole("button", { name: "Message" })).toBeOnTheScreen();
});
