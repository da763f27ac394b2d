import { TRUCKS, isPositionDelayed } from "@towtruck/common";

/** What a dot or a line on the map can be. `size` is a dot's radius in pixels. */
export const MARKS = {
	free: { label: "Free truck", tone: "green", size: 5 },
	busy: { label: "Truck on a job", tone: "violet", size: 6 },
	delayed: { label: "Position delayed", tone: "amber", size: 5 },
	pickup: { label: "Pickup", tone: "blue", size: 9 },
	urgent: { label: "Needs a person", tone: "red", size: 10 },
	drop: { label: "Drop-off", tone: "green", size: 9 },
	approach: { label: "Way to the pickup", tone: "violet", size: 9, isLine: true },
	tow: { label: "Tow", tone: "blue", size: 9, isLine: true },
};

const byMark = valueOf => [
	"match",
	["get", "mark"],
	...Object.entries(MARKS).flatMap(([name, mark]) => [name, valueOf(mark)]),
	valueOf(MARKS.free),
];

/** Bottom first. Each layer draws the GeoJSON source of its own name, unless it names another. */
export const layersIn = palette => {
	const inkOfMark = byMark(({ tone }) => palette.tones[tone].ink);
	const dots = (id, ring) => ({
		id,
		type: "circle",
		paint: {
			"circle-color": inkOfMark,
			"circle-radius": byMark(({ size }) => size),
			"circle-stroke-color": palette.card,
			"circle-stroke-width": ring,
		},
	});
	const routes = {
		id: "routes",
		type: "line",
		layout: { "line-cap": "round", "line-join": "round" },
		paint: { "line-color": inkOfMark, "line-width": 4 },
	};
	const names = {
		id: "names",
		source: "trucks",
		type: "symbol",
		layout: {
			"text-field": ["get", "name"],
			"text-font": ["Inter SemiBold", "Roboto", "Segoe UI", "Helvetica Neue", "Arial"],
			"text-size": 12,
			"text-variable-anchor": ["top", "bottom", "left", "right"],
			"text-radial-offset": 0.8,
		},
		paint: {
			// In the dot's colour, so that a driver's name is not read as a town's.
			"text-color": inkOfMark,
			"text-halo-color": palette.card,
			"text-halo-width": 2,
		},
	};
	// A name may be hidden, but never someone who is waiting.
	return [routes, dots("trucks", 1.5), names, dots("places", 3)];
};

/** A click on the dot opens the console's page at `path`. */
export const dotAt = ({ lat, lng }, mark, path, words) => ({
	type: "Feature",
	geometry: { type: "Point", coordinates: [lng, lat] },
	properties: { mark, path, ...words },
});

export const truckDot = (truck, now) => {
	const mark = truck.job_id ? "busy" : "free";
	const path = truck.job_id ? `/jobs/${truck.job_id}` : `/drivers/${truck.id}`;
	return dotAt(truck, isPositionDelayed(truck, now) ? "delayed" : mark, path, {
		name: truck.name,
		hint: `${truck.name} · ${TRUCKS[truck.truck_type].label} · ${truck.truck_plate}`,
	});
};
