import { useEffect, useEffectEvent, useId, useState } from "react";
import styles from "../css/Form.module.css";

const TYPING_PAUSE_MS = 300;

export const Field = ({
	label,
	error,
	hint,
	onChange,
	as: Control = "input",
	...props
}) => {
	const id = useId();
	return (
		<div className={styles.field}>
			<label htmlFor={id}>{label}</label>
			<Control
				id={id}
				autoComplete="off"
				aria-invalid={Boolean(error)}
				aria-describedby={`${id}-note`}
				onChange={event => onChange(event.target.value)}
				{...props}
			/>
			<small id={`${id}-note`} aria-live="polite" className={error && styles.error}>
				{error ?? hint}
			</small>
		</div>
	);
};

export const Check = ({ label, name, value, onChange }) => (
	<label className={styles.check}>
		<input
			type="checkbox"
			name={name}
			checked={value}
			onChange={event => onChange(event.target.checked)}
		/>
		{label}
	</label>
);

export const Failure = ({ children }) =>
	children && (
		<p role="alert" className={styles.failure}>
			{children}
		</p>
	);

/** A filter whose `options` map each value to something with a label. */
export const Filter = ({ options, value = "", ...props }) => (
	<Field as="select" value={value} {...props}>
		<option value="">All</option>
		{Object.entries(options).map(([key, { label }]) => (
			<option key={key} value={key}>
				{label}
			</option>
		))}
	</Field>
);

export const Search = ({ value = "", onChange, placeholder }) => {
	const [draft, setDraft] = useState(null);
	const commit = useEffectEvent(onChange);
	useEffect(() => {
		if (draft === null) return undefined;
		const timer = setTimeout(() => commit(draft), TYPING_PAUSE_MS);
		return () => clearTimeout(timer);
	}, [draft]);
	// Once the address has caught up, it is the only copy again.
	if (draft === value) setDraft(null);
	return (
		<Field
			label="Search"
			type="search"
			maxLength={100}
			placeholder={placeholder}
			value={draft ?? value}
			onChange={setDraft}
		/>
	);
};

export const Filters = ({ children }) => (
	<div role="search" className={styles.filters}>
		{children}
	</div>
);
