import { SHARED_JOB_SCRIPT, sharedJobPage } from "../pages/sharedJob.js";
import * as corrections from "../services/jobs/corrections.js";
import * as followUps from "../services/jobs/followUps.js";
import * as hitches from "../services/jobs/hitches.js";
import * as sharing from "../services/jobs/sharing.js";
import { orIfRefused } from "../services/support/refusals.js";
import { originOf } from "./origin.js";

const onJob =
	service =>
	({ world, user, params, input }) =>
		service(world, user, params.id, input);

export const handleCorrect = onJob(corrections.correct);
export const handleNobodyThere = onJob(hitches.warnAbsentCustomer);
export const handleNoShow = onJob(hitches.endAsNoShow);
export const handleDropOffClosed = onJob(hitches.reportDropOffClosed);
export const handleOnward = onJob(followUps.askOnward);
export const handleLetGo = onJob(followUps.letGo);
export const handleStopSharing = onJob(sharing.withdraw);

export const handleShare = ({ world, request, user, params }) =>
	sharing.share(world, user, params.id, originOf(request));

export const handleSharedStatus = ({ world, response, params }) => {
	response.set("Cache-Control", "no-store");
	return sharing.readStatus(world, params.token);
};

export const handleSharedPage = async call => {
	const status = await orIfRefused(handleSharedStatus(call), null);
	call.response.status(status ? 200 : 404).send(sharedJobPage(status));
};

export const handleSharedScript = ({ response }) =>
	void response.type("js").send(SHARED_JOB_SCRIPT);
