import { CommonActions } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { onAlertTap } from "../stores/alertAccess";
import { useCurrentJob } from "../stores/currentJob";

const routesFor = ({ jobId, isMessage }, jobRoute) => {
	if (jobId !== useCurrentJob.getState().job?.id) {
		return [{ name: "JobDetail", params: { jobId } }];
	}
	return [{ name: jobRoute }, ...(isMessage ? [{ name: "Chat" }] : [])];
};

/** Opens what a tapped alert is about. An offer needs nothing, as its sheet covers any screen. */
export const useAlertTaps = (jobRoute, navigation) => {
	const open = useEffectEvent(data => {
		if (!data.jobId || data.isOffer) return;
		const { routes: present } = navigation.getState();
		// A screen that is open already keeps what was typed in it.
		const wanted = routesFor(data, jobRoute).map(
			route =>
				(!route.params && present.find(({ name }) => name === route.name)) || route,
		);
		const routes = [present[0], ...wanted];
		navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
	});
	useEffect(() => onAlertTap(data => open(data)), []);
};
