/** The address by which a caller reached this server. */
export const originOf = request => `${request.protocol}://${request.host}`;
