import { useEffect, useId, useRef } from "react";
import styles from "../css/Form.module.css";

/** The browser's own modal, which traps the focus, closes on Escape and gives the focus back. */
export const Dialog = ({ title, isOpen, isWide, onClose, children }) => {
	const dialog = useRef(null);
	const id = useId();
	useEffect(() => {
		if (isOpen) dialog.current.showModal();
		else dialog.current.close();
	}, [isOpen]);
	return (
		<dialog
			ref={dialog}
			aria-labelledby={id}
			className={isWide ? styles.wideDialog : styles.dialog}
			// The event comes a moment late, by when the dialog may be open again.
			onClose={() => dialog.current.open || onClose()}
		>
			{isOpen && (
				<>
					<h2 id={id}>{title}</h2>
					{children}
				</>
			)}
		</dialog>
	);
};
