import { correctionSchema, formatMoney, isActive } from "@towtruck/common";
import { useEffect, useState } from "react";
import {
	Button,
	Card,
	ErrorNotice,
	Input,
	Notice,
	Screen,
	useAction,
} from "../../components";
import {
	fieldsOf,
	forgetMovedPins,
	useCorrectedPickup,
	useMovedPins,
} from "../../stores/correction";
import { useJob } from "../../stores/currentJob";
import { useSavedForm } from "../../stores/formEdits";
import { showError, showToast } from "../../stores/toast";
import { askToGoOnward, correctJob } from "../../stores/underway";
import { CorrectedPlaces } from "./correction/CorrectedPlaces";
import { ContactFields } from "./request/ContactFields";

const OnwardOffer = ({ job, drop, refusal, onAsked }) => {
	const asking = useAction(
		async () => {
			await askToGoOnward(job, fieldsOf("drop", drop));
			onAsked();
		},
		{ onError: showError },
	);
	const price = formatMoney(refusal.details.onward_price, job.currency);
	return (
		<Notice
			tone="amber"
			message={`${refusal.message} The same truck can go on as a new job, for ${price} more.`}
			action={{
				label: "Ask the driver to go on",
				isBusy: asking.isBusy,
				onPress: asking.run,
			}}
		/>
	);
};

const CorrectionForm = ({ job, navigation }) => {
	const pins = useMovedPins();
	const corrected = useCorrectedPickup(job, pins);
	const [sentPins, setSentPins] = useState(null);
	const form = useSavedForm(`correction ${job.id}`, {
		schema: correctionSchema,
		initial: {
			plate: job.vehicle.plate,
			note: job.note ?? "",
			contact_name: job.contact_name ?? "",
			contact_phone: job.contact_phone ?? "",
		},
		async onSubmit(values) {
			setSentPins(pins);
			const places = {
				...fieldsOf("pickup", corrected.toSave),
				...fieldsOf("drop", pins.drop),
			};
			await correctJob(job, { ...values, ...places });
			showToast(job.driver ? "Saved. Your driver has been told." : "Saved.");
			navigation.goBack();
		},
	});

	// A refusal is about the pins as they were sent, so moving one retires it.
	const error = sentPins === pins ? form.error : null;
	useEffect(() => forgetMovedPins, []);

	const footer = (
		<>
			{error?.details.onward_price ? (
				<OnwardOffer
					job={job}
					drop={pins.drop}
					refusal={error}
					onAsked={navigation.goBack}
				/>
			) : (
				<ErrorNotice error={error} />
			)}
			<Button
				label="Save changes"
				isDisabled={!form.isDirty && !pins.pickup && !pins.drop}
				isBusy={form.isBusy}
				onPress={form.submit}
			/>
		</>
	);

	return (
		<Screen title="Change details" subtitle="The price stays the same" footer={footer}>
			<CorrectedPlaces job={job} pins={pins} corrected={corrected} />
			<Card>
				<Input
					label="Plate"
					autoCapitalize="characters"
					autoCorrect={false}
					{...form.field("plate")}
				/>
				<Input label="Note" multiline {...form.field("note")} />
			</Card>
			<Card>
				<ContactFields field={form.field} />
			</Card>
		</Screen>
	);
};

/** It closes by itself if the job ends meanwhile. */
export const CorrectionScreen = ({ navigation }) => {
	const job = useJob();
	const isOpen = Boolean(job) && isActive(job);
	useEffect(() => {
		if (!isOpen && navigation.isFocused()) navigation.goBack();
	}, [isOpen, navigation]);
	return isOpen && <CorrectionForm job={job} navigation={navigation} />;
};
