import { PRICE_LINE_LABELS } from "./price.js";

const labelOf = (kind, job) =>
	kind === "distance"
		? `Distance, ${job.distance_km.toFixed(1)} km`
		: PRICE_LINE_LABELS[kind];

/** What a Job asks of its customer: `lines` of `{ label, amount }`, and their `total`. */
export const chargeLinesOf = job => {
	if (job.status === "cancelled" || job.status === "no_driver") {
		const lines =
			job.cancel_fee > 0 ? [{ label: "Cancel fee", amount: job.cancel_fee }] : [];
		return { lines, total: job.cancel_fee };
	}
	const lines = job.price_lines.map(({ kind, amount }) => ({
		label: labelOf(kind, job),
		amount,
	}));
	if (job.amount_owed > 0)
		lines.push({ label: "Owed from an earlier job", amount: job.amount_owed });
	return { lines, total: job.price + job.amount_owed };
};
