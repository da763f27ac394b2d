import { useNow } from "@towtruck/client";
import {
	MINUTE_MS,
	answersIn,
	carryOver,
	HOUR_MS,
	SERVICES,
	dropOffOf,
	followUpTo,
	pickupOf,
} from "@towtruck/common";
import { z } from "zod";
import { createUserStore } from "./createStore";
import { takeBackPhotos } from "./jobPhotos";
import { listOf, pointShape, serviceShape } from "./savedShapes";

// After this long a saved pin would more likely send the truck to the wrong place.
const DRAFT_LIFE_MS = 3 * HOUR_MS;

const PICKUP_LIFE_MS = 10 * MINUTE_MS;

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
	contact_name: "",
	contact_phone: "",
	follows_job_id: null,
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
		contact_name: z.string(),
		contact_phone: z.string(),
		follows_job_id: z.string(),
		// A browser's own address for a photo does not outlive its page.
		photos: listOf(z.string().refine(uri => !uri.startsWith("blob:"))),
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

/**
 * The chosen pickup, if a tile on Home should still start from it. After a while, someone who
 * taps one means where they are now.
 */
export const useRecentPickup = herePoint => {
	useNow(MINUTE_MS);
	const { pickup, changedAt } = useDraft();
	return !herePoint || Date.now() - changedAt < PICKUP_LIFE_MS ? pickup : null;
};

/** Choosing another service keeps all that was entered. `pickup` is the one that Home shows. */
export const startDraft = (service, pickup) => {
	discardStaleDraft();
	const draft = useDraft.getState();
	changeDraft({ service, pickup, answers: carryOver(draft.answers, draft.service) });
};

/** The same request again or, `asTow`, the tow that follows the job. */
export const startDraftFromJob = (job, { asTow = false } = {}) => {
	const request = asTow ? followUpTo(job) : job;
	const drop = dropOffOf(request);
	const waiting = takeBackPhotos(photo => photo.jobId === job.id);
	changeDraft({
		service: request.service,
		pickup: { ...pickupOf(request), address: request.pickup_address },
		drop: drop && { ...drop, address: request.drop_address },
		wantsTow: asTow || Boolean(drop),
		answers: answersIn(request),
		follows_job_id: request.follows_job_id ?? null,
		contact_name: job.contact_name ?? "",
		contact_phone: job.contact_phone ?? "",
		vehicle_id: job.vehicle_id,
		unsafe_location: job.unsafe_location,
		note: job.note ?? "",
		photos: [...new Set([...job.photo_urls, ...waiting])],
	});
};

export const hasDropOff = ({ service, wantsTow }) =>
	SERVICES[service].dropOff === "required" ||
	(SERVICES[service].dropOff === "optional" && wantsTow);
