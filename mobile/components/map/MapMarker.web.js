import { useContext, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import { MapContext } from "./MapContext";

export const MapMarker = ({
	point: { lat, lng },
	label,
	layer = 0,
	onDragEnd,
	children,
}) => {
	const { map, maplibre } = useContext(MapContext);
	const [marker] = useState(() => {
		const element = document.createElement("div");
		element.setAttribute("role", "img");
		element.style.zIndex = layer;
		return new maplibre.Marker({ element, subpixelPositioning: true });
	});
	const element = marker.getElement();
	const isDraggable = Boolean(onDragEnd);

	const handleDragEnd = useEffectEvent(() => onDragEnd({ ...marker.getLngLat().wrap() }));

	useEffect(() => {
		marker.setLngLat([lng, lat]);
		element.setAttribute("aria-label", label);
		Object.assign(element.dataset, { lat, lng });
	}, [marker, element, lat, lng, label]);

	useEffect(() => {
		const dragging = marker
			.setDraggable(isDraggable)
			.addTo(map)
			.on("dragend", handleDragEnd);
		return () => {
			dragging.unsubscribe();
			marker.remove();
		};
	}, [marker, map, isDraggable]);

	return createPortal(children, element);
};
