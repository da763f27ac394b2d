import { IoCarOutline } from "react-icons/io5";
import styles from "../css/Layout.module.css";

export const Brand = () => (
	<div className={styles.brand}>
		<IoCarOutline aria-hidden />
		<div>
			<strong>Tow Truck</strong>
			<small>Operator console</small>
		</div>
	</div>
);
