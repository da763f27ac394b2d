import { checkForm } from "@towtruck/common";
import { useState } from "react";
import { useAction } from "./useAction.js";

/**
 * A form checked by one of the shared schemas. A refusal from the server shows beside the
 * field that it names, and otherwise is `error`. `onInvalid` gets the faults of a failed check,
 * and `keptEdits` stands in for the state that holds what was typed.
 */
export const useForm = ({ schema, initial, onSubmit, onInvalid, keptEdits }) => {
	const ownEdits = useState({});
	const [edits, setEdits] = keptEdits ?? ownEdits;
	const [errors, setErrors] = useState({});
	const values = { ...initial, ...edits };
	const fieldOf = refusal => {
		const name = refusal?.details.field?.split(".")[0];
		return name in initial ? name : null;
	};
	const saving = useAction(onSubmit, {
		onError: refusal =>
			fieldOf(refusal) && setErrors({ [fieldOf(refusal)]: refusal.message }),
	});

	const set = changes => {
		setEdits(old => ({ ...old, ...changes }));
		setErrors(old =>
			Object.fromEntries(Object.entries(old).filter(([name]) => !(name in changes))),
		);
	};

	const submit = () => {
		const checked = checkForm(schema, values);
		setErrors(checked.errors);
		return checked.values ? saving.run(checked.values) : onInvalid?.(checked.errors);
	};

	const discard = () => {
		setEdits(() => ({}));
		setErrors({});
		saving.clearError();
	};

	return {
		values,
		errors,
		set,
		submit,
		discard,
		isBusy: saving.isBusy,
		isDirty: Object.keys(edits).some(name => edits[name] !== initial[name]),
		error: fieldOf(saving.error) ? null : saving.error,
		field: name => ({
			value: values[name],
			error: errors[name],
			onChange: value => set({ [name]: value }),
		}),
	};
};
