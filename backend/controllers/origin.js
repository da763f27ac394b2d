// The caller chooses the header, and it may go into a text message that is paid for by length.
const LONGEST_HOST = 100;

/** The address by which a caller reached this server. */
export const originOf = request =>
	`${request.protocol}://${request.host?.slice(0, LONGEST_HOST)}`;
