import { reasonSchema } from "@towtruck/common";
import { useState } from "react";
import styles from "../css/Form.module.css";
import { useForm } from "../hooks/useForm";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Failure, Field } from "./Fields";
import { showToast } from "./Toast";

/**
 * A button that asks why before it acts. `children(form)` adds fields, and `done` is said
 * afterwards. What was typed survives closing the dialog.
 */
export const Action = ({
	label,
	kind,
	effect,
	done,
	schema = reasonSchema,
	initial,
	why = { name: "reason", label: "Reason" },
	send,
	onOpen,
	children,
}) => {
	const [isOpen, setIsOpen] = useState(false);
	const handleClose = () => setIsOpen(false);
	const form = useForm({
		schema,
		initial: { [why.name]: "", ...initial },
		send,
		onDone() {
			handleClose();
			showToast(done);
		},
	});
	const handleOpen = () => {
		onOpen?.();
		setIsOpen(true);
	};

	return (
		<>
			<Button kind={kind} onClick={handleOpen}>
				{label}
			</Button>
			<Dialog title={label} isOpen={isOpen} onClose={handleClose}>
				<form className={styles.form} onSubmit={form.handleSubmit}>
					<p>{effect}</p>
					{children?.(form)}
					<Field
						as="textarea"
						rows={3}
						label={why.label}
						hint={why.hint}
						{...form.field(why.name)}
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
			</Dialog>
		</>
	);
};
