import * as punctuality from "../services/travel/punctuality.js";
import * as uploads from "../services/travel/uploads.js";

export const handleUploadTracks = ({ world, user, request }) =>
	uploads.upload(world, user, request.file.buffer);

export const handleListArrivals = ({ world }) => punctuality.listWeeks(world);
