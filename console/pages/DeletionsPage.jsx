import { Link } from "react-router";
import { Badge } from "../components/Badge";
import { DriverLink, PhoneLink } from "../components/Links";
import { Card, Page, TwoLines } from "../components/Page";
import { PagedTable } from "../components/Table";
import { useMoney, usePages } from "../hooks/queries";
import { DELETION_BADGES, formatMoment, nameOf, sentenceCase } from "../words";

const Unsettled = ({ balance }) => {
	const money = useMoney();
	if (balance === 0) return "–";
	return (
		<strong>
			{balance < 0 ? `Owes ${money(-balance)}` : `Is owed ${money(balance)}`}
		</strong>
	);
};

const COLUMNS = {
	Account: ({ profile_id, person }) => (
		<TwoLines
			first={
				person?.role === "driver" ? (
					<DriverLink id={profile_id} person={person} />
				) : (
					nameOf(person)
				)
			}
			second={
				person && (
					<>
						{sentenceCase(person.role)} · <PhoneLink phone={person.phone} />
					</>
				)
			}
		/>
	),
	Money: ({ balance }) => <Unsettled balance={balance} />,
	Asked: ({ requested_at }) => formatMoment(requested_at),
	"Erasure due": ({ purge_at }) => formatMoment(purge_at),
	Status: ({ status }) => <Badge {...DELETION_BADGES[status]} />,
};

export const DeletionsPage = () => (
	<Page title="Deletions">
		<small>
			Erasure happens by itself. Before it is due, settle a driver's balance on their
			page, and a customer's under <Link to="/disputes">Disputes</Link>. What a customer
			still owes is then written off.
		</small>
		<Card>
			<PagedTable
				query={usePages("/operator/deletions")}
				columns={COLUMNS}
				empty="Nobody has asked to delete their account."
			/>
		</Card>
	</Page>
);
