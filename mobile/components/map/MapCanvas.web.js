import "maplibre-gl/dist/maplibre-gl.css";
import "./MapCanvas.css";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { serverUrlOf } from "../../stores/config";
import { useConnection } from "../../stores/connection";
import { useTheme } from "../../theme";

// Zooming must not move a pin that stands at the centre.
const CENTRED_ZOOM = {
	scrollZoom: { around: "center" },
	touchZoomRotate: { around: "center" },
	doubleClickZoom: false,
};

export const MapCanvas = ({
	bounds,
	isStatic,
	bottomInset,
	onPress,
	onMoved,
	onReady,
	onFailure,
	children,
}) => {
	const container = useRef(null);
	// Another theme means loading the map again, which has to wait for a connection.
	const wanted = useTheme().scheme;
	const isOnline = useConnection(state => state.isOnline);
	const [scheme, setScheme] = useState(wanted);
	if (isOnline && scheme !== wanted) setScheme(wanted);

	const handlePress = useEffectEvent(({ lngLat, originalEvent }) => {
		if (originalEvent.target.tagName === "CANVAS")
			onPress?.({ lat: lngLat.lat, lng: lngLat.wrap().lng });
	});

	const handleRest = useEffectEvent(({ target, originalEvent }) => {
		if (originalEvent) onMoved?.({ ...target.getCenter().wrap() });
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
			...(onMoved && CENTRED_ZOOM),
			attributionControl: { compact: false },
		});
		map.touchZoomRotate.disableRotation();
		map.on("click", handlePress);
		map.on("moveend", handleRest);
		const markBusy = isBusy => () => map.getContainer().setAttribute("aria-busy", isBusy);
		map.on("dataloading", markBusy(true));
		map.on("idle", markBusy(false));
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
