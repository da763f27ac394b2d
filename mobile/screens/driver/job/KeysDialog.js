import { keysSchema } from "@towtruck/common";
import { useState } from "react";
import { Button, Dialog, Input, useForm } from "../../../components";

const WAYS = {
	keys_taken_by: { choice: "Someone else took them", label: "Who took the keys" },
	keys_left_at: { choice: "I left them somewhere", label: "Where the keys are" },
};

const Particulars = ({ field, onAnswer, onBack }) => {
	const form = useForm({
		schema: keysSchema.pick({ [field]: true }),
		initial: { [field]: "" },
		onSubmit: onAnswer,
	});
	return (
		<>
			<Input label={WAYS[field].label} autoFocus {...form.field(field)} />
			<Button label="Save and finish" onPress={form.submit} />
			<Button label="Go back" kind="link" onPress={onBack} />
		</>
	);
};

export const KeysDialog = ({ job, onAnswer, onClose }) => {
	const [field, setField] = useState(null);
	return (
		<Dialog title="Who has the keys?" onClose={onClose}>
			{field ? (
				<Particulars field={field} onAnswer={onAnswer} onBack={() => setField(null)} />
			) : (
				<>
					<Button
						label="The customer has them"
						onPress={() =>
							onAnswer({ keys_taken_by: job.contact_name ?? job.customer.name })
						}
					/>
					{Object.entries(WAYS).map(([name, { choice }]) => (
						<Button
							key={name}
							label={choice}
							kind="secondary"
							onPress={() => setField(name)}
						/>
					))}
					<Button label="Go back" kind="link" onPress={onClose} />
				</>
			)}
		</Dialog>
	);
};
