import { randomUUID } from "node:crypto";
import pg from "pg";

/** Runs one statement on a connection of its own, and gives its rows. */
export const queryOnce = async (url, sql) => {
	const client = new pg.Client(url);
	await client.connect();
	return (await client.query(sql).finally(() => client.end())).rows;
};

/** A new, empty database on the server at `serverUrl`. */
export const createScratchPostgres = async serverUrl => {
	const name = `towtruck_${randomUUID().replaceAll("-", "")}`;
	await queryOnce(serverUrl, `CREATE DATABASE ${name}`);
	return {
		url: Object.assign(new URL(serverUrl), { pathname: name }).href,
		drop: () => queryOnce(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
	};
};
