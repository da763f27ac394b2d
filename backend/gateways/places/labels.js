import { hasHan } from "./words.js";

// An extract does not say how its country writes addresses, but its street names do.
const NUMBER_FIRST =
	/\b(street|road|avenue|lane|drive|way|close|court|place|crescent|terrace|boulevard|parade|square|row|hill|highway|parkway|gardens|quay|walk)( (north|south|east|west)\w*)?$|^(rue|avenue|boulevard|chemin|impasse|allée|quai) /i;

export const listed = (...parts) => [...new Set(parts.filter(Boolean))].join(", ");

export const addressLine = (street, number) => {
	if (hasHan(street)) return `${street}${number}${/\d$/.test(number) ? "号" : ""}`;
	return NUMBER_FIRST.test(street) ? `${number} ${street}` : `${street} ${number}`;
};

/** "Vaduz", or "near Vaduz" for something outside it, or nothing far from any town. */
export const whereabouts = ({ town, isOutOfTown }, towns) =>
	towns[town] && `${isOutOfTown ? "near " : ""}${towns[town].name}`;

export const coordinatesLabel = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export const addressLabel = (street, number, towns) =>
	listed(addressLine(street.name, number), towns[street.town]?.name);

export const roadTitle = ({ name, ref }) =>
	name && ref && name !== ref ? `${name} (${ref})` : (name ?? ref);
