// What a person does to the phone itself, rather than to a control of the app's.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { reportAlertTap } from "./phone/alerts";
import { setAppState } from "./phone/lifecycle";
import { MAP_READY_MS } from "./phone/maps";
import { passTime } from "./renderApp";

const thenSettle =
	action =>
	async (...values) => {
		act(() => void action(...values));
		await passTime();
	};

export const leaveApp = thenSettle(() => setAppState("background"));
export const returnToApp = thenSettle(() => setAppState("active"));
export const pressBack = thenSettle(() => DeviceEventEmitter.emit("hardwareBackPress"));

export const tapAlert = thenSettle(alert => {
	setAppState("active");
	reportAlertTap(alert);
});

/** Lays out the map with this label, 390 by 200, and lets it become ready. */
export const showMap = async label => {
	const [frame] = await screen.findAllByLabelText(label);
	const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 200 } };
	for (const view of [frame, screen.getAllByTestId("map").at(-1)]) {
		fireEvent(view, "layout", { nativeEvent });
	}
	await passTime(MAP_READY_MS);
	await passTime(1);
	return screen.getAllByTestId("map").at(-1);
};

export const touchMap = (map, isDown) =>
	fireEvent(map, isDown ? "touchStart" : "touchEnd", {
		nativeEvent: { touches: isDown ? [{}] : [] },
	});

/** Drags a map until its centre is on `point`. */
export const dragMap = async (map, { lat, lng }) => {
	touchMap(map, true);
	touchMap(map, false);
	fireEvent(map, "drag", { ...map.props.region, latitude: lat, longitude: lng }, true);
	await passTime(1);
};
