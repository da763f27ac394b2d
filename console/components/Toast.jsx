import { SECOND_MS } from "@towtruck/common";
import { create } from "zustand";
import styles from "../css/Parts.module.css";

const useMessage = create(() => null);
let timer;

export const showToast = text => {
	useMessage.setState(text);
	clearTimeout(timer);
	timer = setTimeout(() => useMessage.setState(null), 5 * SECOND_MS);
};

export const Toast = () => {
	const text = useMessage();
	return <div role="status">{text && <p className={styles.toast}>{text}</p>}</div>;
};
