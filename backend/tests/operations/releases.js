import { expect } from "vitest";
import { omit, pick } from "../../services/support/pick.js";

const ANSWER_COLUMNS = [
	"roadside_kind",
	"fuel_kind",
	"has_spare",
	"problem",
	"anyone_hurt",
	"wheels_roll",
];

const UPGRADES_OF_0_1 = {
	sign_in_codes: ({ tries_left, ...row }) => row,
	// The fixture's operator last used theirs at 11:00 the day before.
	sessions: row =>
		row.account_id.startsWith("61d37521")
			? { ...row, expires_at: "2027-01-13T11:00:00+00:00" }
			: row,
	jobs: row => ({
		...omit(row, ANSWER_COLUMNS),
		answers: pick(
			row,
			ANSWER_COLUMNS.filter(name => row[name] !== null),
		),
		driver: row.driver && expect.objectContaining(row.driver),
	}),
};

/**
 * Each release that has fixtures. `upgrades` says what the migrations make of a table's rows, where
 * they change more than its columns, and `added` lists the rows that they add.
 */
export const RELEASES = [
	{
		release: "0.1.0",
		upgrades: UPGRADES_OF_0_1,
		added: [{ table: "receipts", number: 1 }],
	},
	{ release: "0.2.0", upgrades: {}, added: [] },
];
