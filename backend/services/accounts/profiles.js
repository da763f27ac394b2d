import { Refusal, conflict, notFound } from "@towtruck/common";
import * as cards from "../payments/cards.js";
import { inTransaction } from "../support/transaction.js";
import { normaliseContact, normalisePhone } from "./contacts.js";
import * as sessions from "./sessions.js";

export const accountFor = async ({ db, clock }, address) => {
	await db.Account.insertIfNew({ contact: address, created_at: clock.now() });
	return db.Account.row({ contact: address });
};

export const findByContact = async ({ db }, contact) => {
	const account = await db.Account.row({ contact });
	return account && db.Profile.row(account.id);
};

export const read = async ({ db }, user) => {
	if (!user.role) throw notFound("profile");
	return db.Profile.row(user.id);
};

export const save = async (world, user, { name, phone, role }) => {
	const details = { name, phone: normalisePhone(phone, world.settings.country) };
	const profile = await inTransaction(world, async tx => {
		const { db, clock } = tx;
		await db.Account.lock(user.id);
		const saved = await db.Profile.patch(user.id, details);
		if (saved && role && role !== saved.role) {
			throw conflict("role_fixed", "An account keeps the role that it chose first.", {
				field: "role",
			});
		}
		if (saved) return saved;
		const first = { id: user.id, role: role ?? "customer", created_at: clock.now() };
		const made = await db.Profile.insert({ ...first, ...details });
		if (made.role === "customer") await cards.noteNewCustomer(tx, made.id);
		return made;
	});
	// Someone who is stranded must not be kept out by the card processor.
	await cards
		.announceCustomer(world, profile.id)
		.catch(err =>
			world.log.error({ err }, "the card processor did not take a new customer"),
		);
	return profile;
};

export const setNotifications = ({ db }, user, choice) =>
	db.Profile.patch(user.id, choice);

/** Only a command on the server calls this; no route does. */
export const addOperator = async (world, contact) => {
	const { db, clock, settings } = world;
	const { address } = normaliseContact(contact, settings.country);
	const { id } = await accountFor(world, address);
	const profile = await db.Profile.row(id);
	if (profile && profile.role !== "operator") {
		throw new Refusal(
			"role_fixed",
			`${address} is a ${profile.role}; give the operator another contact.`,
		);
	}
	const first = { id, role: "operator", name: address, created_at: clock.now() };
	return profile ?? db.Profile.insert(first);
};

/** The longest-serving comes first. */
export const listOperatorContacts = async ({ db }) => {
	const accounts = await db.query(
		`SELECT contact FROM accounts JOIN profiles p USING (id)
		WHERE role = 'operator' AND contact IS NOT NULL ORDER BY p.created_at`,
	);
	return accounts.map(({ contact }) => contact);
};

/** The profile stays, detached from its contact, so past actions keep their name. */
export const removeOperator = (world, contact) =>
	inTransaction(world, async tx => {
		const { db, clock, settings } = tx;
		const { address } = normaliseContact(contact, settings.country);
		const account = await db.Account.row({ contact: address });
		const profile =
			account &&
			(await db.Profile.patch(
				{ id: account.id, role: "operator" },
				{ deleted_at: clock.now() },
			));
		if (!profile) throw new Refusal("not_found", `${address} is not an operator.`);
		await db.Account.patch(account.id, { contact: null });
		await sessions.endAll(tx, account.id);
	});
