import { TruckWait } from "../../../components/TruckWait";

export const WaitingForTow = ({ job }) => (
	<TruckWait
		job={job}
		title="Stay by the vehicle"
		message="The customer's tow is offered to you first. Until then you get no other offer."
		leaveLabel="Stop waiting"
	/>
);
