import {
	CODE_LENGTH,
	Refusal,
	codeRequestSchema,
	codeCheckSchema,
} from "@towtruck/common";
import { useState } from "react";
import { Brand } from "../components/Brand";
import { Button } from "../components/Button";
import { Failure, Field } from "../components/Fields";
import { Card } from "../components/Page";
import forms from "../css/Form.module.css";
import styles from "../css/Layout.module.css";
import { useConfig } from "../hooks/queries";
import { useForm } from "../hooks/useForm";
import { call, endSession } from "../services/api";
import { useSession } from "../services/session";

const CHANNELS = { email: "e-mail address", phone: "phone number" };

const signIn = async attempt => {
	const { profile, ...tokens } = await call("POST", "/auth/verify", { data: attempt });
	if (profile?.role !== "operator") {
		await endSession(tokens);
		throw new Refusal(
			"forbidden",
			"That account is not an operator's. Ask whoever runs the server to add you.",
		);
	}
	useSession.setState({ ...tokens, name: profile.name });
};

const ContactForm = ({ onSent }) => {
	const { demo, sign_in_channels } = useConfig();
	const form = useForm({
		schema: codeRequestSchema,
		initial: { contact: demo?.operator_contact ?? "" },
		send: async data => ({ ...data, ...(await call("POST", "/auth/code", { data })) }),
		onDone: onSent,
	});
	return (
		<form className={forms.form} onSubmit={form.handleSubmit}>
			<Field
				autoFocus
				autoComplete="username"
				label={`Your ${sign_in_channels.map(channel => CHANNELS[channel]).join(" or ")}`}
				{...form.field("contact")}
			/>
			<Failure>{form.error?.message}</Failure>
			<Button type="submit" kind="primary" isBusy={form.isBusy}>
				Send the code
			</Button>
		</form>
	);
};

const CodeForm = ({ contact, demo_code, onBack }) => {
	const form = useForm({
		schema: codeCheckSchema,
		initial: { contact, code: "" },
		send: signIn,
	});
	return (
		<form className={forms.form} onSubmit={form.handleSubmit}>
			<Field
				autoFocus
				label={`${CODE_LENGTH}-digit code`}
				inputMode="numeric"
				autoComplete="one-time-code"
				hint={
					demo_code
						? `The demo sends nothing. Your code is ${demo_code}.`
						: `Sent to ${contact}.`
				}
				{...form.field("code")}
			/>
			<Failure>{form.error?.message}</Failure>
			<Button type="submit" kind="primary" isBusy={form.isBusy}>
				Sign in
			</Button>
			<Button onClick={onBack}>Start again</Button>
		</form>
	);
};

export const SignInPage = () => {
	const [sent, setSent] = useState(null);
	return (
		<main className={styles.signIn}>
			<title>Sign in · Tow Truck console</title>
			<Brand />
			<Card>
				<h1>Sign in</h1>
				{sent ? (
					<CodeForm {...sent} onBack={() => setSent(null)} />
				) : (
					<ContactForm onSent={setSent} />
				)}
			</Card>
		</main>
	);
};
