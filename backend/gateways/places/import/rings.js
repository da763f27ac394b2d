import { boxOf, groupBy, indexByPlace, ringTester } from "../shapes.js";

// Whole numbers become text several times faster than fractions do.
const keyOf = pair => `${Math.round(pair[0] * 1e7)} ${Math.round(pair[1] * 1e7)}`;
const startOf = line => keyOf(line[0]);
const endOf = line => keyOf(line.at(-1));

export const isClosed = line =>
	line.length > 3 && line[0][0] === line.at(-1)[0] && line[0][1] === line.at(-1)[1];

/** Joins lines that meet end to end. Only undirected lines may be turned round to fit. */
export const joinLines = (lines, { isDirected = false } = {}) => {
	const unused = new Set(lines);
	const [byStart, byEnd] = [groupBy(lines, startOf), groupBy(lines, endOf)];
	const take = (ends, key) => ends.get(key)?.find(line => unused.delete(line));
	const extend = (chain, next) => {
		for (let line; !isClosed(chain) && (line = next(endOf(chain)));) {
			for (const pair of line.slice(1)) chain.push(pair);
		}
		return chain.reverse();
	};
	const onward = key => take(byStart, key);
	const backward = key => take(byEnd, key)?.toReversed();
	const either = key => onward(key) ?? backward(key);

	const chains = [];
	for (const line of unused) {
		unused.delete(line);
		const turned = extend([...line], isDirected ? onward : either);
		chains.push(extend(turned, isDirected ? backward : either));
	}
	return chains;
};

/** Polygons (an outer ring, then its holes) from the ways of a relation that close. */
export const polygonsOf = members => {
	const ringsOf = isInner =>
		joinLines(
			members
				.filter(({ role }) => (role === "inner") === isInner)
				.flatMap(({ lines }) => lines),
		).filter(isClosed);
	const polygons = ringsOf(false).map(outer => ({ rings: [outer] }));
	// A lake district may be one relation, with thousands of shores and islands.
	const polygonsAt = indexByPlace(polygons, ({ rings }) => boxOf(rings[0]));
	for (const hole of ringsOf(true)) {
		const point = { lat: hole[0][0], lng: hole[0][1] };
		const holds = polygon => (polygon.holds ??= ringTester(polygon.rings[0]))(point);
		for (const { rings } of polygonsAt(point, { withinM: 0 }).filter(holds))
			rings.push(hole);
	}
	return polygons.map(({ rings }) => rings);
};
