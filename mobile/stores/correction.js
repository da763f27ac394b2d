import { createUserStore } from "./createStore";

const UNMOVED = { pickup: null, drop: null };

/** The pins that the customer has moved on the job under way, and not yet saved. */
export const useMovedPins = createUserStore(UNMOVED);

export const movePins = pins => useMovedPins.setState(pins);

export const forgetMovedPins = () => useMovedPins.setState(UNMOVED);

/** One end's `{ lat, lng, heading?, address? }` as a request's fields. */
export const fieldsOf = (end, pin) =>
	Object.fromEntries(
		Object.entries(pin ?? {}).map(([name, value]) => [`${end}_${name}`, value]),
	);
