import { HOUR_MS, QUESTIONS, SERVICES, dropOffOf, pickupOf } from "@towtruck/common";
import { z } from "zod";
import { createUserStore } from "./createStore";
import { listOf, pointShape, serviceShape } from "./savedShapes";

// After this long a saved pin would more likely send the truck to the wrong place.
const DRAFT_LIFE_MS = 3 * HOUR_MS;

const BLANK = {
	service: null,
	// Null follows the phone's position. A place is `{ lat, lng, heading?, address? }`.
	pickup: null,
	drop: null,
	wantsTow: false,
	answers: {},
	// Null is the vehicle that was used last.
	vehicle_id: null,
	unsafe_location: false,
	note: "",
	photos: [],
	changedAt: null,
};

export const useDraft = createUserStore(BLANK, {
	saveAs: "draft",
	saved: {
		service: serviceShape,
		pickup: pointShape,
		drop: pointShape,
		wantsTow: z.boolean(),
		answers: z.looseObject({}),
		vehicle_id: z.string(),
		unsafe_location: z.boolean(),
		note: z.string(),
		photos: listOf(z.string()),
		changedAt: z.number(),
	},
});

export const changeDraft = changes =>
	useDraft.setState({ ...changes, changedAt: Date.now() });

export const answerQuestion = (key, value) =>
	changeDraft({ answers: { ...useDraft.getState().answers, [key]: value } });

export const discardDraft = () => useDraft.setState(BLANK);

export const discardStaleDraft = () => {
	const { changedAt } = useDraft.getState();
	if (changedAt && Date.now() - changedAt > DRAFT_LIFE_MS) discardDraft();
};

/** Choosing another service keeps all that was entered. */
export const startDraft = service => {
	discardStaleDraft();
	changeDraft({ service });
};

/** The same request again or, `asTow`, the tow that follows a failed repair. */
export const startDraftFromJob = (job, { asTow = false } = {}) => {
	const drop = dropOffOf(job);
	changeDraft({
		service: asTow ? "breakdown" : job.service,
		pickup: { ...pickupOf(job), address: job.pickup_address },
		drop: drop && { ...drop, address: job.drop_address },
		wantsTow: asTow || Boolean(drop),
		answers: Object.fromEntries(Object.keys(QUESTIONS).map(key => [key, job[key]])),
		vehicle_id: job.vehicle_id,
		unsafe_location: job.unsafe_location,
		note: job.note ?? "",
		photos: job.photo_urls,
	});
};

export const hasDropOff = ({ service, wantsTow }) =>
	SERVICES[service].dropOff === "required" ||
	(SERVICES[service].dropOff === "optional" && wantsTow);

/** A browser forgets its blobs at a reload. A phone's files are still there. */
export const dropLostPhotos = () => {
	const { photos } = useDraft.getState();
	useDraft.setState({ photos: photos.filter(uri => !uri.startsWith("blob:")) });
};
