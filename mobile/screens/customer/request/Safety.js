import { QUESTIONS } from "@towtruck/common";
import { Button, Chips, Notice, RowGroup, Stack, ToggleRow } from "../../../components";
import { useConfig } from "../../../stores/config";
import { dial } from "../../../stores/dial";
import { answerQuestion, changeDraft } from "../../../stores/draft";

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

export const InjuryCheck = ({ isHurt }) => {
	const { prompt, options, fallback } = QUESTIONS.anyone_hurt;
	return (
		<Stack>
			{isHurt && (
				<EmergencyNotice
					title="Call for help first"
					message="Move an injured person only if they are in danger. The tow can wait."
				/>
			)}
			<Chips
				label={prompt}
				options={options}
				value={isHurt ?? fallback}
				onChange={value => answerQuestion("anyone_hurt", value)}
			/>
		</Stack>
	);
};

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
