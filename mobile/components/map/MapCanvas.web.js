import "maplibre-gl/dist/maplibre-gl.css";
import "./MapCanvas.css";
import { useEffect, useEffectEvent, useRef } from "react";
import { serverUrlOf } from "../../stores/config";
import { useTheme } from "../../theme";

export const MapCanvas = ({
	bounds,
	isStatic,
	bottomInset,
	onPress,
	onReady,
	onFailure,
	children,
}) => {
	const container = useRef(null);
	const { scheme } = useTheme();

	const handlePress = useEffectEvent(({ lngLat, originalEvent }) => {
		if (originalEvent.target.tagName === "CANVAS")
			onPress?.({ lat: lngLat.lat, lng: lngLat.wrap().lng });
	});

	const create = useEffectEvent(maplibre => {
		maplibre.setWorkerUrl(serverUrlOf("/app/maplibre-gl-worker.mjs"));
		const map = new maplibre.Map({
			container: container.current,
			style: serverUrlOf(`/map/style.json?theme=${scheme}`),
			transformRequest: url => ({ url: serverUrlOf(url) }),
			bounds,
			interactive: !isStatic,
			dragRotate: false,
			touchPitch: false,
			attributionControl: { compact: false },
		});
		map.touchZoomRotate.disableRotation();
		map.on("click", handlePress);
		map.on("error", () => onFailure(true));
		map.once("style.load", () => {
			const fit = (box, padding, animate) =>
				map.fitBounds(box, { padding, animate, duration: 600 });
			onReady({ map, maplibre, fit });
		});
		return map;
	});

	const start = useEffectEvent(() => {
		let map;
		let isWanted = true;
		import("maplibre-gl")
			.then(maplibre => (map = isWanted ? create(maplibre) : null))
			.catch(() => onFailure(true));
		return () => {
			isWanted = false;
			onReady(null);
			onFailure(false);
			map?.remove();
		};
	});
	useEffect(() => start(), [scheme]);

	return (
		<>
			<div
				ref={container}
				style={{ position: "absolute", inset: 0, "--credit-lift": `${bottomInset}px` }}
			/>
			{children}
		</>
	);
};
