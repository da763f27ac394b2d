import { hasHan, romanised, withoutDigraphs } from "../fold.js";
import { areaOf, EVERYWHERE, postingOf, TERMS_SCHEMA } from "../search/termIndex.js";
import { addTo } from "../shapes.js";
import { wordsOf } from "../tokens.js";
import { termsOf } from "../words.js";

/** A word such as "Via" or "Road" finds only the names that it is most of. */
const MOST_POSTINGS = 100;
const ROWS_PER_INSERT = 5000;
const SLIP_LETTERS = { least: 3, most: 32 };

const spellingsOfNames = names => {
	const spellings = [...names, ...names.filter(hasHan).map(romanised)]
		.map(wordsOf)
		.flatMap(words => [words, words.map(withoutDigraphs)])
		.filter(words => words.length > 0);
	return [...new Set(spellings.map(words => words.join(" ")))];
};

/** The rows of the term index for the entries of one area. */
const termRowsOf = (entries, words) => {
	const postings = new Map();
	for (const { spellings, ...entry } of entries) {
		const shares = new Map();
		for (const spelling of spellings.map(each => each.split(" "))) {
			for (const word of spelling) if (/^[a-z]+$/.test(word)) words.add(word);
			for (const { term, share } of termsOf(spelling))
				shares.set(term, Math.max(share, shares.get(term) ?? 0));
		}
		for (const [term, share] of shares) addTo(postings, term, { entry, share });
	}
	return Array.from(postings, ([term, all]) => [
		term,
		JSON.stringify(
			all
				.sort((a, b) => b.share - a.share)
				.filter(({ share }, rank) => rank < MOST_POSTINGS || share === 1)
				.map(({ entry, share }) => postingOf(entry, share)),
		),
	]);
};

const inBatches = (rows, insert) => {
	for (let at = 0; at < rows.length; at += ROWS_PER_INSERT)
		insert(JSON.stringify(rows.slice(at, at + ROWS_PER_INSERT)));
};

/** Numbers the entries as they are added, and then indexes their `names` area by area. */
export const createCatalogue = ({ db, book, drafts }) => {
	let count = 0;

	const add = ({ names, ...entry }) => {
		const id = count++;
		const spellings = spellingsOfNames([...new Set(names)]);
		book.entries.add(id, { ...entry, id, spellings });
		const { kind, lat, lng, town, population } = entry;
		const listing = { id, kind, lat, lng, town, spellings };
		if (kind !== "area") drafts.add(listing, "listings", ...areaOf(entry));
		if (kind === "area" || population) drafts.add(listing, "listings", ...EVERYWHERE);
		return id;
	};

	const index = ({ onProgress }) => {
		db.exec(TERMS_SCHEMA);
		db.exec("CREATE TEMP TABLE words (word TEXT PRIMARY KEY) WITHOUT ROWID");
		const insertTerms = db.command(
			"INSERT INTO terms SELECT value ->> 0, ?, ?, value ->> 1 FROM json_each(?)",
		);
		const insertWords = db.command(
			"INSERT OR IGNORE INTO words SELECT value FROM json_each(?)",
		);
		const areas = drafts.filled("listings");
		areas.forEach(([y, x], done) => {
			const words = new Set();
			const rows = termRowsOf(drafts.read("listings", y, x), words);
			inBatches(rows, json => insertTerms(y, x, json));
			inBatches([...words], insertWords);
			onProgress((done + 1) / areas.length);
		});
		db.exec(`
			CREATE INDEX terms_by_term ON terms (term, y, x);
			CREATE INDEX terms_by_area ON terms (y, x, term);
			WITH RECURSIVE letters (at) AS (
				SELECT 1 UNION ALL SELECT at + 1 FROM letters WHERE at <= ${SLIP_LETTERS.most})
			INSERT OR IGNORE INTO slips
			SELECT substr(word, 1, at - 1) || substr(word, at + 1), word
			FROM words JOIN letters ON at <= length(word) + 1
			WHERE length(word) BETWEEN ${SLIP_LETTERS.least} AND ${SLIP_LETTERS.most}
			ORDER BY 1, 2`);
	};

	return { add, index };
};
