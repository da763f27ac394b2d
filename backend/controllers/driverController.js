import * as duty from "../services/drivers/duty.js";
import * as earnings from "../services/drivers/earnings.js";
import * as onboarding from "../services/drivers/onboarding.js";
import * as positions from "../services/drivers/positions.js";
import * as responses from "../services/matching/responses.js";

export const handleReadAccount = ({ world, user }) => onboarding.read(world, user);

export const handleSubmitAccount = ({ world, user, input }) =>
	onboarding.submit(world, user, input);

export const handleSetOnline = ({ world, user, input }) =>
	duty.setOnline(world, user, input);

export const handlePing = ({ world, user, input }) =>
	positions.report(world, user, input);

export const handleListOffers = ({ world, user }) => responses.listPending(world, user);

export const handleRespond = ({ world, user, params, input }) =>
	responses.respond(world, user, { ...input, offer_id: params.id });

export const handleReadEarnings = ({ world, user, input }) =>
	earnings.summarise(world, user, input.time_zone);

export const handleListLedger = ({ world, user, input }) =>
	earnings.listEntries(world, user.id, input);
