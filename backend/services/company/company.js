// The company that runs this service, as its operator entered it.
import { COMPANY_FIELDS } from "@towtruck/common";
import * as audit from "../operator/audit.js";
import { saveSharedRow } from "../operator/sharedEdits.js";
import { pick } from "../support/pick.js";
import { inTransaction } from "../support/transaction.js";

const THE_ROW = { id: true };
const DETAILS = Object.keys(COMPANY_FIELDS);

const NOT_ENTERED = {
	...Object.fromEntries(DETAILS.map(name => [name, null])),
	tax_rate_pct: 0,
	version: 0,
};

const view = row => pick(row ?? NOT_ENTERED, [...DETAILS, "version"]);

export const read = async ({ db }) => view(await db.Company.row(THE_ROW));

/** What anyone may know. There is always a page on privacy. */
export const readPublic = async world => {
	const { version, ...details } = await read(world);
	return { ...details, privacy_url: details.privacy_url ?? "/privacy" };
};

export const save = (world, operator, { reason, ...details }) =>
	inTransaction(world, async tx => {
		const { before, saved } = await saveSharedRow(tx, "Company", THE_ROW, details);
		const changed = DETAILS.filter(name => view(before)[name] !== saved[name]);
		if (changed.length > 0) {
			await audit.record(tx, operator, "company", "company", { changed }, reason);
		}
		return view(saved);
	});

/** The steps that a new installation still needs before it can serve anyone. */
export const listMissingSetup = async world => {
	const [company, tariff, driver] = await Promise.all([
		read(world),
		world.db.Tariff.row({}),
		world.db.DriverAccount.row({ verification: "approved" }),
	]);
	const done = { company: company.help_phone, tariffs: tariff, drivers: driver };
	return { missing: Object.keys(done).filter(step => !done[step]) };
};
