export const EVENTS = {
	offer: "offer",
	offerResponse: "offer_response",
	jobStatus: "job_status",
	driverPing: "driver_ping",
	driverAccount: "driver_account",
	message: "message",
	rating: "rating",
	fleet: "fleet",
	tracksProgress: "tracks_progress",
};
