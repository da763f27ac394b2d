import { describeRefund, disputeSchema, formatMoney } from "@towtruck/common";
import { useState } from "react";
import { Button, Card, ErrorNotice, Input, Notice } from "../../../components";
import { useSavedForm } from "../../../stores/formEdits";
import { reportProblem } from "../../../stores/jobs";

const Outcome = ({ dispute, currency }) => {
	if (dispute.status === "open") {
		return <Notice title="Your report is being looked at" message={dispute.reason} />;
	}
	const refund =
		dispute.refund > 0
			? ` ${describeRefund(formatMoney(dispute.refund, currency), dispute.refund_status)}.`
			: "";
	return (
		<Notice
			tone="green"
			title="Your report was resolved"
			message={(dispute.resolution ?? "") + refund}
		/>
	);
};

const ReportForm = ({ job, onClose }) => {
	const form = useSavedForm(`report ${job.id}`, {
		schema: disputeSchema,
		initial: { reason: "" },
		onSubmit: report => reportProblem(job, report).then(onClose),
	});
	return (
		<Card>
			<Input label="What went wrong?" multiline autoFocus {...form.field("reason")} />
			<ErrorNotice error={form.error} />
			<Button label="Send report" isBusy={form.isBusy} onPress={form.submit} />
		</Card>
	);
};

export const ProblemReport = ({ job }) => {
	const [isWriting, setIsWriting] = useState(false);
	return (
		<>
			{job.disputes.map(dispute => (
				<Outcome key={dispute.id} dispute={dispute} currency={job.currency} />
			))}
			{isWriting && <ReportForm job={job} onClose={() => setIsWriting(false)} />}
			{!isWriting && job.dispute?.status !== "open" && (
				<Button
					kind="secondary"
					icon="flag-outline"
					label="Report a problem"
					onPress={() => setIsWriting(true)}
				/>
			)}
		</>
	);
};
