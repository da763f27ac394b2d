/** A set of callbacks. `add` returns the function that removes one. */
export const createListeners = () => {
	const listeners = new Set();
	return {
		add: listener => {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
		call: (...values) => [...listeners].forEach(listener => listener(...values)),
	};
};
