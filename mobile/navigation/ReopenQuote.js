import { CommonActions } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { wasLeftOnQuote } from "../stores/quote";

const ROUTES = ["Home", "NewRequest", "Quote"].map(name => ({ name }));

/** An app that was closed on a quote opens on it again, for as long as its price is held. */
export const ReopenQuote = ({ navigation, children }) => {
	const reopen = useEffectEvent(() => {
		if (!wasLeftOnQuote()) return;
		navigation.dispatch(
			CommonActions.reset({ index: ROUTES.length - 1, routes: ROUTES }),
		);
	});
	useEffect(() => reopen(), []);
	return children;
};
