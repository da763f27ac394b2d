import { accountOf } from "./account.js";
import { PRICE_LINE_LABELS } from "./price.js";

const labelOf = (kind, job) =>
	kind === "distance"
		? `Distance, ${(job.priced_km ?? job.distance_km).toFixed(1)} km`
		: PRICE_LINE_LABELS[kind];

/** The lines, as `{ label, amount }`, that add up to what a Job itself costs. */
export const dueLinesOf = job => {
	if (job.status === "cancelled" || job.status === "no_driver") {
		return job.cancel_fee > 0 ? [{ label: "Cancel fee", amount: job.cancel_fee }] : [];
	}
	return job.price_lines.map(({ kind, amount }) => ({
		label: labelOf(kind, job),
		amount,
	}));
};

/** All that is collected with a Job: its `lines` and their `total`. */
export const chargeLinesOf = job => {
	const { due, earlier } = accountOf(job);
	const owed =
		earlier > 0 ? [{ label: "Owed from an earlier job", amount: earlier }] : [];
	return { lines: [...dueLinesOf(job), ...owed], total: due + earlier };
};
