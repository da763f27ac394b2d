const ORDINARY = /^(primary|secondary|tertiary|unclassified|residential|living_street)$/;
const OTHER_DRIVABLE = /^(motorway|trunk|service|road|\w+_link)$/;
const SHUT = /^(no|private|agricultural|forestry|delivery|permit|customers|destination)$/;

export const isYes = value => value !== undefined && value !== "no";

export const isDrivable = ({ highway = "", area }) =>
	area !== "yes" && (ORDINARY.test(highway) || OTHER_DRIVABLE.test(highway));

/** A public street where a vehicle could stop. */
export const isOrdinary = tags =>
	ORDINARY.test(tags.highway) &&
	!isYes(tags.tunnel) &&
	!isYes(tags.bridge) &&
	!SHUT.test(tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access);

/** A road that is fenced off from the houses beside it. */
export const isFast = ({ highway, motorroad }) =>
	/^(motorway|trunk)/.test(highway) || motorroad === "yes";

export const valuesOf = (...tagValues) => [
	...new Set(
		tagValues
			.flatMap(value => value?.split(";") ?? [])
			.map(value => value.trim())
			.filter(Boolean),
	),
];

export const namesOf = tags =>
	valuesOf(
		tags.name,
		tags["name:en"],
		tags.alt_name,
		tags.short_name,
		tags.official_name,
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

export const isRepairShop = tags =>
	["car_repair", "tyres"].includes(tags.shop) ||
	tags.craft === "car_repair" ||
	(tags.shop === "car" && tags["service:vehicle:car_repair"] === "yes");

/** What a stranded driver would ask for without knowing its name, best label first. */
export const tradeNamesOf = tags => {
	if (isRepairShop(tags)) return ["Car repair", "Garage", "Mechanic"];
	if (tags.amenity === "fuel") return ["Fuel station", "Petrol station", "Gas station"];
	return [];
};

export const isBusiness = tags =>
	["shop", "amenity", "office", "craft", "healthcare", "leisure"].some(
		key => tags[key],
	) ||
	(tags.tourism && tags.tourism !== "information") ||
	["station", "halt"].includes(tags.railway) ||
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

/** Parts of a town, and named spots: they can be searched for, but name no address. */
export const isDistrict = ({ place }) =>
	/^(suburb|borough|quarter|neighbourhood|locality|isolated_dwelling|farm)$/.test(place);

/** Names that people add after the town. */
export const isWiderArea = tags =>
	/^(country|state|province|region|county|island)$/.test(tags.place) ||
	(tags.boundary === "administrative" && Number(tags.admin_level) <= 6);
