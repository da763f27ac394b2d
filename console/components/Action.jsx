import { reasonSchema } from "@towtruck/common";
import { useEffect, useRef } from "react";
import { useLocation } from "react-router";
import { v4 as newId } from "uuid";
import { create } from "zustand";
import styles from "../css/Form.module.css";
import { useForm } from "../hooks/useForm";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Failure, Field } from "./Fields";
import { showToast } from "./Toast";

const useOpenAction = create(() => ({ action: null }));
const handleClose = () => useOpenAction.setState({ action: null });

/**
 * A button that asks why before it acts. Its dialog keeps the props as they were at the
 * press and outlives the button, so no refresh changes what is sent or hides a refusal.
 * `children(form)` adds fields, and `done` is said afterwards. `send(values, id)` gets one
 * id for each opening, which makes a retry safe.
 */
export const Action = props => {
	const unsentWhy = useRef(null);
	const handleOpen = () =>
		useOpenAction.setState({ action: { ...props, unsentWhy, id: newId() } });
	return (
		<Button kind={props.kind} onClick={handleOpen}>
			{props.label}
		</Button>
	);
};

const ActionForm = ({
	id,
	label,
	kind,
	effect,
	done,
	schema = reasonSchema,
	initial,
	why = { name: "reason", label: "Reason" },
	unsentWhy,
	send,
	children,
}) => {
	const isShown = () => useOpenAction.getState().action?.id === id;
	const form = useForm({
		schema,
		initial: { ...initial, [why.name]: unsentWhy.current ?? initial?.[why.name] ?? "" },
		send: values =>
			send(values, id).catch(error => {
				if (!isShown()) showToast(`${label}: ${error.message}`);
				throw error;
			}),
		onDone(reply) {
			unsentWhy.current = null;
			if (isShown()) handleClose();
			showToast(typeof done === "function" ? done(reply) : done);
		},
	});
	const whyField = form.field(why.name);
	return (
		<form className={styles.form} onSubmit={form.handleSubmit}>
			<p>{effect}</p>
			{children?.(form)}
			<Field
				as="textarea"
				rows={3}
				label={why.label}
				hint={why.hint}
				{...whyField}
				onChange={value => {
					unsentWhy.current = value;
					whyField.onChange(value);
				}}
			/>
			<Failure>{form.error?.message}</Failure>
			<div className={styles.buttons}>
				<Button onClick={handleClose}>Back</Button>
				<Button
					type="submit"
					kind={kind === "danger" ? kind : "primary"}
					isBusy={form.isBusy}
				>
					{label}
				</Button>
			</div>
		</form>
	);
};

/** Shows the action that was pressed, until it is done or the page is left. */
export const ActionDialog = () => {
	const action = useOpenAction(state => state.action);
	const { pathname } = useLocation();
	useEffect(() => handleClose, [pathname]);
	return (
		<Dialog title={action?.label} isOpen={Boolean(action)} onClose={handleClose}>
			<ActionForm key={action?.id} {...action} />
		</Dialog>
	);
};
