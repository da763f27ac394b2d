const NOT_KEPT = ["migrations", "socket_io_attachments"];

/** How much of a table is held in memory at once, give or take one row. */
export const BATCH_BYTES = 1e6;

/**
 * The tables that a backup holds, with their columns, less those that the database works
 * out itself. Every name is quoted for use in SQL.
 */
export const readTables = async db => {
	const tables = await db.query(
		`SELECT quote_ident(relname) AS name, array_agg(quote_ident(attname) ORDER BY attnum) AS columns
		FROM pg_class c JOIN pg_attribute ON attrelid = c.oid
		WHERE relkind = 'r' AND relpersistence = 'p' AND relname <> ALL ($1)
			AND relnamespace = current_schema()::regnamespace
			AND attnum > 0 AND NOT attisdropped AND attgenerated = '' AND atttypid <> 'xid8'::regtype
		GROUP BY relname ORDER BY relname`,
		[NOT_KEPT],
	);
	return new Map(tables.map(({ name, columns }) => [name, columns]));
};
