import { normalisePhone } from "./contacts.js";

/** The `contact_name` and `contact_phone` to store for whoever is with the vehicle. */
export const tidyContact = ({ settings }, { contact_name, contact_phone }) => ({
	contact_name: contact_name || null,
	contact_phone: contact_phone
		? normalisePhone(contact_phone, settings.country, "contact_phone")
		: null,
});
