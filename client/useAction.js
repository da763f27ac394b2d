import { useEffect, useRef, useState } from "react";
import { onContact } from "./contact.js";
import { asRefusal } from "./failures.js";

/** Runs an async action one at a time, so a double tap does it once. `run` never rejects. */
export const useAction = (action, { onError } = {}) => {
	const isRunning = useRef(false);
	const [isBusy, setIsBusy] = useState(false);
	const [error, setError] = useState(null);

	// "No connection." stops being true by itself.
	useEffect(() => {
		if (error?.code !== "offline") return undefined;
		return onContact(isAnswered => isAnswered && setError(null));
	}, [error]);

	const run = async (...values) => {
		if (isRunning.current) return;
		isRunning.current = true;
		setIsBusy(true);
		setError(null);
		try {
			return await action(...values);
		} catch (thrown) {
			const refusal = asRefusal(thrown);
			setError(refusal);
			onError?.(refusal);
		} finally {
			isRunning.current = false;
			setIsBusy(false);
		}
	};
	return { run, isBusy, error, clearError: () => setError(null) };
};
