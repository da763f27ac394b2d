import { Refusal } from "@towtruck/common";

/** Turns a refusal, such as the roads' "no route", into `fallback`, and lets real failures through. */
export const orIfRefused = (promise, fallback) =>
	promise.catch(error => {
		if (error instanceof Refusal) return fallback;
		throw error;
	});
