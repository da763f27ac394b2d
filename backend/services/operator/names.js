import { pick } from "../support/pick.js";

/** Gives a look-up of these people's `name`, `role` and `phone`. The purged give null. */
export const findPeople = async (db, ids) => {
	const profiles = await db.Profile.rows({ id: [...new Set(ids.filter(Boolean))] });
	const people = new Map(
		profiles.map(profile => [profile.id, pick(profile, ["name", "role", "phone"])]),
	);
	return id => people.get(id) ?? null;
};

/** Adds to each row the `person` in its `field`, and whatever `extrasOf` gives. */
export const nameRows = async (db, rows, field, extrasOf) => {
	const personOf = await findPeople(
		db,
		rows.map(row => row[field]),
	);
	return rows.map(({ seq, ...row }) => ({
		...row,
		person: personOf(row[field]),
		...extrasOf?.(row),
	}));
};

export const namePage = async (db, page, field, extrasOf) => ({
	...page,
	items: await nameRows(db, page.items, field, extrasOf),
});
