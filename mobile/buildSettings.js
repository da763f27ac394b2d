// What a company sets in the environment when it builds the phone app.
import { z } from "zod";

const EXAMPLE_APP_ID = "org.example.towtruck";

// Google Play takes no higher version code.
const HIGHEST_BUILD_NUMBER = 2_100_000_000;

const orNothing = schema => z.preprocess(text => text?.trim() || undefined, schema);

const wrongNumber = { error: `must be a whole number from 1 to ${HIGHEST_BUILD_NUMBER}` };

const schema = z.object({
	APP_NAME: orNothing(z.string().default("Tow Truck")),
	APP_ID: orNothing(
		z
			.string()
			.regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, "must look like com.company.tow")
			.default(EXAMPLE_APP_ID),
	),
	BUILD_NUMBER: orNothing(
		z.coerce
			.number(wrongNumber)
			.int(wrongNumber)
			.min(1, wrongNumber)
			.max(HIGHEST_BUILD_NUMBER, wrongNumber)
			.default(1),
	),
	GOOGLE_MAPS_KEY: orNothing(z.string().optional()),
});

export const readBuildSettings = env => {
	const { data, error } = schema.safeParse(env);
	if (data) return data;
	throw new Error(
		error.issues.map(({ path, message }) => `${path} ${message}.`).join("\n"),
	);
};
