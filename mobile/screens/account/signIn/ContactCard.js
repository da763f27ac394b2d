import { codeRequestSchema } from "@towtruck/common";
import { useState } from "react";
import {
	Button,
	Card,
	ErrorNotice,
	Input,
	Stack,
	Text,
	useForm,
} from "../../../components/basics";
import { awaitCode, codeStepDespite, requestCode } from "../../../stores/signIn";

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

export const ContactCard = ({ channels, contact }) => {
	const [doubtfulStep, setDoubtfulStep] = useState(null);
	const form = useForm({
		schema: codeRequestSchema,
		initial: { contact },
		onSubmit: values =>
			requestCode(values.contact).catch(refusal => {
				setDoubtfulStep(codeStepDespite(values.contact, refusal));
				throw refusal;
			}),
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
			{doubtfulStep && (
				<Button
					label="A code did arrive"
					kind="link"
					onPress={() => awaitCode(doubtfulStep)}
				/>
			)}
		</Card>
	);
};
