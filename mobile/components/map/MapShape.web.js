import { useContext, useEffect, useId } from "react";
import { MapContext } from "./MapContext";

const NOTHING = { type: "FeatureCollection", features: [] };

export const MapShape = ({ points, stroke, width, fill }) => {
	const { map } = useContext(MapContext);
	const source = useId();

	useEffect(() => {
		// A map that has been removed has no style left to change.
		if (!map.style) return;
		const layers = [
			fill && { type: "fill", paint: { "fill-color": fill } },
			{
				type: "line",
				layout: { "line-cap": "round", "line-join": "round" },
				paint: { "line-color": stroke, "line-width": width },
			},
		].filter(Boolean);
		map.addSource(source, { type: "geojson", data: NOTHING });
		layers.forEach(layer => map.addLayer({ id: source + layer.type, source, ...layer }));
		return () => {
			if (!map.style) return;
			layers.forEach(layer => map.removeLayer(source + layer.type));
			map.removeSource(source);
		};
	}, [map, source, stroke, width, fill]);

	useEffect(() => {
		if (!map.style) return;
		const line = points.map(({ lat, lng }) => [lng, lat]);
		map
			.getSource(source)
			.setData(
				fill
					? { type: "Polygon", coordinates: [line] }
					: { type: "LineString", coordinates: line },
			);
	}, [map, source, stroke, width, fill, points]);

	return null;
};
