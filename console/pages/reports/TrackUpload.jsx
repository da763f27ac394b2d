import { HOUR_MS, EVENTS, MAX_TRACKS_MB, TRACKS_TOO_LARGE } from "@towtruck/common";
import { useRef } from "react";
import { create } from "zustand";
import { Button } from "../../components/Button";
import { Failure } from "../../components/Fields";
import { Card } from "../../components/Page";
import { call, onSocketEvent } from "../../services/api";

const IDLE = { name: null, progress: null, counts: null, failure: null };

// Kept outside the page, so that the operator can go back to Live while a file is learnt.
const useUpload = create(() => IDLE);

const upload = async file => {
	if (file.size > MAX_TRACKS_MB * 2 ** 20) {
		useUpload.setState({ ...IDLE, failure: TRACKS_TOO_LARGE });
		return;
	}
	useUpload.setState({ ...IDLE, name: file.name });
	const stop = onSocketEvent(EVENTS.tracksProgress, progress =>
		useUpload.setState({ progress }),
	);
	const data = new FormData();
	data.append("file", file);
	try {
		const counts = await call("POST", "/operator/tracks", { data, timeoutMs: HOUR_MS });
		useUpload.setState({ ...IDLE, counts });
	} catch ({ message }) {
		useUpload.setState({ ...IDLE, failure: message });
	} finally {
		stop();
	}
};

const tracks = count => `${count} ${count === 1 ? "track" : "tracks"}`;

const describe = ({ tracks_used, tracks_known, tracks_skipped }) =>
	[
		tracks_used > 0 && `Arrival times now use ${tracks(tracks_used)} from that file.`,
		tracks_known > 0 && `${tracks(tracks_known)} had been uploaded before.`,
		tracks_skipped > 0 && `${tracks(tracks_skipped)} had no usable driving.`,
	]
		.filter(Boolean)
		.join(" ");

export const TrackUpload = () => {
	const { name, progress, counts, failure } = useUpload();
	const picker = useRef(null);

	const handlePick = ({ target }) => {
		if (target.files[0]) upload(target.files[0]);
		target.value = "";
	};

	return (
		<Card
			title="Learn from old tracks"
			actions={
				<Button isBusy={Boolean(name)} onClick={() => name || picker.current.click()}>
					Upload GPX
				</Button>
			}
		>
			<input
				ref={picker}
				type="file"
				accept=".gpx"
				aria-label="GPX file"
				hidden
				onChange={handlePick}
			/>
			<small>
				Arrival times improve with every job. For a head start, upload tracks from your
				old trackers: GPX files with times, of up to {MAX_TRACKS_MB} MB each.
			</small>
			{name && (
				<progress aria-label={name} value={progress?.done} max={progress?.total} />
			)}
			<p role="status">
				{name &&
					(progress
						? `Learnt ${progress.done} of ${progress.total} drives…`
						: `Reading ${name}…`)}
				{counts && describe(counts)}
			</p>
			{failure && <Failure>{failure}</Failure>}
		</Card>
	);
};
