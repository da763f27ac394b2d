// A key keeps its latest samples, each `[day, ratio, expected]`: on that day, what should have
// taken `expected` seconds took `ratio` times as long.
import { DAY_MS } from "@towtruck/common";
import { LEVELS, levelOf } from "./keys.js";

/** The most samples kept, and how many newer ones are enough to replace the old. */
const KEPT = {
	[LEVELS.cell]: { most: 40, enough: 8 },
	[LEVELS.area]: { most: 80, enough: 8 },
	[LEVELS.areaPeriod]: { most: 40, enough: 8 },
	[LEVELS.hour]: { most: 120, enough: 20 },
	[LEVELS.task]: { most: 50, enough: 20 },
	[LEVELS.lateness]: { most: 1000, enough: 200 },
};
const OLD_AFTER_DAYS = 14;

/** This share of the samples at each end counts as if it were no further out than the rest. */
const ODD_SHARE = 0.25;
/** The variance of samples about their mean, as a share of its square, in ordinary traffic. */
const USUAL_VARIANCE = 0.04;
const USUAL_SAMPLES = 3;

const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

const rounded = (value, digits) => Number(value.toFixed(digits));

export const sampleOf = (at, ratio, expected) => [
	Math.floor(at / DAY_MS),
	rounded(ratio, 2),
	rounded(expected, 1),
];

const sortedRatios = samples => samples.map(([, ratio]) => ratio).sort((a, b) => a - b);

/** Samples that agree with each other weigh more than their seconds alone. */
const typicalOf = samples => {
	const ratios = sortedRatios(samples);
	const odd = Math.floor((ratios.length + 1) * ODD_SHARE);
	const tamed = ratio => Math.max(ratios[odd], Math.min(ratios.at(-1 - odd), ratio));
	const seconds = sumOf(samples, ([, , expected]) => expected);
	const ratio = sumOf(samples, ([, each, expected]) => tamed(each) * expected) / seconds;
	const scatter = sumOf(ratios, each => (tamed(each) / ratio - 1) ** 2 || 0);
	const variance =
		(USUAL_VARIANCE * USUAL_SAMPLES + scatter) /
		(USUAL_SAMPLES + ratios.length - 1 - odd);
	return { ratio, weight: seconds * Math.max(1, USUAL_VARIANCE / variance) };
};

const nineInTenOf = samples => ({
	ratio: sortedRatios(samples)[Math.floor(samples.length * 0.9)],
	weight: samples.length,
});

const latestOf = (given, { most, enough }) => {
	const samples = given.sort(([a], [b]) => a - b).slice(-most);
	const [since] = samples.at(-enough) ?? samples[0];
	return samples.filter(([day]) => day > since - OLD_AFTER_DAYS);
};

/**
 * The rows that `lessons`, each a `[key, sample]`, leave for their keys, given the samples that
 * were `kept`. The oldest samples give way, whenever they were handed in.
 */
export const revise = (kept, lessons) => {
	const all = new Map();
	for (const [key, sample] of lessons) {
		if (!all.has(key)) all.set(key, [...(kept.get(key) ?? [])]);
		all.get(key).push(sample);
	}
	return [...all].map(([key, given]) => {
		const level = levelOf(key);
		const samples = latestOf(given, KEPT[level]);
		const summary = level === LEVELS.lateness ? nineInTenOf(samples) : typicalOf(samples);
		return { key, samples, ...summary };
	});
};
