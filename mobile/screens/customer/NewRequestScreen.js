import { SERVICES } from "@towtruck/common";
import { useEffect, useRef, useState } from "react";
import { Button, Screen, useAction } from "../../components";
import { changeDraft, discardDraft, useDraft } from "../../stores/draft";
import { locateMe } from "../../stores/here";
import { requestQuote } from "../../stores/quote";
import { useRequest } from "../../stores/request";
import { Extras } from "./request/Extras";
import { GetPrice } from "./request/GetPrice";
import { InjuryCheck, UnsafePlace } from "./request/Safety";
import { Places } from "./request/Places";
import { Questions, TowChoice } from "./request/Questions";
import { VehicleChoice } from "./request/VehicleChoice";

const RequestForm = ({ navigation }) => {
	const request = useRequest();
	const { draft, vehicle } = request;
	const scrollRef = useRef(null);
	const [isChecked, setIsChecked] = useState(false);
	const [isAddingVehicle, setIsAddingVehicle] = useState(false);
	const { values, errors = {} } = request.check();
	const shownErrors = isChecked ? errors : {};

	// The car may have rolled on since Home found it.
	useEffect(() => void locateMe(), []);

	const quoting = useAction(async changes => {
		setIsChecked(true);
		if (errors.note) return scrollRef.current?.scrollToEnd();
		if (!values) return scrollRef.current?.scrollTo({ y: 0 });
		const quote = await requestQuote({ ...values, ...changes });
		changeDraft({ service: quote.service });
		if (navigation.isFocused()) navigation.navigate("Quote");
	});

	// A refusal is about the request as it was sent, so an edit retires it.
	const [refusedDraft, setRefusedDraft] = useState(null);
	const handleGetPrice = changes => {
		setRefusedDraft(draft);
		quoting.run(changes);
	};
	const refusal = refusedDraft === draft ? quoting.error : null;
	const { label, blurb } = SERVICES[draft.service];

	const footer = (
		<GetPrice
			hasVehicle={Boolean(vehicle) && !isAddingVehicle}
			isIncomplete={isChecked && !values}
			isBusy={quoting.isBusy}
			refusal={refusal}
			onPress={handleGetPrice}
		/>
	);

	return (
		<Screen title={label} subtitle={blurb} footer={footer} scrollRef={scrollRef}>
			{request.questions.includes("anyone_hurt") && (
				<InjuryCheck isHurt={draft.answers.anyone_hurt} />
			)}
			<Questions part="trouble" request={request} errors={shownErrors} />
			<TowChoice request={request} />
			<Places request={request} errors={shownErrors} />
			<UnsafePlace isUnsafe={draft.unsafe_location} />
			<VehicleChoice
				request={request}
				isAdding={isAddingVehicle}
				onAddingChange={setIsAddingVehicle}
			/>
			<Questions part="vehicle" request={request} errors={shownErrors} />
			<Extras draft={draft} noteError={errors.note} />
			<Button
				kind="link"
				label="Discard this request"
				onPress={() => {
					navigation.goBack();
					discardDraft();
				}}
			/>
		</Screen>
	);
};

/** The draft is gone a moment before this screen is, once it is confirmed or discarded. */
export const NewRequestScreen = props =>
	useDraft(draft => draft.service) && <RequestForm {...props} />;
