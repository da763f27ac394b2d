import { Input, Stack, Text } from "../../../components";

/** `field` gives an Input's props for a name, as a form's does. */
export const ContactFields = ({ field }) => (
	<Stack>
		<Text colour="quiet">
			Is someone else with the vehicle? The driver will ask for them.
		</Text>
		<Input
			label="Their name"
			icon="person-outline"
			autoCapitalize="words"
			autoComplete="off"
			{...field("contact_name")}
		/>
		<Input
			label="Their phone number"
			icon="call-outline"
			inputMode="tel"
			autoComplete="off"
			{...field("contact_phone")}
		/>
	</Stack>
);
