import { Button, Notice, Text } from "../../../components";
import { isRetryable } from "../../../stores/connection";

const hintFor = ({ hasVehicle, isIncomplete }) => {
	if (!hasVehicle) return "Save your vehicle to get a price.";
	return isIncomplete
		? "Something above needs your answer."
		: "You see the fixed price before you confirm.";
};

/** The footer of New request. `onPress` may be given changes to the request. */
export const GetPrice = ({ hasVehicle, isIncomplete, isBusy, refusal, onPress }) => (
	<>
		{refusal ? (
			<Notice
				tone="red"
				message={refusal.message}
				action={
					refusal.code === "intercity_too_short" && {
						label: "Switch to Transport",
						onPress: () => onPress({ service: "transport" }),
					}
				}
			/>
		) : (
			<Text
				variant="caption"
				colour={isIncomplete ? "red" : "quiet"}
				isCentred
				role="status"
			>
				{hintFor({ hasVehicle, isIncomplete })}
			</Text>
		)}
		<Button
			label={refusal && isRetryable(refusal) ? "Try again" : "Get price"}
			isDisabled={!hasVehicle}
			isBusy={isBusy}
			onPress={onPress}
		/>
	</>
);
