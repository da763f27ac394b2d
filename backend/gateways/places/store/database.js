import { accessSync } from "node:fs";
import Database from "libsql";

// Every process shares the system's file cache. Mapping the file instead is slower for a
// country, since each scattered read then faults in the pages around it.
const READING = "PRAGMA query_only = on; PRAGMA cache_size = -8192";
// A build that fails is thrown away whole, so it needs no journal.
const WRITING = `
	PRAGMA page_size = 8192; PRAGMA journal_mode = off; PRAGMA synchronous = off;
	PRAGMA temp_store = file; PRAGMA cache_size = -131072; BEGIN`;

const connect = (file, setUp) => {
	const db = new Database(file);
	db.exec(setUp);
	return {
		exec: sql => db.exec(sql),
		/** Gives a function that runs `sql` with its arguments. */
		command: sql => {
			const statement = db.prepare(sql);
			return (...values) => statement.run(values);
		},
		/** The same for a query that selects one JSON text, which is given back unparsed. */
		query: sql => {
			const statement = db.prepare(sql).raw();
			return (...values) => statement.get(values)[0];
		},
		close: () => db.close(),
	};
};

/** Opens an SQLite file for reading. Left alone, the library would create a missing one. */
export const openDatabase = file => {
	accessSync(file);
	return connect(file, READING);
};

/** Starts a new SQLite file, which is whole once `finish` has been called. */
export const createDatabase = file => {
	const db = connect(file, WRITING);
	return {
		...db,
		finish: () => {
			db.exec("COMMIT");
			db.close();
		},
	};
};
