const yesOrNo = [
	{ value: true, label: "Yes" },
	{ value: false, label: "No" },
];

/**
 * What a request may ask. Each key is also the Job's field. A question with no
 * `fallback` must be answered, and `summary` is the driver's name for it.
 */
export const QUESTIONS = {
	anyone_hurt: {
		prompt: "Is anyone hurt?",
		summary: "Anyone hurt",
		options: yesOrNo,
		fallback: false,
	},
	problem: {
		prompt: "What is wrong?",
		summary: "Problem",
		options: [
			{ value: "wont_start", label: "Won't start" },
			{ value: "stalled", label: "Stopped while driving" },
			{ value: "overheating", label: "Overheating" },
			{ value: "warning_light", label: "Warning light" },
			{ value: "unknown", label: "Not sure" },
		],
		fallback: "unknown",
	},
	roadside_kind: {
		prompt: "What do you need?",
		summary: "Needs",
		options: [
			{ value: "fuel", label: "Fuel" },
			{ value: "tyre", label: "Tyre change" },
			{ value: "battery", label: "Jump start" },
		],
	},
	fuel_kind: {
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
		prompt: "Is there a spare wheel?",
		summary: "Spare wheel",
		options: yesOrNo,
		fallback: true,
		isAsked: request => request.roadside_kind === "tyre",
	},
	wheels_roll: {
		prompt: "Do the wheels roll?",
		summary: "Wheels roll",
		options: yesOrNo,
		fallback: true,
		isAsked: (request, vehicle) =>
			isTow(request) && (request.service === "accident_tow" || !vehicle?.drivable),
	},
};

/**
 * The five services. `dropOff` is "required", "optional" or "none", `rate` names the
 * Tariff's per-km field, and `pricedAs` is the truck whose route sets the price.
 */
export const SERVICES = {
	breakdown: {
		label: "Breakdown",
		blurb: "A repair on the spot, or a tow",
		icon: "construct-outline",
		tone: "amber",
		dropOff: "optional",
		rate: "per_km",
		pricedAs: "flatbed",
		trucks: ["flatbed", "wheel_lift", "service_van"],
		questions: ["problem", "wheels_roll"],
	},
	accident_tow: {
		label: "Accident tow",
		blurb: "Recovery after a collision",
		icon: "warning-outline",
		tone: "red",
		dropOff: "required",
		rate: "per_km",
		pricedAs: "flatbed",
		trucks: ["flatbed", "wheel_lift"],
		questions: ["anyone_hurt", "wheels_roll"],
	},
	transport: {
		label: "Transport",
		blurb: "To a service centre or any address",
		icon: "car-outline",
		tone: "blue",
		dropOff: "required",
		rate: "per_km",
		pricedAs: "flatbed",
		trucks: ["flatbed", "wheel_lift", "carrier"],
		questions: ["wheels_roll"],
	},
	intercity: {
		label: "Intercity",
		blurb: "By car carrier, 50 km or more",
		icon: "trail-sign-outline",
		tone: "violet",
		dropOff: "required",
		rate: "intercity_per_km",
		pricedAs: "carrier",
		trucks: ["carrier"],
		questions: ["wheels_roll"],
	},
	roadside: {
		label: "Roadside",
		blurb: "Fuel, a tyre change or a jump start",
		icon: "flash-outline",
		tone: "green",
		dropOff: "none",
		rate: "per_km",
		pricedAs: "flatbed",
		trucks: ["flatbed", "wheel_lift", "service_van"],
		questions: ["roadside_kind", "fuel_kind", "has_spare"],
	},
};

export const SERVICE_NAMES = Object.keys(SERVICES);

/** Whether a request or Job moves the vehicle, as opposed to helping on the spot. */
export const isTow = request =>
	SERVICES[request.service].dropOff === "required" || request.drop_lat != null;

/** The keys of the questions to put, given the answers so far. */
export const questionsFor = (request, vehicle) =>
	SERVICES[request.service].questions.filter(
		key => QUESTIONS[key].isAsked?.(request, vehicle) ?? true,
	);

/** Every question's stored value: the answer, else the fallback, or null if not asked. */
export const answersFor = (request, vehicle) => {
	const asked = questionsFor(request, vehicle);
	const answers = Object.fromEntries(
		Object.entries(QUESTIONS).map(([key, { fallback }]) => [
			key,
			asked.includes(key) ? (request[key] ?? fallback) : null,
		]),
	);
	// Locked wheels rule out a wheel-lift, so they count even when nobody asked.
	if (isTow(request) && request.wheels_roll === false) answers.wheels_roll = false;
	return answers;
};

/** A Job's or an Offer's answers, as `{ key, label, value }` rows to show. */
export const describeAnswers = job =>
	SERVICES[job.service].questions
		.filter(key => job[key] != null)
		.map(key => ({
			key,
			label: QUESTIONS[key].summary,
			value: QUESTIONS[key].options.find(option => option.value === job[key]).label,
		}));

export const pickupOf = job => ({
	lat: job.pickup_lat,
	lng: job.pickup_lng,
	heading: job.pickup_heading ?? null,
});

export const dropOffOf = job =>
	job.drop_lat == null ? null : { lat: job.drop_lat, lng: job.drop_lng };

/** Where the truck is driving now, or null while it stands at the pickup. */
export const destinationOf = job => {
	if (job.status === "assigned" || job.status === "en_route") return pickupOf(job);
	return job.status === "in_progress" ? dropOffOf(job) : null;
};
