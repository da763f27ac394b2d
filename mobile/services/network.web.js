// Where a browser has `navigator.connection`, NetInfo listens only to that, which can stay
// silent as the browser goes offline.

export const isOnline = async () => navigator.onLine;

export const watchNetwork = listener => {
	const stopping = new AbortController();
	const tell = () => listener(navigator.onLine);
	for (const event of ["online", "offline"]) {
		window.addEventListener(event, tell, { signal: stopping.signal });
	}
	tell();
	return () => stopping.abort();
};
