import { codeStepAfter, codeStepDespite } from "@towtruck/client";
import { codeRequestSchema, codeCheckSchema } from "@towtruck/common";
import { useState } from "react";
import { v4 as newId } from "uuid";
import { Brand } from "../components/Brand";
import { Button } from "../components/Button";
import { Failure, Field } from "../components/Fields";
import { Card } from "../components/Page";
import forms from "../css/Form.module.css";
import styles from "../css/Layout.module.css";
import { useConfig } from "../hooks/queries";
import { useForm } from "../hooks/useForm";
import { call } from "../services/api";
import { useSession } from "../services/session";

const CHANNELS = { email: "e-mail address", phone: "phone number" };

const signIn = async attempt => {
	const data = { ...attempt, role: "operator" };
	const { profile, ...tokens } = await call("POST", "/auth/verify", { data });
	useSession.setState({ ...tokens, name: profile.name });
};

const ContactForm = ({ onSent }) => {
	const { demo, sign_in_channels } = useConfig();
	const [doubtfulStep, setDoubtfulStep] = useState(null);
	const form = useForm({
		schema: codeRequestSchema,
		initial: { contact: demo?.operator_contact ?? "" },
		send: data =>
			codeStepAfter(data.contact, call("POST", "/auth/code", { data })).catch(refusal => {
				setDoubtfulStep(codeStepDespite(data.contact, refusal));
				throw refusal;
			}),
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
			{doubtfulStep && (
				<Button onClick={() => onSent(doubtfulStep)}>A code did arrive</Button>
			)}
		</form>
	);
};

const CodeForm = ({ contact, code_length, notice, onBack }) => {
	const [request_id] = useState(newId);
	const form = useForm({
		schema: codeCheckSchema,
		initial: { contact, code: "", request_id },
		send: signIn,
	});
	return (
		<form className={forms.form} onSubmit={form.handleSubmit}>
			<Field
				autoFocus
				label={`${code_length}-digit code`}
				inputMode="numeric"
				autoComplete="one-time-code"
				hint={notice ?? `Sent to ${contact}.`}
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
