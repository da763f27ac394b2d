import { screen } from "@testing-library/react-native";
import { EVENTS, MINUTE_MS } from "@towtruck/common";
import { Platform } from "react-native";
import {
	CUSTOMER,
	aJob,
	leaveApp,
	passTime,
	phone,
	realtime,
	renderApp,
	returnToApp,
	server,
	tap,
} from "./support";
import { renderDriver } from "./support/driver";
import { wait } from "./support/phone/lifecycle";

const isAndroid = Platform.OS === "android";
const toggle = () => screen.getByRole("switch", { name: /^(Go online|Online)/ });

const pings = () =>
	realtime.sent
		.filter(({ event }) => event === EVENTS.driverPing)
		.map(({ payload }) => payload);

const longestGapMs = () => {
	const times = [...pings().map(({ at }) => Date.parse(at)), Date.now()];
	return Math.max(...times.slice(1).map((time, index) => time - times[index]));
};

describe("dialogs", () => {
	test("with the location switch off, the customer is asked once, and again at a tap", async () => {
		phone.isLocationOn = false;
		await renderApp({ profile: CUSTOMER });
		await passTime(10_000);
		await leaveApp();
		await returnToApp();
		expect(screen.getByText("Your phone's location is switched off")).toBeOnTheScreen();
		expect(phone.dialogs).toEqual(isAndroid ? ["switch"] : []);

		phone.agreesToSwitchOn = true;
		await tap("Find my location");
		await passTime(2000);
		expect(phone.isLocationOn).toBe(isAndroid);
	});

	test("a driver on duty who refuses is asked once, and the server is left in peace", async () => {
		Object.assign(phone, {
			locationPermission: "undetermined",
			locationAnswer: "denied",
		});
		await renderDriver({ online: true });
		await passTime(3000);
		const calls = server.requests.length;
		await passTime(10_000);
		expect(phone.dialogs).toEqual(["location"]);
		expect(server.requests).toHaveLength(calls);
		expect(screen.getByText("Location is off")).toBeOnTheScreen();
	});

	test("opening Driver home asks nothing, and going online waits for a slow fix", async () => {
		Object.assign(phone, { locationPermission: "undetermined", fixDelayMs: 12_000 });
		await renderDriver();
		expect(phone.dialogs).toEqual([]);
		await tap(/^Go online/, "switch");
		await passTime(14_000);
		expect(toggle()).toBeChecked();
	});
});

describe("approximate location", () => {
	test("keeps a driver offline until it is made precise in the settings", async () => {
		phone.isLocationPrecise = false;
		await renderDriver();
		expect(toggle()).toBeDisabled();
		await tap("Allow precise location");
		expect(phone.settingsOpened).toBe(1);

		await leaveApp();
		phone.isLocationPrecise = true;
		await returnToApp();
		await tap(/^Go online/, "switch");
		await passTime(1000);
		const sent = { lat: 62.01, accuracy_m: 10 };
		expect(server.requestsTo("PUT /driver/online")).toMatchObject([{ body: sent }]);
		expect(pings()).toMatchObject([sent]);
	});

	test("is never sent as the truck's position when it begins during a job", async () => {
		await renderDriver({ job: aJob() });
		await leaveApp();
		phone.isLocationPrecise = false;
		await returnToApp();
		await passTime(15_000);
		expect(new Set(pings().map(({ lat }) => lat))).toEqual(new Set([62.01]));
		expect(screen.getByText("Location is only approximate")).toBeOnTheScreen();
	});
});

describe("behind another app", () => {
	test("pings keep their pace after Android's ration of jobs has run out", async () => {
		await renderDriver({ job: aJob() });
		await passTime(1000);
		phone.jobRationMs = 0;
		await leaveApp();
		await passTime(MINUTE_MS);
		expect(longestGapMs()).toBeLessThanOrEqual(6000);
		expect(phone.tray.size).toBe(0);
	});

	test("a minute takes so little of the ration that 12 hours fit in 30 minutes", async () => {
		await renderDriver({ job: aJob() });
		// A weak signal: each ping takes a second.
		realtime.acknowledge = () => wait(1000).then(() => ({ ok: true }));
		phone.jobRationMs = 30 * MINUTE_MS;
		await leaveApp();
		await passTime(MINUTE_MS);
		expect(pings().length).toBeGreaterThan(10);
		expect((30 * MINUTE_MS - phone.jobRationMs) * 12 * 60).toBeLessThan(30 * MINUTE_MS);
	});

	test("when the app has been stopped, the phone says so, and then the app says why", async () => {
		await renderDriver({ online: true });
		await passTime(1000);
		screen.unmount();
		await passTime();
		phone.isStopped = true;
		await passTime(7 * MINUTE_MS);
		expect(phone.alerts).toMatchObject([{ title: "Your position is no longer shared" }]);

		phone.isStopped = false;
		await renderDriver({ online: true });
		await passTime(1000);
		expect(screen.getByText("Your position was not shared for 7 min")).toBeOnTheScreen();
		expect(screen.queryAllByText(/Battery and then Unrestricted/)).toHaveLength(
			+isAndroid,
		);
		expect(phone.tray.size).toBe(0);
	});

	test("going offline leaves no warning to come, and lets the screen sleep", async () => {
		await renderDriver({ online: true });
		await passTime(1000);
		expect(phone.awakeTags.size).toBe(1);
		await tap(/^Online/, "switch");
		await passTime(3 * MINUTE_MS);
		expect(phone.alerts).toEqual([]);
		expect(phone.awakeTags.size).toBe(0);
	});
});
