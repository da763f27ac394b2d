import {
	CONFIRMED_STATUSES,
	SERVICES,
	STATUS_BADGES,
	formatCountdown,
	formatEta,
} from "@towtruck/common";

const badge = (label, tone, icon) => ({ label, tone, icon: `${icon}-outline` });

export const VERIFICATION_BADGES = {
	pending: badge("Pending", "amber", "time"),
	approved: badge("Approved", "green", "checkmark-circle"),
	rejected: badge("Rejected", "red", "close-circle"),
	suspended: badge("Suspended", "red", "warning"),
};

export const DISPUTE_BADGES = {
	open: badge("Open", "amber", "alert-circle"),
	resolved: badge("Resolved", "green", "checkmark-circle"),
};

export const DEBT_BADGES = {
	open: badge("Owed", "amber", "alert-circle"),
	collecting: badge("Being collected", "blue", "time"),
	paid: badge("Paid", "green", "checkmark-circle"),
	written_off: badge("Written off", "violet", "close-circle"),
};

export const DELETION_BADGES = {
	open: badge("Waiting", "amber", "time"),
	done: badge("Erased", "green", "checkmark-circle"),
};

export const JOB_BADGES = Object.fromEntries(
	CONFIRMED_STATUSES.map(status => [status, STATUS_BADGES[status]]),
);
export const DELETED = "Deleted account";
export const ERASED = "Erased";

export const nameOf = person => person?.name ?? DELETED;
export const jobNumber = id => `#${id.slice(0, 8)}`;
export const jobTitle = job => `${SERVICES[job.service].label} ${jobNumber(job.id)}`;
export const sentenceCase = code =>
	code[0].toUpperCase() + code.slice(1).replaceAll("_", " ");

const dateAndTime = new Intl.DateTimeFormat(undefined, {
	dateStyle: "medium",
	timeStyle: "short",
});
const timeOfDay = new Intl.DateTimeFormat(undefined, { timeStyle: "medium" });

export const formatMoment = at =>
	dateAndTime.format(new Date(at)).replace(/(?<!,) /g, "\u00a0");
export const formatTime = at => timeOfDay.format(new Date(at));

/** To the second, for times that are compared: "6:42 min". */
export const formatDuration = seconds => {
	if (seconds === null) return "–";
	return seconds < 3600
		? `${formatCountdown(Math.round(seconds))} min`
		: formatEta(seconds);
};

export const describeRating = ({ rating_avg, rating_count }) =>
	rating_avg === null ? "New" : `${rating_avg.toFixed(1)} from ${rating_count}`;
