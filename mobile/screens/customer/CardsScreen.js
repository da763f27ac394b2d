import {
	Button,
	IconButton,
	QueryView,
	Row,
	RowGroup,
	Screen,
	askToConfirm,
	useAction,
} from "../../components";
import { addCard, removeCard, useCards } from "../../stores/cards";
import { showError } from "../../stores/toast";

const EMPTY = {
	icon: "card-outline",
	title: "No cards yet",
	message: "Add one on the card processor's own page. This app never sees its number.",
};

const CardRow = ({ card }) => {
	const name = `${card.brand} ${card.last4}`;
	const removing = useAction(
		async () => {
			const question = {
				title: `Remove ${name}?`,
				confirmLabel: "Remove",
				isDanger: true,
			};
			if (await askToConfirm(question)) await removeCard(card.id);
		},
		{ onError: showError },
	);
	return (
		<Row
			icon="card-outline"
			title={name}
			trailing={
				<IconButton
					icon="trash-outline"
					colour="red"
					label={`Remove ${name}`}
					onPress={() => removing.run()}
				/>
			}
		/>
	);
};

export const CardsScreen = () => {
	const adding = useAction(addCard, { onError: showError });
	return (
		<Screen
			title="Payment cards"
			footer={
				<Button
					label="Add a card"
					icon="add"
					isBusy={adding.isBusy}
					onPress={adding.run}
				/>
			}
		>
			<QueryView query={useCards()} empty={EMPTY}>
				{cards => (
					<RowGroup>
						{cards.map(card => (
							<CardRow key={card.id} card={card} />
						))}
					</RowGroup>
				)}
			</QueryView>
		</Screen>
	);
};
