const pad = number => String(number).padStart(2, "0");

/** A drive or a wait: "1 min", "25 min", "1 h 05 min". */
export const formatEta = seconds => {
	const minutes = Math.max(1, Math.round(seconds / 60));
	return minutes < 60
		? `${minutes} min`
		: `${Math.floor(minutes / 60)} h ${pad(minutes % 60)} min`;
};

/** A wait before any driver has accepted: "12–18 min", or "50 min – 1 h 10 min". */
export const formatWait = ({ eta_s, eta_latest_s }) => {
	const [soonest, latest] = [eta_s, eta_latest_s ?? eta_s].map(formatEta);
	if (soonest === latest) return latest;
	return latest.includes("h")
		? `${soonest} – ${latest}`
		: `${parseInt(soonest)}–${latest}`;
};

/** A countdown: "9:05". */
export const formatCountdown = seconds =>
	`${Math.floor(seconds / 60)}:${pad(seconds % 60)}`;

export const formatKm = km => `${km.toFixed(1)} km`;

export const vehicleName = ({ make, model }) => `${make} ${model}`;
