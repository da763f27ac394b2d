import { isTow } from "./services.js";

/** Every status, each move out of it, and who may make that move. */
const MOVES = {
	quoted: { searching: ["customer"] },
	searching: {
		assigned: ["driver"],
		no_driver: ["system"],
		cancelled: ["customer", "operator"],
	},
	assigned: {
		en_route: ["driver"],
		searching: ["driver", "operator", "system"],
		cancelled: ["customer", "operator"],
	},
	en_route: {
		arrived: ["driver"],
		searching: ["driver", "operator", "system"],
		cancelled: ["customer", "operator"],
	},
	arrived: {
		in_progress: ["driver"],
		searching: ["driver", "operator"],
		// A driver ends it only when nobody is there.
		cancelled: ["customer", "operator", "driver"],
	},
	in_progress: { completed: ["driver"], cancelled: ["operator"] },
	completed: {},
	cancelled: {},
	no_driver: { searching: ["customer"] },
};

export const JOB_STATUSES = Object.keys(MOVES);

/** The statuses in which a driver has the job, in the order that they happen. */
export const DRIVING_STATUSES = ["assigned", "en_route", "arrived", "in_progress"];
export const ACTIVE_STATUSES = ["searching", ...DRIVING_STATUSES];
export const ENDED_STATUSES = ["completed", "cancelled", "no_driver"];

export const canMove = (from, to, role) => MOVES[from][to]?.includes(role) ?? false;
export const isActive = job => ACTIVE_STATUSES.includes(job.status);
export const hasDriver = job => DRIVING_STATUSES.includes(job.status);
export const isAwaitingDriver = job => ["assigned", "en_route"].includes(job.status);

/** The customer may ask, for free, while their driver is on another job or has stalled. */
export const canAskForAnother = job => Boolean(job.driver_is_finishing || job.stalled_at);

/** An operator may also write to a customer who has no driver, and can then be answered. */
export const canOperatorWrite = job => isActive(job) || job.status === "no_driver";

export const STATUS_BADGES = {
	quoted: { label: "Quoted", tone: "blue", icon: "pricetag-outline" },
	searching: { label: "Searching", tone: "amber", icon: "search-outline" },
	assigned: { label: "Assigned", tone: "blue", icon: "person-outline" },
	en_route: { label: "On the way", tone: "blue", icon: "navigate-outline" },
	arrived: { label: "Arrived", tone: "violet", icon: "location-outline" },
	in_progress: { label: "In progress", tone: "violet", icon: "construct-outline" },
	completed: { label: "Completed", tone: "green", icon: "checkmark-circle-outline" },
	cancelled: { label: "Cancelled", tone: "red", icon: "close-circle-outline" },
	no_driver: { label: "No driver", tone: "amber", icon: "alert-circle-outline" },
};

/** The driver's next button, as `{ status, label }`, or null when there is none. */
export const nextStepFor = job => {
	const arrive = { status: "arrived", label: "Arrived" };
	const steps = {
		assigned: arrive,
		en_route: arrive,
		arrived: { status: "in_progress", label: isTow(job) ? "Loaded" : "Working" },
		in_progress: { status: "completed", label: isTow(job) ? "Delivered" : "Done" },
	};
	return steps[job.status] ?? null;
};
