import { Button, askToConfirm, useAction } from "../../../components";
import { useCurrentJob } from "../../../stores/currentJob";
import { isWorking } from "../../../stores/reporting";
import { signOut } from "../../../stores/session";
import { countUnsent, sendUnsent } from "../../../stores/unsent";
import { countOf } from "../../driver/words";

const warningOf = () => {
	const unsent = Object.entries(countUnsent())
		.filter(([, count]) => count > 0)
		.map(([noun, count]) => countOf(count, noun));
	if (unsent.length > 0) {
		return {
			title: "Not everything has been sent",
			message: `Signing out now loses ${unsent.join(" and ")}. Stay signed in until the signal is back.`,
		};
	}
	return (
		isWorking(useCurrentJob.getState().job) && {
			title: "Your job is still under way",
			message: "It stays open, and this phone will hear nothing more of it.",
		}
	);
};

const signOutWithCare = async () => {
	sendUnsent();
	const warning = warningOf();
	const choices = { confirmLabel: "Sign out anyway", cancelLabel: "Stay signed in" };
	if (warning && !(await askToConfirm({ ...warning, ...choices, isDanger: true })))
		return;
	await signOut();
};

export const SignOut = () => {
	const { run, isBusy } = useAction(signOutWithCare);
	return (
		<Button
			kind="danger"
			icon="log-out-outline"
			label="Sign out"
			isBusy={isBusy}
			onPress={run}
		/>
	);
};
