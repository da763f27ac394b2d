import * as duty from "../services/drivers/duty.js";
import * as availability from "../services/jobs/availability.js";
import * as rescue from "../services/matching/rescue.js";
import * as truckPicker from "../services/operator/truckPicker.js";

export const handleReadAvailability = ({ world, user, params }) =>
	availability.read(world, user, params.id);

export const handleAskForAnother = ({ world, user, params, input }) =>
	rescue.askForAnother(world, user, params.id, input);

export const handleConfirmComing = ({ world, user, params }) =>
	rescue.confirmComing(world, user, params.id);

export const handleSetNextJobs = ({ world, user, input }) =>
	duty.setNextJobs(world, user, input);

export const handleListTrucks = ({ world, user, params }) =>
	truckPicker.list(world, user, params.id);

export const handleOffer = ({ world, user, params, input }) =>
	truckPicker.offer(world, user, params.id, input);
