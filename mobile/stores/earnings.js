import { useQuery } from "@tanstack/react-query";
import { api } from "../services/api";
import { useCurrentJob } from "./currentJob";
import { onCatchUp } from "./live";
import { usePagedQuery } from "./pagedQuery";
import { queryClient } from "./queryClient";

const queryKey = ["earnings"];

/** `today` and `today_jobs` by the phone's time zone, and the `balance`. */
export const useEarnings = () =>
	useQuery({
		queryKey: [...queryKey, "summary"],
		queryFn: () =>
			api.get("/driver/earnings", {
				time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
			}),
	});

export const useLedger = () => usePagedQuery([...queryKey, "ledger"], "/driver/ledger");

export const refreshEarnings = () => queryClient.invalidateQueries({ queryKey });

export const followEarnings = () => [
	onCatchUp(refreshEarnings),
	// A card job is credited at its capture, which may come after the driver has closed it.
	useCurrentJob.subscribe(({ job }, before) => {
		if (job !== before.job && (job ?? before.job).ended_at) refreshEarnings();
	}),
];
