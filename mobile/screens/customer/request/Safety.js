import { Button, Notice, RowGroup, Stack, ToggleRow } from "../../../components";
import { useConfig } from "../../../stores/config";
import { dial } from "../../../stores/dial";
import { changeDraft } from "../../../stores/draft";

const EmergencyNotice = props => {
	const number = useConfig()?.emergency_number;
	return (
		<Notice tone="red" {...props}>
			{number && (
				<Button
					label={`Call ${number}`}
					icon="call-outline"
					kind="danger"
					onPress={() => dial(number)}
				/>
			)}
		</Notice>
	);
};

export const InjuryAdvice = () => (
	<EmergencyNotice
		title="Call for help first"
		message="Move an injured person only if they are in danger. The tow can wait."
	/>
);

export const UnsafePlace = ({ isUnsafe }) => (
	<Stack gap="sm">
		<RowGroup>
			<ToggleRow
				icon="shield-outline"
				tone="red"
				title="I'm somewhere unsafe"
				detail="Your request goes first"
				value={isUnsafe}
				onChange={unsafe_location => changeDraft({ unsafe_location })}
			/>
		</RowGroup>
		{isUnsafe && (
			<EmergencyNotice
				title="Get clear of the traffic"
				message="Put the hazard lights on. Leave by the side away from traffic, and wait behind the barrier. If you cannot, keep your belt on and call for help."
			/>
		)}
	</Stack>
);
