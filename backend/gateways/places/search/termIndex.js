// Names are indexed area by area, so a search reads as much in a country as in one county.
const AREAS_PER_DEGREE = 5;
const AREAS_PER_TERM = 6;
const ENOUGH_POSTINGS = 120;
const COMPLETIONS = { perArea: 20, anywhere: 12, leastLettersForAnywhere: 5 };
const POSTING_UNITS_PER_DEGREE = 1000;

/** The area that holds towns, provinces and the country, which are known from any distance. */
export const EVERYWHERE = [1000, 1000];

export const areaOf = ({ lat, lng }) =>
	[lat, lng].map(degrees => Math.floor(degrees * AREAS_PER_DEGREE));

/** `slips` holds each word under itself and under each way of leaving out one letter. */
export const TERMS_SCHEMA = `
	CREATE TABLE terms (term TEXT, y INT, x INT, postings TEXT);
	CREATE TABLE slips (variant TEXT, word TEXT, PRIMARY KEY (variant, word)) WITHOUT ROWID`;

const KINDS = ["town", "area", "street", "junction", "address", "business"];

/** Enough of an entry to say whether it is worth reading. */
export const postingOf = ({ id, kind, town = -1, lat = 0, lng = 0 }, share) => [
	id,
	KINDS.indexOf(kind),
	Math.round(share * 100),
	town,
	Math.round(lat * POSTING_UNITS_PER_DEGREE),
	Math.round(lng * POSTING_UNITS_PER_DEGREE),
];

const readPosting = ([id, kind, percent, town, y, x]) => ({
	id,
	kind: KINDS[kind],
	share: percent / 100,
	town,
	lat: y / POSTING_UNITS_PER_DEGREE,
	lng: x / POSTING_UNITS_PER_DEGREE,
});

/** A point among the areas, where each one's middle has whole numbers. */
const placeAmongAreas = ({ lat, lng }) =>
	[lat, lng].map(degrees => degrees * AREAS_PER_DEGREE - 0.5);

export const openTermIndex = db => {
	const selectPostings = db.query(`
		SELECT json_group_array((
			SELECT json_group_array(json_array(y, postings)) FROM (
				SELECT y, postings FROM terms WHERE rowid IN (
					SELECT rowid FROM terms WHERE term = wanted.value
					ORDER BY y <> ${EVERYWHERE[0]}, (y - ?2) * (y - ?2) + (x - ?3) * (x - ?3)
					LIMIT ${AREAS_PER_TERM})
				ORDER BY y <> ${EVERYWHERE[0]}, (y - ?2) * (y - ?2) + (x - ?3) * (x - ?3))))
		FROM json_each(?1) AS wanted`);
	// "~" sorts after every letter and digit.
	const selectNearCompletions = db.query(`
		SELECT json_group_array((
			SELECT json_group_array(term) FROM (
				SELECT term FROM terms
				WHERE y = area.value ->> 0 AND x = area.value ->> 1
					AND term > ?1 AND term < ?1 || '~'
				ORDER BY length(term) LIMIT ${COMPLETIONS.perArea})))
		FROM json_each(?2) AS area`);
	const selectAnyCompletions = db.query(`
		SELECT json_group_array(term) FROM (
			SELECT DISTINCT term FROM terms WHERE term > ?1 AND term < ?1 || '~'
			LIMIT ${COMPLETIONS.anywhere})`);
	const selectWords = db.query(`
		SELECT json_group_array(DISTINCT word)
		FROM slips WHERE variant IN (SELECT value FROM json_each(?))`);

	return {
		/** For each term, the entries that have it, from the areas nearest to `focus`. */
		postingsOf: (terms, focus) =>
			JSON.parse(selectPostings(JSON.stringify(terms), ...placeAmongAreas(focus))).map(
				areas => {
					const postings = [];
					let localCount = 0;
					for (const [y, json] of areas) {
						if (localCount >= ENOUGH_POSTINGS) break;
						const some = JSON.parse(json).map(readPosting);
						postings.push(...some);
						if (y !== EVERYWHERE[0]) localCount += some.length;
					}
					return postings;
				},
			),

		/** Terms that begin with `prefix`: the shortest around `focus`, and a few from anywhere. */
		completionsOf: (prefix, focus) => {
			const [y, x] = placeAmongAreas(focus).map(Math.floor);
			const areas = [EVERYWHERE, [y, x], [y, x + 1], [y + 1, x], [y + 1, x + 1]];
			const near = JSON.parse(
				selectNearCompletions(prefix, JSON.stringify(areas)),
			).flat();
			return prefix.length < COMPLETIONS.leastLettersForAnywhere
				? near
				: [...near, ...JSON.parse(selectAnyCompletions(prefix))];
		},

		/** Words that are one of `variants`, or become one by losing a letter. */
		wordsLike: variants => JSON.parse(selectWords(JSON.stringify(variants))),
	};
};
