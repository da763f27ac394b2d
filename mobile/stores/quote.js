import { serverNow } from "@towtruck/client";
import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { api } from "../services/api";
import { tapFeedback } from "../services/haptics";
import { createUserStore } from "./createStore";
import { awaitJob, refreshJob, receiveJob, useCurrentJob } from "./currentJob";
import { startDraftFromJob, changeDraft, discardDraft, useDraft } from "./draft";
import { addJobPhotos } from "./jobPhotos";
import { onCatchUp } from "./live";
import { queryClient } from "./queryClient";
import { jobShape, serviceShape } from "./savedShapes";

/** The latest `quote`, the `request` that it answers, and how the customer paid last. */
export const useQuote = createUserStore(
	{
		quote: null,
		request: null,
		shownUntil: 0,
		pickedPayment: null,
		unanswered: null,
		lastPaymentMethod: null,
	},
	{
		saveAs: "quote",
		saved: {
			quote: jobShape,
			request: z.looseObject({ service: serviceShape }),
			shownUntil: z.number(),
			pickedPayment: z.string(),
			unanswered: z.object({ question: z.string(), id: z.string() }),
			lastPaymentMethod: z.string(),
		},
	},
);

/** Takes a card's id, or "cash". */
export const pickPayment = pickedPayment => useQuote.setState({ pickedPayment });

/** Takes the quote on screen, or null. A start knows only the phone's clock, so that is used. */
export const noteQuoteShown = quote =>
	useQuote.setState({
		shownUntil: quote ? Date.now() + Date.parse(quote.expires_at) - serverNow() : 0,
	});

/** Whether the app was closed on a quote that still holds. */
export const wasLeftOnQuote = () => {
	const { quote, shownUntil } = useQuote.getState();
	return Boolean(quote && useDraft.getState().service) && Date.now() < shownUntil;
};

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
	awaitJob(job.id);
	try {
		receiveJob(await api.post(`/jobs/${job.id}/confirm`, payment));
	} catch (error) {
		// This confirm may have arrived after all, or an earlier one may stand in its way.
		refreshJob().catch(() => {});
		throw error;
	}
};

// The news that a quote became a job may come in the reply, or by socket if that was lost.
const closeConfirmedQuote = ({ job }) => {
	if (!job || job.id !== useQuote.getState().quote?.id) return;
	useQuote.setState({
		quote: null,
		request: null,
		pickedPayment: null,
		lastPaymentMethod: job.payment_method,
	});
	// Only now, so that photos never compete with the request for a weak signal.
	addJobPhotos(job, "request", useDraft.getState().photos);
	discardDraft();
	queryClient.invalidateQueries({ queryKey: ["vehicles"] });
};

// A search is often cancelled only to change one thing, so its request is kept to send again.
const keepCancelledSearch = ({ job }, { job: before }) => {
	const wasSearching = before?.status === "searching" && job?.id === before.id;
	if (wasSearching && job.cancelled_by === "customer") startDraftFromJob(job);
};

// On a new phone, the last job says how this customer pays.
const recallPaymentMethod = async () => {
	if (useQuote.getState().lastPaymentMethod) return;
	const [last] = (await api.get("/jobs", { limit: 1 }).catch(() => null))?.items ?? [];
	if (last) useQuote.setState({ lastPaymentMethod: last.payment_method });
};

export const followQuote = () => [
	useCurrentJob.subscribe(closeConfirmedQuote),
	useCurrentJob.subscribe(keepCancelledSearch),
	onCatchUp(recallPaymentMethod),
];
