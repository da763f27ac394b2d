import { StyleSheet, View } from "react-native";
import { Avatar, Card, IconButton, Inline, Photo, Text } from "../../../components";
import { WorkAlerts } from "../../../components/WorkDetails";
import { useUnreadCount } from "../../../stores/chat";
import { dial } from "../../../stores/dial";

const Person = ({ name, phone, role, callLabel, children }) => (
	<Inline gap="sm">
		<Avatar name={name} />
		<View style={styles.words}>
			{role && <Text variant="label">{role}</Text>}
			<Text variant="row">{name}</Text>
			{phone && <Text variant="caption">{phone}</Text>}
		</View>
		{phone && (
			<IconButton icon="call-outline" label={callLabel} onPress={() => dial(phone)} />
		)}
		{children}
	</Inline>
);

export const CustomerCard = ({ job, onOpenChat }) => {
	const { customer, contact_name, contact_phone, photo_urls } = job;
	const hasContact = Boolean(contact_name ?? contact_phone);
	return (
		<Card>
			{hasContact && (
				<Person
					role="With the vehicle"
					name={contact_name ?? "Someone else"}
					phone={contact_phone}
					callLabel="Call the person with the vehicle"
				/>
			)}
			<Person {...customer} role={hasContact && "Ordered by"} callLabel="Call">
				<IconButton
					icon="chatbubble-outline"
					label="Message"
					count={useUnreadCount()}
					onPress={onOpenChat}
				/>
			</Person>
			<WorkAlerts work={job} />
			{photo_urls.length > 0 && (
				<Inline gap="sm" isWrapping>
					{photo_urls.map((url, index) => (
						<Photo
							key={url}
							url={url}
							label={`Customer's photo ${index + 1}`}
							size={140}
						/>
					))}
				</Inline>
			)}
		</Card>
	);
};

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });
