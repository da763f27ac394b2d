import { CommonActions } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useCurrentJob } from "../stores/currentJob";
import { useAlertTaps } from "./useAlertTaps";

/** Opens `route` over the first screen for each new current job, and closes it on dismissal. */
export const FollowJob = ({ route, navigation, children }) => {
	const jobId = useCurrentJob(state => state.job?.id);

	const follow = useEffectEvent(() => {
		const { routes } = navigation.getState();
		const kept = jobId
			? [routes[0], { name: route }]
			: routes.filter(({ name }) => name !== route && name !== "Chat");
		if (!jobId && kept.length === routes.length) return;
		navigation.dispatch(CommonActions.reset({ index: kept.length - 1, routes: kept }));
	});
	useEffect(() => follow(), [jobId]);
	useAlertTaps(route, navigation);

	return children;
};
