import * as cancellation from "../services/jobs/cancellation.js";
import * as chat from "../services/jobs/chat.js";
import * as confirmation from "../services/jobs/confirmation.js";
import * as disputes from "../services/jobs/disputes.js";
import * as history from "../services/jobs/history.js";
import * as jobPhotos from "../services/jobs/jobPhotos.js";
import * as progress from "../services/jobs/progress.js";
import * as quotes from "../services/jobs/quotes.js";
import * as ratings from "../services/jobs/ratings.js";
import * as tracking from "../services/jobs/tracking.js";
import { originOf } from "./origin.js";

export const handleQuote = ({ world, request, user, input }) =>
	quotes.create(world, user, { ...input, origin: originOf(request) });

export const handleListJobs = ({ world, user, input }) =>
	history.list(world, user, input);

export const handleReadJob = ({ world, user, params }) =>
	history.read(world, user, params.id);

export const handleConfirm = ({ world, user, params, input }) =>
	confirmation.confirm(world, user, params.id, input);

export const handleCancel = ({ world, user, params, input }) =>
	cancellation.cancel(world, user, params.id, input);

export const handleStatusTap = ({ world, user, params, input }) =>
	progress.tap(world, user, params.id, input);

export const handleAttachPhoto = ({ world, user, params, input }) =>
	jobPhotos.attach(world, user, params.id, input);

export const handleRemovePhoto = ({ world, user, params }) =>
	jobPhotos.remove(world, user, params.id, `/photos/${params.photo_id}`);

export const handleReadTracking = ({ world, user, params }) =>
	tracking.read(world, user, params.id);

export const handleRate = ({ world, user, params, input }) =>
	ratings.rate(world, user, params.id, input);

export const handleListMessages = ({ world, user, params, input }) =>
	chat.list(world, user, params.id, input);

export const handleSendMessage = ({ world, user, params, input }) =>
	chat.send(world, user, { ...input, job_id: params.id });

export const handleOpenDispute = ({ world, user, params, input }) =>
	disputes.open(world, user, params.id, input);
