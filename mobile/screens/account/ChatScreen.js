import { MAX_MESSAGE_LENGTH, canOperatorWrite, hasDriver } from "@towtruck/common";
import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import {
	EmptyState,
	ErrorNotice,
	IconButton,
	Inline,
	Input,
	Screen,
	Skeleton,
	Text,
	useAction,
} from "../../components";
import {
	isEarlier,
	loadChat,
	markChatRead,
	sendTyped,
	setTyped,
	useChat,
} from "../../stores/chat";
import { useProfile } from "../../stores/session";
import { useTappedJob } from "../../stores/tapQueue";
import { SPACE } from "../../theme";
import { Bubble } from "./chat/Bubble";
import { EarlierThread } from "./chat/EarlierThread";
import { JobNews } from "./chat/JobNews";

const NEARLY_FULL = MAX_MESSAGE_LENGTH - 50;

const Composer = () => {
	const typed = useChat(chat => chat.typed);
	const sending = useAction(sendTyped);
	const { length } = [...typed];
	return (
		<Inline gap="sm">
			<Input
				label="Your message"
				isLabelHidden
				placeholder="Write a message"
				enterKeyHint="send"
				submitBehavior="submit"
				value={typed}
				hint={length > NEARLY_FULL && `${length} of ${MAX_MESSAGE_LENGTH} characters`}
				error={sending.error?.message}
				onChange={setTyped}
				onSubmitEditing={() => typed.trim() && sending.run()}
				style={styles.input}
			/>
			<IconButton
				icon="send"
				colour="blue"
				label="Send"
				isDisabled={!typed.trim()}
				onPress={() => sending.run()}
			/>
		</Inline>
	);
};

export const ChatScreen = () => {
	const [job, profile] = [useTappedJob(), useProfile()];
	const { messages, unsent, isLoaded, error } = useChat();
	const scrollRef = useRef(null);
	useEffect(() => void loadChat(), []);
	useEffect(() => void markChatRead(), [messages]);
	if (!job || !profile) return null;

	const isDriver = profile.role === "driver";
	const earlier = isDriver ? [] : messages.filter(message => isEarlier(message, job));
	const current = [...messages.filter(message => !earlier.includes(message)), ...unsent];
	const other = isDriver ? job.customer : job.driver;
	const isEmpty = messages.length + unsent.length === 0;
	const hasOperator = messages.some(({ sender_role }) => sender_role === "operator");
	const isOpen = hasDriver(job) || (!isDriver && hasOperator && canOperatorWrite(job));
	const closed = (
		<Text variant="caption" isCentred>
			Messages can be sent while a driver has the job.
		</Text>
	);
	return (
		<Screen
			title={other?.name ?? "Chat"}
			body="fixed"
			footer={
				<>
					<JobNews job={job} isDriver={isDriver} />
					{isOpen ? <Composer /> : closed}
				</>
			}
		>
			<ScrollView
				ref={scrollRef}
				tabIndex={0}
				role="log"
				contentContainerStyle={styles.list}
				onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
			>
				{isEmpty && !isLoaded && !error && <Skeleton height={48} />}
				{isEmpty && isLoaded && (
					<EmptyState
						icon="chatbubbles-outline"
						title="No messages yet"
						message="Say anything that makes the pickup easier to find."
					/>
				)}
				{earlier.length > 0 && (
					<EarlierThread job={job} messages={earlier} current={current} />
				)}
				{current.map(message => (
					<Bubble
						key={message.id}
						message={message}
						isMine={!message.at || message.sender_id === profile.id}
					/>
				))}
				<ErrorNotice error={error} onRetry={loadChat} />
			</ScrollView>
		</Screen>
	);
};

const styles = StyleSheet.create({
	list: { flexGrow: 1, justifyContent: "flex-end", gap: SPACE.sm, padding: SPACE.lg },
	input: { flex: 1 },
});
