import "maplibre-gl/dist/maplibre-gl.css";
import { PALETTES } from "@towtruck/common";
import workerUrl from "maplibre-gl/dist/maplibre-gl-worker.mjs?url";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useNavigate } from "react-router";
import styles from "../css/Map.module.css";
import { useIsConnected } from "../services/live";
import { useScheme } from "../services/theme";
import { Button } from "./Button";
import { Failure } from "./Fields";
import { MARKS, layersIn } from "./mapLayers";

const NONE = [];
const FIT = { padding: 48, maxZoom: 15 };
const collectionOf = features => ({ type: "FeatureCollection", features });

const useSource = (map, name, features) =>
	useEffect(() => {
		map?.getSource(name)?.setData(collectionOf(features));
	}, [map, name, features]);

/** `trucks`, `places` and `routes` are GeoJSON features. The map opens on `bounds`. */
export const DeskMap = ({
	bounds,
	trucks = NONE,
	places = NONE,
	routes = NONE,
	legend,
	focus,
}) => {
	const container = useRef(null);
	const lastView = useRef(null);
	const [map, setMap] = useState(null);
	const [hasFailed, setHasFailed] = useState(false);
	const [isDrawn, setIsDrawn] = useState(false);
	const [attempt, setAttempt] = useState(0);
	const isConnected = useIsConnected();
	const theme = useScheme();
	const navigate = useNavigate();

	const create = useEffectEvent(maplibre => {
		maplibre.setWorkerUrl(workerUrl);
		const created = new maplibre.Map({
			container: container.current,
			style: `/map/style.json?theme=${theme}`,
			transformRequest: url => ({ url: new URL(url, location.origin).href }),
			...(lastView.current ?? { bounds, fitBoundsOptions: FIT }),
			dragRotate: false,
			attributionControl: { compact: false },
		});
		created.addControl(new maplibre.NavigationControl({ showCompass: false }));
		const dotUnder = ({ point }) =>
			created.queryRenderedFeatures(point, { layers: ["places", "trucks"] })[0]
				?.properties ?? {};
		const pathAt = event => dotUnder(event).path;
		created.on("error", () => setHasFailed(true));
		created.once("style.load", () => {
			for (const layer of layersIn(PALETTES[theme])) {
				if (!layer.source) {
					created.addSource(layer.id, { type: "geojson", data: collectionOf(NONE) });
				}
				created.addLayer({ source: layer.id, ...layer });
			}
			created.on("click", event => pathAt(event) && navigate(pathAt(event)));
			created.on("mousemove", event => {
				const { path, hint = "" } = dotUnder(event);
				created.getCanvas().style.cursor = path ? "pointer" : "";
				created.getCanvas().title = hint;
			});
			created.once("idle", () => setIsDrawn(true));
			setMap(created);
		});
		return created;
	});

	useEffect(() => {
		let created;
		let isWanted = true;
		import("maplibre-gl")
			.then(maplibre => (created = isWanted ? create(maplibre) : null))
			.catch(() => setHasFailed(true));
		return () => {
			isWanted = false;
			if (created)
				lastView.current = { center: created.getCenter(), zoom: created.getZoom() };
			created?.remove();
			setMap(null);
			setIsDrawn(false);
			setHasFailed(false);
		};
	}, [theme, attempt]);

	// MapLibre never asks again for a style or a tile that failed, so it starts afresh.
	const redraw = () => setAttempt(count => count + 1);
	const redrawIfFailed = useEffectEvent(() => hasFailed && redraw());
	useEffect(() => {
		if (isConnected) redrawIfFailed();
	}, [isConnected]);

	useSource(map, "trucks", trucks);
	useSource(map, "places", places);
	useSource(map, "routes", routes);
	useEffect(() => {
		if (focus) map?.easeTo({ center: focus, zoom: 14 });
	}, [map, focus]);

	return (
		<div className={styles.frame} aria-busy={!isDrawn}>
			<div ref={container} className={styles.canvas} />
			<div className={styles.overlay}>
				<ul aria-label="Map key">
					{legend.map(name => (
						<li key={name}>
							<i
								style={{
									background: `var(--${MARKS[name].tone})`,
									width: MARKS[name].size * 1.6,
									height: MARKS[name].isLine && 4,
								}}
							/>
							{MARKS[name].label}
						</li>
					))}
				</ul>
				{hasFailed && (
					<>
						<Failure>Part of the map did not load.</Failure>
						<Button onClick={redraw}>Load the map again</Button>
					</>
				)}
			</div>
		</div>
	);
};
