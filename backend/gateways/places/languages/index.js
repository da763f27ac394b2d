// Each language is a table of words; docs/address-search.md says what its keys mean.
// All of them apply at once, since motorists and street names do not keep to one.
import { fold } from "../fold.js";
import { de } from "./de.js";
import { en } from "./en.js";
import { es } from "./es.js";
import { fo } from "./fo.js";
import { fr } from "./fr.js";
import { it } from "./it.js";
import { nl } from "./nl.js";
import { pt } from "./pt.js";
import { ru } from "./ru.js";
import { zh } from "./zh.js";

const LANGUAGES = { en, de, nl, ru, it, pt, es, fr, fo, zh };

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

/** What every language lists under a key, such as `phrasesUnder("trades", "fuel")`. */
export const phrasesUnder = (key, subKey) => [
	...new Set(
		Object.values(LANGUAGES)
			.map(language => (subKey ? language[key]?.[subKey] : language[key]))
			.flatMap(list => list?.split(",") ?? [])
			.map(phrase => fold(phrase.trim())),
	),
];

/** The same for rows that give a word in full, then its usual short form, then any others. */
export const rowsUnder = key => phrasesUnder(key).map(row => row.split(" "));
