import { joinWords, withoutDigraphs, wordsOf } from "../words.js";

const COMPASS = [
	"north n nord",
	"south s sud",
	"east e ost est",
	"west w ovest",
	"northeast ne",
	"northwest nw",
	"southeast se",
	"southwest sw",
];

/** Each row has a word, its usual short form, then any others. */
const SAME_MEANING = [
	...COMPASS,
	"strasse str",
	"street st str",
	"saint st sankt",
	"san s",
	"santa s",
	"santo s",
	"sao s",
	"road rd",
	"avenue ave avenida av",
	"boulevard blvd",
	"drive dr",
	"doctor dr doktor doutor",
	"lane ln",
	"court ct",
	"close cl",
	"crescent cres",
	"terrace ter",
	"place pl platz",
	"square sq",
	"highway hwy",
	"parkway pkwy",
	"mount mt",
	"junction jct j exit",
	"rua r",
	"via v",
	"viale vle",
	"piazza pza",
	"corso cso",
].map(wordsOf);

/** Street words that are written as the end of the name, as in "Dorfstr.". */
const ENDINGS = [
	["str", "strasse"],
	["str", "strat"],
	["pl", "platz"],
	["g", "gasse"],
	["g", "gota"],
	["v", "vegur"],
];

/** Words that people add to an address, and that a result need not have. */
const FILLERS = new Set([
	...COMPASS.flatMap(wordsOf),
	...wordsOf("no nr number the near in at 号 市 县 区 省 镇 村"),
]);

export const isFiller = word => FILLERS.has(word);

export const isCompassLetter = word => /^[nsew]$/.test(word);

/** The word itself, then what it may be short or long for. */
export const spellingsOf = word => [
	...new Set([
		word,
		withoutDigraphs(word),
		...SAME_MEANING.filter(group => group.includes(word)).flat(),
		...ENDINGS.filter(
			([short]) => word.length > short.length + 2 && word.endsWith(short),
		).map(([short, full]) => word.slice(0, -short.length) + full),
	]),
];

const shortFormOf = word =>
	SAME_MEANING.find(group => group.includes(word))?.[1] ??
	word.replace(/strasse$/, "str");

/** The same for "St. Martins Str." and "Sankt Martinsstrasse", which are one street. */
export const streetKeyOf = name => joinWords(wordsOf(name).map(shortFormOf));

/** Edit distance counts two swapped letters as two slips, but a thumb makes it as one. */
export const swapsOf = word =>
	Array.from(
		{ length: word.length - 1 },
		(_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
	);
