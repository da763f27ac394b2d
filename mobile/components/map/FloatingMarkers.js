import { useContext, useId, useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import { createStore, useStore } from "zustand";
import { MapContext } from "./MapContext";
import { MARKER_SIZE, shareOfRegion } from "./shapes";

/** What floats over one map: its `markers`, and the `region` that its size now shows. */
export const createFloating = () =>
	createStore(() => ({ markers: {}, region: null, width: 0, height: 0 }));

/** The region that a map reports leaves out its `bottomInset`. */
export const FloatingMarkers = ({ floating, bottomInset }) => {
	const { markers, region, width, height } = useStore(floating);
	if (!region) return null;
	return Object.entries(markers).map(([id, { point, label, layer, children }]) => {
		const { across, down } = shareOfRegion(region, point);
		const transform = [
			{ translateX: across * width },
			{ translateY: down * (height - bottomInset) },
		];
		return (
			<View
				key={id}
				accessible
				role="img"
				aria-label={label}
				style={[styles.marker, { transform, zIndex: layer }]}
			>
				{children}
			</View>
		);
	});
};

/** A native map cannot hold an ordinary view, so this hands itself to the layer above. */
export const FloatingMarker = marker => {
	const { floating } = useContext(MapContext);
	const id = useId();
	useLayoutEffect(() => {
		floating.setState(({ markers }) => ({ markers: { ...markers, [id]: marker } }));
	}, [floating, id, marker]);
	useLayoutEffect(
		() => () =>
			floating.setState(({ markers: { [id]: _gone, ...markers } }) => ({ markers })),
		[floating, id],
	);
	return null;
};

const styles = StyleSheet.create({
	marker: {
		position: "absolute",
		top: -MARKER_SIZE / 2,
		left: -MARKER_SIZE / 2,
		pointerEvents: "none",
	},
});
