// SMS_DAILY_BUDGET, in shares, so that no one kind of caller can use up everybody's.
import * as limits from "../operations/limits.js";
import { isDomestic, countryOf } from "./contacts.js";

const LOW_AT = 0.8;

const SHARES = [
	{
		name: "newTextAbroad",
		to: " to new foreign numbers",
		isFor: to => to.isNew && to.isAbroad,
	},
	{ name: "textAbroad", to: " to foreign numbers", isFor: to => to.isAbroad },
	{ name: "newText", to: " to new numbers", isFor: to => to.isNew },
	{ name: "text", to: "", isFor: () => true },
];

/** Without COUNTRY, home is where the phone of the first approved driver is. */
const findHome = async ({ db, settings }) => {
	if (settings.country) return settings.country;
	const driver = await db.queryOne(
		`SELECT phone FROM driver_accounts JOIN profiles ON id = profile_id
		WHERE verification = 'approved' ORDER BY seq LIMIT 1`,
	);
	return driver && countryOf(driver.phone);
};

const listWarnings = async (world, counts) => {
	const warnings = [];
	for (const { name, per, used, most } of counts) {
		if (per.length > 0 || used < most * LOW_AT) continue;
		const isOut = used >= most;
		const isNews = await limits.take(world, ["warning"], { topic: `${name} ${isOut}` });
		if (isNews.refusal) continue;
		const { to } = SHARES.find(share => share.name === name);
		warnings.push(
			`Tow Truck has sent ${used} of the day's ${most} text messages${to}. Past that, they get no sign-in codes. If this is real demand, raise SMS_DAILY_BUDGET.`,
		);
	}
	return warnings;
};

/** Counts one text to `number`, unless it `isRefused`. Each of the `warnings` is given once a day. */
export const charge = async (world, number, { address, isNew = false }) => {
	const home = await findHome(world);
	const to = { isNew, isAbroad: Boolean(home) && !isDomestic(number, home) };
	const names = SHARES.filter(({ isFor }) => isFor(to)).map(({ name }) => name);
	const { refusal, counts, giveBack } = await limits.take(world, names, { address });
	return {
		isRefused: Boolean(refusal),
		warnings: await listWarnings(world, counts),
		refund: giveBack,
	};
};
