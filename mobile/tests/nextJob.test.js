import { screen } from "@testing-library/react-native";
import { EVENTS } from "@towtruck/common";
import { DRIVER, aJob, hear, listOf, passTime, realtime, server } from "./support";
import { renderDriver } from "./support/driver";

const inHand = aJob({ status: "in_progress", driver_id: DRIVER.id, version: 5 });
const next = aJob({
	id: "7f0c2a56-93d1-4c57-8b0e-2d5a4b6c7e81",
	status: "assigned",
	driver_id: DRIVER.id,
	driver_is_finishing: true,
	pickup_address: "9 Next Street",
	version: 3,
});

const button = name => screen.queryByRole("button", { name });

beforeEach(async () => {
	await renderDriver({ online: true });
	await hear(EVENTS.jobStatus, inHand);
	await hear(EVENTS.jobStatus, next);
});

test("a next job waits, and then opens for good whatever comes late", async () => {
	expect(screen.getByText(/^9 Next Street\. It opens/)).toBeOnTheScreen();
	expect(button("Arrived")).toBeNull();

	await hear(EVENTS.jobStatus, { ...inHand, status: "completed", version: 6 });
	await hear(EVENTS.jobStatus, { ...next, driver_is_finishing: false, version: 4 });
	await hear(EVENTS.jobStatus, inHand);
	await hear(EVENTS.jobStatus, next);
	expect(button("Arrived")).toBeOnTheScreen();
	expect(screen.queryByText(/^Next: /)).toBeNull();
});

test("the driver is told of a next job that was lost while the socket was down", async () => {
	realtime.drop();
	server.on("GET /jobs/:id", inHand);
	server.on("GET /jobs", listOf(inHand));
	realtime.isUp = true;
	await passTime(1000);
	expect(screen.getByText("Do not drive on to 9 Next Street.")).toBeOnTheScreen();
});
