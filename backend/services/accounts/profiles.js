import { randomUUID } from "node:crypto";
import { Refusal, conflict, notFound } from "@towtruck/common";
import { normaliseContact, normalisePhone } from "./contacts.js";

export const createProfiles = ({ db, clock, settings, processor }, { sessions }) => {
	const accountFor = async address => {
		await db.Account.bulkCreate(
			[{ id: randomUUID(), contact: address, created_at: clock.now() }],
			{ ignoreDuplicates: true },
		);
		return db.Account.row({ contact: address });
	};

	return {
		accountFor,

		async read(user) {
			if (!user.role) throw notFound("profile");
			return db.Profile.row(user.id);
		},

		async save(user, { name, phone, role }) {
			const details = { name, phone: normalisePhone(phone, settings.country) };
			const { profile, isNew } = await db.transaction(async () => {
				await db.Account.lock(user.id);
				const saved = await db.Profile.patch(user.id, details);
				if (saved && role && role !== saved.role) {
					throw conflict("role_fixed", "An account keeps the role that it chose first.", {
						field: "role",
					});
				}
				const first = { id: user.id, role: role ?? "customer", created_at: clock.now() };
				return {
					profile: saved ?? (await db.Profile.insert({ ...first, ...details })),
					isNew: !saved,
				};
			});
			if (isNew && profile.role === "customer") await processor?.addCustomer(profile.id);
			return profile;
		},

		/** Only a command on the server calls this; no route does. */
		async addOperator(contact) {
			const { address } = normaliseContact(contact, settings.country);
			const { id } = await accountFor(address);
			const profile = await db.Profile.row(id);
			if (profile && profile.role !== "operator") {
				throw new Refusal(
					"role_fixed",
					`${address} is a ${profile.role}; give the operator another contact.`,
				);
			}
			const first = { id, role: "operator", name: address, created_at: clock.now() };
			return profile ?? db.Profile.insert(first);
		},

		/** The profile stays, detached from its contact, so past actions keep their name. */
		removeOperator: contact =>
			db.transaction(async () => {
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
				await sessions.endAll(account.id);
			}),
	};
};
