import { LRUCache } from "lru-cache";
import { addTo } from "../shapes.js";

// A shelf is a list of JSON items on disk, found by a name and, on a grid, a row and a
// column. Items are stored many to a record, which is what makes a country quick to write.
const SCHEMA = `
	CREATE TABLE shelves (name TEXT, y INT, x INT, items TEXT);
	CREATE INDEX shelves_by_place ON shelves (name, y, x)`;

const UNWRITTEN_BYTES = 64e6;
const CACHED_BYTES = { reading: 12e6, writing: 96e6 };
const BYTES_PER_SHELF = 200;

/** Reads shelves, and keeps the latest in memory. Callers must not change what they get. */
export const openShelves = (db, cachedBytes = CACHED_BYTES.reading) => {
	const select = db.query(`
		SELECT '[' || coalesce(group_concat(items), '') || ']'
		FROM shelves WHERE name = ? AND y = ? AND x = ?`);
	const selectFilled = db.query(`
		SELECT json_group_array(json_array(y, x)) FROM (
			SELECT DISTINCT y, x FROM shelves
			WHERE name = ? AND y BETWEEN ? AND ? AND x BETWEEN ? AND ? ORDER BY y, x)`);
	const cache = new LRUCache({ maxSize: cachedBytes });
	return {
		read: (name, y = 0, x = 0) => {
			const key = `${y} ${x} ${name}`;
			let items = cache.get(key);
			if (!items) {
				const json = select(name, y, x);
				items = JSON.parse(json);
				cache.set(key, items, { size: json.length + BYTES_PER_SHELF });
			}
			return items;
		},
		/** The `[y, x]` of each shelf of that name that holds something, row by row. */
		filled: (name, [top, bottom] = [-1e9, 1e9], [left, right] = [-1e9, 1e9]) =>
			JSON.parse(selectFilled(name, top, bottom, left, right)),
		forget: () => cache.clear(),
	};
};

/** Shelves that can be added to. What is added can be read after the next `flush`. */
export const createShelves = db => {
	db.exec(SCHEMA);
	const shelves = openShelves(db, CACHED_BYTES.writing);
	const insert = db.command("INSERT INTO shelves VALUES (?, ?, ?, ?)");
	const unwritten = new Map();
	let bytes = 0;

	const write = () => {
		for (const [key, items] of unwritten) {
			const [y, x] = key.split(" ", 2);
			insert(key.slice(y.length + x.length + 2), Number(y), Number(x), items.join());
		}
		unwritten.clear();
		bytes = 0;
	};

	return {
		...shelves,
		add: (item, name, y = 0, x = 0) => {
			const json = JSON.stringify(item);
			addTo(unwritten, `${y} ${x} ${name}`, json);
			bytes += json.length;
			if (bytes > UNWRITTEN_BYTES) write();
		},
		flush: () => {
			write();
			shelves.forget();
		},
	};
};
