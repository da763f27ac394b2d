import { useQuery } from "@tanstack/react-query";
import { serverNow } from "@towtruck/client";
import { EVENTS, MINUTE_MS, SECOND_MS } from "@towtruck/common";
import { api } from "../services/api";
import { onSocketEvent } from "../services/socket";
import { useCurrentJob } from "./currentJob";
import { onCatchUp } from "./live";
import { usePagedQuery } from "./pagedQuery";
import { queryClient } from "./queryClient";

const queryKey = ["earnings"];

const RECHECK_MS = 10 * MINUTE_MS;

const untilMidnightMs = () =>
	Math.max(SECOND_MS, new Date(serverNow()).setHours(24, 0, 1) - serverNow());

/** `today` and `today_jobs` by the phone's time zone, and the `balance`. */
export const useEarnings = () =>
	useQuery({
		queryKey: [...queryKey, "summary"],
		queryFn: () =>
			api.get("/driver/earnings", {
				time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
			}),
		// Nothing announces midnight, when today's total starts again.
		refetchInterval: () => Math.min(untilMidnightMs(), RECHECK_MS),
	});

export const useLedger = () => usePagedQuery([...queryKey, "ledger"], "/driver/ledger");

/** Ended jobs that the ledger lacks, because their money has not come in. */
export const useUnpaidJobs = () =>
	usePagedQuery([...queryKey, "unpaid"], "/driver/unpaid-jobs");

export const refreshEarnings = () => queryClient.invalidateQueries({ queryKey });

export const followEarnings = () => [
	onCatchUp(refreshEarnings),
	// A card is captured, and a debt paid, long after the driver has closed the job.
	onSocketEvent(EVENTS.jobStatus, job => job.ended_at && refreshEarnings()),
	useCurrentJob.subscribe(({ job }, before) => {
		if (!job && before.job?.ended_at) refreshEarnings();
	}),
];
