// Names are indexed area by area, so a search reads as much in a country as in one county.
const AREAS_PER_DEGREE = 5;
const AREAS_PER_TERM = 6;
/** A term in more `areas` than this is read only within the first of these reaches that has it. */
const COMMON = { areas: 20, reaches: [2, 6, 18] };
const WHOLE_WORLD = 360 * AREAS_PER_DEGREE;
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

// In these, ?2 and ?3 are such a point.
const DISTANCE = "(y - ?2) * (y - ?2) + (x - ?3) * (x - ?3)";
const within = reach =>
	`y BETWEEN ?2 - ${reach} AND ?2 + ${reach} AND x BETWEEN ?3 - ${reach} AND ?3 + ${reach}`;

export const openTermIndex = db => {
	const selectPostings = db.query(`
		WITH wanted AS MATERIALIZED (
			SELECT typed.value AS term, coalesce((
				SELECT (
					SELECT reach.value FROM json_each('[${COMMON.reaches}]') AS reach WHERE EXISTS (
						SELECT 1 FROM terms WHERE term = typed.value AND ${within("reach.value")}))
				FROM terms WHERE term = typed.value LIMIT 1 OFFSET ${COMMON.areas}
			), ${WHOLE_WORLD}) AS reach
			FROM json_each(?1) AS typed)
		SELECT json_group_array((
			SELECT json_group_array(json_array(y, postings)) FROM (
				SELECT y, postings FROM terms WHERE rowid IN (
					SELECT rowid FROM terms WHERE term = wanted.term AND y = ${EVERYWHERE[0]}
					UNION ALL SELECT * FROM (
						SELECT rowid FROM terms WHERE term = wanted.term AND ${within("wanted.reach")}
						ORDER BY ${DISTANCE} LIMIT ${AREAS_PER_TERM}))
				ORDER BY y <> ${EVERYWHERE[0]}, ${DISTANCE})))
		FROM wanted`);
	// "~" sorts after every letter and digit.
	const selectCompletions = db.query(`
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
	const completionsIn = (areas, prefix) =>
		JSON.parse(selectCompletions(prefix, JSON.stringify(areas))).flat();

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

		/** The shortest terms around `focus` that begin with `prefix`. */
		completionsAround: (prefix, focus) => {
			const [y, x] = placeAmongAreas(focus).map(Math.floor);
			return completionsIn(
				[
					[y, x],
					[y, x + 1],
					[y + 1, x],
					[y + 1, x + 1],
				],
				prefix,
			);
		},

		/** The same among what is known from any distance, and a few from anywhere. */
		farCompletionsOf: prefix => [
			...completionsIn([EVERYWHERE], prefix),
			...(prefix.length < COMPLETIONS.leastLettersForAnywhere
				? []
				: JSON.parse(selectAnyCompletions(prefix))),
		],

		/** Words that are one of `variants`, or become one by losing a letter. */
		wordsLike: variants => JSON.parse(selectWords(JSON.stringify(variants))),
	};
};
