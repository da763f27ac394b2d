/** A value that grows with the zoom, from `{ zoom: value }`. */
export const byZoom = (stops, base = 1) => [
	"interpolate",
	["exponential", base],
	["zoom"],
	...Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]),
];

/** A value that depends on a feature's kind, from `{ kind: value }`. */
export const byKind = (values, otherwise) => [
	"match",
	["get", "kind"],
	...Object.entries(values).flat(),
	otherwise,
];

export const isKind = (...kinds) => ["in", ["get", "kind"], ["literal", kinds]];
