/** How far the pickup may move from where it was confirmed. */
export const PICKUP_LEEWAY_M = 500;

/** What a customer can correct, and the words for it. */
export const CORRECTABLE = {
	pickup: "pickup",
	drop: "drop-off",
	plate: "plate",
	note: "note",
	contact: "contact",
};

export const canMovePickup = job =>
	["searching", "assigned", "en_route"].includes(job.status);

/** "The customer changed the pickup, plate and note" */
export const describeCorrection = ({ changed }) => {
	const words = changed.map(part => CORRECTABLE[part]).join(", ");
	return `The customer changed the ${words.replace(/, (?!.*,)/, " and ")}`;
};
