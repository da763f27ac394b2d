import { Button, Notice, Text } from "../../../components";
import { isRetryable } from "../../../stores/connection";

const NEEDS = {
	pickup_lat: "the pickup",
	pickup_heading: "your direction",
	drop_lat: "the drop-off",
	note: "a shorter note",
};

const hintFor = ({ vehicles, hasVehicle, pricing }) => {
	if (!vehicles.data) return "Your vehicles have not loaded yet.";
	if (!hasVehicle) return "Save your vehicle to get a price.";
	return pricing.isWaiting
		? "Finding where you are…"
		: "You see the fixed price before you confirm.";
};

/** The footer of New request. `fault` is the first field that the form marks. */
export const GetPrice = props => {
	const { hasVehicle, fault, pricing } = props;
	const { refusal, isBusy, run } = pricing;
	return (
		<>
			{refusal ? (
				<Notice
					tone="red"
					message={refusal.message}
					action={
						refusal.code === "intercity_too_short" && {
							label: "Switch to Transport",
							onPress: () => run({ service: "transport" }),
						}
					}
				/>
			) : (
				<Text variant="caption" colour={fault ? "red" : "quiet"} isCentred role="status">
					{fault
						? `Still needed: ${NEEDS[fault] ?? "an answer marked in red"}.`
						: hintFor(props)}
				</Text>
			)}
			<Button
				label={refusal && isRetryable(refusal) ? "Try again" : "Get price"}
				isDisabled={!hasVehicle}
				isBusy={isBusy}
				onPress={run}
			/>
		</>
	);
};
