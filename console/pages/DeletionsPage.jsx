import { Badge } from "../components/Badge";
import { DriverLink } from "../components/Links";
import { Card, Page, TwoLines } from "../components/Page";
import { PagedTable } from "../components/Table";
import { usePages } from "../hooks/queries";
import { DELETION_BADGES, formatMoment, nameOf, sentenceCase } from "../words";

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
			second={person && sentenceCase(person.role)}
		/>
	),
	Asked: ({ requested_at }) => formatMoment(requested_at),
	"Erasure due": ({ purge_at }) => formatMoment(purge_at),
	Status: ({ status }) => <Badge {...DELETION_BADGES[status]} />,
};

export const DeletionsPage = () => (
	<Page title="Deletions">
		<small>
			Erasure happens by itself. Settle any dispute or balance before it is due.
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
