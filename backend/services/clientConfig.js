import * as company from "./company/company.js";

const describe = ({ settings, region, processor, senders, demo }) => ({
	currency: settings.currency,
	country: settings.country ?? null,
	emergency_number: settings.emergencyNumber,
	sign_in_channels: Object.keys(senders),
	payment_methods: processor ? ["card", "cash"] : ["cash"],
	region: {
		name: region.name,
		bounds: region.places.bounds,
		start: region.places.start,
	},
	demo: demo ?? null,
});

/** What an app must know about this installation before anyone signs in. */
export const read = async world => ({
	...describe(world),
	company: await company.readPublic(world),
});
