import { isRetryable } from "@towtruck/client";
import { EVENTS, MAX_PAGE_SIZE, messageSchema, parseOrRefuse } from "@towtruck/common";
import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { api } from "../services/api";
import { deliverPush } from "../services/pushGateway";
import { onSocketEvent } from "../services/socket";
import { createUserStore } from "./createStore";
import { useJob, useCurrentJob } from "./currentJob";
import { onCatchUp } from "./live";
import { listOf } from "./savedShapes";
import { useSession } from "./session";

const EMPTY = {
	jobId: null,
	messages: [],
	unsent: [],
	typed: "",
	readCount: 0,
	isLoaded: false,
	error: null,
};

const messageShape = z.looseObject({
	id: z.string(),
	job_id: z.string(),
	body: z.string(),
});

/** The current job's chat, oldest first. An `unsent` message has an `error` once it failed. */
export const useChat = createUserStore(EMPTY, {
	saveAs: "chat",
	saved: {
		jobId: z.string(),
		messages: listOf(messageShape),
		unsent: listOf(messageShape),
		typed: z.string(),
		readCount: z.number(),
	},
});

/** Whether a message was to or from a driver who has since left the job. */
export const isEarlier = (message, job) =>
	Boolean(message.driver_id) && message.driver_id !== job?.driver_id;

const incomingOf = ({ messages }) =>
	messages.filter(message => message.sender_id !== useSession.getState().profile?.id);

const unreadOf = (chat, job) =>
	incomingOf(chat)
		.slice(chat.readCount)
		.filter(message => !isEarlier(message, job));

export const useUnreadCount = () => {
	const job = useJob();
	return useChat(chat => unreadOf(chat, job).length);
};

export const markChatRead = () =>
	useChat.setState(chat => ({ readCount: incomingOf(chat).length }));

export const setTyped = typed => useChat.setState({ typed });

const receiveMessages = incoming =>
	useChat.setState(({ jobId, messages, unsent }) => {
		const ours = incoming.filter(message => message.job_id === jobId);
		const byId = new Map([...messages, ...ours].map(message => [message.id, message]));
		return {
			messages: [...byId.values()].sort((a, b) => Date.parse(a.at) - Date.parse(b.at)),
			unsent: unsent.filter(({ id }) => !byId.has(id)),
		};
	});

const markUnsent = (ids, error) =>
	useChat.setState(({ unsent }) => ({
		unsent: unsent.map(message =>
			ids.includes(message.id) ? { ...message, error } : message,
		),
	}));

// A message keeps its id, so sending it again never doubles it.
const sendInOrder = async () => {
	const isDue = ({ error }) => !error || error.isRetryable;
	for (let next; (next = useChat.getState().unsent.find(isDue));) {
		const { id, job_id, body } = next;
		markUnsent([id], null);
		try {
			receiveMessages([await api.post(`/jobs/${job_id}/messages`, { id, body })]);
		} catch (error) {
			const failure = { message: error.message, isRetryable: isRetryable(error) };
			const held = failure.isRetryable ? useChat.getState().unsent.filter(isDue) : [next];
			markUnsent(
				held.map(message => message.id),
				failure,
			);
			if (failure.isRetryable) return error;
		}
	}
};

let sending = null;

/** Sends what is waiting, and gives the failure that holds it up, if any. */
export const sendMessages = () =>
	(sending ??= sendInOrder().finally(() => (sending = null)));

export const sendMessage = body => {
	const { jobId, unsent } = useChat.getState();
	const message = parseOrRefuse(messageSchema, { id: randomUUID(), job_id: jobId, body });
	useChat.setState({ unsent: [...unsent, message] });
	sendMessages();
};

export const sendTyped = () => {
	sendMessage(useChat.getState().typed);
	setTyped("");
};

const readPages = async jobId => {
	const messages = [];
	let cursor;
	do {
		const page = await api.get(`/jobs/${jobId}/messages`, {
			cursor,
			limit: MAX_PAGE_SIZE,
		});
		messages.push(...page.items);
		cursor = page.next_cursor;
	} while (cursor);
	return messages.reverse();
};

/** Reads the whole chat, which is short, and then sends what is waiting. */
export const loadChat = async () => {
	const { job } = useCurrentJob.getState();
	// A driver can no longer read a job that was taken from them.
	const isCustomer = job?.customer_id === useSession.getState().profile?.id;
	if (!job || !(job.driver_id || isCustomer)) return;
	try {
		receiveMessages(await readPages(job.id));
		useChat.setState({ isLoaded: true, error: null });
		// The socket, which would have raised their alerts, may have been down.
		for (const message of unreadOf(useChat.getState(), job))
			deliverPush(EVENTS.message, message);
	} catch (error) {
		useChat.setState({ error });
	}
	await sendMessages();
};

const followJob = ({ job }) => {
	if ((job?.id ?? null) === useChat.getState().jobId) return;
	useChat.setState({ ...EMPTY, jobId: job?.id ?? null });
	loadChat();
};

export const followChat = () => {
	followJob(useCurrentJob.getState());
	return [
		useCurrentJob.subscribe(followJob),
		onSocketEvent(EVENTS.message, message => receiveMessages([message])),
		onCatchUp(loadChat),
	];
};
