// A second tap, or one meant for what was there before, must not press what has replaced it.
import { useEffect, useLayoutEffect, useState } from "react";
import { create } from "zustand";

/** Longer than the slowest double tap. */
export const REST_MS = 850;

export const useIsSceneNew = create(() => false);

let sceneTimer;

const restScene = () => {
	useIsSceneNew.setState(true);
	clearTimeout(sceneTimer);
	sceneTimer = setTimeout(() => useIsSceneNew.setState(false), REST_MS);
};

/** For what covers other things. Every control rests as it comes, and again as it goes. */
export const useNewScene = () =>
	useLayoutEffect(() => {
		restScene();
		return restScene;
	}, []);

/** True for a moment after a control has appeared, or its `meaning` has changed. */
export const useIsResting = meaning => {
	const [rested, setRested] = useState(null);
	useEffect(() => {
		const timer = setTimeout(() => setRested(meaning), REST_MS);
		return () => clearTimeout(timer);
	}, [meaning]);
	return rested !== meaning;
};
