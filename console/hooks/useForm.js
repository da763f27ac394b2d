import { useMutation } from "@tanstack/react-query";
import { checkForm } from "@towtruck/common";
import { useState } from "react";
import { queryClient } from "../services/api";

/** Checks by `schema`, sends once at a time, and keeps what was typed if sending fails. */
export const useForm = ({ schema, initial, send, onDone }) => {
	const [edits, setEdits] = useState({});
	const [errors, setErrors] = useState({});
	const typed = { ...initial, ...edits };

	const mutation = useMutation({
		mutationFn: send,
		onSettled: () =>
			queryClient.invalidateQueries({
				predicate: ({ queryKey }) => queryKey[0].startsWith("/operator"),
			}),
	});

	const handleSubmit = event => {
		event.preventDefault();
		if (mutation.isPending) return;
		const { values, errors: faults } = checkForm(schema, typed);
		setErrors(faults);
		if (!values) {
			[...event.target.elements].find(({ name }) => faults[name])?.focus();
			return;
		}
		mutation.mutateAsync(values).then(
			reply => {
				setEdits({});
				onDone?.(reply);
			},
			({ message, details }) =>
				setErrors({ [details?.field in initial ? details.field : "form"]: message }),
		);
	};

	return {
		typed,
		handleSubmit,
		isEdited: Object.keys(edits).length > 0,
		discard() {
			setEdits({});
			setErrors({});
		},
		failure: errors.form,
		isSending: mutation.isPending,
		field: name => ({
			name,
			value: typed[name],
			error: errors[name],
			onChange(value) {
				setEdits(earlier => ({ ...earlier, [name]: value }));
				setErrors(earlier => ({ ...earlier, [name]: undefined }));
			},
		}),
	};
};
