import {
	SERVICES,
	STATUS_BADGES,
	canMove,
	chargeLinesOf,
	formatMoney,
} from "@towtruck/common";
import { useEffect, useRef } from "react";
import { Badge, Card, Divider, Fact, Screen } from "../../../components";
import { Stops, WorkFacts } from "../../../components/WorkDetails";
import { UnreadRow } from "../../account/chat/UnreadRow";
import { DutyNotices } from "../DutyNotices";
import { CustomerCard } from "./CustomerCard";
import { GiveUp } from "./GiveUp";
import { HitchButton, HitchNotices } from "./Hitches";
import { LegMap } from "./LegMap";
import { NextJob } from "./NextJob";
import { NextStep } from "./NextStep";
import { ProofPhotos } from "./ProofPhotos";
import { StillComing } from "./StillComing";
import { TapNotices } from "./TapNotices";

export const JobUnderway = ({ job, navigation }) => {
	const money = amount => formatMoney(amount, job.currency);

	// Loading begins a new leg, and a hitch has its notice, so the top comes back into view.
	const scrollRef = useRef(null);
	const isLoaded = job.status === "in_progress";
	useEffect(
		() => void scrollRef.current?.scrollTo({ y: 0 }),
		[
			isLoaded,
			job.correction?.at,
			job.no_show_from,
			job.drop_closed_at,
			job.onward?.drop_address,
		],
	);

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
					<StillComing job={job} />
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
			<NextJob />
			<HitchNotices job={job} />
			<LegMap job={job} />
			<ProofPhotos job={job} />
			<CustomerCard job={job} onOpenChat={() => navigation.navigate("Chat")} />
			<Card>
				<Stops work={job} />
				<Divider />
				<WorkFacts work={job} />
			</Card>
			<HitchButton job={job} />
			{canMove(job.status, "searching", "driver") && <GiveUp job={job} />}
		</Screen>
	);
};
