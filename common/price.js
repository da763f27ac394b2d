import { wholeUnit } from "./money.js";
import { SERVICES } from "./services.js";

export const DEFAULT_COMMISSION_PCT = 20;

const NIGHT_STARTS_AT = 22;
const NIGHT_ENDS_AT = 6;

export const PRICE_LINE_LABELS = {
	base: "Base fee",
	distance: "Distance",
	night: "Night surcharge",
	rounding: "Rounding",
};

// Building a formatter costs far more than using one.
const hourFormats = new Map();

export const isNight = (at, timeZone) => {
	if (!hourFormats.has(timeZone)) {
		const options = { hour: "numeric", hourCycle: "h23", timeZone };
		hourFormats.set(timeZone, new Intl.DateTimeFormat("en-GB", options));
	}
	const hour = Number(hourFormats.get(timeZone).format(at));
	return hour >= NIGHT_STARTS_AT || hour < NIGHT_ENDS_AT;
};

const divideUp = (dividend, divisor) => (dividend + divisor - 1n) / divisor;

/**
 * The fixed price in minor units, and lines that add up to it. The total is worked out
 * exactly and rounded up once; each line drops its fraction into the rounding line.
 */
export const priceFor = ({ tariff, distanceKm, isAtNight }) => {
	const { dropOff, rate } = SERVICES[tariff.service];
	const tenthsOfKm = dropOff === "none" ? 0n : BigInt(Math.round(distanceKm * 10));
	const nightPct = isAtNight ? BigInt(tariff.night_surcharge_pct) : 0n;
	const unit = BigInt(wholeUnit(tariff.currency));

	const base = BigInt(tariff.base_fee);
	const distanceTenths = BigInt(tariff[rate]) * tenthsOfKm;
	const dayTenths = base * 10n + distanceTenths;
	const price = divideUp(dayTenths * (100n + nightPct), 1000n * unit) * unit;

	const distance = distanceTenths / 10n;
	const night = (dayTenths * nightPct) / 1000n;
	const amounts = { base, distance, night, rounding: price - base - distance - night };
	return {
		price: Number(price),
		lines: Object.entries(amounts)
			.filter(([kind, amount]) => kind === "base" || amount > 0n)
			.map(([kind, amount]) => ({ kind, amount: Number(amount) })),
	};
};

const LONGEST_TOW_KM = 99_999;

/** The longest distance that would not have cost more than `price`. */
export const kmCoveredBy = (price, { tariff, isAtNight }) => {
	const rate = BigInt(tariff[SERVICES[tariff.service].rate]);
	if (rate === 0n) return LONGEST_TOW_KM;
	const nightPct = isAtNight ? BigInt(tariff.night_surcharge_pct) : 0n;
	const dayTenths = (BigInt(price) * 1000n) / (100n + nightPct);
	const tenthsOfKm = (dayTenths - BigInt(tariff.base_fee) * 10n) / rate;
	return Math.min(Number(tenthsOfKm) / 10, LONGEST_TOW_KM);
};

/** The driver's share of a price or a fee. A fraction of a minor unit goes to the driver. */
export const payoutOf = (amount, commissionPct) =>
	amount - Math.floor((amount * commissionPct) / 100);
