import { Op, literal } from "sequelize";

const NUMBER = /^[\s().+-]*(?:\d[\s().+-]*){3,}$/;
const NUMBER_OR_WORD = /(?<!\S)[\d()+][\d\s().+-]*[\d)](?!\S)|\S+/g;
const START_OF_ID = /^(#?)([0-9a-f]{4,8})(?:-[0-9a-f-]*)?$/i;

const byId = (column, start) => ({
	where: {
		[column]: {
			[Op.between]: [
				`${start.padEnd(8, "0")}-0000-0000-0000-000000000000`,
				`${start.padEnd(8, "f")}-ffff-ffff-ffff-ffffffffffff`,
			],
		},
	},
});

// Only LIKE can use a trigram index, so the needle's own wildcards are escaped.
const contains = (haystack, slot) =>
	String.raw`${haystack} LIKE '%' || regexp_replace(searchable(${slot}), '[%_\\]', '\\\&', 'g') || '%'`;

// Phone numbers are stored in international form, without the zeros that people dial first.
const withoutTrunkZeros = number => {
	const rest = number.replace(/\(0\)|^[\s(]*0{1,2}/g, "");
	return NUMBER.test(rest) ? rest : number;
};

const byTerms = ({ text, people = [] }, terms) => {
	const conditions = terms.map((term, index) => {
		const slot = `$${index + 1}`;
		const owners = `ANY (ARRAY(SELECT id FROM profiles WHERE ${contains("phone", slot)}))`;
		const byPhone = NUMBER.test(term)
			? people.map(column => `${column} = ${owners}`)
			: [];
		return literal(`(${[contains(text, slot), ...byPhone].join(" OR ")})`);
	});
	return { where: { [Op.and]: conditions }, bind: terms };
};

/** The ways to read `q`, strictest first, so that a plate typed with spaces finds only itself. */
const readingsOf = (model, source, q) => {
	const [, hash, idStart] = START_OF_ID.exec(q) ?? [];
	const id = idStart && byId(model.key, idStart);
	const isSurelyId = id && (hash || idStart.length === 8);
	const asPhones = terms =>
		terms.map(term => (NUMBER.test(term) ? withoutTrunkZeros(term) : term));
	const splits = [[q], asPhones(q.match(NUMBER_OR_WORD)), q.split(/\s+/)];
	const distinct = new Map(splits.map(terms => [terms.join("\n"), terms]));
	const texts = [...distinct.values()].map(terms => byTerms(source, terms));
	return (isSurelyId ? [id, ...texts] : [...texts, id]).filter(Boolean);
};

/**
 * A page of `model`'s rows that match `q`, in the first reading that finds any. `source.text`
 * is an SQL expression made by searchable(), and `source.people` are the columns that hold
 * people whose present phone number counts too.
 */
export const searchPage = async (model, source, { q, cursor, limit, ...filters }) => {
	if (!q) return model.page(filters, { cursor, limit });
	for (const { where, bind } of readingsOf(model, source, q)) {
		const find = paging => model.page({ [Op.and]: [filters, where] }, paging, { bind });
		const page = await find({ cursor, limit });
		if (page.items.length > 0) return page;
		if (cursor && (await find({ limit: 1 })).items.length > 0) return page;
	}
	return { items: [], next_cursor: null };
};
