import { formatMoney } from "@towtruck/common";
import {
	Button,
	Card,
	ErrorNotice,
	Text,
	askToConfirm,
	useAction,
} from "../../../components";
import { readBalance } from "../../../stores/balance";
import { deleteAccount, useProfile } from "../../../stores/session";

const QUESTION = {
	title: "Delete your account?",
	message: "You are signed out at once, and this cannot be undone.",
	confirmLabel: "Delete it",
	isDanger: true,
};

const describeBalance = ({ balance, currency }) => {
	const amount = formatMoney(Math.abs(balance), currency);
	if (balance < 0)
		return `You still owe ${amount}, and the company may contact you about it.`;
	return balance > 0 && `The company still owes you ${amount}. Ask for it before you go.`;
};

export const DeleteAccount = () => {
	const profile = useProfile();
	const { run, isBusy, error } = useAction(async () => {
		const balance = describeBalance(await readBalance(profile.role));
		const message = [balance, QUESTION.message].filter(Boolean).join(" ");
		if (!(await askToConfirm({ ...QUESTION, message }))) return;
		await deleteAccount();
	});
	return (
		<Card tone="red">
			<Text>
				Deleting removes your profile, vehicles, photos, places and messages within 30
				days. Amounts and dates are kept, without your name.
			</Text>
			<ErrorNotice error={error} />
			<Button kind="danger" label="Delete my account" isBusy={isBusy} onPress={run} />
		</Card>
	);
};
