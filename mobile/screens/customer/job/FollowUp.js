import { isTow } from "@towtruck/common";
import { Notice } from "../../../components";
import { TruckWait } from "../../../components/TruckWait";
import { useRequestAgain } from "./useRequestAgain";

/** The way from a job that ended with the vehicle still needing a tow, to that tow. */
export const FollowUp = ({ job }) => {
	const { asTow } = useRequestAgain(job);
	return (
		<>
			<Notice
				tone="amber"
				title={
					isTow(job)
						? `Next: on to ${job.onward?.drop_address}`
						: "It could not be fixed on the spot"
				}
				message="A tow has its own price, which you see before you confirm."
				action={{
					label: isTow(job) ? "Go on" : "Get a tow",
					kind: "main",
					onPress: asTow,
				}}
			/>
			<TruckWait
				job={job}
				title="This truck is waiting"
				message="It is asked first if you confirm in time."
				leaveLabel="Let it go"
			/>
		</>
	);
};
