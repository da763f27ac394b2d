import { act } from "@testing-library/react-native";
import { EVENTS } from "@towtruck/common";
import { dismissJob, useCurrentJob } from "../stores/currentJob";
import { signOut } from "../stores/session";
import {
	aJob,
	CUSTOMER,
	hear,
	listOf,
	passTime,
	phone,
	realtime,
	renderApp,
	server,
	TOKENS,
} from "./support";

const heldJob = () => useCurrentJob.getState().job;

test("the highest version wins, and a dismissed job stays closed", async () => {
	await renderApp({ profile: CUSTOMER, job: aJob() });
	await hear(EVENTS.jobStatus, aJob({ status: "completed", version: 7 }));
	await hear(EVENTS.jobStatus, aJob({ status: "arrived", version: 5 }));
	expect(heldJob().status).toBe("completed");

	act(dismissJob);
	await hear(EVENTS.jobStatus, aJob({ status: "arrived", version: 5 }));
	expect(heldJob()).toBeNull();
});

test("a job that ended while the socket was down is read after it reconnects", async () => {
	await renderApp({ profile: CUSTOMER, job: aJob() });
	act(realtime.drop);
	server.on("GET /jobs/:id", aJob({ status: "cancelled", version: 4 }));
	server.on("GET /jobs", listOf());
	await passTime(100);
	expect(heldJob().status).toBe("assigned");

	realtime.isUp = true;
	await passTime(1000);
	expect(heldJob().status).toBe("cancelled");
});

test("a socket whose token is refused refreshes it and connects", async () => {
	realtime.refusedTokens = [TOKENS.access_token];
	await renderApp({ profile: CUSTOMER });
	await passTime(1000);
	expect(realtime.isConnected()).toBe(true);
	expect(server.requestsTo("POST /auth/refresh")).toHaveLength(1);
});

test("news raises one notification, and sign-out forgets the job", async () => {
	await renderApp({ profile: CUSTOMER, job: aJob() });
	const arrived = aJob({ status: "arrived", version: 5 });
	await hear(EVENTS.jobStatus, arrived);
	await hear(EVENTS.jobStatus, arrived);
	expect(phone.alerts.map(alert => alert.title)).toEqual(["Your driver has arrived"]);

	await act(signOut);
	expect(heldJob()).toBeNull();
});
