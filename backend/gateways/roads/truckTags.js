// Restates the road rules that the engine ignores in tags that it obeys.

const ACCESS_KEYS = ["motorcar", "motor_vehicle", "vehicle", "access"];
const SIZE_KEYS = ["maxheight", "maxwidth", "maxlength", "maxweight"];
const PHYSICAL_KEYS = ["maxheight:physical", "maxwidth:physical"];
const LORRY_WEIGHT_KEYS = [
	"maxweight:hgv",
	"maxweightrating:hgv",
	"maxweightrating:goods",
];
const CLOSED =
	/^(no|agricultural|forestry|discouraged|unsuitable|emergency|psv|bus|military)\b/;
const OPEN = /^(yes|designated|permissive)$/;
const FOR_MOTOR_TRAFFIC =
	/^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service|road|track)$/;
const EXCEPT_FOR_ACCESS = "none @ destination";
const FOR_ACCESS = /destination|delivery/;
const SIZE_CONDITION = /\b(height|width|length|weight)(?:rating)?\s*>=?\s*([\d.]+)/;

/** The keys of a node, such as a height bar or a gate, that limit the road through it. */
export const NODE_LIMIT_KEYS = [
	...SIZE_KEYS,
	...PHYSICAL_KEYS,
	"maxweightrating",
	...[...ACCESS_KEYS, "hgv"].map(key => `${key}:conditional`),
];

const hasLapsed = condition => {
	const years = condition.match(/\b20\d\d\b/g) ?? [];
	const isOpenEnded = condition.includes("+");
	return (
		!isOpenEnded && years.length > 0 && Math.max(...years) < new Date().getFullYear()
	);
};

/** "no @ (Nov-Apr); yes @ permit" as `{ value, condition }` pairs, without finished roadworks. */
const clausesOf = text =>
	[...(text?.matchAll(/([^;@]+)@\s*(\([^)]*\)|[^;]*)/g) ?? [])]
		.map(([, value, condition]) => ({ value: value.trim(), condition }))
		.filter(({ condition }) => !hasLapsed(condition));

/** Sets a size limit, unless the road has a lower one. */
const tighten = (tags, key, limit, { isForAccess = false } = {}) => {
	const size = parseFloat(limit);
	if (!(size > 0) || parseFloat(tags[key]) <= size) return;
	// A limit that the structure sets holds for everybody.
	if (isForAccess && !(parseFloat(tags[key]) > 0)) {
		tags[`${key}:conditional`] = EXCEPT_FOR_ACCESS;
	}
	tags[key] = limit;
};

const restateSizes = tags => {
	for (const key of [...SIZE_KEYS, "maxweightrating"]) {
		const engineKey = key.replace("rating", "");
		const clauses = clausesOf(tags[`${key}:conditional`]);
		const isForAccess = clauses.some(({ condition }) => FOR_ACCESS.test(condition));
		if (key !== engineKey) tighten(tags, engineKey, tags[key], { isForAccess });
		else if (isForAccess) tags[`${key}:conditional`] = EXCEPT_FOR_ACCESS;
		for (const { value, condition } of clauses) {
			if (!FOR_ACCESS.test(condition))
				tighten(tags, engineKey, value, { isForAccess: true });
		}
	}
	for (const key of LORRY_WEIGHT_KEYS) {
		tighten(tags, "maxweight", tags[key], { isForAccess: true });
	}
};

const carAccessOf = tags =>
	tags[ACCESS_KEYS.find(key => tags[key])] ??
	(FOR_MOTOR_TRAFFIC.test(tags.highway) ? "yes" : "no");

/** Takes away a key's conditions, and says whether they ever close or open the road. */
const takeConditions = (tags, key) => {
	const clauses = clausesOf(tags[`${key}:conditional`]);
	delete tags[`${key}:conditional`];
	const change = { closes: false, opens: false };
	for (const { value, condition } of clauses) {
		const [, measure, limit] = condition.match(SIZE_CONDITION) ?? [];
		if (OPEN.test(value)) change.opens = true;
		else if (measure) tighten(tags, `max${measure}`, limit, { isForAccess: true });
		else if (!/hazmat|trailer/.test(condition)) change.closes = true;
	}
	return change;
};

/** A road that is ever closed to a truck serves only to reach a vehicle on it. */
const restateBans = tags => {
	const forAll = ACCESS_KEYS.map(key => takeConditions(tags, key));
	const forLorries = takeConditions(tags, "hgv");
	const isSeasonal = tags.seasonal && tags.seasonal !== "no";
	const isEverClosed = CLOSED.test(carAccessOf(tags))
		? FOR_MOTOR_TRAFFIC.test(tags.highway) && forAll.some(({ opens }) => opens)
		: isSeasonal || forAll.some(({ closes }) => closes);

	if (isEverClosed) {
		for (const key of ["access", "motor_vehicle", "motorcar"]) tags[key] = "destination";
	}
	if (CLOSED.test(carAccessOf(tags))) return;
	const isBanned = key => CLOSED.test(tags[key] ?? "");
	if (isEverClosed || forLorries.closes || isBanned("hgv")) tags.hgv = "destination";
};

const isUnderCover = ({ highway, covered, location, layer, level, indoor }) =>
	highway === "service" &&
	([covered, indoor].includes("yes") ||
		location === "underground" ||
		parseFloat(layer) < 0 ||
		parseFloat(level) < 0);

/** A way's tags as the engine should read them. `limits` are those of a node on it. */
export const truckTagsOf = (wayTags, limits = {}) => {
	const tags = { ...wayTags };
	for (const [key, value] of Object.entries(limits)) {
		if (key.endsWith(":conditional")) tags[key] = value;
		else tighten(tags, key.replace(":physical", ""), value);
	}
	restateSizes(tags);
	restateBans(tags);
	// The engine reports only tunnels, and a pin over a garage must be told from one in it.
	if (isUnderCover(tags)) tags.tunnel = "yes";
	return tags;
};

/** A turn ban's tags. One that holds at some hours is always obeyed. */
export const turnTagsOf = relationTags => {
	const { "restriction:conditional": timed, ...tags } = relationTags;
	for (const key of ["day_on", "day_off", "hour_on", "hour_off"]) delete tags[key];
	const [clause] = clausesOf(timed);
	return clause ? { restriction: clause.value, ...tags } : tags;
};
