import { isRetryable } from "@towtruck/client";
import { EVENTS, MAX_PAGE_SIZE, messageSchema, parseOrRefuse } from "@towtruck/common";
import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { api } from "../services/api";
import { onSocketEvent } from "../services/socket";
import { createUserStore } from "./createStore";
import { useCurrentJob } from "./currentJob";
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

const countIncoming = ({ messages }) =>
	messages.filter(message => message.sender_id !== useSession.getState().profile?.id)
		.length;

export const useUnreadCount = () =>
	useChat(chat => Math.max(0, countIncoming(chat) - chat.readCount));

export const markChatRead = () =>
	useChat.setState(chat => ({ readCount: countIncoming(chat) }));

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

const markUnsent = (id, error) =>
	useChat.setState(({ unsent }) => ({
		unsent: unsent.map(message => (message.id === id ? { ...message, error } : message)),
	}));

/** A message keeps its id, so sending it again never doubles it. */
export const deliverMessage = async ({ id, job_id, body }) => {
	markUnsent(id, null);
	try {
		receiveMessages([await api.post(`/jobs/${job_id}/messages`, { id, body })]);
	} catch (error) {
		markUnsent(id, { message: error.message, isRetryable: isRetryable(error) });
	}
};

export const sendTyped = () => {
	const { jobId, typed, unsent } = useChat.getState();
	const message = parseOrRefuse(messageSchema, {
		id: randomUUID(),
		job_id: jobId,
		body: typed,
	});
	useChat.setState({ typed: "", unsent: [...unsent, message] });
	deliverMessage(message);
};

/** Reads the whole chat, which is short, and then sends what is waiting. */
export const loadChat = async () => {
	const { jobId } = useChat.getState();
	if (!jobId || !useCurrentJob.getState().job?.driver_id) return;
	try {
		let cursor;
		do {
			const page = await api.get(`/jobs/${jobId}/messages`, {
				cursor,
				limit: MAX_PAGE_SIZE,
			});
			receiveMessages(page.items.reverse());
			cursor = page.next_cursor;
		} while (cursor);
		useChat.setState({ isLoaded: true, error: null });
	} catch (error) {
		useChat.setState({ error });
	}
	for (const message of useChat.getState().unsent) await deliverMessage(message);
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
