import { COMPANY_FIELDS, SERVICES, TARIFF_AMOUNTS } from "@towtruck/common";
import { Link } from "react-router";
import { useMoney, usePages } from "../hooks/queries";
import { VERIFICATION_BADGES, formatMoment, nameOf } from "../words";
import { JobLink } from "./Links";
import { TwoLines } from "./Page";
import { PagedTable } from "./Table";

const ofJob = id => <JobLink id={id} />;
const ofDriver = id => <Link to={`/drivers/${id}`}>Driver</Link>;
const ofService = service => <Link to="/tariffs">{SERVICES[service].label}</Link>;
const itsAmount = ({ amount }, money) => money(amount);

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
	tariff: { label: "Set a tariff", link: ofService, detail: describeTariff },
	company: {
		label: "Changed the company's details",
		link: () => <Link to="/company">Company</Link>,
		detail: ({ changed }) => changed.map(field => COMPANY_FIELDS[field]).join(" · "),
	},
	cancel: {
		label: "Cancelled a job",
		link: ofJob,
		detail: ({ fee, waived }, money) =>
			waived > 0 ? `${money(waived)} fee waived` : `Fee ${money(fee)}`,
	},
	reassign: { label: "Sent a job back to searching", link: ofJob },
	dispute: {
		label: "Resolved a dispute",
		link: ofJob,
		detail: ({ refund }, money) => `Refund ${money(refund)}`,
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
				What: ({ action, details }) => (
					<TwoLines
						first={ACTIONS[action].label}
						second={ACTIONS[action].detail?.(details, money)}
					/>
				),
				...(!subjectId && {
					About: ({ action, subject_id }) => ACTIONS[action].link(subject_id),
				}),
				Why: ({ reason }) => reason || "–",
			}}
		/>
	);
};
