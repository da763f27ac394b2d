import { formatKm } from "@towtruck/common";
import { DriverLink } from "../../components/Links";
import { Card } from "../../components/Page";
import { Empty } from "../../components/States";
import { Table } from "../../components/Table";
import { formatDuration, formatTime, nameOf } from "../../words";
import { OUTCOMES } from "./outcomes";

const RESPONSES = {
	pending: "waiting for an answer",
	accepted: "accepted",
	declined: "declined",
	expired: "no answer",
};

const COLUMNS = {
	Driver: truck => <DriverLink {...truck} />,
	Outcome: ({ outcome, is_next }) =>
		`${OUTCOMES[outcome]}${is_next ? ", counting the job in hand" : ""}`,
	"Straight line": ({ straight_km }) => formatKm(straight_km),
	"By road": ({ eta_s }) => formatDuration(eta_s),
};

/** Those that were not timed come last, in the order that they had. */
const soonestFirst = trucks =>
	trucks.toSorted(
		(a, b) => (a.eta_s ?? Number.MAX_VALUE) - (b.eta_s ?? Number.MAX_VALUE),
	);

const roundsOf = ({ offers, timeline }) =>
	[
		...offers.map(
			({ sent_at, person, response, is_withdrawn, is_by_operator, considered }) => ({
				at: sent_at,
				summary: `Offered to ${nameOf(person)}: ${is_withdrawn ? "withdrawn" : RESPONSES[response]}`,
				empty: is_by_operator
					? "An operator chose this truck."
					: "This record was erased with an account.",
				considered,
			}),
		),
		...timeline
			.filter(({ status }) => status === "no_driver")
			.map(({ at, considered }) => ({
				at,
				summary: "The search gave up",
				empty: "No truck was online in range.",
				considered,
			})),
	].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

export const MatchingRecord = ({ job }) => {
	const rounds = roundsOf(job);
	return (
		<Card title="Why this driver?">
			{rounds.length === 0 && <Empty>No driver has been asked.</Empty>}
			{rounds.map(({ at, summary, considered, empty }, index) => (
				<details key={index} open={index === rounds.length - 1}>
					<summary>
						{summary} <small>{formatTime(at)}</small>
					</summary>
					<Table
						rows={soonestFirst(considered)}
						columns={COLUMNS}
						figures={["Straight line", "By road"]}
						empty={empty}
					/>
				</details>
			))}
		</Card>
	);
};
