import { hasHan } from "./fold.js";

const LONGEST_LABEL = 200;

// An extract does not say how its country writes addresses, but its street names do.
const NUMBER_FIRST =
	/\b(street|road|avenue|lane|drive|way|close|court|place|crescent|terrace|boulevard|parade|square|row|hill|highway|parkway|gardens|quay|walk)( (north|south|east|west)\w*)?$|^(rue|avenue|boulevard|chemin|impasse|allée|quai) /i;

export const listed = (...parts) => [...new Set(parts.filter(Boolean))].join(", ");

export const addressLine = (street, number) => {
	if (hasHan(street)) return `${street}${number}${/\d$/.test(number) ? "号" : ""}`;
	return NUMBER_FIRST.test(street) ? `${number} ${street}` : `${street} ${number}`;
};

/** "Vaduz", or "near Vaduz" for something outside it, or nothing far from any town. */
export const whereabouts = ({ isOutOfTown }, town) =>
	town && `${isOutOfTown ? "near " : ""}${town.name}`;

export const coordinatesLabel = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export const roadTitle = ({ name, ref }) =>
	name && ref && name !== ref ? `${name} (${ref})` : (name ?? ref);

/** A label becomes a job's address, so it must fit there, with its `ending` whole. */
export const fitted = (label, ending = "") => {
	const room = LONGEST_LABEL - ending.length;
	return (
		(label.length > room ? `${label.slice(0, room - 1)}…`.toWellFormed() : label) + ending
	);
};
