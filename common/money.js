// ISO 4217's minor units. Intl gives display habits instead, which differ between engines.
const EXPONENT_EXCEPTIONS = {
	0: "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF",
	3: "BHD IQD JOD KWD LYD OMR TND",
};

export const currencyExponent = currency =>
	Number(
		Object.keys(EXPONENT_EXCEPTIONS).find(exponent =>
			EXPONENT_EXCEPTIONS[exponent].includes(currency),
		) ?? 2,
	);

/** How many minor units make one whole unit of the currency. */
export const wholeUnit = currency => 10 ** currencyExponent(currency);

/** `isCompact` drops the decimals of a whole amount. */
export const formatMoney = (amount, currency, { locale, isCompact = false } = {}) => {
	const unit = wholeUnit(currency);
	const digits = isCompact && amount % unit === 0 ? 0 : currencyExponent(currency);
	return new Intl.NumberFormat(locale, {
		style: "currency",
		currency,
		minimumFractionDigits: digits,
		maximumFractionDigits: digits,
	}).format(amount / unit);
};

/** The most that one field may hold, in minor units. */
export const MAX_AMOUNT = 1_000_000_000;

/** The tax that `amount` includes, to the nearest minor unit. */
export const taxIncludedIn = (amount, ratePct) => {
	const thousandths = Math.round(ratePct * 1000);
	return Math.round((amount * thousandths) / (100_000 + thousandths));
};
