// Cuts a raw track into drives: stretches of believable fixes, with the truck under way.
import { MINUTE_MS, SECOND_MS, metresBetween } from "@towtruck/common";
import { couldFollow, isNowhere } from "../drivers/fixFilter.js";

const STANDING_M = 40;
/** Longer than any red light: the truck is parked or loading. */
const PARKED_MS = 2.5 * MINUTE_MS;
/** The engine cannot tell which roads join two fixes that are further apart. */
const LONGEST_HOP_M = 1900;
const LONGEST_SILENCE_MS = 2.5 * MINUTE_MS;
const CLOSEST_FIXES_MS = 4 * SECOND_MS;
const SHORTEST_DRIVE_M = 200;
const MOST_FIXES = 500;
const LONGEST_DRIVE_M = 100_000;

/** A wild fix is left out. If the fixes after it go on from there, a new run starts. */
const unbrokenRuns = fixes => {
	const runs = [];
	let doubted = null;
	const joins = (from, to) =>
		from &&
		couldFollow(from, to) &&
		to.at - from.at <= LONGEST_SILENCE_MS &&
		metresBetween(from, to) <= LONGEST_HOP_M;
	for (const fix of fixes.filter(each => !isNowhere(each)).sort((a, b) => a.at - b.at)) {
		const last = runs.at(-1)?.at(-1);
		if (fix.at - (doubted ?? last)?.at < CLOSEST_FIXES_MS) continue;
		if (joins(last, fix)) runs.at(-1).push(fix);
		else if (joins(doubted, fix)) runs.push([doubted, fix]);
		doubted = runs.at(-1)?.at(-1) === fix ? null : fix;
	}
	return runs;
};

/** The index of the last fix, going by `step`, that is still where the one at `from` is. */
const endOfStanding = (run, from, step) => {
	let end = from;
	while (run[end + step] && metresBetween(run[from], run[end + step]) <= STANDING_M)
		end += step;
	return end;
};

const cutAtStops = run => {
	const pieces = [];
	let [start, metres] = [0, 0];
	for (let index = 1; index < run.length; index += 1) {
		const end = endOfStanding(run, index, 1);
		metres += metresBetween(run[index - 1], run[index]);
		const isParked = run[end].at - run[index].at > PARKED_MS;
		if (isParked || index - start >= MOST_FIXES || metres > LONGEST_DRIVE_M) {
			pieces.push(run.slice(start, index + 1));
			if (isParked) index = end;
			[start, metres] = [index, 0];
		}
	}
	return [...pieces, run.slice(start)];
};

const withoutStandingEnds = piece =>
	piece.slice(endOfStanding(piece, 0, 1), endOfStanding(piece, piece.length - 1, -1) + 1);

export const metresDriven = fixes =>
	fixes.reduce((sum, fix, index) => sum + metresBetween(fixes[index - 1] ?? fix, fix), 0);

/** Takes `{ lat, lng, at }` fixes, and gives arrays of them. */
export const drivesIn = fixes =>
	unbrokenRuns(fixes)
		.flatMap(cutAtStops)
		.map(withoutStandingEnds)
		.filter(drive => metresDriven(drive) >= SHORTEST_DRIVE_M);
