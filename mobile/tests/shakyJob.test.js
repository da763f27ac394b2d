import { act, screen } from "@testing-library/react-native";
import { EVENTS } from "@towtruck/common";
import { api } from "../services/api";
import { refreshDriverAccount, useDriverAccount } from "../stores/driverAccount";
import { giveUpJob } from "../stores/driverJob";
import { setPreferences, usePreferences } from "../stores/preferences";
import { signOut } from "../stores/session";
import {
	BROKEN_LINK,
	CUSTOMER,
	DRIVER,
	DRIVER_ACCOUNT,
	aJob,
	anOffer,
	hear,
	inSeconds,
	listOf,
	passTime,
	phone,
	realtime,
	refuse,
	renderApp,
	server,
	tap,
	type,
} from "./support";
import { renderDriver } from "./support/driver";
import { misses, sees, setSignal, tapAgain } from "./support/mishaps";

const MESSAGES = "GET /jobs/:id/messages";
const SEND = "POST /jobs/:id/messages";
const TAP = "POST /jobs/:id/status";

const ended = (status, changes) =>
	aJob({ status, version: 9, ended_at: inSeconds(0), ...changes });
const aMessage = (sender, body, changes) => ({
	id: body,
	job_id: aJob().id,
	driver_id: DRIVER.id,
	sender_id: sender.id,
	body,
	at: inSeconds(0),
	...changes,
});
const alerts = () => phone.alerts.map(({ title }) => title);
const answers = () => realtime.sent.filter(({ event }) => event === EVENTS.offerResponse);

const offerArrives = async () => {
	const offer = anOffer({ job_id: CUSTOMER.id });
	server.on("GET /driver/offers", listOf(offer));
	await hear(EVENTS.offer, offer);
	return offer;
};

beforeEach(() => {
	server.on(MESSAGES, listOf());
	server.on(SEND, ({ body, id }) =>
		aMessage(server.profile, body.body, { id: body.id, job_id: id }),
	);
});

describe("a driver", () => {
	test("who taps twice answers one offer, and does not arrive", async () => {
		await renderDriver({ online: true });
		await offerArrives();
		await tap("Decline");
		await offerArrives();
		await tapAgain("Decline");
		expect(answers()).toHaveLength(1);

		await tap("Accept");
		await hear(EVENTS.jobStatus, aJob());
		await tapAgain("Arrived");
		expect(server.requestsTo(TAP)).toEqual([]);
	});

	test("who taps twice to finish a job does not accept the next offer", async () => {
		const job = aJob({
			status: "in_progress",
			payment_method: "card",
			drop_lat: null,
			drop_lng: null,
		});
		const finished = { ...job, status: "completed", version: 9, ended_at: inSeconds(0) };
		server.on(TAP, finished);
		await renderDriver({ online: true, job });
		await tap("Done");
		await offerArrives();
		await tapAgain("Accept");
		expect(server.requestsTo(TAP)).toHaveLength(1);
		expect(answers()).toEqual([]);
		await tap("Accept");
		expect(answers()).toHaveLength(1);
	});

	test("sees a cancellation through the next offer, and no question outlives the job", async () => {
		await renderDriver({ online: true, job: aJob() });
		await tap("Cancel job");
		await hear(EVENTS.jobStatus, ended("cancelled", { cancelled_by: "customer" }));
		expect(screen.queryByRole("button", { name: "Keep the job" })).toBeNull();
		await offerArrives();
		sees("Your last job was cancelled");
		await tap("Decline");
		sees("The customer cancelled");
	});

	test("is never told that a live offer has closed", async () => {
		await renderDriver({ online: true });
		await hear(EVENTS.offer, { ...(await offerArrives()), response: "expired" });
		sees("That offer is no longer open.");
		await offerArrives();
		misses("That offer is no longer open.");
	});

	test("is alerted when reassigned or set offline", async () => {
		await renderDriver({ online: true, job: aJob() });
		await hear(
			EVENTS.jobStatus,
			aJob({ status: "searching", driver_id: null, version: 4 }),
		);
		await hear(EVENTS.driverAccount, {
			...DRIVER_ACCOUNT,
			offline_reason: "missed_offers",
			version: 5,
		});
		expect(alerts()).toEqual(["This job is no longer yours", "You were set offline"]);
	});

	test("is not shown as waiting for offers while the server is unreachable", async () => {
		await renderDriver({ online: true });
		server.isDown = true;
		act(realtime.drop);
		await passTime(6000);
		sees("The server cannot be reached.");
		misses(/^Waiting for offers/);
		server.isDown = false;
		await passTime(6000);
		sees(/^Waiting for offers/);
	});

	test("whose cancel lost its reply is not told to try again", async () => {
		await renderDriver({ online: true, job: aJob() });
		server.on("POST /jobs/:id/cancel", BROKEN_LINK);
		server.on("GET /jobs/:id", refuse(404, "not_found", "That job was not found."));
		server.on("GET /jobs", listOf());
		await act(() => giveUpJob(aJob()));
		sees(/^Waiting for offers/);
		expect(alerts()).toEqual([]);
	});

	test("can remove a wrong photo", async () => {
		const job = aJob({ status: "arrived", pickup_photo_urls: [`/photos/${DRIVER.id}`] });
		await renderDriver({ online: true, job });
		server.on("GET /jobs/:id", { ...job, pickup_photo_urls: [], version: 4 });
		await tap("Remove Pickup photos 1");
		await tap("Remove");
		expect(server.requestsTo(`DELETE /jobs/:id/photos/${DRIVER.id}`)).toHaveLength(1);
		expect(screen.queryByRole("button", { name: "Open Pickup photos 1" })).toBeNull();
	});

	test("is told that another phone reports, and can take over", async () => {
		realtime.acknowledge = () => ({
			error: { code: "other_phone", message: "Another." },
		});
		await renderDriver({ online: true });
		await passTime(2000);
		sees("Another phone is on duty for you");
		await tap("Use this phone");
		misses("Another phone is on duty for you");
	});

	test("has a message written offline sent before the last tap, and is asked before losing either", async () => {
		server.on(TAP, ended("completed"));
		await renderDriver({
			online: true,
			job: aJob({ status: "in_progress", payment_method: "card" }),
		});
		await hear(EVENTS.message, aMessage(CUSTOMER, "Keys?"));
		await setSignal(false);
		await tap("1 new message");
		await type("Your message", "Under the mat");
		for (const name of ["Send", "Back", "Done", "Back to home", "Settings", "Sign out"])
			await tap(name);
		sees(/^Signing out now loses 1 status update and 1 message/);
		await tap("Stay signed in");
		await setSignal(true);
		const writes = server.requests.filter(({ route }) => [SEND, TAP].includes(route));
		expect(writes.map(({ route }) => route)).toEqual([SEND, TAP]);
	});
});

