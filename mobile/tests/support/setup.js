import { act, cleanupAsync, configure } from "@testing-library/react-native";
import { http } from "../../services/api";
import { useConfigStore } from "../../stores/config";
import { useConnection } from "../../stores/connection";
import { clearUserData } from "../../stores/createStore";
import { usePreferences } from "../../stores/preferences";
import { useCodeStep } from "../../stores/signIn";
import { useStartUp } from "../../stores/startApp";
import { resetPhone } from "./fakePhone";
import { adapter, server } from "./fakeServer";
import { realtime } from "./fakeSocket";

http.defaults.adapter = adapter;
configure({ asyncUtilTimeout: 5000 });

// The clock is the test's to move: `findBy…`, `waitFor` and `passTime` do, and nothing sleeps.
beforeEach(() => {
	jest.useFakeTimers();
	server.reset();
	realtime.reset();
	resetPhone();
});

afterEach(async () => {
	await cleanupAsync();
	await act(() => jest.advanceTimersByTimeAsync(0));
	clearUserData();
	for (const store of [
		useCodeStep,
		useConfigStore,
		useConnection,
		usePreferences,
		useStartUp,
	]) {
		store.setState(store.getInitialState(), true);
	}
	jest.clearAllTimers();
});
