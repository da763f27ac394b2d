import { SERVICES } from "@towtruck/common";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Button, Screen } from "../../components";
import { discardDraft, useDraft } from "../../stores/draft";
import { locateMe } from "../../stores/here";
import { onCatchUp } from "../../stores/live";
import { useRequest } from "../../stores/request";
import { Extras } from "./request/Extras";
import { GetPrice } from "./request/GetPrice";
import { MoreDetails } from "./request/MoreDetails";
import { Places } from "./request/Places";
import { Questions, TowChoice } from "./request/Questions";
import { InjuryAdvice, UnsafePlace } from "./request/Safety";
import { useGetPrice } from "./request/useGetPrice";
import { VehicleChoice } from "./request/VehicleChoice";

// The direction, the pickup and the drop-off stand at the foot of Places, under its map.
const PLACES_FOOT_HEIGHT = 300;

const RequestForm = ({ navigation }) => {
	const request = useRequest();
	const { draft, vehicles, vehicle } = request;
	const scrollRef = useRef(null);
	const placesRef = useRef(null);
	const [isChecked, setIsChecked] = useState(false);
	const [isAddingVehicle, setIsAddingVehicle] = useState(false);
	const { errors = {} } = request.check();
	const shownErrors = isChecked ? errors : {};

	// The car may have moved on since Home found it, or while the app was away.
	useEffect(() => {
		locateMe();
		return onCatchUp(locateMe);
	}, []);

	const showFaults = faults => {
		setIsChecked(true);
		const [field] = Object.keys(faults);
		if (/^(note|contact_)/.test(field)) return scrollRef.current?.scrollToEnd();
		if (!/^(pickup|drop)_/.test(field)) return scrollRef.current?.scrollTo({ y: 0 });
		return placesRef.current.measure((_x, y, _width, height) =>
			scrollRef.current?.scrollTo({ y: Math.max(0, y + height - PLACES_FOOT_HEIGHT) }),
		);
	};
	const pricing = useGetPrice(request, { onInvalid: showFaults });
	const { refusal } = pricing;
	const refusedField = refusal && { [refusal.details.field]: refusal.message };
	const { label, blurb } = SERVICES[draft.service];

	// With no vehicle there is no price, so its form comes first.
	const isFirstVehicle = vehicles.data?.length === 0;
	useEffect(() => void scrollRef.current?.scrollTo({ y: 0 }), [isFirstVehicle]);
	const vehicleChoice = (
		<VehicleChoice
			request={request}
			isAdding={isAddingVehicle}
			onAddingChange={setIsAddingVehicle}
		/>
	);

	const footer = (
		<GetPrice
			vehicles={vehicles}
			hasVehicle={Boolean(vehicle) && !isAddingVehicle}
			fault={Object.keys(shownErrors)[0]}
			pricing={pricing}
		/>
	);

	return (
		<Screen title={label} subtitle={blurb} footer={footer} scrollRef={scrollRef}>
			{request.questions.includes("anyone_hurt") && draft.answers.anyone_hurt && (
				<InjuryAdvice />
			)}
			<Questions part="safety" request={request} errors={shownErrors} />
			{isFirstVehicle && vehicleChoice}
			<Questions part="trouble" request={request} errors={shownErrors} />
			<TowChoice request={request} />
			<View ref={placesRef} collapsable={false}>
				<Places request={request} errors={shownErrors} />
			</View>
			<UnsafePlace isUnsafe={draft.unsafe_location} />
			{!isFirstVehicle && vehicleChoice}
			<Questions part="vehicle" request={request} errors={shownErrors} />
			<MoreDetails request={request} errors={{ ...errors, ...refusedField }} />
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
