import { isRetryable } from "@towtruck/client";
import { degreesBetween, checkForm, questionsFor, requestSchema } from "@towtruck/common";
import { hasDropOff, useDraft } from "./draft";
import { usePlace } from "./geo";
import { isRough, locateIfStale, useHere } from "./here";
import { useVehicles } from "./vehicles";

/** The side that runs the way the car was heading. A position alone is too rough to say. */
export const sideOf = (pickup, sides) =>
	sides.find(
		side => pickup.heading != null && degreesBetween(side.heading, pickup.heading) < 90,
	);

const boundIn = words =>
	words.toLowerCase().match(/\b(north|east|south|west)bound\b/)?.[0];

// An address holds 200 characters.
const ROOM_BEFORE_BOUND = 200 - ", northbound".length;

/** A place that was searched for keeps its name, and gains the side that the driver must come on. */
export const addressOf = (pin, side) => {
	const bound = side && boundIn(side.label);
	if (!pin?.address || !bound) return pin?.address ?? side?.address;
	const said = boundIn(pin.address);
	if (!said) return `${pin.address.slice(0, ROOM_BEFORE_BOUND)}, ${bound}`;
	return said === bound ? pin.address : side.address;
};

/** The draft with its gaps filled in: the phone's position, and the last vehicle. */
export const useRequest = () => {
	const draft = useDraft();
	const here = useHere();
	const vehicles = useVehicles();
	const pickup = draft.pickup ?? here.point;
	const place = usePlace(pickup);

	const sides = place.data?.carriageways ?? [];
	const side = pickup && sideOf(pickup, sides);
	const levels = place.data?.levels ?? [];
	// The server lists the pin's own level first.
	const spot = side ?? levels[0];
	const vehicle =
		vehicles.data?.find(({ id }) => id === draft.vehicle_id) ?? vehicles.data?.[0];
	const isTowing = hasDropOff(draft);
	const drop = isTowing ? draft.drop : null;
	const isFixRough = isRough(pickup);

	// A tow is asked about as one, even before its drop-off is chosen.
	const asked = {
		...draft.answers,
		service: draft.service,
		drop_lat: isTowing ? 0 : null,
	};
	const questions = questionsFor(asked, vehicle);

	const check = () => {
		const { values, errors } = checkForm(requestSchema, {
			...Object.fromEntries(questions.map(key => [key, draft.answers[key]])),
			service: draft.service,
			vehicle_id: vehicle?.id,
			pickup_lat: (spot ?? pickup)?.lat,
			pickup_lng: (spot ?? pickup)?.lng,
			// On an ordinary street the direction says nothing.
			pickup_heading: place.data ? spot?.heading : pickup?.heading,
			// The spot is on the road, where it would be named without its house.
			pickup_address: addressOf(pickup, side) ?? (spot && place.data.label),
			drop_lat: drop?.lat,
			drop_lng: drop?.lng,
			drop_address: drop?.address,
			unsafe_location: draft.unsafe_location,
			note: draft.note,
			contact_name: draft.contact_name,
			contact_phone: draft.contact_phone,
			follows_job_id: draft.follows_job_id,
		});
		if (!pickup) errors.pickup_lat = "Set the pickup: tap the map, or search for it.";
		if (isFixRough) errors.pickup_lat = "Check the pin first.";
		if (sides.length > 0 && !side) errors.pickup_heading = "Choose your direction.";
		if (isTowing && !drop) errors.drop_lat = "Drop-off required";
		return Object.keys(errors).length > 0 ? { errors } : { values };
	};

	return {
		draft,
		here,
		pickup,
		place,
		sides,
		side,
		levels,
		isFixRough,
		isTowing,
		drop,
		vehicles,
		vehicle,
		questions,
		check,
		// Only the look-up can tell that the road is divided.
		placeFailure:
			!place.data && place.error && isRetryable(place.error) ? place.error : null,
		isSettling: (!draft.pickup && here.isLocating) || (!place.data && place.isFetching),
		/** Reads again whatever about the pickup has failed, or may be out of date. */
		settle: () => {
			if (!draft.pickup && !here.problem) locateIfStale();
			if (place.isError) place.refetch();
		},
	};
};
