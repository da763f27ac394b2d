export const pick = (record, keys) => {
	const picked = {};
	for (const key of keys) picked[key] = record[key];
	return picked;
};

export const wholeList = items => ({ items, next_cursor: null });

export const mapPage = (page, view) => ({ ...page, items: page.items.map(view) });

export const omit = (record, keys) =>
	Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));
