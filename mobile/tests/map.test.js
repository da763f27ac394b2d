import { encode } from "@googlemaps/polyline-codec";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, ScrollView, StyleSheet } from "react-native";
import { DropOffMarker, MapCamera, RegionMap, RouteLine } from "../components/map";
import { shareOfRegion } from "../components/map/shapes";
import { useDraft } from "../stores/draft";
import {
	CUSTOMER,
	dragMap,
	passTime,
	phone,
	renderApp,
	server,
	showMap,
	tap,
	touchMap,
} from "./support";
import { renderDriver } from "./support/driver";

const isAndroid = Platform.OS === "android";
const HERE = { lat: 62.01, lng: -6.77 };
const ELSEWHERE = { lat: 62.011, lng: -6.772 };

const aMap = (children, bottomInset = 0) => (
	<RegionMap label="Map" bottomInset={bottomInset}>
		<MapCamera points={[HERE]} />
		{children}
	</RegionMap>
);

test("a sheet that is measured before the map is ready does not crash it", async () => {
	render(aMap(null, 0));
	screen.rerender(aMap(<DropOffMarker point={HERE} />, 120));
	await showMap("Map");
	expect(screen.getByRole("img", { name: "Drop-off" })).toBeOnTheScreen();
});

test("with no key, Android says that it has no map, and an iPhone shows its own", async () => {
	phone.hasMapsKey = false;
	render(aMap(null));
	await passTime(1000);
	expect(screen.queryAllByText("The map could not be loaded.")).toHaveLength(+isAndroid);
	expect(screen.queryAllByTestId("map")).toHaveLength(+!isAndroid);
});

test("a line that has changed comes back as it is now", async () => {
	const lineTo = end => aMap(<RouteLine polyline={encode([HERE, end])} />);
	render(lineTo({ lat: 62.5, lng: -6.5 }));
	await showMap("Map");
	screen.rerender(lineTo(ELSEWHERE));
	expect(screen.getByTestId("shape").props.restored.at(-1).latitude).toBe(ELSEWHERE.lat);
});

test("a native marker keeps its whole frame", async () => {
	phone.hasMapsKey = isAndroid;
	render(aMap(<DropOffMarker point={HERE} />));
	await showMap("Map");
	expect(screen.getByRole("img", { name: "Drop-off" })).toHaveProp("isWhole", true);
});

if (!isAndroid) {
	test("over Google's map a marker follows the map, and goes when it is removed", async () => {
		render(aMap(<DropOffMarker point={HERE} />, 50));
		const map = await showMap("Map");
		const shift = () =>
			StyleSheet.flatten(screen.getByRole("img", { name: "Drop-off" }).props.style)
				.transform.flatMap(Object.values)
				.map(Math.round);
		expect(shift()).toEqual([195, 75]);

		const { latitudeDelta, longitudeDelta } = map.props.region;
		await dragMap(map, {
			lat: HERE.lat + latitudeDelta / 2,
			lng: HERE.lng + longitudeDelta / 2,
		});
		expect(shift().map(Math.abs)).toEqual([0, 150]);
		screen.rerender(aMap(null, 50));
		expect(screen.queryByRole("img")).toBeNull();
	});
}

test("points are placed as on a web map's tiles", () => {
	// The northern hemisphere's tiles end at 85.0511°, and divide at 66.5133°.
	const region = {
		latitude: 42.52555,
		latitudeDelta: 85.0511,
		longitude: 90,
		longitudeDelta: 180,
	};
	expect(shareOfRegion(region, { lat: 66.5133, lng: 45 })).toEqual({
		across: 0.25,
		down: expect.closeTo(0.5, 4),
	});
});

test("Driver home shows the driver's own truck, also offline", async () => {
	await renderDriver();
	await showMap("Map of where you are");
	expect(screen.getByRole("img", { name: "Your truck" })).toBeOnTheScreen();
});

describe("the pin in a request", () => {
	const openPinMap = async (service = /^Breakdown, /) => {
		server.on("GET /geo/reverse", { label: "1 Harbour Road", carriageways: [] });
		await renderApp({ profile: CUSTOMER });
		await tap(service);
		return showMap("Map for placing the pins");
	};

	test("stays put while the map moves under it, and can be put back", async () => {
		const map = await openPinMap();
		expect(useDraft.getState().pickup).toBeNull();
		await dragMap(map, ELSEWHERE);
		expect(useDraft.getState().pickup).toEqual(ELSEWHERE);

		await tap("Put the pin back");
		await passTime(1);
		expect(useDraft.getState().pickup).toBeNull();
		expect(map.props.region.latitude).toBeCloseTo(HERE.lat, 6);
	});

	test("sets the end that is chosen, and a zoom sets nothing", async () => {
		const map = await openPinMap(/^Transport, /);
		await dragMap(map, HERE);
		await tap("Drop-off pin", "radio");
		await passTime(1);
		expect(useDraft.getState()).toMatchObject({ pickup: null, drop: null });
		await dragMap(map, ELSEWHERE);
		expect(useDraft.getState()).toMatchObject({ pickup: null, drop: ELSEWHERE });
	});

	test("holds the form still only while a finger is on the map", async () => {
		const map = await openPinMap();
		const isHeld = () =>
			screen
				.UNSAFE_getAllByType(ScrollView)
				.some(form => form.props.scrollEnabled === false);
		touchMap(map, true);
		expect(isHeld()).toBe(true);
		fireEvent(map, "touchCancel");
		expect(isHeld()).toBe(false);
	});
});
