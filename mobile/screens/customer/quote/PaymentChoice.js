import { useState } from "react";
import { Button, Chips, Stack, useAction } from "../../../components";
import { addCard, useCards } from "../../../stores/cards";
import { useConfig } from "../../../stores/config";
import { useQuote } from "../../../stores/quote";
import { showError } from "../../../stores/toast";

const CASH = "cash";

/** Starts from the way that the customer paid last time. */
export const usePayment = () => {
	const takesCards = useConfig()?.payment_methods.includes("card");
	const { data: cards } = useCards();
	const lastMethod = useQuote(state => state.lastPaymentMethod);
	const [picked, pick] = useState(null);

	const card = cards?.find(({ id }) => id === picked) ?? cards?.[0];
	const wantsCard = picked ? picked !== CASH : lastMethod === "card";
	// Until the cards have loaded, the server picks the newest.
	const isByCard = takesCards && wantsCard && (!cards || Boolean(card));
	return {
		takesCards,
		cards,
		pick,
		chosen: isByCard ? card?.id : CASH,
		body: isByCard
			? { payment_method: "card", card_id: card?.id }
			: { payment_method: CASH },
	};
};

export const PaymentChoice = ({ payment: { takesCards, cards = [], chosen, pick } }) => {
	const adding = useAction(addCard, { onError: showError });
	const options = [
		...cards.map(({ id, brand, last4 }) => ({
			value: id,
			label: `${brand} ${last4}`,
			icon: "card-outline",
		})),
		{ value: CASH, label: "Cash", icon: "cash-outline" },
	];
	return (
		<Stack gap="xs">
			<Chips label="Pay with" options={options} value={chosen} onChange={pick} />
			{takesCards && cards.length === 0 && (
				<Button
					kind="link"
					icon="add"
					label="Add a card"
					isBusy={adding.isBusy}
					onPress={adding.run}
				/>
			)}
		</Stack>
	);
};
