import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useAction } from "../../../components";
import { changeDraft } from "../../../stores/draft";
import { requestQuote } from "../../../stores/quote";

/**
 * A press waits until the pickup is known, and then asks for the price or hands the request's
 * faults to `onInvalid`. An edit withdraws the press, and retires its refusal.
 */
export const useGetPrice = (request, { onInvalid }) => {
	const navigation = useNavigation();
	const [press, setPress] = useState(null);
	const isCurrent = press?.draft === request.draft;
	const isWaiting = isCurrent && !press.isTaken;

	const quoting = useAction(async changes => {
		const { values, errors } = request.check();
		if (!values) return onInvalid(errors);
		if (request.placeFailure) throw request.placeFailure;
		const quote = await requestQuote({ ...values, ...changes });
		changeDraft({ service: quote.service });
		if (navigation.isFocused()) navigation.navigate("Quote");
	});

	const takePress = useEffectEvent(() => {
		setPress({ ...press, isTaken: true });
		quoting.run(press.changes);
	});
	const isDue = isWaiting && !request.isSettling;
	useEffect(() => {
		if (isDue) takePress();
	}, [isDue]);

	return {
		isWaiting,
		isBusy: isWaiting || quoting.isBusy,
		refusal: isCurrent && !isWaiting ? quoting.error : null,
		run: changes => {
			request.settle();
			setPress({ draft: request.draft, changes });
		},
	};
};
