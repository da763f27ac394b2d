import { addressLine, listed } from "../labels.js";
import { groupBy, indexByPlace } from "../shapes.js";
import { isFast, isRepairShop, namesOf, tradeNamesOf, valuesOf } from "./tags.js";

const FRONTAGE_M = 80;

export const districtsOf = (districts, townAt) =>
	districts.map(({ tags, ...point }) => ({
		kind: "town",
		name: tags.name,
		names: namesOf(tags),
		...point,
		...townAt(point),
	}));

/** A business is labelled with its address, or else with the street that it stands on. */
export const businessesOf = (businesses, stretches, townAt) => {
	const nearestStreets = indexByPlace(stretches.filter(({ tags }) => tags.name));
	return businesses.map(({ tags, ...point }) => {
		const names = [...namesOf(tags), ...valuesOf(tags.brand), ...tradeNamesOf(tags)];
		const { "addr:street": ownStreet, "addr:housenumber": number } = tags;
		const street =
			ownStreet ?? nearestStreets(point, { count: 1, withinM: FRONTAGE_M })[0]?.tags.name;
		return {
			kind: "business",
			name: listed(names[0], ownStreet && number ? addressLine(street, number) : street),
			names,
			street,
			...point,
			...townAt(point),
			isRepairShop: isRepairShop(tags) || undefined,
		};
	});
};

/** Motorway exits, known by name, by number, or by the road and the number. */
export const exitsOf = (exits, stretches, townAt) => {
	const motorways = stretches.filter(
		({ tags }) => isFast(tags) && !tags.highway.endsWith("_link"),
	);
	const byPoint = groupBy(
		motorways.flatMap(({ line, tags }) => line.map(pair => ({ pair, tags }))),
		({ pair }) => String(pair),
	);
	return exits
		.filter(({ tags }) => tags.name ?? tags.ref)
		.map(({ tags, pair, ...point }) => {
			const roadTags = byPoint.get(String(pair))?.[0].tags ?? {};
			const [road] = valuesOf(roadTags.ref, roadTags.name);
			const title = [road, road ? "junction" : "Junction", tags.ref]
				.filter(Boolean)
				.join(" ");
			const ownNames = namesOf(tags);
			return {
				kind: "junction",
				name: tags.name ? `${tags.name} (${title})` : title,
				names: [title, ...ownNames, ...ownNames.map(name => `${name} ${title}`)],
				...point,
				...townAt(point),
			};
		});
};
