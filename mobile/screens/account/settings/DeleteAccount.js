import {
	Button,
	Card,
	ErrorNotice,
	Text,
	askToConfirm,
	useAction,
} from "../../../components";
import { deleteAccount } from "../../../stores/session";
import { showToast } from "../../../stores/toast";

const QUESTION = {
	title: "Delete your account?",
	message: "You are signed out at once, and this cannot be undone.",
	confirmLabel: "Delete it",
	isDanger: true,
};

export const DeleteAccount = () => {
	const { run, isBusy, error } = useAction(async () => {
		if (!(await askToConfirm(QUESTION))) return;
		await deleteAccount();
		showToast("Your account is being deleted.");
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
