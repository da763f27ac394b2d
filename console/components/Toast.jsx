import { SECOND_MS } from "@towtruck/common";
import styles from "../css/Parts.module.css";
import { createStore } from "../services/store";

const message = createStore(null);
let timer;

export const showToast = text => {
	message.set(text);
	clearTimeout(timer);
	timer = setTimeout(() => message.set(null), 5 * SECOND_MS);
};

export const Toast = () => {
	const text = message.useValue();
	return <div role="status">{text && <p className={styles.toast}>{text}</p>}</div>;
};
