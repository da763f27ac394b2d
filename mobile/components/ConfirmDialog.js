import { createUserStore } from "../stores/createStore";
import { Button } from "./Button";
import { Dialog } from "./Dialog";

const useQuestion = createUserStore({ question: null });

/** Asks `{ title, message, confirmLabel, cancelLabel?, isDanger? }`. Resolves true on a yes. */
export const askToConfirm = question =>
	new Promise(resolve => {
		useQuestion.getState().question?.resolve(false);
		useQuestion.setState({ question: { ...question, resolve } });
	});

export const ConfirmHost = () => {
	const { question } = useQuestion();
	if (!question) return null;
	const { title, message, confirmLabel, cancelLabel = "Go back", isDanger } = question;
	const answer = isConfirmed => () => {
		useQuestion.setState({ question: null });
		question.resolve(isConfirmed);
	};
	return (
		<Dialog title={title} message={message} onClose={answer(false)}>
			<Button
				label={confirmLabel}
				kind={isDanger ? "danger" : "main"}
				onPress={answer(true)}
			/>
			<Button label={cancelLabel} kind="secondary" onPress={answer(false)} />
		</Dialog>
	);
};
