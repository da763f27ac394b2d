import {
	COMPANY_FIELDS,
	SERVICES,
	TARIFF_AMOUNTS,
	describeRefund,
} from "@towtruck/common";
import { Link } from "react-router";
import { useMoney, usePages } from "../hooks/queries";
import { VERIFICATION_BADGES, formatMoment, nameOf } from "../words";
import { DriverLink, JobLink } from "./Links";
import { TwoLines } from "./Page";
import { PagedTable } from "./Table";

const ofJob = id => <JobLink id={id} />;
const ofDriver = (id, person) => <DriverLink id={id} person={person} />;
const ofService = service => <Link to="/tariffs">{SERVICES[service].label}</Link>;
const itsAmount = ({ amount }, money) => money(amount);
const itsRefund = ({ refund }, money, { refund_status }) => {
	if (refund === 0) return "No refund";
	return refund_status
		? describeRefund(money(refund), refund_status)
		: `Refund ${money(refund)}`;
};

const describeReassignment = ({ driver_id, verification }, _money, { driver }) =>
	driver_id &&
	`Taken from ${nameOf(driver)}${verification ? `, who was ${verification}` : ""}`;

const TARIFF_PERCENTAGES = { night_surcharge_pct: "Night", commission_pct: "Commission" };

/** Only what changed, where the tariff before it is known. */
const describeTariff = ({ before, ...rates }, money) =>
	Object.entries({ ...TARIFF_AMOUNTS, ...TARIFF_PERCENTAGES })
		.filter(([field]) => before?.[field] !== rates[field])
		.map(([field, label]) => {
			const show = field in TARIFF_AMOUNTS ? money : percent => `${percent}%`;
			return `${label} ${before ? `${show(before[field])} → ` : ""}${show(rates[field])}`;
		})
		.join(" · ");

const ACTIONS = {
	verification: {
		label: "Reviewed a driver",
		link: ofDriver,
		detail: ({ verification }) => VERIFICATION_BADGES[verification].label,
	},
	payout: { label: "Recorded a payout", link: ofDriver, detail: itsAmount },
	settlement: { label: "Recorded a settlement", link: ofDriver, detail: itsAmount },
	reversal: { label: "Reversed a transfer", link: ofDriver, detail: itsAmount },
	tariff: { label: "Set a tariff", link: ofService, detail: describeTariff },
	company: {
		label: "Changed the company's details",
		link: () => <Link to="/company">Company</Link>,
		detail: ({ changed }) => changed.map(field => COMPANY_FIELDS[field]).join(" · "),
	},
	tracks: {
		label: "Uploaded tracks",
		link: () => <Link to="/reports">Reports</Link>,
		detail: ({ tracks_used }) => `${tracks_used} used`,
	},
	cancel: {
		label: "Cancelled a job",
		link: ofJob,
		detail: ({ fee, waived }, money) =>
			waived > 0 ? `${money(waived)} fee waived` : `Fee ${money(fee)}`,
	},
	offer: { label: "Offered a job to a truck", link: ofJob },
	reassign: {
		label: "Sent a job back to searching",
		link: ofJob,
		detail: describeReassignment,
	},
	dismiss: { label: "Took a job off Live", link: ofJob },
	dispute: {
		label: "Resolved a dispute",
		link: ofJob,
		detail: itsRefund,
	},
	refund: { label: "Gave a refund", link: ofJob, detail: itsRefund },
	refund_retried: { label: "Tried a refund again", link: ofJob, detail: itsRefund },
	refund_made: { label: "Paid a refund another way", link: ofJob, detail: itsRefund },
	refund_dropped: { label: "Dropped a refund", link: ofJob, detail: itsRefund },
	payment_call: {
		label: "Looked up an unanswered call",
		link: ofJob,
		detail: ({ kind, amount, is_approved }, money) =>
			`The ${kind} of ${money(amount)} ${is_approved ? "went" : "did not go"} through`,
	},
	debt_paid: { label: "Marked an amount as paid", link: ofJob, detail: itsAmount },
	debt_written_off: { label: "Wrote off an amount", link: ofJob, detail: itsAmount },
};

/** What operators did: to one job or driver, or without `subjectId` to anything. */
export const ActionLog = ({ subjectId }) => {
	const money = useMoney();
	return (
		<PagedTable
			query={usePages("/operator/actions", { subject_id: subjectId })}
			empty="No operator has stepped in."
			columns={{
				Who: ({ person, at }) => (
					<TwoLines first={nameOf(person)} second={formatMoment(at)} />
				),
				What: entry => (
					<TwoLines
						first={ACTIONS[entry.action].label}
						second={ACTIONS[entry.action].detail?.(entry.details, money, entry)}
					/>
				),
				...(!subjectId && {
					About: ({ action, subject_id, driver }) =>
						ACTIONS[action].link(subject_id, driver),
				}),
				Why: ({ reason }) => reason || "–",
			}}
		/>
	);
};
