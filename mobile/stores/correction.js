import { pickupOf } from "@towtruck/common";
import { createUserStore } from "./createStore";
import { usePlace } from "./geo";
import { addressOf, sideOf } from "./request";

const UNMOVED = { pickup: null, drop: null, heading: null };

/** The pins that the customer has moved on the job under way, and not yet saved. */
export const useMovedPins = createUserStore(UNMOVED);

export const movePins = pins => useMovedPins.setState(pins);

/** The side is kept apart from the pin, so that it outlasts a further move. */
export const chooseSide = ({ lat, lng }, heading) =>
	useMovedPins.setState(({ pickup }) => ({ pickup: pickup ?? { lat, lng }, heading }));

export const forgetMovedPins = () => useMovedPins.setState(UNMOVED);

/** The pickup as it would be saved. On a divided road it stays on the side that was chosen. */
export const useCorrectedPickup = (job, { pickup: moved, heading }) => {
	const pickup = { ...pickupOf(job), ...moved, heading: heading ?? job.pickup_heading };
	const sides = usePlace({ lat: pickup.lat, lng: pickup.lng }).data?.carriageways ?? [];
	const side = sideOf(pickup, sides);
	const { lat, lng } = side ?? pickup;
	return {
		pickup,
		sides,
		side,
		toSave: moved && {
			...moved,
			lat,
			lng,
			heading: side?.heading ?? null,
			address: moved.address && addressOf(moved, side),
		},
	};
};

/** One end's `{ lat, lng, heading?, address? }` as a request's fields. */
export const fieldsOf = (end, pin) =>
	Object.fromEntries(
		Object.entries(pin ?? {}).map(([name, value]) => [`${end}_${name}`, value]),
	);
