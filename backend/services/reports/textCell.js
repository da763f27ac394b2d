// A CSV cell has no type, so a spreadsheet guesses one, in the language of its computer.
const LANGUAGES = "cs da de el en es fi fr hu is it nb nl pl pt ro ru sv tr uk zh".split(
	" ",
);

const wordsOf = text => text.toLowerCase().match(/\p{L}+/gu) ?? [];

const datesIn = language =>
	[{ month: "long" }, { month: "short" }, { dateStyle: "long" }].flatMap(style => {
		const dates = new Intl.DateTimeFormat(language, style);
		return Array.from({ length: 12 }, (_, month) =>
			dates.format(new Date(2001, month, 15)),
		);
	});

let figureWords;

/** Whether the word can be part of a number, a time or a date, as in 1E5, 9 pm or 1. Mai. */
const isFigureWord = word => {
	figureWords ??= new Set(wordsOf(`e t z a p am pm ${LANGUAGES.flatMap(datesIn)}`));
	return figureWords.has(word);
};

const FORMULA_OR_ERROR = /^\s*[=+\-@#＝＋－＠]/;
const TRUTH_VALUE =
	/^(?:true|false|wahr|falsch|vrai|faux|vero|verdadero|verdadeiro|falso|waar|onwaar|истина|ложь)$/i;

const isReadAsValue = text =>
	FORMULA_OR_ERROR.test(text) ||
	TRUTH_VALUE.test(text) ||
	(/\p{N}/u.test(text) && wordsOf(text).every(isFigureWord));

/** Puts an apostrophe before text that a spreadsheet would run, or turn into a value. */
export const textCell = text => (text && isReadAsValue(text) ? `'${text}` : text);
