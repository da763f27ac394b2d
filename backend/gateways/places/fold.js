import anyAscii from "any-ascii";

const HAN = /\p{Script=Han}/u;
export const hasHan = text => HAN.test(text);

/** Lower-case Latin without accents, so that ø, ö, Ó and о are all "o". Chinese is kept. */
export const fold = text =>
	text
		.replace(/\p{Extended_Pictographic}|°/gu, " ")
		.replace(/[^\p{ASCII}\p{Script=Han}]+/gu, anyAscii)
		.toLowerCase()
		.replace(/['`]/g, "");

/** People without the key for ü type "ue" as often as "u", and likewise for ö, æ and å. */
export const withoutDigraphs = word => word.replace(/([aou])e|(a)a/g, "$1$2");

/** A Chinese name in pinyin, a syllable to a word. */
export const romanised = name => [...name].map(anyAscii).join(" ");
