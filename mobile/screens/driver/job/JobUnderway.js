import {
	SERVICES,
	STATUS_BADGES,
	canMove,
	chargeLinesOf,
	formatMoney,
} from "@towtruck/common";
import { useEffect, useRef } from "react";
import {
	Badge,
	Button,
	Card,
	Divider,
	Fact,
	Screen,
	askToConfirm,
	useAction,
} from "../../../components";
import { Stops, WorkFacts } from "../../../components/WorkDetails";
import { giveUpJob } from "../../../stores/driverJob";
import { showError, showToast } from "../../../stores/toast";
import { UnreadRow } from "../../account/chat/UnreadRow";
import { DutyNotices } from "../DutyNotices";
import { CustomerCard } from "./CustomerCard";
import { LegMap } from "./LegMap";
import { NextStep } from "./NextStep";
import { ProofPhotos } from "./ProofPhotos";
import { TapNotices } from "./TapNotices";

const confirmGivingUp = async job => {
	const isSure = await askToConfirm({
		title: "Cancel this job?",
		message: "It goes to another driver, and you earn nothing for it.",
		confirmLabel: "Yes, cancel it",
		cancelLabel: "Keep the job",
		isDanger: true,
	});
	if (!isSure) return;
	await giveUpJob(job);
	showToast("The job was handed back.", "amber");
};

export const JobUnderway = ({ job, navigation }) => {
	const cancelling = useAction(confirmGivingUp, { onError: showError });
	const money = amount => formatMoney(amount, job.currency);

	// Loading begins a new leg, so its map and navigation come back into view.
	const scrollRef = useRef(null);
	const isLoaded = job.status === "in_progress";
	useEffect(() => void scrollRef.current?.scrollTo({ y: 0 }), [isLoaded]);

	return (
		<Screen
			scrollRef={scrollRef}
			title={SERVICES[job.service].label}
			subtitle={`Payout ${money(job.payout)}`}
			trailing={<Badge {...STATUS_BADGES[job.status]} />}
			footer={
				<>
					<UnreadRow />
					<TapNotices job={job} />
					{job.payment_method === "cash" ? (
						<Fact label="Cash to collect" value={money(chargeLinesOf(job).total)} />
					) : (
						<Fact label="Paid by card" value="Nothing to collect" />
					)}
					<NextStep job={job} />
				</>
			}
		>
			<DutyNotices />
			<LegMap job={job} />
			<ProofPhotos job={job} />
			<CustomerCard job={job} onOpenChat={() => navigation.navigate("Chat")} />
			<Card>
				<Stops work={job} />
				<Divider />
				<WorkFacts work={job} />
			</Card>
			{canMove(job.status, "searching", "driver") && (
				<Button
					label="Cancel job"
					kind="danger"
					isBusy={cancelling.isBusy}
					onPress={() => cancelling.run(job)}
				/>
			)}
		</Screen>
	);
};
