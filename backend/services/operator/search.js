import { Op, literal } from "sequelize";

const PHONE = /^[\d\s().+-]{6,}$/;
const START_OF_ID = /^#?([0-9a-f]{8})[0-9a-f-]*$/i;

const startsId = (column, start) => ({
	[column]: {
		[Op.between]: [
			`${start}-0000-0000-0000-000000000000`,
			`${start}-ffff-ffff-ffff-ffffffffffff`,
		],
	},
});

// Only LIKE can use a trigram index, so the needle's own wildcards are escaped.
const contains = (haystack, needle) =>
	literal(
		String.raw`${haystack} LIKE '%' || regexp_replace(${needle}, '[%_\\]', '\\\&', 'g') || '%'`,
	);

/**
 * A page of `model`'s rows that have `q` in `haystack`, an SQL expression made by
 * searchable(). The whole phrase is tried first, so that a plate typed with spaces finds
 * only itself; failing that, the words may come in any order.
 */
export const searchPage = async (model, haystack, { q, cursor, limit, ...filters }) => {
	const paging = { cursor, limit };
	if (!q) return model.page(filters, paging);

	const [, idStart] = START_OF_ID.exec(q) ?? [];
	const byId =
		idStart &&
		(await model.page({ ...filters, ...startsId(model.key, idStart) }, paging));
	if (byId?.items.length > 0) return byId;

	const find = (terms, page) => {
		const hasTerms = terms.map((_term, index) =>
			contains(haystack, `searchable($${index + 1})`),
		);
		return model.page({ ...filters, [Op.and]: hasTerms }, page, { bind: terms });
	};
	// Numbers are stored in international form, without the zeros that people dial first.
	if (PHONE.test(q)) return find([q.replace(/\(0\)|^[\s(]*0{1,2}/g, "")], paging);

	const words = q.split(/\s+/);
	const byPhrase = await find([q], paging);
	if (byPhrase.items.length > 0 || words.length === 1) return byPhrase;
	const hasEarlierPage = cursor && (await find([q], { limit: 1 })).items.length > 0;
	return hasEarlierPage ? byPhrase : find(words, paging);
};
