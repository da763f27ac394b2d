import path from "node:path";
import { gridOn } from "./store/grid.js";
import { openDatabase } from "./store/database.js";
import { openShelves } from "./store/shelves.js";

export const bookPath = dir => path.join(dir, "places.sqlite");

/** The parts of the address book, for reading or, on new shelves, for writing. */
export const bookOn = shelves => {
	const numbered = name => ({
		add: (id, item) => shelves.add(item, name, id),
		get: id => (id === undefined ? undefined : shelves.read(name, id)[0]),
	});
	const keyed = name => ({
		add: (key, item) => shelves.add(item, `${name} ${key}`),
		list: key => shelves.read(`${name} ${key}`),
	});
	return {
		/** The region's bounds, its start and its largest towns, as number 0. */
		summary: numbered("summary"),
		/** Whatever has a name. Towns come first, largest first, and `town` is such a number. */
		entries: numbered("entry"),
		/** A street's `houses` and `lines`, under its entry's number. */
		streets: numbered("street"),
		postcodes: keyed("postcode"),
		/** Distance markers, by road. */
		markers: keyed("markers"),
		houses: gridOn(shelves, "houses", 0.004),
		/** Short stretches of drivable road. */
		roads: gridOn(shelves, "roads", 0.01),
		exits: gridOn(shelves, "exits", 0.05),
		towns: gridOn(shelves, "towns", 0.2),
		trade: name => gridOn(shelves, `trade ${name}`, 0.05),
	};
};

export const openBook = dir => {
	const db = openDatabase(bookPath(dir));
	return { ...bookOn(openShelves(db)), db };
};
