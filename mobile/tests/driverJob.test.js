import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, act, screen } from "@testing-library/react-native";
import { EVENTS } from "@towtruck/common";
import { Linking } from "react-native";
import { useTapQueue } from "../stores/tapQueue";
import { aJob, hear, passTime, refuse, server, setConnected, tap, type } from "./support";
import { renderDriver } from "./support/driver";

const TAP = "POST /jobs/:id/status";
const TOW = {
	service: "transport",
	drop_lat: 62.1,
	drop_lng: -6.9,
	drop_address: "2 Garage Lane",
	distance_km: 12,
	duration_s: 900,
	payment_method: "card",
};

const sentTaps = () => server.requestsTo(TAP).map(request => request.body);

const openJob = changes => {
	let job = aJob(changes);
	server.on(TAP, ({ body }) => (job = { ...job, ...body, version: job.version + 1 }));
	return renderDriver({ online: true, job });
};

const step = async name => {
	await tap(name);
	await passTime(1000);
};

const connect = async isConnected => {
	act(() => setConnected(isConnected));
	await passTime();
};

test("offline taps move the screen on, survive a restart, and are sent in order once", async () => {
	await openJob(TOW);
	await connect(false);
	await step("Arrived");
	await step("Loaded");
	expect(screen.getByText("Waiting to send: Arrived, Loaded")).toBeOnTheScreen();
	expect(screen.getByText("15 min")).toBeOnTheScreen();

	screen.unmount();
	const saved = await AsyncStorage.getItem("towtruck.tapQueue");
	useTapQueue.setState(useTapQueue.getInitialState());
	await AsyncStorage.setItem("towtruck.tapQueue", saved);
	await useTapQueue.persist.rehydrate();
	await openJob(TOW);
	await tap("Delivered");
	await tap("Yes, I am there");
	await step("The customer has them");
	expect(screen.getByText("Job complete")).toBeOnTheScreen();
	expect(sentTaps()).toEqual([]);

	await connect(true);
	await passTime(20_000);
	expect(sentTaps().map(body => body.status)).toEqual([
		"arrived",
		"in_progress",
		"completed",
	]);
	expect(screen.queryByText(/^Waiting to send/)).toBeNull();
});

test("a tap with no verdict is repeated under its own id, and holds back the next", async () => {
	await openJob();
	server.on(TAP, refuse(503, "busy", "Try again."));
	await step("Arrived");
	await step("Working");
	await passTime(10_000);
	const [first, ...repeats] = sentTaps();
	expect(repeats.length).toBeGreaterThan(1);
	expect(repeats).toEqual(repeats.map(() => first));
});

test("a refused tap is explained, and the taps behind it are dropped", async () => {
	await openJob();
	await connect(false);
	await step("Arrived");
	await step("Working");
	const reason = 'That cannot be done while the job is "Cancelled".';
	server.on(TAP, refuse(409, "wrong_status", reason));
	server.on(
		"GET /jobs/:id",
		aJob({ status: "cancelled", cancelled_by: "customer", version: 9 }),
	);
	await connect(true);
	await passTime(10_000);
	for (const text of ["“Arrived” was not recorded", reason, "The customer cancelled"]) {
		expect(screen.getByText(text)).toBeOnTheScreen();
	}
	expect(sentTaps()).toHaveLength(1);
});

test("a double tap takes one step", async () => {
	await openJob();
	await tap("Arrived");
	await passTime(800);
	fireEvent.press(screen.getByRole("button", { name: "Working" }));
	await passTime();
	expect(sentTaps().map(body => body.status)).toEqual(["arrived"]);
});

test("navigation sets off for the pickup, and points to the drop-off once loaded", async () => {
	const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue();
	await openJob(TOW);
	await tap("Navigate to the pickup");
	expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining("62.01,-6.77"));
	expect(sentTaps()).toMatchObject([{ status: "en_route" }]);

	await step("Arrived");
	await step("Loaded");
	await tap("Navigate to the drop-off");
	expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining("62.1,-6.9"));
	expect(screen.queryByText("Cancel job")).toBeNull();
	expect(screen.queryByText(/Could not fix it/)).toBeNull();
});

test("the cash asked for includes an earlier debt, and can be reported unpaid", async () => {
	await openJob({ status: "in_progress", amount_owed: 1500 });
	await tap("Done");
	expect(screen.getByText("Collect €65.00 in cash")).toBeOnTheScreen();
	await tap("Not collected");
	await tap("Report and finish");
	expect(sentTaps()).toMatchObject([{ status: "completed", cash_collected: false }]);
	expect(screen.getByText(/reported as not collected/)).toBeOnTheScreen();
});

test("a repair that fails completes the job as needing a tow", async () => {
	await openJob({ status: "in_progress", service: "roadside", roadside_kind: "battery" });
	await tap("Could not fix it: needs a tow");
	await tap("It needs a tow");
	await tap("Cash collected");
	expect(sentTaps()).toMatchObject([
		{ status: "completed", needs_tow: true, cash_collected: true },
	]);
});

test("Delivered far from the drop-off asks first, and records where the keys are", async () => {
	await openJob({ ...TOW, status: "in_progress" });
	await tap("Delivered");
	expect(screen.getByText("You are 12.1 km from the drop-off")).toBeOnTheScreen();
	await tap("Yes, I am there");
	await tap("I left them somewhere");
	await tap("Save and finish");
	expect(sentTaps()).toEqual([]);
	await type("Where the keys are", "In the letterbox");
	await tap("Save and finish");
	expect(sentTaps()).toMatchObject([
		{ status: "completed", keys_left_at: "In the letterbox", lat: 62.01, lng: -6.77 },
	]);
});

test("a job that is taken away ends, even with taps waiting", async () => {
	await openJob();
	server.on(TAP, refuse(503, "busy", "Try again."));
	await step("Arrived");
	const { id } = aJob();
	await hear(EVENTS.jobStatus, { id, status: "searching", version: 9, driver_id: null });
	expect(screen.getByText("This job is no longer yours")).toBeOnTheScreen();
});
