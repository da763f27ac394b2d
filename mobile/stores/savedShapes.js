// What the screens rely on in a saved record. Any other field passes as it is.
import { JOB_STATUSES, SERVICE_NAMES } from "@towtruck/common";
import { z } from "zod";

/** A list that loses only the items that are damaged. */
export const listOf = item =>
	z.array(item.catch(null)).transform(items => items.filter(each => each !== null));

export const serviceShape = z.enum(SERVICE_NAMES);

export const pointShape = z.looseObject({ lat: z.number(), lng: z.number() });

export const jobShape = z.looseObject({
	id: z.string(),
	version: z.number(),
	status: z.enum(JOB_STATUSES),
	service: serviceShape,
	currency: z.string(),
	price: z.number(),
	price_lines: z.array(z.looseObject({ amount: z.number() })),
});
