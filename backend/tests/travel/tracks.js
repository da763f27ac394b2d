import polylineCodec from "@googlemaps/polyline-codec";
import { SECOND_MS, measurePath, pointAlong } from "@towtruck/common";

export const pathOf = ({ polyline }) => measurePath(polylineCodec.decode(polyline));

/** A fix every `everyS` seconds along a route, for a drive that leaves `at` and takes `seconds`. */
export const driveAlong = (route, { at, seconds, everyS = 15 }) => {
	const path = pathOf(route);
	const steps = Math.ceil(seconds / everyS);
	return Array.from({ length: steps + 1 }, (_, step) => ({
		...pointAlong(path, (path.length * step) / steps),
		at: Math.round(new Date(at).getTime() + (seconds * SECOND_MS * step) / steps),
	}));
};

const isoTime = at => new Date(at).toISOString();

/** Each track is a list of fixes. */
export const gpxOf = (tracks, { timeOf = isoTime } = {}) => {
	const point = ({ lat, lng, at }) =>
		`<trkpt lat="${lat}" lon="${lng}">${at ? `<time>${timeOf(at)}</time>` : ""}</trkpt>`;
	const track = fixes => `<trk><trkseg>${fixes.map(point).join("\n")}</trkseg></trk>`;
	return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${tracks.map(track).join("")}</gpx>`;
};

export const uploadTracks = (operator, text) => {
	const form = new FormData();
	form.append("file", new Blob([text]), "tracks.gpx");
	return operator.post("/operator/tracks", form);
};
