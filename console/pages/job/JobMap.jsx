import { decode } from "@googlemaps/polyline-codec";
import { dropOffOf, pickupOf } from "@towtruck/common";
import { useMemo } from "react";
import { DeskMap } from "../../components/DeskMap";
import { dotAt, truckDot } from "../../components/mapLayers";
import { useNow } from "../../hooks/useNow";
import { useBoard } from "../../services/live";

const lineOf = (polyline, mark) => ({
	type: "Feature",
	properties: { mark },
	geometry: {
		type: "LineString",
		coordinates: decode(polyline).map(([lat, lng]) => [lng, lat]),
	},
});

const boundsOf = features => {
	const points = features.flatMap(({ geometry }) =>
		geometry.type === "Point" ? [geometry.coordinates] : geometry.coordinates,
	);
	return [Math.min, Math.max].flatMap(edge =>
		[0, 1].map(axis => edge(...points.map(point => point[axis]))),
	);
};

/** The driver's way to the pickup, the tow, and the truck while it has the job. */
export const JobMap = ({ job }) => {
	const truck = useBoard().trucks.get(job.driver_id);
	const now = useNow();
	const { places, routes, bounds } = useMemo(() => {
		const approach =
			job.assigned_at && job.offers.findLast(offer => offer.response === "accepted");
		const lines = [
			approach?.polyline && lineOf(approach.polyline, "approach"),
			job.polyline && lineOf(job.polyline, "tow"),
		].filter(Boolean);
		const dots = [
			dotAt(pickupOf(job), "pickup"),
			dropOffOf(job) && dotAt(dropOffOf(job), "drop"),
		].filter(Boolean);
		return { places: dots, routes: lines, bounds: boundsOf([...dots, ...lines]) };
	}, [job]);
	const trucks = useMemo(
		() => (truck?.job_id === job.id ? [truckDot(truck, now)] : []),
		[truck, job.id, now],
	);
	const legend = [...places, ...trucks, ...routes].map(each => each.properties.mark);
	return (
		<DeskMap
			bounds={bounds}
			places={places}
			routes={routes}
			trucks={trucks}
			legend={legend}
		/>
	);
};
