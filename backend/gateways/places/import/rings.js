import { groupBy, isInRing } from "../shapes.js";

const startOf = line => String(line[0]);
const endOf = line => String(line.at(-1));

export const isClosed = line => line.length > 3 && startOf(line) === endOf(line);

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
	const holes = ringsOf(true);
	return ringsOf(false).map(outer => [
		outer,
		...holes.filter(([[lat, lng]]) => isInRing({ lat, lng }, outer)),
	]);
};
