const ORDINARY = /^(primary|secondary|tertiary|unclassified|residential|living_street)$/;
const OTHER_DRIVABLE = /^(motorway|trunk|service|road|\w+_link)$/;
const SHUT = /^(no|private|agricultural|forestry|delivery|permit|customers|destination)$/;

export const isYes = value => value !== undefined && value !== "no";

export const isDrivable = ({ highway = "", area }) =>
	area !== "yes" && (ORDINARY.test(highway) || OTHER_DRIVABLE.test(highway));

export const isShut = tags =>
	SHUT.test(tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access);

/** A public street where a vehicle could stop. */
export const isOrdinary = tags =>
	ORDINARY.test(tags.highway) &&
	!isYes(tags.tunnel) &&
	!isYes(tags.bridge) &&
	!isShut(tags);

export const isLink = ({ highway }) => highway.endsWith("_link");

export const isRoundabout = ({ junction }) =>
	["roundabout", "circular"].includes(junction);

/** One side of a divided main road. */
export const isCarriageway = tags =>
	isFast(tags) &&
	!isLink(tags) &&
	!isRoundabout(tags) &&
	(tags.oneway ?? (tags.highway === "motorway" ? "yes" : "no")) === "yes";

/** A road that is fenced off from the houses beside it. */
export const isFast = ({ highway, motorroad }) =>
	/^(motorway|trunk)/.test(highway) || motorroad === "yes";

export const valuesOf = (...tagValues) => {
	const all = tagValues.filter(Boolean).join(";");
	if (!all) return [];
	return [...new Set(all.split(";").map(value => value.trim()))].filter(Boolean);
};

export const namesOf = tags =>
	valuesOf(
		tags.name,
		tags["name:en"],
		tags.alt_name,
		tags.short_name,
		tags.official_name,
		tags.loc_name,
		tags.int_name,
	);

/** A bare road number in a label would pass for a house number. */
export const refsOf = tags =>
	valuesOf(tags?.ref).map(ref => (/^\d+$/.test(ref) ? `Road ${ref}` : ref));

/** "Coast Road", "A12" and "Coast Road A12". */
export const roadNamesOf = tags => [
	...namesOf(tags),
	...refsOf(tags),
	...(tags.name && /^\p{L}/u.test(tags.ref ?? "")
		? [`${tags.name} ${refsOf(tags)[0]}`]
		: []),
];

export const isBusiness = tags =>
	["shop", "amenity", "office", "craft", "healthcare", "leisure"].some(
		key => tags[key],
	) ||
	(tags.tourism && tags.tourism !== "information") ||
	["station", "halt"].includes(tags.railway) ||
	tags.historic ||
	["industrial", "retail", "commercial", "cemetery"].includes(tags.landuse) ||
	tags.place === "square" ||
	["aerodrome", "terminal"].includes(tags.aeroway) ||
	["services", "rest_area"].includes(tags.highway) ||
	isYes(tags.building);

/** How far each kind of settlement usually spreads, and how many people it holds. */
export const SETTLEMENTS = new Map([
	["city", { reachM: 9000, population: 200_000 }],
	["town", { reachM: 3500, population: 5000 }],
	["village", { reachM: 1800, population: 300 }],
	["hamlet", { reachM: 600, population: 30 }],
]);

/** Parts of a town, and named spots. Those with people name the addresses that no town does. */
export const DISTRICTS = new Map([
	["borough", { reachM: 3000, population: 2000 }],
	["suburb", { reachM: 1700, population: 1000 }],
	["quarter", { reachM: 1200, population: 300 }],
	["neighbourhood", { reachM: 1200, population: 200 }],
	...["locality", "isolated_dwelling", "farm"].map(place => [place, { reachM: 300 }]),
]);

export const isDistrict = ({ place }) => DISTRICTS.has(place);

/** Names that people add after the town. */
export const isWiderArea = tags =>
	/^(country|state|province|region|county|island)$/.test(tags.place) ||
	(tags.boundary === "administrative" && Number(tags.admin_level) <= 6);
