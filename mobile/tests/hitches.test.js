import { screen } from "@testing-library/react-native";
import { EVENTS } from "@towtruck/common";
import { Share } from "react-native";
import { setPreferences } from "../stores/preferences";
import { CUSTOMER, aJob, hear, passTime, renderApp, server, tap } from "./support";
import { renderDriver } from "./support/driver";

test("a moved pickup is named to the driver, and their route is read again", async () => {
	const job = aJob({ status: "en_route" });
	await renderDriver({ online: true, job });
	const countReads = () => server.requestsTo("GET /jobs/:id/tracking").length;
	const before = countReads();
	await hear(EVENTS.jobStatus, {
		...job,
		version: job.version + 1,
		pickup_lat: job.pickup_lat + 0.002,
		correction: { at: job.assigned_at, changed: ["pickup"] },
	});
	expect(screen.getByText("The customer changed the pickup")).toBeOnTheScreen();
	expect(countReads()).toBe(before + 1);
});

test("Share hands the link to the phone's share sheet", async () => {
	const share = jest.spyOn(Share, "share").mockResolvedValue({});
	server.on("POST /jobs/:id/share", { url: "https://tow.example/track/abc" });
	await renderApp({ profile: CUSTOMER, job: aJob() });
	await tap("Share");
	await tap("Send the link");
	expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/track\/abc$/) });
});

test("the server hears once that notifications were switched off", async () => {
	const route = "PUT /me/notifications";
	server.on(route, ({ body }) => ({ ...CUSTOMER, ...body }));
	await renderApp({ profile: CUSTOMER });
	expect(server.requestsTo(route)).toEqual([]);
	setPreferences({ wantsNotifications: false });
	await passTime(1000);
	expect(server.requestsTo(route)).toMatchObject([
		{ body: { wants_notifications: false } },
	]);
});
