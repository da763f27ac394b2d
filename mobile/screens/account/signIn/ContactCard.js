import { codeRequestSchema } from "@towtruck/common";
import {
	Button,
	Card,
	ErrorNotice,
	Input,
	Stack,
	Text,
	useForm,
} from "../../../components";
import { requestCode } from "../../../stores/session";

const EMAIL = { icon: "mail-outline", inputMode: "email", autoComplete: "email" };

const FIELDS = {
	email: { ...EMAIL, label: "E-mail" },
	phone: {
		label: "Phone number",
		icon: "call-outline",
		inputMode: "tel",
		autoComplete: "tel",
	},
	both: { ...EMAIL, label: "Phone number or e-mail", icon: "person-outline" },
};

export const ContactCard = ({ channels, contact = "", onSent }) => {
	const form = useForm({
		schema: codeRequestSchema,
		initial: { contact },
		onSubmit: async values =>
			onSent({ ...values, ...(await requestCode(values.contact)) }),
	});
	return (
		<Card>
			<Stack gap="xs">
				<Text variant="heading">Sign in</Text>
				<Text colour="quiet">
					We send you a code. New here? It makes your account too.
				</Text>
			</Stack>
			<Input
				{...FIELDS[channels.length === 1 ? channels[0] : "both"]}
				{...form.field("contact")}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="send"
				onSubmitEditing={form.submit}
			/>
			<ErrorNotice error={form.error} />
			<Button label="Send code" isBusy={form.isBusy} onPress={form.submit} />
		</Card>
	);
};
