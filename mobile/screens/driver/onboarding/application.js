// The form gives each document a field of its own, where the API takes one list.
import {
	DRIVER_DOCUMENTS,
	USUAL_EQUIPMENT,
	driverAccountSchema,
	servicesAllowedFor,
} from "@towtruck/common";
import { z } from "zod";
import { uploadPhoto } from "../../../stores/photos";

const { doc_photo_urls, ...otherFields } = driverAccountSchema.shape;

const byDocument = valueOf =>
	Object.fromEntries(DRIVER_DOCUMENTS.map((name, index) => [name, valueOf(name, index)]));

export const formSchema = z.object({
	...otherFields,
	portrait_url: z.string("Portrait is required."),
	...byDocument(name => z.string(`Add a photo of the ${name.toLowerCase()}.`)),
});

/** As the form holds it, where numbers are text. An account that lacks it has the usual. */
export const equipmentOf = account => {
	const usual = USUAL_EQUIPMENT[account?.truck_type ?? "flatbed"];
	const { payload_kg, seats, has_winch } = { ...usual, ...account };
	return { payload_kg: String(payload_kg), seats: String(seats), has_winch };
};

export const formValuesOf = account => ({
	licence_number: account?.licence_number ?? "",
	truck_model: account?.truck_model ?? "",
	truck_plate: account?.truck_plate ?? "",
	truck_type: account?.truck_type ?? "flatbed",
	...equipmentOf(account),
	services_offered: account?.services_offered ?? servicesAllowedFor("flatbed"),
	portrait_url: account?.portrait_url,
	...byDocument((_name, index) => account?.doc_photo_urls[index]),
});

/** Uploads the photos that are still on the phone. `keep` hears of each, so none goes twice. */
export const withUploads = async (values, keep) => {
	const uploads = {};
	for (const name of ["portrait_url", ...DRIVER_DOCUMENTS]) {
		uploads[name] = await uploadPhoto(values[name]);
		keep({ [name]: uploads[name] });
	}
	return { ...values, ...uploads };
};

export const applicationOf = values =>
	driverAccountSchema.parse({
		...values,
		doc_photo_urls: DRIVER_DOCUMENTS.map(name => values[name]),
	});

/** Only the choice of services can change without another look from the operator. */
export const needsReview = (values, initial) =>
	Object.keys(initial).some(
		name => name !== "services_offered" && values[name] !== initial[name],
	);
