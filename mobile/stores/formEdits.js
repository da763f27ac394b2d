import { useForm } from "@towtruck/client";
import { z } from "zod";
import { createUserStore } from "./createStore";

const NO_EDITS = {};

export const useFormEdits = createUserStore(
	{ forms: {} },
	{ saveAs: "formEdits", saved: { forms: z.record(z.string(), z.looseObject({})) } },
);

const changeEdits = (name, change) =>
	useFormEdits.setState(({ forms: { [name]: old = NO_EDITS, ...others } }) => {
		const edits = change(old);
		return {
			forms: Object.keys(edits).length > 0 ? { ...others, [name]: edits } : others,
		};
	});

/** A form whose edits survive leaving it and a restart, until it is sent or discarded. */
export const useSavedForm = (name, { onSubmit, ...options }) =>
	useForm({
		...options,
		keptEdits: [
			useFormEdits(({ forms }) => forms[name] ?? NO_EDITS),
			change => changeEdits(name, change),
		],
		onSubmit: async values => {
			await onSubmit(values);
			changeEdits(name, () => NO_EDITS);
		},
	});
