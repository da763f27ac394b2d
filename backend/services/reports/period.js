// The rows of a range of days, a batch at a time, so that other requests get a turn between.
import { accountOf, taxIncludedIn } from "@towtruck/common";
import { Op } from "sequelize";
import { timeZoneAt } from "../geo/timeZones.js";
import { MONEY_COLUMNS, moneyView } from "../payments/moneyView.js";
import * as receipts from "../payments/receipts.js";

const ROWS_AT_ONCE = 200;

// Reading a job's other columns would take most of a report's time.
const JOB_COLUMNS = [
	...MONEY_COLUMNS,
	...["id", "seq", "service", "currency", "confirmed_at", "timeline", "distance_km"],
	...["customer", "vehicle", "driver", "pickup_address", "drop_address"],
];

/** The days `from` and `to`, both included, in the region's time zone. */
export const periodOf = async ({ db, region }, { from, to }) => {
	const timeZone = timeZoneAt(region.places.start);
	const { first, beyond } = await db.queryOne(
		`SELECT $1::date::timestamp AT TIME ZONE $3 AS first,
			($2::date + 1)::timestamp AT TIME ZONE $3 AS beyond`,
		[from, to, timeZone],
	);
	return { timeZone, within: { [Op.gte]: first, [Op.lt]: beyond } };
};

export async function* readBatches(table, where, attributes) {
	for (let seq = 0; ;) {
		const rows = await table.rows(
			{ ...where, seq: { [Op.gt]: seq } },
			{ attributes, order: ["seq"], limit: ROWS_AT_ONCE },
		);
		if (rows.length === 0) return;
		yield rows;
		seq = rows.at(-1).seq;
	}
}

/** Where a job's money stands. `due` is the sum of the next four. */
const amountsOf = (job, taxRatePct) => {
	const { state, due, paid, owed, waived, refunded } = accountOf(job);
	const driver_share = paid > 0 ? moneyView(job, "operator").driver_share : 0;
	return {
		due: state === "to_pay" ? 0 : due,
		charging: state === "charging" ? due : 0,
		owed,
		waived,
		paid,
		tax: taxIncludedIn(paid, taxRatePct),
		refunded,
		driver_share,
		company_share: paid - refunded - driver_share,
	};
};

const secondsUntil = (job, status) => {
	const step = job.timeline.find(entry => entry.status === status);
	return step ? Math.round((new Date(step.at) - job.confirmed_at) / 1000) : null;
};

/** Each job that was confirmed in the period, with its `receipt`, `amounts` and `waits`. */
export async function* readJobs(world, { within }) {
	const present = await receipts.issueNew(world);
	for await (const jobs of readBatches(
		world.db.Job,
		{ confirmed_at: within },
		JOB_COLUMNS,
	)) {
		const issued = await world.db.Receipt.rows({ job_id: jobs.map(job => job.id) });
		const receiptOf = new Map(issued.map(receipt => [receipt.job_id, receipt]));
		for (const job of jobs) {
			const receipt = receiptOf.get(job.id);
			yield {
				job,
				receipt,
				amounts: amountsOf(job, receipts.issuerOf(receipt, present).tax_rate_pct),
				waits: {
					accepted: secondsUntil(job, "assigned"),
					arrived: secondsUntil(job, "arrived"),
				},
			};
		}
	}
}
