import { QUESTIONS } from "@towtruck/common";
import { Chips, Notice } from "../../../components";
import { answerQuestion, changeDraft } from "../../../stores/draft";

const HELP_OPTIONS = [
	{ value: false, label: "Help on the spot", icon: "construct-outline" },
	{ value: true, label: "A tow", icon: "car-outline" },
];

export const TowChoice = ({ wantsTow }) => (
	<Chips
		label="What would you like?"
		options={HELP_OPTIONS}
		value={wantsTow}
		onChange={value => changeDraft({ wantsTow: value })}
	/>
);

/** The service's own questions. Injuries are asked about apart, before anything else. */
export const Questions = ({
	request: {
		draft: { answers },
		questions,
	},
	errors,
}) => (
	<>
		{questions
			.filter(key => key !== "anyone_hurt")
			.map(key => (
				<Chips
					key={key}
					label={QUESTIONS[key].prompt}
					options={QUESTIONS[key].options}
					value={answers[key] ?? QUESTIONS[key].fallback}
					error={errors[key]}
					onChange={value => answerQuestion(key, value)}
				/>
			))}
		{questions.includes("has_spare") && answers.has_spare === false && (
			<Notice
				tone="amber"
				message="Without a spare, the driver may not get you moving. A tow to a tyre shop is surer."
				action={{
					label: "Ask for a tow instead",
					onPress: () => changeDraft({ service: "transport" }),
				}}
			/>
		)}
	</>
);