describe("a customer", () => {
	test("gets messages with the socket down, and sees them on Home", async () => {
		await renderApp({ profile: CUSTOMER, job: aJob() });
		await tap("Back");
		act(realtime.drop);
		server.on(MESSAGES, listOf(aMessage(DRIVER, "Which gate?")));
		await passTime(5000);
		sees("1 new message");
		expect(alerts()).toEqual(["New message"]);
	});

	test("is shown that the ETA is old while the server is unreachable", async () => {
		await renderApp({ profile: CUSTOMER, job: aJob() });
		server.isDown = true;
		act(realtime.drop);
		await passTime(5000);
		sees("Location delayed");
		sees("The server cannot be reached.");
	});

	test("in Chat tells the earlier driver from the new one, and learns of the arrival", async () => {
		server.on(
			MESSAGES,
			listOf(aMessage(DRIVER, "I am not coming"), aMessage(CUSTOMER, "Gate 4471")),
		);
		await renderApp({ profile: CUSTOMER, job: aJob() });
		await tap(/^Message/);
		misses("With your earlier driver");
		const driver = { ...aJob().driver, name: "Second driver" };
		await hear(
			EVENTS.jobStatus,
			aJob({ status: "arrived", driver_id: aJob().id, driver, version: 6 }),
		);
		sees("Second driver cannot see the messages above.");
		expect(screen.getByRole("button", { name: "See the job" })).toBeOnTheScreen();
		await tap("Send to your new driver");
		expect(server.requestsTo(SEND)).toMatchObject([{ body: { body: "Gate 4471" } }]);
	});

	test("is not thanked for a rating that was refused, and can still leave", async () => {
		const job = ended("completed");
		await renderApp({ profile: CUSTOMER, job });
		server.on("POST /jobs/:id/rating", refuse(409, "already_rated", "Already rated."));
		server.on("GET /jobs/:id", { ...job, rating: { stars: 2, comment: null } });
		await tap("5 stars", "radio");
		await tap("Send rating");
		sees("Already rated.");
		misses(/^Thank you/);
		await tap("Leave without rating");
		sees("What do you need?");
	});

	test("finds a report's outcome flagged in History, and still there beside a second report", async () => {
		const answered = {
			id: "1",
			status: "resolved",
			resolution: "We are sorry.",
			refund: 0,
		};
		const open = { id: "2", status: "open", reason: "And a dent" };
		const job = ended("completed");
		server.on("GET /jobs", ({ query }) =>
			query.status ? listOf() : listOf({ ...job, dispute: answered }),
		);
		server.on("GET /jobs/:id", { ...job, dispute: open, disputes: [answered, open] });
		await renderApp({ profile: CUSTOMER });
		await tap("History");
		await tap(/Report answered$/);
		await screen.findByText("We are sorry.");
		sees("And a dent");
	});

	test("can leave a job whose driver has been erased", async () => {
		await renderApp({
			profile: CUSTOMER,
			job: ended("completed", { driver: null, driver_id: null }),
		});
		await tap("Done");
		sees("What do you need?");
	});

	test("whose deletion lost its reply is told that it is under way", async () => {
		await renderApp({ profile: CUSTOMER });
		server.on("GET /me/spending", { amount_owed: 0, currency: "EUR" });
		server.on("DELETE /me", BROKEN_LINK);
		for (const name of ["Settings", "Delete my account", "Delete it"]) await tap(name);
		for (const route of ["GET /me", "POST /auth/refresh"])
			server.on(route, refuse(401, "unauthorised", "Sign in."));
		await act(() => api.get("/me").catch(() => {}));
		sees("Your account is being deleted.");
	});
});

test("neither a late reply nor a setting passes to the next person", async () => {
	await renderDriver();
	let answer;
	server.on("GET /driver/account", () => new Promise(resolve => (answer = resolve)));
	act(() => void setPreferences({ wantsNotifications: false, theme: "dark" }));
	refreshDriverAccount();
	await passTime();
	await act(signOut);
	answer(DRIVER_ACCOUNT);
	await passTime();
	expect(useDriverAccount.getState().account).toBeNull();
	expect(usePreferences.getState()).toEqual({ wantsNotifications: true, theme: "dark" });
});
