import { screen } from "@testing-library/react-native";
import { saveTokens } from "../services/tokens";
import { useTapQueue } from "../stores/tapQueue";
import SAVED from "./fixtures/saved-0.1.0.json";
import SAVED_0_2 from "./fixtures/saved-0.2.0.json";
import { CUSTOMER, DRIVER, TOKENS, aJob, passTime, phone, server, tap } from "./support";
import { openWithStorage, sees, setSignal } from "./support/mishaps";

/** Opens with no signal, so that only what was saved is on screen. */
const openSaved = async (profile, stores) => {
	jest.setSystemTime(SAVED.customer["towtruck.draft"].state.changedAt);
	phone.isConnected = false;
	server.profile = profile;
	await saveTokens(TOKENS);
	const textOf = value => (typeof value === "string" ? value : JSON.stringify(value));
	await openWithStorage(
		Object.entries(stores).map(([key, value]) => [key, textOf(value)]),
	);
};

const bodiesOf = route => server.requestsTo(route).map(request => request.body);

afterEach(() => jest.restoreAllMocks());

describe.each([
	["0.1.0", SAVED],
	["0.2.0", SAVED_0_2],
])("saved by %s", (_, saved) => {
	test("what is left unsent on a driver's phone is sent, past a photo that is gone", async () => {
		await openSaved(DRIVER, saved.driver);
		sees("Waiting to send: Arrived, Working");
		for (const route of ["status", "photos"])
			server.on(`POST /jobs/:id/${route}`, aJob());
		server.on("POST /jobs/:id/messages", ({ body }) => ({ ...body, job_id: aJob().id }));
		await setSignal(true);
		await passTime(1000);

		const { taps } = saved.driver["towtruck.tapQueue"].state;
		expect(bodiesOf("POST /jobs/:id/status").map(body => body.tap_id)).toEqual(
			taps.map(({ tap_id }) => tap_id),
		);
		expect(bodiesOf("POST /jobs/:id/photos")).toHaveLength(1);
		sees(/^A photo is no longer on this phone/);
	});

	test("a finished job and a half-made request open", async () => {
		await openSaved(CUSTOMER, saved.customer);
		sees("Job complete");
		await tap("Done");
		await tap(/^Continue your request/);
		expect(screen.getByLabelText("Note")).toHaveDisplayValue("By the gate");
		sees("2 Quay Street");
	});
});

test("0.2.0's next job opens", async () => {
	await openSaved(DRIVER, SAVED_0_2.driver);
	sees(/^9 Hill Road\. It opens/);
});

test("0.2.0's quote opens, and can be confirmed", async () => {
	const { quote } = SAVED_0_2.quoted["towtruck.quote"].state;
	server.on("POST /jobs/:id/confirm", { ...quote, status: "searching", version: 2 });
	await openSaved(CUSTOMER, SAVED_0_2.quoted);
	await setSignal(true);
	await tap("Confirm");
	expect(bodiesOf("POST /jobs/:id/confirm")).toMatchObject([{ payment_method: "cash" }]);
});

test("a damaged record is dropped, and takes nothing else with it", async () => {
	const { taps } = SAVED.driver["towtruck.tapQueue"].state;
	await openSaved(DRIVER, {
		...SAVED.driver,
		"towtruck.chat": "{ cut off",
		"towtruck.currentJob": { state: { job: { id: 7 } }, version: 0 },
		"towtruck.tapQueue": { state: { taps: [taps[0], "?", taps[1]] }, version: 3 },
	});
	sees(DRIVER.name);
	expect(useTapQueue.getState().taps).toEqual(taps);
});

test("a saved job that cannot be drawn is no dead end", async () => {
	jest.spyOn(console, "error").mockImplementation(() => {});
	const { job } = SAVED.driver["towtruck.currentJob"].state;
	await openSaved(DRIVER, {
		...SAVED.driver,
		"towtruck.currentJob": { state: { job: { ...job, currency: "?" } }, version: 0 },
	});
	sees("Something went wrong");
	await tap("Try again");
	sees(DRIVER.name);
	expect(useTapQueue.getState().taps).toHaveLength(2);
});
