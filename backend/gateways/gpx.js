import { setImmediate as nextTurn } from "node:timers/promises";
import { Refusal } from "@towtruck/common";
import { SaxesParser } from "saxes";

/** Parsing stops this often, so that requests are answered meanwhile. */
const CHUNK_LENGTH = 100_000;
const ISO_TIME =
	/^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d(?::?\d\d)?)?$/i;

const unreadable = problem =>
	new Refusal("bad_gpx", `That file is not a GPX track: ${problem}.`, { field: "file" });

/** GPX times are in UTC unless they say otherwise. */
const momentOf = text => {
	const [, day, time, zone = "Z"] = text.trim().match(ISO_TIME) ?? [];
	const at = Date.parse(
		`${day}T${time}${zone.length === 3 ? `${zone}:00` : zone.toUpperCase()}`,
	);
	if (Number.isNaN(at))
		throw new Error(`the time "${text.trim().slice(0, 40)}" is not in ISO 8601`);
	return at;
};

const degreesOf = (text = "", limit) => {
	const degrees = text.trim() ? Number(text) : NaN;
	if (Math.abs(degrees) <= limit) return degrees;
	throw new Error(`"${text.slice(0, 40)}" is not a latitude or longitude`);
};

const localName = name => name.slice(name.indexOf(":") + 1);

/**
 * The tracks in a GPX 1.0 or 1.1 file. Each is a list of segments, and each segment a list of
 * `{ lat, lng, at }`, where `at` is null for a point with no time.
 */
export const readGpx = async bytes => {
	const parser = new SaxesParser();
	const tracks = [];
	const open = [];
	let [point, time] = [null, ""];
	const isInTime = () => open.at(-1) === "time" && open.at(-2) === "trkpt";

	parser.on("opentag", ({ name, attributes: { lat, lon } }) => {
		const element = localName(name);
		if (open.push(element) === 1 && element !== "gpx")
			throw new Error(`it starts with <${name}>`);
		const path = open.length <= 4 && open.join(" ");
		if (path === "gpx trk") tracks.push([]);
		if (path === "gpx trk trkseg") tracks.at(-1).push([]);
		if (path === "gpx trk trkseg trkpt") {
			point = { lat: degreesOf(lat, 90), lng: degreesOf(lon, 180), at: null };
			tracks.at(-1).at(-1).push(point);
		}
	});
	for (const event of ["text", "cdata"])
		parser.on(event, text => isInTime() && (time += text));
	parser.on("closetag", () => {
		if (point && isInTime() && time.trim()) point.at = momentOf(time);
		time = "";
		open.pop();
	});
	parser.on("error", ({ message }) => {
		throw new Error(`its XML is broken (${message.replace(/^[\d:]+ |\.$/g, "")})`);
	});

	const text = new TextDecoder().decode(bytes).trimStart();
	if (!text) throw unreadable("it is empty");
	try {
		for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
			parser.write(text.slice(start, start + CHUNK_LENGTH));
			await nextTurn();
		}
		parser.close();
	} catch ({ message }) {
		throw unreadable(`at line ${parser.line}, ${message}`);
	}
	return tracks;
};
