export const handleReadAccount = ({ services, user }) => services.onboarding.read(user);

export const handleSubmitAccount = ({ services, user, input }) =>
	services.onboarding.submit(user, input);

export const handleSetOnline = ({ services, user, input }) =>
	services.duty.setOnline(user, input);

export const handlePing = ({ services, user, input }) =>
	services.positions.report(user, input);

export const handleListOffers = ({ services, user }) =>
	services.responses.listPending(user);

export const handleRespond = ({ services, user, params, input }) =>
	services.responses.respond(user, { ...input, offer_id: params.id });

export const handleReadEarnings = ({ services, user, input }) =>
	services.earnings.summarise(user, input.time_zone);

export const handleListLedger = ({ services, user, input }) =>
	services.earnings.listEntries(user.id, input);
