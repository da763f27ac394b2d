export const handleQuote = ({ services, user, input }) =>
	services.quotes.create(user, input);

export const handleListJobs = ({ services, user, input }) =>
	services.history.list(user, input);

export const handleReadJob = ({ services, user, params }) =>
	services.history.read(user, params.id);

export const handleConfirm = ({ services, user, params, input }) =>
	services.confirmation.confirm(user, params.id, input);

export const handleCancel = ({ services, user, params, input }) =>
	services.cancellation.cancel(user, params.id, input);

export const handleStatusTap = ({ services, user, params, input }) =>
	services.progress.tap(user, params.id, input);

export const handleAttachPhoto = ({ services, user, params, input }) =>
	services.progress.attachPhoto(user, params.id, input);

export const handleReadTracking = ({ services, user, params }) =>
	services.tracking.read(user, params.id);

export const handleRate = ({ services, user, params, input }) =>
	services.ratings.rate(user, params.id, input);

export const handleListMessages = ({ services, user, params, input }) =>
	services.chat.list(user, params.id, input);

export const handleSendMessage = ({ services, user, params, input }) =>
	services.chat.send(user, { ...input, job_id: params.id });

export const handleOpenDispute = ({ services, user, params, input }) =>
	services.disputes.open(user, params.id, input);
