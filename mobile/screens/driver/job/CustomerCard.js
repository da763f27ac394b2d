import { Linking, StyleSheet, View } from "react-native";
import { Avatar, Card, IconButton, Inline, Photo, Text } from "../../../components";
import { useUnreadCount } from "../../../stores/chat";
import { showToast } from "../../../stores/toast";

const call = phone =>
	Linking.openURL(`tel:${phone}`).catch(() =>
		showToast("This device cannot make calls.", "amber"),
	);

export const CustomerCard = ({ job: { customer, note, photo_urls }, onOpenChat }) => (
	<Card>
		<Inline gap="sm">
			<Avatar name={customer.name} />
			<View style={styles.words}>
				<Text variant="row">{customer.name}</Text>
				<Text variant="caption">{customer.phone}</Text>
			</View>
			<IconButton icon="call-outline" label="Call" onPress={() => call(customer.phone)} />
			<IconButton
				icon="chatbubble-outline"
				label="Message"
				count={useUnreadCount()}
				onPress={onOpenChat}
			/>
		</Inline>
		{Boolean(note) && <Text>{note}</Text>}
		{photo_urls.length > 0 && (
			<Inline gap="sm" isWrapping>
				{photo_urls.map((url, index) => (
					<Photo key={url} url={url} label={`Customer's photo ${index + 1}`} size={140} />
				))}
			</Inline>
		)}
	</Card>
);

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });
