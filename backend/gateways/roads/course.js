import polylineCodec from "@googlemaps/polyline-codec";

/** Added to a request, this makes the engine time each link of the line, and say little else. */
export const AS_COURSE = {
	format: "osrm",
	directions_type: "none",
	filters: { action: "include", attributes: ["shape_attributes.time"] },
};

/** A line of `[lat, lng]` `pairs`, and the `seconds` from each to the next on an empty road. */
export const courseOf = ({ geometry, legs }) => ({
	pairs: polylineCodec.decode(geometry, 6),
	seconds: legs.flatMap(leg => leg.annotation?.duration ?? []),
});
