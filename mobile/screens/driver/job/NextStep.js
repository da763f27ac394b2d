import {
	AT_PLACE_M,
	formatMetres,
	isTow,
	metresFromPlaceOf,
	nextStepFor,
} from "@towtruck/common";
import { useState } from "react";
import { Button, Dialog } from "../../../components";
import { useDriverPosition } from "../../../stores/driverPosition";
import { tapStatus } from "../../../stores/tapQueue";
import { CashDialog } from "./CashDialog";
import { KeysDialog } from "./KeysDialog";

const YesOrBack = ({ yes, onAnswer, ...dialog }) => (
	<Dialog {...dialog}>
		<Button label={yes} onPress={() => onAnswer({})} />
		<Button label="Go back" kind="secondary" onPress={dialog.onClose} />
	</Dialog>
);

const FarAwayDialog = ({ job, tap, ...props }) => (
	<YesOrBack
		title={`You are ${formatMetres(metresFromPlaceOf(job, tap.status, tap))} from the ${tap.status === "arrived" ? "pickup" : "drop-off"}`}
		message="Go on only if the pin is wrong. The distance is recorded."
		yes="Yes, I am there"
		{...props}
	/>
);

const NeedsTowDialog = props => (
	<YesOrBack
		title="Does it need a tow?"
		message="This visit ends at its full price, and the customer gets a separate quote for a tow."
		yes="It needs a tow"
		{...props}
	/>
);

/** The dialogs that a tap has to pass, in order. Each may add to what the tap says. */
const dialogsFor = (job, tap) => {
	const isLast = tap.status === "completed";
	return [
		tap.needs_tow && !isTow(job) && NeedsTowDialog,
		metresFromPlaceOf(job, tap.status, tap) > AT_PLACE_M && FarAwayDialog,
		isLast && isTow(job) && !tap.needs_tow && KeysDialog,
		isLast && job.payment_method === "cash" && CashDialog,
	].filter(Boolean);
};

export const NextStep = ({ job }) => {
	const step = nextStepFor(job);
	const [asking, setAsking] = useState(null);

	const proceed = (tap, [Ask, ...later]) => {
		setAsking(Ask ? { tap, Ask, later } : null);
		if (!Ask) tapStatus(job, tap);
	};

	// The tap may wait for a signal, so it carries the place where it was made.
	const take = outcome => {
		const { lat, lng } = useDriverPosition.getState().position ?? {};
		const tap = { ...step, lat, lng, ...outcome };
		proceed(tap, dialogsFor(job, tap));
	};

	return (
		<>
			{step.status === "completed" && !isTow(job) && (
				<Button
					label="Could not fix it: needs a tow"
					kind="secondary"
					isCompact
					onPress={() => take({ needs_tow: true })}
				/>
			)}
			{job.onward && (
				<Button
					label="Finish, and stay loaded"
					onPress={() => take({ needs_tow: true })}
				/>
			)}
			<Button
				label={step.label}
				kind={job.onward ? "secondary" : "main"}
				onPress={() => take({})}
			/>
			{asking && (
				<asking.Ask
					job={job}
					tap={asking.tap}
					onAnswer={answer => proceed({ ...asking.tap, ...answer }, asking.later)}
					onClose={() => setAsking(null)}
				/>
			)}
		</>
	);
};
