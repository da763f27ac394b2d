import { useForm as useSharedForm } from "@towtruck/client";
import { useRef } from "react";
import { refreshOperatorQueries } from "../services/api";

/** The shared form on a `<form>` element. After sending, the desk's data is read again. */
export const useForm = ({ schema, initial, send, onDone }) => {
	const controls = useRef([]);
	const form = useSharedForm({
		schema,
		initial,
		onInvalid: faults => controls.current.find(({ name }) => faults[name])?.focus(),
		onSubmit: async values => {
			const reply = await send(values).finally(refreshOperatorQueries);
			form.discard();
			onDone?.(reply);
		},
	});

	// A fault on a field that is not on screen would otherwise be shown nowhere.
	const [, unseenFault] =
		Object.entries(form.errors).find(
			([name]) => !controls.current.some(control => control.name === name),
		) ?? [];

	return {
		...form,
		error: form.error ?? (unseenFault && { message: unseenFault }),
		field: name => ({ name, ...form.field(name) }),
		handleSubmit(event) {
			event.preventDefault();
			controls.current = [...event.target.elements];
			form.submit();
		},
	};
};
