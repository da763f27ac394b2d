import { useContext, useEffect, useState } from "react";
import { createPortal } from "react-dom";
import { MapContext } from "./MapContext";

export const MapMarker = ({ point: { lat, lng }, label, layer = 0, children }) => {
	const { map, maplibre } = useContext(MapContext);
	const [marker] = useState(() => {
		const element = document.createElement("div");
		element.setAttribute("role", "img");
		element.style.zIndex = layer;
		return new maplibre.Marker({ element, subpixelPositioning: true });
	});
	const element = marker.getElement();

	useEffect(() => {
		marker.setLngLat([lng, lat]);
		element.setAttribute("aria-label", label);
		Object.assign(element.dataset, { lat, lng });
	}, [marker, element, lat, lng, label]);

	useEffect(() => {
		marker.addTo(map);
		return () => void marker.remove();
	}, [marker, map]);

	return createPortal(children, element);
};
