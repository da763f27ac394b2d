import { ActionLog } from "../components/ActionLog";
import { Card, Page } from "../components/Page";

export const ActionsPage = () => (
	<Page title="Record of actions">
		<Card>
			<ActionLog />
		</Card>
	</Page>
);
