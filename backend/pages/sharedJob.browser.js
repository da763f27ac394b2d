// Runs in the visitor's browser, as /track.js.
const REFRESH_MS = 5000;
const TIMEOUT_MS = 15_000;

const element = id => document.getElementById(id);

const openMap = async bounds => {
	const style = { rel: "stylesheet", href: "/app/maplibre-gl.css" };
	document.head.prepend(Object.assign(document.createElement("link"), style));
	const maplibre = await import("/app/maplibre-gl.mjs");
	maplibre.setWorkerUrl("/app/maplibre-gl-worker.mjs");
	const dark = matchMedia("(prefers-color-scheme: dark)");
	const styleUrl = () => `/map/style.json?theme=${dark.matches ? "dark" : "light"}`;
	const fit = { padding: 56, maxZoom: 16 };
	element("map").hidden = false;
	const map = new maplibre.Map({
		container: "map",
		style: styleUrl(),
		transformRequest: url => ({ url: url.startsWith("/") ? location.origin + url : url }),
		bounds,
		fitBoundsOptions: fit,
		attributionControl: { compact: false },
	});
	dark.addEventListener("change", () => map.setStyle(styleUrl()));

	// The camera follows the truck until the visitor takes it.
	let isFollowing = true;
	map.on("movestart", event => (isFollowing &&= !event.originalEvent));

	const marker = (className, name, textContent) => {
		const pin = Object.assign(document.createElement("div"), { className, textContent });
		Object.assign(pin, { role: "img", ariaLabel: name });
		const placed = new maplibre.Marker({ element: pin });
		return point => (point ? placed.setLngLat(point).addTo(map) : placed.remove());
	};
	const placeGoal = marker("goal", "Destination", "");
	const placeTruck = marker("truck", "Truck", "Truck");
	return (status, box) => {
		placeGoal(status.goal);
		placeTruck(status.truck);
		if (isFollowing) map.fitBounds(box, fit);
	};
};

let opening;

const drawMap = async status => {
	const points = [status.goal, status.truck].filter(Boolean);
	const corner = most => ["lng", "lat"].map(axis => most(...points.map(at => at[axis])));
	const box = [corner(Math.min), corner(Math.max)];
	// Without a map, as on a browser that has no WebGL, the words still serve.
	opening ??= openMap(box).catch(() => element("map").remove());
	(await opening)?.(status, box);
};

const refresh = async () => {
	try {
		const signal = AbortSignal.timeout(TIMEOUT_MS);
		const reply = await fetch(`${location.pathname.replace(/\/$/, "")}/status`, {
			signal,
		});
		if (reply.status === 404) return location.reload();
		const status = await reply.json();
		for (const [id, text] of Object.entries(status.words)) {
			if (element(id).textContent !== (text ?? "")) element(id).textContent = text;
		}
		drawMap(status);
	} catch {
		element("remark").textContent = "No connection. This is the last that we heard.";
	}
	setTimeout(refresh, REFRESH_MS);
};

refresh();
