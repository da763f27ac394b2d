import { SERVICE_NAMES, isPlannedTrip, isTow } from "./services.js";

export const MAX_PASSENGERS = 9;

const yesOrNo = ({ ifYes, ifNo }) => [
	{ value: true, label: "Yes", alert: ifYes },
	{ value: false, label: "No", alert: ifNo },
];

/**
 * What a request may ask. One entry gives the form its chips, the API its field, and the
 * driver and operator their line.
 *
 * - `services` ask it, whenever `isAsked` agrees. With no `fallback` it must be answered.
 * - `part` is where the form puts it: "safety", "trouble", "vehicle", or folded away in "more".
 * - `summary` is the driver's name for it, and an option's `alert` goes at the top of the offer.
 * - An option that `needsTow` rules out help on the spot, and `towTo` is the kind of place to suggest.
 */
export const QUESTIONS = {
	anyone_hurt: {
		services: ["accident_tow"],
		part: "safety",
		prompt: "Is anyone hurt?",
		summary: "Anyone hurt",
		options: yesOrNo({ ifYes: "Someone is hurt" }),
		fallback: false,
	},
	problem: {
		services: ["breakdown"],
		part: "trouble",
		prompt: "What is wrong?",
		summary: "Problem",
		options: [
			{ value: "wont_start", label: "Won't start" },
			{ value: "flat_tyre", label: "Flat tyre", towTo: "tyres" },
			{ value: "stalled", label: "Stopped while driving" },
			{ value: "overheating", label: "Overheating" },
			{ value: "warning_light", label: "Warning light" },
			{ value: "keys_locked_in", label: "Keys locked in" },
			{
				value: "electric_empty",
				label: "Electric battery empty",
				needsTow: "An empty electric battery needs a tow to a charger.",
				towTo: "charger",
			},
			{
				value: "wrong_fuel",
				label: "Wrong fuel",
				alert: "Wrong fuel: do not start it",
				needsTow: "Do not start the engine. It needs a tow to have the tank drained.",
			},
			{ value: "unknown", label: "Not sure" },
		],
		fallback: "unknown",
	},
	roadside_kind: {
		services: ["roadside"],
		part: "trouble",
		prompt: "What do you need?",
		summary: "Needs",
		options: [
			{ value: "fuel", label: "Fuel", asProblem: "wont_start" },
			{ value: "tyre", label: "Tyre change", asProblem: "flat_tyre" },
			{ value: "battery", label: "Jump start", asProblem: "wont_start" },
		],
	},
	fuel_kind: {
		services: ["roadside"],
		part: "trouble",
		prompt: "Which fuel?",
		summary: "Fuel",
		options: [
			{ value: "petrol", label: "Petrol" },
			{ value: "diesel", label: "Diesel" },
			{ value: "unknown", label: "Not sure" },
		],
		fallback: "unknown",
		isAsked: request => request.roadside_kind === "fuel",
	},
	has_spare: {
		services: ["roadside", "breakdown"],
		part: "trouble",
		prompt: "Is there a spare wheel?",
		summary: "Spare wheel",
		options: yesOrNo({ ifNo: "No spare wheel" }),
		fallback: true,
		isAsked: request =>
			request.service === "roadside"
				? request.roadside_kind === "tyre"
				: request.problem === "flat_tyre",
	},
	wheels_roll: {
		services: SERVICE_NAMES,
		part: "vehicle",
		prompt: "Do the wheels roll?",
		summary: "Wheels roll",
		options: yesOrNo({ ifNo: "The wheels do not roll" }),
		fallback: true,
		// Locked wheels rule out a wheel-lift, so once said they count for any tow.
		isAsked: (request, vehicle) =>
			isTow(request) &&
			(request.wheels_roll === false || !(isPlannedTrip(request) && vehicle?.drivable)),
	},
	situation: {
		services: SERVICE_NAMES,
		part: "more",
		prompt: "Where is the vehicle?",
		summary: "Standing",
		options: [
			{ value: "roadside", label: "By the road" },
			{ value: "low_roof", label: "Under a low roof", alert: "Low roof" },
			{ value: "off_road", label: "Off the road", alert: "Needs a winch" },
		],
		fallback: "roadside",
	},
	passengers: {
		services: SERVICE_NAMES,
		part: "more",
		prompt: "How many people need a lift?",
		summary: "Passengers",
		options: Array.from({ length: MAX_PASSENGERS + 1 }, (_, value) => ({
			value,
			label: String(value || "None"),
			alert: value > 0 ? `A lift for ${value}` : undefined,
		})),
		fallback: 0,
		isAsked: isTow,
	},
};

const KEYS = Object.keys(QUESTIONS);

const keysOf = service => KEYS.filter(key => QUESTIONS[key].services.includes(service));

const optionOf = (key, answers) =>
	QUESTIONS[key].options.find(option => option.value === answers[key]);

/** The options that a request, a Job or an Offer has chosen, each with its question's `key`. */
const choicesOf = work =>
	keysOf(work.service)
		.filter(key => optionOf(key, work))
		.map(key => ({ key, ...optionOf(key, work) }));

/** The keys of the questions to put, given the answers so far. */
export const questionsFor = (request, vehicle) =>
	keysOf(request.service).filter(
		key => QUESTIONS[key].isAsked?.(request, vehicle) ?? true,
	);

/** Every question's answer in `source`, or null. */
export const answersIn = source =>
	Object.fromEntries(KEYS.map(key => [key, source[key] ?? null]));

/** Every question's stored value: the answer, else the fallback, or null if not asked. */
export const answersFor = (request, vehicle) =>
	answersIn(
		Object.fromEntries(
			questionsFor(request, vehicle).map(key => [
				key,
				request[key] ?? QUESTIONS[key].fallback,
			]),
		),
	);

/** What was said for one service, put so that another understands it. */
export const carryOver = (answers, fromService) => {
	if (fromService === "roadside" && answers.roadside_kind) {
		return { ...answers, problem: optionOf("roadside_kind", answers).asProblem };
	}
	const isTyre = fromService === "breakdown" && answers.problem === "flat_tyre";
	return isTyre ? { ...answers, roadside_kind: "tyre" } : answers;
};

/** Why help on the spot cannot work, as a sentence, or undefined if it may. */
export const whyTowIsNeeded = work =>
	choicesOf(work).find(each => each.needsTow)?.needsTow;

/** The kind of place to suggest as the drop-off. */
export const dropOffKindFor = work =>
	choicesOf(work).find(each => each.towTo)?.towTo ?? "repair";

/** A Job's or an Offer's answers, as `{ key, label, value }` rows to show. */
export const describeAnswers = work =>
	choicesOf(work).map(({ key, label }) => ({
		key,
		label: QUESTIONS[key].summary,
		value: label,
	}));

/** The answers that a driver must not miss. */
export const alertsOf = work => choicesOf(work).flatMap(({ alert }) => alert ?? []);
