export const FURTHEST_TRADE_M = 150_000;

const isDealer = tags => tags.shop === "car";

/** Whether the map says that a business does some work on vehicles; undefined if it is silent. */
const offers = (tags, ...jobs) => {
	const answers = jobs.map(job => tags[`service:vehicle:${job}`]).filter(Boolean);
	if (answers.length > 0) return answers.some(answer => answer !== "no");
	return tags.service && jobs.some(job => tags.service.split(/ ?; ?/).includes(job));
};

const repairs = tags => offers(tags, "car_repair", "repairs", "repair");

/**
 * Kinds of place that can be asked for without a name; `languages/` has the words for them.
 * A place belongs by one of the `tags` or by `also`. `standIn` serves where none is near.
 */
export const TRADES = {
	repair: {
		label: "Car repair",
		tags: "shop=car_repair craft=car_repair",
		also: tags => isDealer(tags) && repairs(tags),
		standIn: "dealer",
	},
	tyres: {
		label: "Tyre shop",
		tags: "shop=tyres",
		also: tags => tags.shop && offers(tags, "tyres", "tyres_repair"),
		standIn: "repair",
	},
	dealer: { label: "Car dealer", tags: "shop=car" },
	fuel: { label: "Fuel station", tags: "amenity=fuel" },
	charger: {
		label: "Charging station",
		also: ({ amenity, motorcar, bicycle }) =>
			amenity === "charging_station" &&
			(motorcar ? motorcar !== "no" : !bicycle || bicycle === "no"),
	},
	parking: { label: "Car park", tags: "amenity=parking" },
	restArea: { label: "Rest area", tags: "highway=services highway=rest_area" },
	carWash: { label: "Car wash", tags: "amenity=car_wash" },
	carHire: { label: "Car hire", tags: "amenity=car_rental" },
	supermarket: { label: "Supermarket", tags: "shop=supermarket", standIn: "grocer" },
	grocer: { label: "Grocer", tags: "shop=convenience" },
	hospital: { label: "Hospital", tags: "amenity=hospital" },
	pharmacy: { label: "Pharmacy", tags: "amenity=pharmacy" },
	police: { label: "Police", tags: "amenity=police" },
	hotel: { label: "Hotel", tags: "tourism=hotel tourism=motel tourism=guest_house" },
	restaurant: { label: "Restaurant", tags: "amenity=restaurant amenity=fast_food" },
	cafe: { label: "Café", tags: "amenity=cafe" },
	bank: { label: "Bank", tags: "amenity=bank amenity=atm" },
	school: { label: "School", tags: "amenity=school" },
	station: { label: "Station", tags: "railway=station railway=halt" },
	airport: {
		label: "Airport",
		also: tags => tags.aeroway === "aerodrome" && tags.iata,
		standIn: "airfield",
	},
	airfield: { label: "Airfield", tags: "aeroway=aerodrome" },
	ferry: { label: "Ferry terminal", tags: "amenity=ferry_terminal" },
	// Where a car can be left to be mended. A dealer has a workshop unless the map says not.
	workshop: {
		tags: "shop=car_repair craft=car_repair shop=tyres",
		also: tags => isDealer(tags) && (repairs(tags) ?? tags.second_hand !== "only"),
	},
};

const RULES = Object.entries(TRADES).map(([name, { tags: list, also }]) => {
	const pairs = list?.split(" ").map(pair => pair.split("=")) ?? [];
	const fits = tags => pairs.some(([key, value]) => tags[key] === value) || also?.(tags);
	return { name, fits };
});

const hasTradeKey = tags =>
	tags.shop ??
	tags.amenity ??
	tags.craft ??
	tags.tourism ??
	tags.railway ??
	tags.aeroway ??
	tags.highway;

/** The trades of a place that the public may use, the most telling first. */
export const tradesOf = tags =>
	hasTradeKey(tags) && !["private", "no"].includes(tags.access)
		? RULES.filter(({ fits }) => fits(tags)).map(({ name }) => name)
		: [];
