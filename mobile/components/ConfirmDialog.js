import { createUserStore } from "../stores/createStore";
import { Button } from "./Button";
import { Dialog } from "./Dialog";

const useQuestion = createUserStore({ question: null });

const answer = isConfirmed => {
	const { question } = useQuestion.getState();
	useQuestion.setState({ question: null });
	question?.resolve(isConfirmed);
};

export const withdrawQuestion = () => answer(false);

/** Asks `{ title, message, confirmLabel, cancelLabel?, isDanger? }`. Resolves true on a yes. */
export const askToConfirm = question =>
	new Promise(resolve => {
		withdrawQuestion();
		useQuestion.setState({ question: { ...question, resolve } });
	});

export const ConfirmHost = () => {
	const { question } = useQuestion();
	if (!question) return null;
	const { title, message, confirmLabel, cancelLabel = "Go back", isDanger } = question;
	return (
		<Dialog title={title} message={message} onClose={withdrawQuestion}>
			<Button
				label={confirmLabel}
				kind={isDanger ? "danger" : "main"}
				onPress={() => answer(true)}
			/>
			<Button label={cancelLabel} kind="secondary" onPress={withdrawQuestion} />
		</Dialog>
	);
};
