import styles from "../css/Form.module.css";

/** `kind` is plain, primary or danger. A busy button keeps the focus. */
export const Button = ({ kind = "plain", isBusy, ...props }) => (
	<button type="button" className={styles[kind]} aria-disabled={isBusy} {...props} />
);
