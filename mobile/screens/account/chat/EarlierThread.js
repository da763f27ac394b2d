import { hasDriver } from "@towtruck/common";
import { Button, Divider, Stack, Text } from "../../../components";
import { sendMessage } from "../../../stores/chat";
import { Bubble } from "./Bubble";

/** What the customer and a driver who has since left the job said to each other. */
export const EarlierThread = ({ job, messages, current }) => {
	const isMine = message => message.sender_id === job.customer_id;
	const canPassOn = message =>
		hasDriver(job) &&
		isMine(message) &&
		!current.some(({ body }) => body === message.body);
	return (
		<Stack gap="sm">
			<Text variant="label" isCentred>
				With your earlier driver
			</Text>
			{messages.map(message => (
				<Bubble key={message.id} message={message} isMine={isMine(message)}>
					{canPassOn(message) && (
						<Button
							kind="link"
							isCompact
							label="Send to your new driver"
							onPress={() => sendMessage(message.body)}
						/>
					)}
				</Bubble>
			))}
			<Divider />
			<Text variant="caption" isCentred>
				{job.driver?.name ?? "Your next driver"} cannot see the messages above.
			</Text>
		</Stack>
	);
};
