import { useEffect, useRef } from "react";
import styles from "../css/Parts.module.css";
import { useAlarms } from "../services/alarms";

/** The heading takes the focus on arrival, so that a keyboard starts from the new page. */
export const Page = ({ title, badges, actions, children }) => {
	const heading = useRef(null);
	const alarmCount = useAlarms(({ keys }) => keys.length);
	const call = alarmCount > 0 ? `(${alarmCount}) Needs you · ` : "";
	useEffect(() => {
		heading.current.focus();
	}, []);
	return (
		<div className={styles.page}>
			<title>{`${call}${title} · Tow Truck console`}</title>
			<header>
				<h1 ref={heading} tabIndex={-1}>
					{title}
				</h1>
				{badges}
				<Row>{actions}</Row>
			</header>
			{children}
		</div>
	);
};

export const Card = ({ title, actions, children }) => (
	<section className={styles.card} aria-label={title}>
		{title && (
			<header>
				<h2>{title}</h2>
				<Row>{actions}</Row>
			</header>
		)}
		{children}
	</section>
);

export const Row = ({ children }) => <div className={styles.row}>{children}</div>;

export const Columns = ({ main, side }) => (
	<div className={styles.columns}>
		<div>{main}</div>
		<div>{side}</div>
	</div>
);

/** Labels with their values. A fact without a value is left out. */
export const Facts = ({ facts }) => (
	<dl className={styles.facts}>
		{Object.entries(facts)
			.filter(([, value]) => value)
			.map(([label, value]) => (
				<div key={label}>
					<dt>{label}</dt>
					<dd>{value}</dd>
				</div>
			))}
	</dl>
);

export const TwoLines = ({ first, second }) => (
	<>
		<div>{first}</div>
		<small>{second}</small>
	</>
);
