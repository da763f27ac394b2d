import styles from "../css/Parts.module.css";
import { Button } from "./Button";
import { Failure } from "./Fields";

export const Empty = ({ children }) => <p className={styles.empty}>{children}</p>;

export const Loading = () => (
	<div role="status" aria-label="Loading" className={styles.skeleton} />
);

/** Draws `children(data)`. If a refresh fails, what was loaded stays, under the error. */
export const Loaded = ({ query: { data, error, refetch }, children }) => (
	<>
		{error && (
			<div className={styles.retry}>
				<Failure>{error.message}</Failure>
				<Button onClick={() => refetch()}>Try again</Button>
			</div>
		)}
		{data ? children(data) : !error && <Loading />}
	</>
);
