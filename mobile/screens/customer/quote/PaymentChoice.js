import { cardName } from "@towtruck/common";
import { useEffect, useRef } from "react";
import { Button, Chips, Notice, Stack, useAction } from "../../../components";
import { addCard, useCards } from "../../../stores/cards";
import { useConfig } from "../../../stores/config";
import { pickPayment, useQuote } from "../../../stores/quote";
import { showError } from "../../../stores/toast";

const CASH = "cash";

/** A card that is added from here is the one to pay with, whenever it turns up. */
const useAddedCard = cards => {
	const before = useRef(null);
	useEffect(() => {
		const added = before.current && cards.find(({ id }) => !before.current.includes(id));
		if (!added) return;
		before.current = null;
		pickPayment(added.id);
	}, [cards]);
	return useAction(
		() => {
			before.current = cards.map(({ id }) => id);
			return addCard();
		},
		{ onError: showError },
	);
};

/** Starts from the way that the customer paid last time. Only a card on screen is ever sent. */
export const usePayment = () => {
	const takesCards = useConfig()?.payment_methods.includes("card");
	const query = useCards();
	const cards = (takesCards && query.data) || [];
	const lastMethod = useQuote(state => state.lastPaymentMethod);
	const picked = useQuote(state => state.pickedPayment);

	const wantsCard = takesCards && (picked ? picked !== CASH : lastMethod === "card");
	const card = wantsCard
		? (cards.find(({ id }) => id === picked) ??
			cards.find(({ is_last_used }) => is_last_used) ??
			cards[0])
		: null;
	return {
		takesCards,
		query,
		cards,
		card,
		pick: pickPayment,
		adding: useAddedCard(cards),
		isUndecided: Boolean(wantsCard) && query.isPending,
		body: card ? { payment_method: "card", card_id: card.id } : { payment_method: CASH },
	};
};

export const PaymentChoice = ({ payment }) => {
	const { takesCards, query, cards, card, pick, adding, isUndecided } = payment;
	const options = [
		...cards.map(each => ({
			value: each.id,
			label: cardName(each),
			icon: "card-outline",
		})),
		{ value: CASH, label: "Cash", icon: "cash-outline" },
	];
	return (
		<Stack gap="xs">
			<Chips
				label="Pay with"
				options={options}
				value={isUndecided ? null : (card?.id ?? CASH)}
				onChange={pick}
			/>
			{takesCards && query.isLoadingError && (
				<Notice
					tone="amber"
					message="Your cards did not load. You can pay in cash."
					action={{ label: "Load my cards", onPress: () => query.refetch() }}
				/>
			)}
			{takesCards && query.data && (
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
