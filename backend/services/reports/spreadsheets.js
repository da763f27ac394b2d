// Jobs and ledger entries as CSV, written so that a spreadsheet reads each cell as it is meant.
import { Readable } from "node:stream";
import { accountOf, currencyExponent, meansName, wholeUnit } from "@towtruck/common";
import { stringify } from "csv-stringify";
import { findPeople } from "../operator/names.js";
import { periodOf, readBatches, readJobs } from "./period.js";
import { textCell } from "./textCell.js";

const cellsIn = ({ currency }, timeZone, decimalMark) => {
	const number = (value, places) => value.toFixed(places).replace(".", decimalMark);
	// Swedish writes a moment as ISO 8601 does, with the space that spreadsheets expect.
	const moments = new Intl.DateTimeFormat("sv", {
		dateStyle: "short",
		timeStyle: "medium",
		timeZone,
	});
	return {
		number,
		money: amount => number(amount / wholeUnit(currency), currencyExponent(currency)),
		time: at => at && moments.format(at),
	};
};

const JOB_AMOUNTS = ["paid", "tax", "owed", "waived", "refunded", "driver_share"];

const SHEETS = {
	jobs: {
		read: readJobs,
		columns: ({ number, money, time }) => ({
			job_id: ({ job }) => job.id,
			receipt: ({ receipt }) => receipt?.number,
			confirmed_at: ({ job }) => time(job.confirmed_at),
			ended_at: ({ job }) => time(job.ended_at),
			service: ({ job }) => job.service,
			status: ({ job }) => job.status,
			customer: ({ job }) => textCell(job.customer?.name),
			plate: ({ job }) => textCell(job.vehicle?.plate),
			pickup: ({ job }) => textCell(job.pickup_address),
			drop_off: ({ job }) => textCell(job.drop_address),
			driver: ({ job }) => textCell(job.driver?.name),
			distance_km: ({ job }) => number(job.distance_km, 1),
			accepted_after_s: ({ waits }) => waits.accepted,
			arrived_after_s: ({ waits }) => waits.arrived,
			paid_by: ({ job }) => textCell(meansName(accountOf(job).means)),
			currency: ({ job }) => job.currency,
			price: ({ job }) => money(job.price),
			cancel_fee: ({ job }) => money(job.cancel_fee),
			...Object.fromEntries(
				JOB_AMOUNTS.map(name => [name, ({ amounts }) => money(amounts[name])]),
			),
		}),
	},

	ledger: {
		async *read({ db, settings: { currency } }, { within }) {
			for await (const entries of readBatches(db.LedgerEntry, { at: within })) {
				const personOf = await findPeople(
					db,
					entries.map(entry => entry.driver_id),
				);
				for (const entry of entries) {
					yield { ...entry, currency, name: personOf(entry.driver_id)?.name };
				}
			}
		},
		columns: ({ money, time }) => ({
			at: entry => time(entry.at),
			driver_id: entry => entry.driver_id,
			driver: entry => textCell(entry.name),
			kind: entry => entry.kind,
			job_id: entry => entry.job_id,
			currency: entry => entry.currency,
			earned: entry => money(entry.earned),
			cash_held: entry => money(entry.cash_held),
			balance_change: entry => money(entry.amount),
		}),
	},
};

/** The streams to pipe, in order. Where the comma marks decimals, semicolons part the cells. */
export const exportSheet = async (world, name, { decimal_mark, ...range }) => {
	const period = await periodOf(world, range);
	const isComma = decimal_mark === "comma";
	const cells = cellsIn(world.settings, period.timeZone, isComma ? "," : ".");
	const columns = SHEETS[name].columns(cells);
	const lines = async function* () {
		yield Object.keys(columns);
		for await (const row of SHEETS[name].read(world, period)) {
			yield Object.values(columns).map(cellOf => cellOf(row));
		}
	};
	return [
		Readable.from(lines()),
		stringify({
			bom: true,
			delimiter: isComma ? ";" : ",",
			record_delimiter: "windows",
			// A spreadsheet that splits at the other mark must not split users' text.
			quoted_match: /[,;\t\r\n]/,
		}),
	];
};
