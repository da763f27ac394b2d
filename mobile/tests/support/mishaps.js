// What happens to an app that is used with shaky thumbs and a poor signal.
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
	act,
	cleanupAsync,
	fireEvent,
	render,
	screen,
} from "@testing-library/react-native";
import { App } from "../../App";
import { clearUserData, readSavedStores, restoreStores } from "../../stores/createStore";
import { useStartUp } from "../../stores/startApp";
import { setConnected } from "./fakePhone";
import { passTime } from "./renderApp";

/** Opens the app on a phone whose storage holds these `[key, text]` pairs. */
export const openWithStorage = async entries => {
	await restoreStores();
	clearUserData();
	useStartUp.setState({ isRestored: false });
	await AsyncStorage.multiSet(entries);
	await readSavedStores();
	render(<App />);
	await passTime();
	await passTime();
};

/** Kills the app, lets `whileClosed` run, and opens it with only what it had saved. */
export const restartApp = async whileClosed => {
	const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
	await cleanupAsync();
	await passTime();
	await whileClosed?.();
	await openWithStorage(entries);
};

/** The second half of a double tap, which lands on whatever has this name by then. */
export const tapAgain = async (name, afterMs = 800) => {
	await passTime(afterMs);
	fireEvent.press(screen.getByRole("button", { name }));
	await passTime();
};

export const setSignal = async isConnected => {
	act(() => setConnected(isConnected));
	await passTime();
};

export const sees = text => expect(screen.getByText(text)).toBeOnTheScreen();
export const misses = text => expect(screen.queryByText(text)).toBeNull();
