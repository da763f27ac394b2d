import * as crashlytics from "@react-native-firebase/crashlytics";
import { render, screen } from "@testing-library/react-native";
import { EVENTS } from "@towtruck/common";
import { Text, TurboModuleRegistry } from "react-native";
import { ErrorBoundary } from "../components/ErrorBoundary";
import { reportCrash } from "../services/crashReports";
import { PushGateway } from "../services/pushGateway";
import { CUSTOMER, aJob, hear, phone, renderApp, tap } from "./support";

jest.mock("@react-native-firebase/crashlytics", () => ({
	getCrashlytics: () => "crashlytics",
	setUserId: jest.fn(),
	recordError: jest.fn(),
}));

const linkCrashlytics = () => {
	const { get } = TurboModuleRegistry;
	jest
		.spyOn(TurboModuleRegistry, "get")
		.mockImplementation(name => (name.includes("Crashlytics") ? {} : get(name)));
};

const arrival = () => aJob({ status: "arrived", version: 5 });

afterEach(() => {
	jest.restoreAllMocks();
	crashlytics.setUserId.mockReset();
	crashlytics.recordError.mockReset();
});

test("news that is heard twice raises one notification", async () => {
	await renderApp({ profile: CUSTOMER, job: aJob() });
	const job = arrival();
	await hear(EVENTS.jobStatus, job);
	await hear(EVENTS.jobStatus, job);
	expect(phone.alerts.map(({ title }) => title)).toEqual(["Your driver has arrived"]);
});

test("the app follows a job when notifications cannot be registered", async () => {
	phone.allowsNotifications = false;
	await renderApp({ profile: CUSTOMER, job: aJob() });
	expect(await PushGateway.register(CUSTOMER.id)).toBe(false);
	await hear(EVENTS.jobStatus, arrival());
	expect(screen.getByText("Your truck has arrived")).toBeOnTheScreen();
});

test("Crashlytics is told the Profile id and nothing else", async () => {
	linkCrashlytics();
	await renderApp({ profile: CUSTOMER });
	expect(crashlytics.setUserId.mock.calls).toEqual([["crashlytics", CUSTOMER.id]]);
});

test("a report is dropped quietly when Crashlytics is absent or fails", async () => {
	await reportCrash(new Error("Absent"));
	expect(crashlytics.recordError).not.toHaveBeenCalled();
	linkCrashlytics();
	crashlytics.recordError.mockRejectedValue(new Error("Unreachable"));
	await expect(reportCrash(new Error("Lost"))).resolves.toBeUndefined();
	expect(crashlytics.recordError).toHaveBeenCalledTimes(1);
});

test("a screen that throws is reported, and can be tried again", async () => {
	linkCrashlytics();
	jest.spyOn(console, "error").mockImplementation(() => {});
	let fault = new Error("Broken screen");
	const Fragile = () => {
		if (fault) throw fault;
		return <Text>Working</Text>;
	};
	render(
		<ErrorBoundary>
			<Fragile />
		</ErrorBoundary>,
	);
	expect(crashlytics.recordError).toHaveBeenCalledWith("crashlytics", fault);
	fault = null;
	await tap("Try again");
	expect(screen.getByText("Working")).toBeOnTheScreen();
});
