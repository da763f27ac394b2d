// Each job whose money has come in gets one receipt. Numbering them apart from the job's own
// transaction keeps the numbers gapless, with no lock that every job would wait for.
import { accountOf, conflict, dueLinesOf, taxIncludedIn } from "@towtruck/common";
import * as company from "../company/company.js";
import * as jobRecords from "../jobs/jobRecords.js";
import { pick } from "../support/pick.js";
import { inTransaction } from "../support/transaction.js";

const ISSUER = ["name", "address", "help_phone", "tax_number", "tax_rate_pct"];

const ISSUE = `
	WITH paid AS (
		UPDATE ledger_entries SET has_receipt = true WHERE job_id IS NOT NULL AND NOT has_receipt
		RETURNING seq, job_id, at
	)
	INSERT INTO receipts (number, job_id, paid_at, company)
	SELECT (SELECT coalesce(max(number), 0) FROM receipts) + row_number() OVER (ORDER BY seq),
		job_id, at, $1::jsonb
	FROM paid`;

/** Numbers those that are new, and gives the company as it stands. */
export const issueNew = world =>
	inTransaction(world, async tx => {
		await tx.db.query("SELECT pg_advisory_xact_lock(hashtext('receipts'))");
		const issuer = pick(await company.read(tx), ISSUER);
		await tx.db.query(ISSUE, [issuer.name && JSON.stringify(issuer)]);
		return issuer;
	});

/** A receipt from before the company was entered names the `present` one. */
export const issuerOf = (receipt, present) => receipt?.company ?? present;

export const read = async (world, user, jobId) => {
	const job = await jobRecords.read(world, user, jobId);
	const { paid, means, refunded, refunding } = accountOf(job);
	if (paid === 0) throw conflict("not_paid", "A job has a receipt once it is paid.");
	const present = await issueNew(world);
	const receipt = await world.db.Receipt.row({ job_id: jobId });
	const issuer = issuerOf(receipt, present);
	return {
		...pick(receipt, ["number", "job_id", "paid_at"]),
		company: issuer,
		currency: job.currency,
		lines: dueLinesOf(job),
		total: paid,
		tax: taxIncludedIn(paid, issuer.tax_rate_pct),
		...means,
		amount_refunded: refunded,
		amount_refunding: refunding,
	};
};
