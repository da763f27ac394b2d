import { Notice } from "../../../components";

const NOTICES = {
	none: {
		icon: "id-card-outline",
		title: "Get verified to start",
		message: "Have your licence, the truck's registration and its insurance at hand.",
		actionLabel: "Add your details",
	},
	pending: {
		tone: "amber",
		icon: "time-outline",
		title: "Verification pending",
		message: "An operator is checking your documents. The result will appear here.",
	},
	rejected: {
		tone: "red",
		title: "Application rejected",
		message: "Check your details and photos.",
		actionLabel: "Correct and resubmit",
	},
	suspended: {
		tone: "red",
		icon: "ban-outline",
		title: "Account suspended",
		message: "Only the operator can lift a suspension.",
	},
};

/** Nothing for an approved driver. The operator's reason, if any, is the message. */
export const VerificationNotice = ({ account, onApply }) => {
	const state = NOTICES[account?.verification ?? "none"];
	if (!state) return null;
	const { actionLabel, message, ...notice } = state;
	return (
		<Notice
			{...notice}
			message={account?.verification_reason || message}
			action={
				actionLabel && onApply && { label: actionLabel, kind: "main", onPress: onApply }
			}
		/>
	);
};
