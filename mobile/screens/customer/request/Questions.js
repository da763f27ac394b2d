import { QUESTIONS, SERVICES, carryOver, whyTowIsNeeded } from "@towtruck/common";
import { Chips, Notice } from "../../../components";
import { answerQuestion, changeDraft } from "../../../stores/draft";

const HELP_OPTIONS = [
	{ value: false, label: "Help on the spot", icon: "construct-outline" },
	{ value: true, label: "A tow", icon: "car-outline" },
];

/** Help on the spot or a tow: the choice where there is one, and else why a tow is better. */
export const TowChoice = ({ request: { draft, questions, isTowing } }) => {
	const { service, answers, wantsTow } = draft;
	const reason = whyTowIsNeeded({ service, ...answers });
	if (reason) return <Notice tone="amber" icon="car-outline" message={reason} />;
	return (
		<>
			{SERVICES[service].dropOff === "optional" && (
				<Chips
					label="What would you like?"
					options={HELP_OPTIONS}
					value={wantsTow}
					onChange={value => changeDraft({ wantsTow: value })}
				/>
			)}
			{!isTowing && questions.includes("has_spare") && answers.has_spare === false && (
				<Notice
					tone="amber"
					message="Without a spare, the driver may not get you moving. A tow to a tyre shop is surer."
					action={{
						label: "Ask for a tow instead",
						onPress: () =>
							changeDraft({
								service: "breakdown",
								wantsTow: true,
								answers: carryOver(answers, service),
							}),
					}}
				/>
			)}
		</>
	);
};

const answer = (service, key, value) => {
	answerQuestion(key, value);
	if (whyTowIsNeeded({ service, [key]: value })) changeDraft({ wantsTow: true });
};

/** The questions that the request is asked in one `part` of the form. */
export const Questions = ({ part, request: { draft, questions }, errors }) =>
	questions
		.filter(key => QUESTIONS[key].part === part)
		.map(key => (
			<Chips
				key={key}
				label={QUESTIONS[key].prompt}
				options={QUESTIONS[key].options}
				value={draft.answers[key] ?? QUESTIONS[key].fallback}
				error={errors[key]}
				onChange={value => answer(draft.service, key, value)}
			/>
		));
