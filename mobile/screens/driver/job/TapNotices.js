import { Notice } from "../../../components";
import { useTapQueue } from "../../../stores/tapQueue";

/** Says which of the job's taps are waiting for a connection, or why one was refused. */
export const TapNotices = ({ job }) => {
	const { taps, isHeldUp, refused } = useTapQueue();
	if (refused?.job_id === job.id) {
		return (
			<Notice
				tone="red"
				title={`“${refused.label}” was not recorded`}
				message={refused.reason}
			/>
		);
	}
	return (
		isHeldUp && (
			<Notice
				tone="amber"
				icon="cloud-upload-outline"
				title={`Waiting to send: ${taps.map(tap => tap.label).join(", ")}`}
				message="Saved on this phone, and sent when the signal is back."
			/>
		)
	);
};
