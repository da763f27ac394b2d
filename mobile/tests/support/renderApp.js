import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { isActive } from "@towtruck/common";
import { App } from "../../App";
import { REST_MS } from "../../components/rest";
import { saveTokens } from "../../services/tokens";
import { restoreStores } from "../../stores/createStore";
import { useCurrentJob } from "../../stores/currentJob";
import { defineDutyTask } from "../../stores/duty";
import { useSession } from "../../stores/session";
import { listOf, server } from "./fakeServer";
import { realtime } from "./fakeSocket";
import { TOKENS } from "./records";

defineDutyTask();

/** Moves the clock, and lets everything that was due happen. */
export const passTime = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Opens the whole app: signed out, or as a `profile` who may have left a `job` open. */
export const renderApp = async ({ profile, job } = {}) => {
	await restoreStores();
	if (profile) {
		server.profile = profile;
		await saveTokens(TOKENS);
		useSession.setState({ isSignedIn: true, profile });
	}
	if (job) {
		server.on("GET /jobs/:id", job);
		server.on("GET /jobs", ({ query }) =>
			query.status && !isActive(job) ? listOf() : listOf(job),
		);
		useCurrentJob.setState({ job });
	}
	render(<App />);
	await passTime();
	await passTime();
};

/** Waits, as a person does, until the control has had its rest. */
export const tap = async (name, role = "button") => {
	await screen.findByRole(role, { name });
	if (screen.queryByRole(role, { name, disabled: true })) await passTime(REST_MS);
	fireEvent.press(screen.getByRole(role, { name }));
	await passTime();
};

export const type = async (label, text) => {
	fireEvent.changeText(await screen.findByLabelText(label), text);
	await passTime();
};

/** Sends an event from the server. */
export const hear = async (event, payload) => {
	act(() => void realtime.emit(event, payload));
	await passTime();
};
