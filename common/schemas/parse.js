import { Refusal } from "../refusal.js";

/** The schema's value for `input`, or a Refusal that names the first bad field. */
export const parseOrRefuse = (schema, input) => {
	const { data, error } = schema.safeParse(input);
	if (!error) return data;
	const [{ message, path }] = error.issues;
	throw new Refusal("invalid_input", message, {
		status: 400,
		field: path.join(".") || undefined,
	});
};

/** For forms: `{ values }` when valid, else `{ errors }` with one message for each field. */
export const checkForm = (schema, input) => {
	const { data, error } = schema.safeParse(input);
	if (!error) return { values: data, errors: {} };
	const errors = {};
	for (const { path, message } of error.issues) errors[path[0]] ??= message;
	return { errors };
};
