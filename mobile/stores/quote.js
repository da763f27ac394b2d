import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { api } from "../services/api";
import { tapFeedback } from "../services/haptics";
import { createUserStore } from "./createStore";
import { receiveJob, useCurrentJob } from "./currentJob";
import { changeDraft, discardDraft, useDraft } from "./draft";
import { addJobPhotos } from "./jobPhotos";
import { onCatchUp } from "./live";
import { queryClient } from "./queryClient";
import { jobShape, serviceShape } from "./savedShapes";

/** The latest `quote`, the `request` that it answers, and how the customer paid last. */
export const useQuote = createUserStore(
	{ quote: null, request: null, unanswered: null, lastPaymentMethod: null },
	{
		saveAs: "quote",
		saved: {
			quote: jobShape,
			request: z.looseObject({ service: serviceShape }),
			unanswered: z.object({ question: z.string(), id: z.string() }),
			lastPaymentMethod: z.string(),
		},
	},
);

/** Asking again after a lost reply uses the same id, so the server makes one quote. */
export const requestQuote = async request => {
	const question = JSON.stringify(request);
	const { unanswered } = useQuote.getState();
	const id = unanswered?.question === question ? unanswered.id : randomUUID();
	useQuote.setState({ unanswered: { question, id } });
	const quote = await api.post("/jobs", { ...request, request_id: id });
	useQuote.setState({ quote, request, unanswered: null });
	return quote;
};

/** A fresh price for the same trip, perhaps as another `service`. */
export const renewQuote = async service => {
	const { request } = useQuote.getState();
	const quote = await requestQuote({ ...request, service: service ?? request.service });
	changeDraft({ service: quote.service });
};

export const confirmJob = async (job, payment) => {
	tapFeedback();
	receiveJob(await api.post(`/jobs/${job.id}/confirm`, payment));
};

// The news that a quote became a job may come in the reply, or by socket if that was lost.
const closeConfirmedQuote = ({ job }) => {
	if (!job || job.id !== useQuote.getState().quote?.id) return;
	useQuote.setState({
		quote: null,
		request: null,
		lastPaymentMethod: job.payment_method,
	});
	// Only now, so that photos never compete with the request for a weak signal.
	addJobPhotos(job, "request", useDraft.getState().photos);
	discardDraft();
	queryClient.invalidateQueries({ queryKey: ["vehicles"] });
};

// On a new phone, the last job says how this customer pays.
const recallPaymentMethod = async () => {
	if (useQuote.getState().lastPaymentMethod) return;
	const [last] = (await api.get("/jobs", { limit: 1 }).catch(() => null))?.items ?? [];
	if (last) useQuote.setState({ lastPaymentMethod: last.payment_method });
};

export const followQuote = () => [
	useCurrentJob.subscribe(closeConfirmedQuote),
	onCatchUp(recallPaymentMethod),
];
