import { DRIVER_CANCEL_REASONS } from "@towtruck/common";
import { useState } from "react";
import { Button, Chips, Dialog, ErrorNotice, useAction } from "../../../components";
import { giveUpJob } from "../../../stores/driverJob";
import { showToast } from "../../../stores/toast";

const REASONS = Object.entries(DRIVER_CANCEL_REASONS).map(([value, label]) => ({
	value,
	label,
}));

const ReasonDialog = ({ job, onClose }) => {
	const [reason, setReason] = useState(null);
	const cancelling = useAction(async () => {
		await giveUpJob(job, reason);
		showToast("The job was handed back.", "amber");
	});
	return (
		<Dialog
			title="Cancel this job?"
			message="It goes to another driver, and you earn nothing for it."
			onClose={onClose}
		>
			<Chips label="Why?" options={REASONS} value={reason} onChange={setReason} />
			<ErrorNotice error={cancelling.error} />
			<Button
				label="Yes, cancel it"
				kind="danger"
				isDisabled={!reason}
				isBusy={cancelling.isBusy}
				onPress={cancelling.run}
			/>
			<Button label="Keep the job" kind="secondary" onPress={onClose} />
		</Dialog>
	);
};

export const GiveUp = ({ job }) => {
	const [isAsking, setIsAsking] = useState(false);
	return (
		<>
			<Button label="Cancel job" kind="danger" onPress={() => setIsAsking(true)} />
			{isAsking && <ReasonDialog job={job} onClose={() => setIsAsking(false)} />}
		</>
	);
};
